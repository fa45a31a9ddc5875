export type SqlValue = string | number | null;

/** One open connection to SQLite. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  query<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
