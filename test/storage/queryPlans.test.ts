import { longLog } from '../../dev/logs/longLog';
import { replaceTables } from '../../src/operations/backup/restoreBackup';
import { launch } from '../../src/operations/launch';
import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { readGearDetail } from '../../src/queries/gearDetail';
import { readGearShelf } from '../../src/queries/gearShelf';
import { readReedDetail } from '../../src/queries/reedDetail';
import { readSetup } from '../../src/queries/rotations';
import { phoneAround } from '../support/phone';
import { play, read } from '../support/player';
import { createDatabase } from '../support/sqlite';

const log = longLog(200, 1, new Date('2027-01-01T00:00:00Z'));

/** Returns the EXPLAIN QUERY PLAN rows of every statement that `work` runs. */
async function explainQueries(work) {
  const database = await createDatabase();
  const driver = await database.open();
  const phone = phoneAround(createSqliteRepository(async () => driver));
  await phone.repository.transaction((db) => replaceTables(db, log));
  const query = jest.spyOn(driver, 'query');
  await work(phone);
  return query.mock.calls.flatMap(([sql, params]) =>
    database.query(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => ({ sql, detail })),
  );
}

test('launching, playing and rating never scan the session or recording tables', async () => {
  const [{ setId, reedId }] = log.rotationMembers;
  const plan = await explainQueries(async (phone) => {
    await launch(phone);
    await read(phone, readSetup);
    await play(phone, reedId, { setId, rating: 8 });
    await read(phone, readReedDetail, reedId);
  });
  const historySteps = plan.filter(({ detail }) => /^\w+ (session|recording)/.test(detail));
  expect(historySteps.length).toBeGreaterThan(10);
  expect(historySteps.filter(({ detail }) => !/^SEARCH.*\(\w+=\?/.test(detail))).toEqual([]);
});

test('gear totals use a covering index', async () => {
  const plan = await explainQueries(async (phone) => {
    await read(phone, readGearShelf);
    await read(phone, readGearDetail, {
      kind: 'instrument',
      id: log.instruments[0].id,
      reedLimit: 6,
    });
    await read(phone, readGearDetail, {
      kind: 'mouthpiece',
      id: log.mouthpieces[0].id,
      reedLimit: 6,
    });
  });
  const aggregateSteps = plan.filter(
    ({ sql, detail }) => sql.includes('GROUP BY') && detail.includes('sessions'),
  );
  expect(aggregateSteps.length).toBeGreaterThan(5);
  expect(aggregateSteps.filter(({ detail }) => !detail.includes('COVERING INDEX'))).toEqual([]);
});
