import { z } from 'zod';
import { optional, timestamp } from '../../types/fields';
import { LOG_TABLES, RECORD_SCHEMAS, type Log, type LogTable } from '../../types/records';
import { secondsSince } from '../sessionTimes';
import { spoken } from '../wording/text';
import { DATA_FILE } from './archive';
import { findInconsistency } from './consistency';
import { BackupRefusal, invalidBackup } from './refusals';

const SCHEMA_VERSION = 1;

export interface BackupData {
  exportedAt: string | null;
  log: Log;
}

const versionedSchema = z.looseObject({ schemaVersion: z.int().min(1) });
const datedSchema = z.object({ exportedAt: optional(timestamp) });

export function serializeBackup(log: Log, now: Date): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt: now.toISOString(), ...log });
}

/** Returns a log that the app could have written itself, or throws a refusal naming the cause. */
export function parseBackup(text: string): BackupData {
  const document = conform(versionedSchema, parseJson(text), DATA_FILE);
  if (document.schemaVersion > SCHEMA_VERSION) {
    throw new BackupRefusal(
      'This backup is from a newer version of Canebook',
      'Update the app, then restore it.',
    );
  }
  const { exportedAt } = conform(datedSchema, document, DATA_FILE);
  const tables = LOG_TABLES.map((table) => [table, parseTable(table, document[table])]);
  const log = Object.fromEntries(tables) as Log;

  for (const session of log.sessions) {
    const { startedAt, endedAt } = session;
    if (endedAt) session.durationSec ??= secondsSince(startedAt, new Date(endedAt));
  }
  const inconsistency = findInconsistency(log);
  if (inconsistency) throw invalidBackup(inconsistency);
  return { exportedAt, log };
}

function parseJson(text: string): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw invalidBackup(`Its ${DATA_FILE} is not complete JSON saved as UTF-8.`);
  }
}

function parseTable(table: LogTable, rows: unknown): unknown[] {
  if (!Array.isArray(rows)) throw invalidBackup(`The list of ${table} is missing.`);
  return conform(z.array(RECORD_SCHEMAS[table]), rows, table);
}

function conform<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message } = { path: [], message: 'Unreadable' }] = result.error.issues;
  const place = path.map((step) => (typeof step === 'number' ? `row ${step + 1}` : String(step)));
  throw invalidBackup(`In ${spoken(subject, ...place)}: ${message}.`);
}
