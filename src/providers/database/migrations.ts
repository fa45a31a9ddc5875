import { Refusal } from '../../helpers/errors';
import type { SqlDriver } from '../../types/sql';
import { VERSION_1 } from './version1';

/** Migration N takes a database from version N - 1 to N. A released one is never edited. */
const MIGRATIONS = [VERSION_1];

/** If this throws, the caller closes the connection, which undoes an unfinished migration. */
export async function migrate(driver: SqlDriver): Promise<void> {
  const [stored] = await driver.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal('It was saved by a newer version of Canebook. Update the app to open it.');
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await driver.exec(`BEGIN; ${migration} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
