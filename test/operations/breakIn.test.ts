import { deleteCycle, markStepDone } from '../../src/operations/breakIn';
import { reactivateReed, retireReed, saveReed } from '../../src/operations/reeds';
import { rateSession } from '../../src/operations/sessions';
import { getReed } from '../../src/queries/reeds';
import { createPhone } from '../support/phone';
import { addReed, play, read, saveCycleOf } from '../support/player';

let phone, cycleId, reedId;

beforeEach(async () => {
  phone = await createPhone();
  cycleId = await saveCycleOf(phone, 3);
  reedId = await addReed(phone, 'A', { breakInCycleId: cycleId });
  await markStepDone(phone, reedId, 1);
});

async function progress() {
  const { status, breakInStepIndex } = await read(phone, getReed, reedId);
  return `${status} at ${breakInStepIndex}`;
}

const giveCycle = (breakInCycleId) =>
  saveReed(phone, { label: 'A', instrumentType: 'clarinet', breakInCycleId }, reedId);

test('the button and the checkbox cannot pass two steps between them', async () => {
  await markStepDone(phone, reedId, 1);
  await rateSession(phone, await play(phone, reedId), { breakInStepCompleted: 1 });
  expect(await progress()).toBe('breaking_in at 1');
});

test.each([
  ['saving the form', () => giveCycle(cycleId), 'breaking_in at 1'],
  ['another cycle', async () => giveCycle(await saveCycleOf(phone, 2)), 'breaking_in at 0'],
  ['clearing the cycle', () => giveCycle(null), 'active at 0'],
  ['deleting the cycle', () => deleteCycle(phone, cycleId), 'active at 0'],
  ['adding steps', () => saveCycleOf(phone, 5, cycleId), 'breaking_in at 1'],
  ['cutting the cycle short', () => saveCycleOf(phone, 1, cycleId), 'active at 1'],
])('after %s, a reed on step 2 is as expected', async (_, change, expected) => {
  await change();
  expect(await progress()).toBe(expected);
});

test('a finished reed stays finished when steps are added, even while retired', async () => {
  await markStepDone(phone, reedId, 2);
  await markStepDone(phone, reedId, 3);
  expect(await progress()).toBe('active at 3');
  await retireReed(phone, reedId);
  await saveCycleOf(phone, 5, cycleId);
  expect(await progress()).toBe('retired at 5');
  await reactivateReed(phone, reedId);
  expect(await progress()).toBe('active at 5');
});

test('an unfinished break-in resumes on reactivation', async () => {
  await retireReed(phone, reedId);
  await reactivateReed(phone, reedId);
  expect(await progress()).toBe('breaking_in at 1');
});
