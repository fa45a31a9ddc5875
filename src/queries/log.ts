import { LOG_TABLES, type Log } from '../types/records';
import type { Reader } from '../types/repository';

export type LogCounts = Record<'reed' | 'session' | 'recording', number>;

export async function readLog(db: Reader): Promise<Log> {
  const tables = [];
  for (const table of LOG_TABLES) tables.push([table, await db[table].list()]);
  return Object.fromEntries(tables) as Log;
}

export async function countLog(db: Reader): Promise<LogCounts> {
  return {
    reed: await db.reeds.count(),
    session: await db.sessions.count(),
    recording: await db.recordings.count(),
  };
}
