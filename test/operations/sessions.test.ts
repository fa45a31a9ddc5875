import { mayBeAccidental } from '../../src/helpers/sessionTimes';
import { deleteGear, fillInGear, retireGear } from '../../src/operations/gear';
import { launch } from '../../src/operations/launch';
import { addNote } from '../../src/operations/notes';
import { deleteReed, retireReed } from '../../src/operations/reeds';
import {
  correctSession,
  deleteSession,
  endSession,
  rateSession,
} from '../../src/operations/sessions';
import { readSessionDetail } from '../../src/queries/sessions';
import { createPhone } from '../support/phone';
import { addGear, addReed, logOf, play, read, record, start } from '../support/player';

let phone, reedId, mouthpiece, sessionId;

beforeEach(async () => {
  phone = await createPhone();
  reedId = await addReed(phone, 'A');
  mouthpiece = await addGear(phone, 'mouthpiece', 'M30');
  sessionId = await start(phone, reedId, { mouthpieceId: mouthpiece.id });
});

test.each([
  ['starting another', () => start(phone, reedId)],
  ['retiring its reed', () => retireReed(phone, reedId)],
  ['deleting its reed', () => deleteReed(phone, reedId)],
  ['retiring its gear', () => retireGear(phone, mouthpiece)],
  ['deleting its gear', () => deleteGear(phone, mouthpiece)],
])('a running session refuses %s', async (_, attempt) => {
  await expect(attempt()).rejects.toThrow('End the session first');
});

test.each([
  [9.999, true],
  [10, false],
])('a session of %d seconds offers to be discarded: %s', async (seconds, isOffered) => {
  phone.wait(seconds);
  expect(mayBeAccidental(await endSession(phone, sessionId))).toBe(isOffered);
});

test('ending twice ends once, and keeps the unadded note once', async () => {
  phone.wait(120);
  await endSession(phone, sessionId, 'Half typed');
  phone.wait(5);
  await endSession(phone, sessionId, 'Half typed');
  expect(await logOf(phone)).toMatchObject({
    sessions: [{ durationSec: 120 }],
    sessionNotes: [{ text: 'Half typed' }],
  });
});

test('a clock that went back gives a session of no length', async () => {
  phone.wait(-3600);
  const session = await endSession(phone, sessionId);
  expect(session).toMatchObject({ endedAt: session.startedAt, durationSec: 0 });
});

test('launch resumes a running session, and offers a missed rating once', async () => {
  expect(await launch(phone)).toEqual({ sessionId, needs: 'ending' });
  await endSession(phone, sessionId);
  expect(await launch(phone)).toEqual({ sessionId, needs: 'rating' });
  expect(await launch(phone)).toBeNull();
});

test('notes added after the end stay in the order in which they were written', async () => {
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  await endSession(phone, sessionId);
  for (const text of texts) await addNote(phone, sessionId, text);
  const { notes } = await read(phone, readSessionDetail, sessionId);
  expect(notes.map(({ text }) => text)).toEqual(texts);
});

test('a new length moves the end and the closing note, and no other time', async () => {
  phone.wait(60);
  await addNote(phone, sessionId, 'Early');
  phone.wait(16 * 3600);
  await endSession(phone, sessionId);
  await rateSession(phone, sessionId, { rating: 7, closingNote: 'Closing' });
  await correctSession(phone, sessionId, { reedId, rating: 7, newMinutes: 40 });
  expect(await logOf(phone)).toMatchObject({
    sessions: [
      {
        startedAt: '2027-01-04T18:00:00.000Z',
        endedAt: '2027-01-04T18:40:00.000Z',
        durationSec: 2400,
      },
    ],
    sessionNotes: [{ at: '2027-01-04T18:01:00.000Z' }, { at: '2027-01-04T18:40:00.000Z' }],
  });
});

test('a recording follows its session to another reed, and goes when the session does', async () => {
  await record(phone, sessionId);
  await endSession(phone, sessionId);
  const other = await addReed(phone, 'B');
  await correctSession(phone, sessionId, { reedId: other });
  await deleteReed(phone, reedId);
  expect((await logOf(phone)).recordings).toMatchObject([{ reedId: other }]);
  expect(phone.stored.size).toBe(1);

  await deleteSession(phone, sessionId);
  expect(phone.stored.size).toBe(0);
});

test('filling in gear touches only the chosen reeds’ ended sessions that have none', async () => {
  await endSession(phone, sessionId);
  await play(phone, reedId);
  await play(phone, await addReed(phone, 'B'));
  await start(phone, reedId);
  const late = await addGear(phone, 'mouthpiece', 'BD5');

  expect(await fillInGear(phone, late, [reedId])).toBe(1);
  const { sessions } = await logOf(phone);
  expect(sessions.map(({ mouthpieceId }) => mouthpieceId)).toEqual([
    mouthpiece.id,
    late.id,
    null,
    null,
  ]);
});

test('nothing retired can be played', async () => {
  await endSession(phone, sessionId);
  await retireGear(phone, mouthpiece);
  await expect(start(phone, reedId, { mouthpieceId: mouthpiece.id })).rejects.toThrow(
    'M30 is retired',
  );
  await retireReed(phone, reedId);
  await expect(start(phone, reedId)).rejects.toThrow('A is retired');
});
