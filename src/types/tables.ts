import { LOG_TABLES, RECORD_SCHEMAS, type LogTable, type Records } from './records';

export interface PendingTake {
  id: string;
  sessionId: string;
  startedAt: string;
  /** `uri` and `durationSec` are null until the recorder has stopped. */
  uri: string | null;
  durationSec: number | null;
}

/** The player's records, plus the crash-recovery tables, which are excluded from backups. */
export interface Rows extends Records {
  /** Sessions that have ended but are still to be offered a rating, by session id. */
  pendingRatings: { id: string };
  /** The running session's unsubmitted note, by session id. */
  pendingNotes: { id: string; text: string };
  /** Takes that have started but have no `recordings` row yet. */
  pendingTakes: PendingTake;
  /** Audio files that no recording owns and that are safe to delete, by file name. */
  looseAudio: { id: string };
}

export type TableName = keyof Rows;

export const TABLE_NAMES: TableName[] = [
  ...LOG_TABLES,
  'pendingRatings',
  'pendingNotes',
  'pendingTakes',
  'looseAudio',
];

export function getColumnNames(table: TableName): string[] {
  if (table === 'pendingRatings' || table === 'looseAudio') return ['id'];
  if (table === 'pendingNotes') return ['id', 'text'];
  if (table === 'pendingTakes') return ['id', 'sessionId', 'startedAt', 'uri', 'durationSec'];
  return Object.keys(RECORD_SCHEMAS[table].shape);
}

export function keyColumns(table: TableName): string[] {
  return table === 'rotationMembers' ? ['setId', 'reedId'] : ['id'];
}

type References = { [Table in TableName]?: { [Column in keyof Rows[Table]]?: LogTable } };

/** The table that each referring column points into. */
export const REFERENCES: References = {
  breakInSteps: { cycleId: 'breakInCycles' },
  reeds: {
    defaultInstrumentId: 'instruments',
    defaultMouthpieceId: 'mouthpieces',
    breakInCycleId: 'breakInCycles',
  },
  rotationMembers: { setId: 'rotationSets', reedId: 'reeds' },
  sessions: {
    reedId: 'reeds',
    setId: 'rotationSets',
    suggestedReedId: 'reeds',
    instrumentId: 'instruments',
    mouthpieceId: 'mouthpieces',
  },
  sessionNotes: { sessionId: 'sessions' },
  recordings: { sessionId: 'sessions', reedId: 'reeds' },
  pendingRatings: { id: 'sessions' },
  pendingNotes: { id: 'sessions' },
};
