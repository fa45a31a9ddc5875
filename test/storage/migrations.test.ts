import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { countLog } from '../../src/queries/log';
import { REFERENCES, TABLE_NAMES } from '../../src/types/tables';
import { createDatabase } from '../support/sqlite';

const EMPTY = { reed: 0, session: 0, recording: 0 };

test('a migration that fails leaves nothing behind, and can be tried again', async () => {
  const database = await createDatabase();
  const repository = createSqliteRepository(database.open);
  database.query('CREATE TABLE recordings (inTheWay)');

  await expect(repository.read(countLog)).rejects.toThrow('already exists');
  expect(database.query('SELECT name FROM sqlite_schema')).toEqual([{ name: 'recordings' }]);
  expect(database.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);

  database.query('DROP TABLE recordings');
  expect(await repository.read(countLog)).toEqual(EMPTY);
});

test('a database from a newer version is refused and left as it is', async () => {
  const database = await createDatabase();
  database.query('PRAGMA user_version = 99');
  const before = database.bytes();
  await expect(createSqliteRepository(database.open).read(countLog)).rejects.toThrow(
    'newer version',
  );
  expect(database.bytes()).toEqual(before);
});

test('a file that is not a database is never recreated', async () => {
  const database = await createDatabase(new Uint8Array(4096).fill(7));
  await expect(createSqliteRepository(database.open).read(countLog)).rejects.toThrow(
    'not a database',
  );
  expect(() => database.query('PRAGMA user_version')).toThrow('not a database');
});

test.each(TABLE_NAMES)(
  'the foreign keys of %s are the references that a backup is checked for',
  async (table) => {
    const database = await createDatabase();
    await createSqliteRepository(database.open).read(countLog);
    const keys = database.query(`PRAGMA foreign_key_list(${table})`);
    expect(Object.fromEntries(keys.map((key) => [key.from, key.table]))).toEqual(
      REFERENCES[table] ?? {},
    );
  },
);
