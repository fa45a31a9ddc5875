import { launch } from '../../src/operations/launch';
import { createRecorder } from '../../src/operations/recorder';
import { createPhone } from '../support/phone';
import { addReed, logWithAudio, start } from '../support/player';

let phone, sessionId, recorder, phase, outcomes;

beforeEach(async () => {
  phone = await createPhone();
  jest.useFakeTimers();
  sessionId = await start(phone, await addReed(phone, 'A'));
  outcomes = [];
  recorder = createRecorder(phone, (state, outcome) => {
    phase = state.phase;
    if (outcome) outcomes.push(outcome);
  });
});

afterEach(() => jest.useRealTimers());

function wait(seconds) {
  phone.wait(seconds);
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function fillStorage() {
  phone.freeBytes = 5e6;
}

const recordings = async () => (await logWithAudio(phone)).recordings;

test.each([
  ['Stop', [() => recorder.stop()], 'asked', 30],
  ['the cap', [() => wait(570)], 'cap', 600],
  ['low storage', [fillStorage, () => wait(2)], 'storage', 32],
  ['a storage error', [fillStorage, () => phone.audio.cutOff()], 'storage', 30],
  ['a call', [() => phone.audio.cutOff(), () => phone.audio.cutOff()], 'interrupted', 30],
  ['the background', [() => phone.goToBackground(), () => phone.audio.cutOff()], 'interrupted', 30],
])('%s ends the take with one row and its audio', async (_, events, outcome, durationSec) => {
  await Promise.all([recorder.start(sessionId), recorder.start(sessionId)]);
  expect(phone.isKeptAwake).toBe(true);
  await wait(30);
  for (const happen of events) await happen();
  await recorder.stop();

  expect(outcomes).toEqual([outcome]);
  expect(await recordings()).toMatchObject([
    { sessionId, durationSec, audio: expect.any(Uint8Array) },
  ]);
  expect(phone.isKeptAwake).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('a refused microphone records nothing, until it is allowed', async () => {
  phone.audio.isAllowed = false;
  await recorder.start(sessionId);
  expect([phase, phone.audio.isRecording()]).toEqual(['denied', false]);
  phone.audio.isAllowed = true;
  await recorder.start(sessionId);
  expect(phase).toBe('recording');
});

test('the permission dialog is not an interruption', async () => {
  phone.audio.requestPermission = async () => {
    phone.goToBackground();
    return true;
  };
  await recorder.start(sessionId);
  await wait(5);
  expect(phase).toBe('recording');
});

test('recording does not start on full storage, and stops playback when it does start', async () => {
  await phone.audio.play('earlier.m4a');
  await recorder.start(sessionId);
  expect(phone.audio.playing).toBeNull();
  await recorder.stop();
  fillStorage();
  await expect(recorder.start(sessionId)).rejects.toThrow('Storage is full');
});

test('a take that the device loses makes no row, and does not fail the stop', async () => {
  await recorder.start(sessionId);
  phone.audio.failsOnStop = true;
  await recorder.stop();
  expect([outcomes, await recordings()]).toEqual([['lost'], []]);
});

test('a finished take whose insert failed is recovered at the next launch', async () => {
  await recorder.start(sessionId);
  await wait(42);
  const transactionSpy = jest
    .spyOn(phone.repository, 'transaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await recorder.stop();
  transactionSpy.mockRestore();
  expect(await recordings()).toEqual([]);

  await launch(phone);
  expect(await recordings()).toMatchObject([{ durationSec: 42, audio: expect.any(Uint8Array) }]);
});

test.each([0, 1])(
  'a finished take whose move failed is recovered after %i failed launches',
  async (failedLaunchCount) => {
    await recorder.start(sessionId);
    await wait(42);
    const moveSpy = jest.spyOn(phone.files, 'move').mockRejectedValue(new Error('ENOSPC'));
    await recorder.stop();
    for (let count = 0; count < failedLaunchCount; count++) await launch(phone);
    moveSpy.mockRestore();

    await launch(phone);
    expect(await recordings()).toMatchObject([{ durationSec: 42, audio: expect.any(Uint8Array) }]);
  },
);

test('a take that cannot be filed is held, and saved by the next try', async () => {
  await recorder.start(sessionId);
  jest.spyOn(phone.files, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
  await recorder.stop();
  expect(phase).toBe('unsaved');
  await recorder.stop();
  expect(await recordings()).toMatchObject([{ audio: expect.any(Uint8Array) }]);
});
