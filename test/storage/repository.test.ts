import { LogBuilder } from '../../dev/logs/LogBuilder';
import { replaceTables } from '../../src/operations/backup/restoreBackup';
import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { readLog } from '../../src/queries/log';
import { NOT_NULL, RUNNING, SESSION_ORDER } from '../../src/types/repository';
import { createMemoryRepository } from '../support/memoryRepository';
import { createDatabase } from '../support/sqlite';

const builder = new LogBuilder(new Date('2027-01-01T10:00:00Z'));
const gear = {
  instrumentId: builder.instrument('R13').id,
  mouthpieceId: builder.mouthpiece('M30').id,
};
const cycleId = builder.cycle('Gently', [{ title: 'Soak' }]);
const first = builder.reed('A', {
  breakInCycleId: cycleId,
  defaultInstrumentId: gear.instrumentId,
  defaultMouthpieceId: gear.mouthpieceId,
});
const second = builder.reed('B');
const setId = builder.set('Orchestra', [first, second]);
const played = builder.ratings(first, [9, 8, null, 7, 6], { ...gear, setId });
const bare = builder.session(second, { setId, suggestedReedId: first.id });
const running = builder.session(second, { ...gear, ...RUNNING, durationSec: null });
builder.note(played[0], 'Bright');
builder.recording(played[0]);

describe.each([
  ['SQLite', async () => createSqliteRepository((await createDatabase()).open)],
  ['in-memory', async () => createMemoryRepository()],
])('the %s repository', (_, create) => {
  let read, write;
  beforeEach(async () => {
    ({ read, transaction: write } = await create());
    await write((db) => replaceTables(db, builder.log));
  });

  test('gives back every record as it was saved', async () => {
    expect(await read(readLog)).toEqual(builder.log);
    expect(await read((db) => db.reeds.get(first.id))).toEqual(first);
    expect(await read((db) => db.reeds.get('nothing'))).toBeNull();
  });

  test.each([`'); DROP TABLE reeds; --`, '007', 'null', '["a"]', '%_\\"', 'Légère\n🎷'])(
    'keeps %j as text',
    async (label) => {
      await write((db) => db.reeds.save([{ ...first, label }]));
      expect(await read((db) => db.reeds.list({ where: { label } }))).toEqual([
        { ...first, label },
      ]);
    },
  );

  test('overwrites a record without touching what refers to it', async () => {
    await write((db) => db.reeds.save([{ ...first, label: 'Renamed' }]));
    expect(await read(readLog)).toEqual({
      ...builder.log,
      reeds: [{ ...first, label: 'Renamed' }, second],
    });
  });

  test('filters, orders, pages and counts', async () => {
    const where = { reedId: [first.id, 'nothing'], rating: NOT_NULL };
    const page = { where, orderBy: SESSION_ORDER, descending: true, limit: 3 };
    expect(await read((db) => db.sessions.listColumns(['rating'], page))).toEqual([
      { rating: 6 },
      { rating: 7 },
      { rating: 8 },
    ]);
    expect(await read((db) => db.sessions.count({ rating: null }))).toBe(3);
    expect(await read((db) => db.sessions.count({ id: [] }))).toBe(0);
  });

  test('updates only the matching rows', async () => {
    await write((db) => db.sessions.update({ reedId: first.id, rating: null }, { rating: 9 }));
    expect(await read((db) => db.sessions.count({ rating: 9 }))).toBe(2);
  });

  test('deletes what needs a reed, and clears what only mentions it', async () => {
    await write((db) => db.reeds.delete({ id: first.id }));
    expect(await read(readLog)).toMatchObject({
      sessions: [{ ...bare, suggestedReedId: null }, running],
      rotationMembers: [{ reedId: second.id }],
      sessionNotes: [],
      recordings: [],
    });
  });

  test('keeps reeds and sessions when their gear, set and cycle are deleted', async () => {
    for (const table of ['instruments', 'mouthpieces', 'rotationSets', 'breakInCycles']) {
      await write((db) => db[table].delete({}));
    }
    expect(await read(readLog)).toMatchObject({
      reeds: Array(2).fill({
        defaultInstrumentId: null,
        defaultMouthpieceId: null,
        breakInCycleId: null,
      }),
      sessions: Array(7).fill({ instrumentId: null, mouthpieceId: null, setId: null }),
      rotationMembers: [],
      breakInSteps: [],
    });
  });

  test('refuses a dangling reference and a second running session', async () => {
    await expect(write((db) => db.sessions.save([{ ...bare, setId: 'nothing' }]))).rejects.toThrow(
      'FOREIGN KEY',
    );
    await expect(write((db) => db.sessions.save([{ ...running, id: 'another' }]))).rejects.toThrow(
      'UNIQUE',
    );
  });

  test('undoes a failed transaction, unseen by the work around it', async () => {
    const failing = write(async (db) => {
      await db.reeds.delete({});
      throw new Error('Halfway');
    });
    const reading = read(readLog);
    const writing = write((db) => db.sessionNotes.delete({}));
    await expect(failing).rejects.toThrow('Halfway');
    expect(await reading).toEqual(builder.log);
    await writing;
    expect(await read(readLog)).toEqual({ ...builder.log, sessionNotes: [] });
  });

  test('adds up ended sessions only', async () => {
    expect([...(await read((db) => db.sums.usageBy('instrumentId')))]).toEqual([
      [gear.instrumentId, { sessions: 5, seconds: 9000, ratings: 4, ratingSum: 30 }],
    ]);
    expect([...(await read((db) => db.sums.usageBy('reedId', { mouthpieceId: null })))]).toEqual([
      [second.id, { sessions: 1, seconds: 1800, ratings: 0, ratingSum: 0 }],
    ]);
  });

  test('sums all ratings of each reed', async () => {
    expect([...(await read((db) => db.sums.sumRatingsByReed([first.id, second.id])))]).toEqual([
      [first.id, { ratings: 4, ratingSum: 30 }],
      [second.id, { ratings: 0, ratingSum: 0 }],
    ]);
  });

  test('skips unrated sessions when it sums the latest ratings', async () => {
    expect([...(await read((db) => db.sums.sumRatingsByReed([first.id], 3)))]).toEqual([
      [first.id, { ratings: 3, ratingSum: 21 }],
    ]);
  });

  test('finds the latest session by end, then start, then id', async () => {
    const latest = async (where) =>
      (await read((db) => db.sums.latestBy('setId', [setId], where))).get(setId);
    expect(await latest()).toEqual(bare);
    expect(await latest({ instrumentId: NOT_NULL })).toEqual(played.at(-1));

    const twins = [{ id: 'z', startedAt: played[0].startedAt }, { id: 'y' }, { id: 'x' }];
    await write((db) => db.sessions.save(twins.map((twin) => ({ ...bare, ...twin }))));
    expect((await latest()).id).toBe('y');
  });
});
