import fc from 'fast-check';
import { seededRandom } from '../../dev/logs/random';
import { BackupRefusal } from '../../src/helpers/backup/refusals';
import { Refusal } from '../../src/helpers/errors';
import { readGearDetail } from '../../src/queries/gearDetail';
import { readReedDetail } from '../../src/queries/reedDetail';
import { readLineup } from '../../src/queries/rotations';
import { createPhone } from '../support/phone';
import { exportZip, logOf, logWithAudio, read, restoreZip } from '../support/player';
import { BUILDING_MOVES, choicesFrom, MOVES, NothingToPick } from './playerMoves';

const OPERATIONS = Number(process.env.PROPERTY_OPERATIONS ?? 3000);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const MOVES_PER_SEQUENCE = 100;

const move = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(BUILDING_MOVES)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(MOVES)) },
  ),
  numbers: fc.array(fc.nat(9999), { minLength: 13, maxLength: 13 }),
});

async function playOut(moves) {
  const phone = await createPhone();
  const random = seededRandom(SEED);
  phone.newId = () => String(random());
  for (const { name, numbers } of moves) {
    try {
      await MOVES[name](phone, choicesFrom(await logOf(phone), numbers));
    } catch (error) {
      const isFairRefusal = error instanceof Refusal && !(error instanceof BackupRefusal);
      if (!isFairRefusal && !(error instanceof NothingToPick)) throw error;
    }
  }
  return phone;
}

function endedInOrder({ sessions }, matches) {
  const key = ({ endedAt, startedAt, id }) => endedAt + startedAt + id;
  return sessions
    .filter((session) => session.state === 'ended' && matches(session))
    .sort((a, b) => (key(a) < key(b) ? -1 : 1));
}

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const mean = (values) => total(values) / values.length;
const ratingsOf = (sessions) => sessions.flatMap(({ rating }) => rating ?? []);
const shown = (values) => (values.length > 0 ? (mean(values) + 1e-9).toFixed(1) : null);

function expectSoundRecords(phone, { sessions, reeds, rotationMembers, recordings }) {
  const inPlay = reeds.filter(({ status }) => status !== 'retired');
  const labels = new Set(inPlay.map(({ label }) => label.normalize().toLowerCase()));
  expect(sessions.filter(({ state }) => state === 'running').length).toBeLessThan(2);
  expect(phone.database.query('PRAGMA foreign_key_check')).toEqual([]);
  expect(rotationMembers.filter(({ reedId }) => !inPlay.some(({ id }) => id === reedId))).toEqual(
    [],
  );
  expect(labels.size).toBe(inPlay.length);
  expect(recordings.filter(({ audio }) => !audio)).toEqual([]);
  expect([...phone.stored.keys()].filter((path) => path.startsWith('/documents'))).toHaveLength(
    recordings.length,
  );
}

async function expectNaiveFigures(phone, log) {
  for (const { id } of log.reeds) {
    const ratings = ratingsOf(endedInOrder(log, ({ reedId }) => reedId === id));
    const recent = ratings.length >= 3 ? ratings.slice(-3) : [];
    expect((await read(phone, readReedDetail, id)).figures).toMatchObject({
      average: shown(ratings),
      trailing3: shown(recent),
      dropping: mean(recent) - mean(ratings) <= -1 + 1e-9,
    });
  }
  for (const { id } of log.mouthpieces) {
    const sessions = endedInOrder(log, ({ mouthpieceId }) => mouthpieceId === id);
    expect(
      (await read(phone, readGearDetail, { kind: 'mouthpiece', id, reedLimit: 6 })).usage,
    ).toMatchObject({
      seconds: total(sessions.map(({ durationSec }) => durationSec)),
      ratingSum: total(ratingsOf(sessions)),
    });
  }
}

async function expectNaiveSuggestions(phone, log) {
  for (const { id, suggestion } of (await read(phone, readLineup)).rotations) {
    const order = log.rotationMembers
      .filter(({ setId }) => setId === id)
      .sort((a, b) => a.position - b.position)
      .map(({ reedId }) => reedId);
    const last = endedInOrder(
      log,
      ({ setId, reedId }) => setId === id && order.includes(reedId),
    ).at(-1);
    expect(suggestion?.reedId).toBe(order[(order.indexOf(last?.reedId) + 1) % order.length]);
  }
}

async function checkSequence(moves) {
  const phone = await playOut(moves);
  const log = await logWithAudio(phone);
  expectSoundRecords(phone, log);
  await expectNaiveFigures(phone, log);
  await expectNaiveSuggestions(phone, log);

  const newPhone = await createPhone();
  await restoreZip(newPhone, await exportZip(phone));
  expect(await logWithAudio(newPhone)).toEqual(log);
}

test(
  'whatever a player does, the log stays sound and survives a backup',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(move, { minLength: MOVES_PER_SEQUENCE, maxLength: MOVES_PER_SEQUENCE }),
        checkSequence,
      ),
      {
        seed: SEED,
        numRuns: Math.ceil(OPERATIONS / MOVES_PER_SEQUENCE),
        endOnFailure: true,
      },
    ),
  Math.max(120_000, OPERATIONS * 20),
);
