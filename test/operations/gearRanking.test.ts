import { LogBuilder } from '../../dev/logs/LogBuilder';
import { replaceTables } from '../../src/operations/backup/restoreBackup';
import { readGearDetail } from '../../src/queries/gearDetail';
import { createPhone } from '../support/phone';
import { read } from '../support/player';

const EXPECTED_ORDER = ['Best', 'Tied 2', 'Tied 10', 'Rated once', 'Unrated', 'Retired'];

async function readReedRanking(reedLimit) {
  const builder = new LogBuilder(new Date('2027-01-01T10:00:00Z'));
  const mouthpieceId = builder.mouthpiece('M30').id;
  builder.ratings(builder.reed('Retired', { status: 'retired' }), [10, 10, 10], { mouthpieceId });
  builder.ratings(builder.reed('Unrated'), [null], { mouthpieceId });
  builder.ratings(builder.reed('Rated once'), [10], { mouthpieceId });
  builder.ratings(builder.reed('Tied 10'), [7, 7, 7], { mouthpieceId });
  builder.ratings(builder.reed('Tied 2'), [6, 7, 8], { mouthpieceId });
  builder.ratings(builder.reed('Best'), [9, 9, 9], { mouthpieceId });

  const phone = await createPhone();
  await phone.repository.transaction((db) => replaceTables(db, builder.log));
  const detail = await read(phone, readGearDetail, {
    kind: 'mouthpiece',
    id: mouthpieceId,
    reedLimit,
  });
  return detail.reeds;
}

test.each([1, 2, 3, 5, 6, 7])(
  'a page of %i reeds is a prefix of the full ranking',
  async (reedLimit) => {
    const { items } = await readReedRanking(reedLimit);
    expect(items.map(({ reed }) => reed.label)).toEqual(EXPECTED_ORDER.slice(0, reedLimit));
  },
);

test('hasMore is true only while reeds remain past the limit', async () => {
  expect((await readReedRanking(5)).hasMore).toBe(true);
  expect((await readReedRanking(6)).hasMore).toBe(false);
});
