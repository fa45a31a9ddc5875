import {
  deleteReed,
  LabelTaken,
  reactivateReed,
  retireReed,
  saveReed,
} from '../../src/operations/reeds';
import {
  addToSet,
  createSet,
  deleteSet,
  moveInSet,
  removeFromSet,
} from '../../src/operations/sets';
import { readRotation, readSetup } from '../../src/queries/rotations';
import { createPhone } from '../support/phone';
import { addReed, logOf, play, read, saveCycleOf, start } from '../support/player';

let phone, a, b, c, setId;

beforeEach(async () => {
  phone = await createPhone();
  [a, b, c] = await Promise.all(['A', 'B', 'C'].map((label) => addReed(phone, label)));
  setId = await createSet(phone, 'Orchestra', [a, b, c]);
  phone.wait(1);
});

const next = async (id = setId) => (await read(phone, readRotation, id)).suggestion?.reedId;

test('the suggestion starts with the first reed, follows the one played, and wraps', async () => {
  expect(await next()).toBe(a);
  await play(phone, b, { setId });
  expect(await next()).toBe(c);
  await play(phone, c, { setId });
  expect(await next()).toBe(a);
  expect((await logOf(phone)).sessions).toMatchObject([
    { reedId: b, suggestedReedId: a },
    { reedId: c, suggestedReedId: c },
  ]);
});

test('another set, no set, a non-member and a running session move nothing', async () => {
  await play(phone, a, { setId });
  await play(phone, b, { setId: await createSet(phone, 'Quintet', [a, b]) });
  await play(phone, b);
  await play(phone, await addReed(phone, 'Guest'), { setId });
  await start(phone, b, { setId });
  expect(await next()).toBe(b);
});

test('when the last reed played leaves the set, the one before it counts', async () => {
  await play(phone, a, { setId });
  await play(phone, b, { setId });
  await removeFromSet(phone, setId, b);
  expect(await next()).toBe(c);
  await retireReed(phone, c);
  await deleteReed(phone, a);
  expect(await next()).toBeUndefined();
});

test('reordering changes what comes next', async () => {
  await play(phone, a, { setId });
  await moveInSet(phone, setId, c, 1);
  expect(await next()).toBe(c);
});

test('setup starts from the set used last, else the first', async () => {
  const other = await createSet(phone, 'Band', [a]);
  expect((await read(phone, readSetup)).recentSetIds).toEqual([setId, other]);
  await play(phone, a, { setId: other });
  expect((await read(phone, readSetup)).recentSetIds).toEqual([other, setId]);
});

test('a breaking-in reed cannot join a set, but a member given a cycle stays', async () => {
  const breakInCycleId = await saveCycleOf(phone, 2);
  const fresh = await addReed(phone, 'New', { breakInCycleId });
  await expect(addToSet(phone, setId, [fresh])).rejects.toThrow('Only active reeds');
  await saveReed(phone, { label: 'A', instrumentType: 'clarinet', breakInCycleId }, a);
  expect(await next()).toBe(a);
});

test('deleting a set keeps its reeds and sessions', async () => {
  await play(phone, a, { setId, rating: 8 });
  await deleteSet(phone, setId);
  expect(await logOf(phone)).toMatchObject({
    reeds: { length: 3 },
    sessions: [{ setId: null, rating: 8 }],
  });
});

test('a label is free once its reed is retired, and must be free to reactivate', async () => {
  await expect(addReed(phone, ' a ')).rejects.toThrow(LabelTaken);
  await retireReed(phone, a);
  await addReed(phone, 'a');
  await expect(reactivateReed(phone, a)).rejects.toThrow(LabelTaken);

  await reactivateReed(phone, a, 'Old A');
  const { reeds, rotationMembers } = await logOf(phone);
  expect(reeds[0]).toMatchObject({ label: 'Old A', status: 'active', retiredAt: null });
  expect(rotationMembers.map(({ reedId }) => reedId)).toEqual([b, c]);
});
