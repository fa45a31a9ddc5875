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

type RecoveryTable = Exclude<TableName, LogTable>;

const RECOVERY_COLUMNS: { [Table in RecoveryTable]: (keyof Rows[Table])[] } = {
  pendingRatings: ['id'],
  pendingNotes: ['id', 'text'],
  pendingTakes: ['id', 'sessionId', 'startedAt', 'uri', 'durationSec'],
  looseAudio: ['id'],
};

export const TABLE_NAMES = [...LOG_TABLES, ...Object.keys(RECOVERY_COLUMNS)] as TableName[];

function isLogTable(table: TableName): table is LogTable {
  return table in RECORD_SCHEMAS;
}

export function getColumnNames(table: TableName): string[] {
  return isLogTable(table) ? Object.keys(RECORD_SCHEMAS[table].shape) : RECOVERY_COLUMNS[table];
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
