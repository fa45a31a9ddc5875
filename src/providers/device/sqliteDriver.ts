import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../../types/sql';

export async function openSqliteDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('canebook.db');
  return {
    exec: (sql) => database.execAsync(sql),
    query: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}
