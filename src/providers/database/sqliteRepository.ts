import { bestEffort } from '../../helpers/errors';
import { createQueue } from '../../helpers/queue';
import type { Repository, Tables, Writer } from '../../types/repository';
import type { SqlDriver } from '../../types/sql';
import { TABLE_NAMES } from '../../types/tables';
import { migrate } from './migrations';
import { sqliteSums } from './sqliteSums';
import { sqliteTable } from './sqliteTable';

const CACHE_KIB = 16_000;

interface Connection {
  driver: SqlDriver;
  db: Writer;
}

async function connect(openDriver: () => Promise<SqlDriver>): Promise<Connection> {
  const driver = await openDriver();
  try {
    await driver.exec(
      `PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -${CACHE_KIB};`,
    );
    await migrate(driver);
  } catch (error) {
    await bestEffort(driver.close());
    throw error;
  }
  const tables = TABLE_NAMES.map((name) => [name, sqliteTable(driver, name)]);
  return { driver, db: { ...(Object.fromEntries(tables) as Tables), sums: sqliteSums(driver) } };
}

/** One connection and one queue. It opens on first use, and again after a failure to open. */
export function createSqliteRepository(openDriver: () => Promise<SqlDriver>): Repository {
  const enqueue = createQueue();
  let connection: Connection | null = null;

  function inTurn<Result>(work: (open: Connection) => Promise<Result>): Promise<Result> {
    return enqueue(async () => work((connection ??= await connect(openDriver))));
  }

  async function rollBack(driver: SqlDriver): Promise<void> {
    try {
      await driver.exec('ROLLBACK');
    } catch {
      // The transaction may still be open. Closing ends it, so no later work can see or commit it.
      connection = null;
      await bestEffort(driver.close());
    }
  }

  return {
    read: (work) => inTurn(({ db }) => work(db)),

    transaction: (work) =>
      inTurn(async ({ driver, db }) => {
        try {
          await driver.exec('BEGIN IMMEDIATE');
          const result = await work(db);
          await driver.exec('COMMIT');
          return result;
        } catch (error) {
          await rollBack(driver);
          throw error;
        }
      }),
  };
}
