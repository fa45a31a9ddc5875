import type { Session } from './records';
import type { Rows, TableName } from './tables';

export const NOT_NULL = { not: null } as const;

/** Every listed column must match: one value, any of several, or anything but null. */
export type Where<Row> = {
  [Column in keyof Row]?: Row[Column] | readonly Row[Column][] | typeof NOT_NULL;
};

export interface Selection<Row> {
  where?: Where<Row>;
  /** Rows that tie are ordered by when they were first saved. */
  orderBy?: readonly (keyof Row & string)[];
  descending?: boolean;
  limit?: number;
}

/** Oldest first. The one order of history, charts, the last three ratings and the suggestion. */
export const SESSION_ORDER = ['endedAt', 'startedAt', 'id'] as const;
export const ENDED = { endedAt: NOT_NULL } as const;
export const RUNNING = { state: 'running', endedAt: null } as const;

export type SessionLink = 'reedId' | 'setId' | 'instrumentId' | 'mouthpieceId';

export interface RatingTotal {
  ratings: number;
  ratingSum: number;
}

export interface Usage extends RatingTotal {
  sessions: number;
  seconds: number;
}

interface TableReader<Row> {
  get(id: string): Promise<Row | null>;
  list(selection?: Selection<Row>): Promise<Row[]>;
  /** Like `list`, for when there may be thousands of rows and few columns matter. */
  listColumns<Column extends keyof Row & string>(
    columns: readonly Column[],
    selection?: Selection<Row>,
  ): Promise<Pick<Row, Column>[]>;
  count(where?: Where<Row>): Promise<number>;
}

export interface Table<Row> extends TableReader<Row> {
  /** Adds each row, or overwrites the stored one that has its key. */
  save(rows: readonly Row[]): Promise<void>;
  update(where: Where<Row>, changes: Partial<Row>): Promise<void>;
  /** Rows that need a deleted row go with it; optional references to it are cleared. */
  delete(where: Where<Row>): Promise<void>;
}

/** Counting that is left to the database. All of it covers ended sessions only. */
export interface SessionSums {
  usageBy(link: SessionLink, where?: Where<Session>): Promise<Map<string, Usage>>;
  latestBy(
    link: SessionLink,
    ids: readonly string[],
    where?: Where<Session>,
  ): Promise<Map<string, Session>>;
  /** Sums each reed's latest `latestCount` ratings, or all of them if it is omitted. */
  sumRatingsByReed(
    reedIds: readonly string[],
    latestCount?: number,
  ): Promise<Map<string, RatingTotal>>;
}

export type TableReaders = { [Name in TableName]: TableReader<Rows[Name]> };
export type Tables = { [Name in TableName]: Table<Rows[Name]> };

export type Reader = TableReaders & { sums: SessionSums };
export type Writer = Tables & { sums: SessionSums };

/** Work runs one piece at a time, so it must not call the repository again from inside. */
export interface Repository {
  /** No write happens while `work` runs, so it sees one snapshot. */
  read<Result>(work: (db: Reader) => Promise<Result>): Promise<Result>;
  /** Stores all that `work` writes or, if it throws, none of it. */
  transaction<Result>(work: (db: Writer) => Promise<Result>): Promise<Result>;
}
