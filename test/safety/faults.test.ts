import { isDeepStrictEqual } from 'node:util';
import { launch } from '../../src/operations/launch';
import { createRecorder } from '../../src/operations/recorder';
import { deleteReed } from '../../src/operations/reeds';
import { endSession, rateSession } from '../../src/operations/sessions';
import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { fixture } from '../support/fixtures';
import { createPhone } from '../support/phone';
import { exportZip, logOf, logWithAudio, restoreZip, start } from '../support/player';

/** What call number `call` does in each kind of trouble that strikes at call number `at`. */
const TROUBLES = {
  'a failure': (call, at, work) => (call === at ? fail() : work()),
  'a failure reported after the work was done': (call, at, work) =>
    call === at ? work().then(fail) : work(),
  // A dead app runs no error handler, which is the same as every one of them having no effect.
  'a kill': (call, at, work) => (call >= at ? fail() : work()),
};

const fail = () => Promise.reject(new Error('Injected'));

async function startBreakingIn(phone) {
  const { reeds } = await logOf(phone);
  const sessionId = await start(phone, reeds.find(({ status }) => status === 'breaking_in').id);
  phone.wait(900);
  return sessionId;
}

/** Each prepares the phone, and returns the action to disturb. */
const SCENARIOS = {
  async restore(phone) {
    const { recordings } = await logOf(phone);
    // Leaves one file name of the backup in use and one free.
    await deleteReed(phone, recordings[0].reedId);
    return () => restoreZip(phone, fixture('backups/accepted/clean.zip'));
  },
  export: async (phone) => () => exportZip(phone),
  async 'ending a session'(phone) {
    const sessionId = await startBreakingIn(phone);
    return () => endSession(phone, sessionId, 'Not added yet');
  },
  async 'rating a session'(phone) {
    const { id } = await endSession(phone, await startBreakingIn(phone), 'Not added yet');
    return () =>
      rateSession(phone, id, {
        rating: 8,
        closingNote: 'Fine',
        newMinutes: 5,
        breakInStepCompleted: 2,
      });
  },
  async 'stopping a recording'(phone) {
    const recorder = createRecorder(phone, () => undefined);
    await recorder.start(await startBreakingIn(phone));
    return recorder.stop;
  },
  async 'deleting a reed'(phone) {
    const { recordings } = await logOf(phone);
    return () => deleteReed(phone, recordings[0].reedId);
  },
};

async function run(scenario, trouble, at) {
  const phone = await createPhone();
  let isArmed = false;
  let calls = 0;
  let ids = 0;
  const disturbed = (service) =>
    new Proxy(service, {
      get: (target, name) =>
        typeof target[name] === 'function'
          ? (...args) =>
              isArmed ? trouble(calls++, at, () => target[name](...args)) : target[name](...args)
          : target[name],
    });
  const connect = () => createSqliteRepository(async () => disturbed(await phone.database.open()));
  Object.assign(phone, {
    repository: connect(),
    files: disturbed(phone.files),
    zip: disturbed(phone.zip),
    newId: () => `id-${ids++}`,
  });

  await restoreZip(phone, fixture('backups/accepted/clean.zip'));
  const action = await scenario(phone);
  const before = await logWithAudio(phone);
  isArmed = true;
  await action().catch(() => undefined);
  isArmed = false;

  phone.database.disconnect();
  phone.repository = connect();
  await launch(phone);
  return { before, after: await logWithAudio(phone), fileCount: phone.stored.size, calls };
}

describe.each(Object.entries(SCENARIOS))('%s', (name, scenario) => {
  test.each(Object.entries(TROUBLES))(
    '%s at any call leaves the old log or the new',
    async (_, trouble) => {
      const { before, after, calls } = await run(scenario, trouble, Infinity);
      expect(calls).toBeGreaterThan(5);
      expect(isDeepStrictEqual(before, after)).toBe(name === 'export');
      expect(after.recordings.filter(({ audio }) => !audio)).toEqual([]);

      for (let at = 0; at < calls; at++) {
        const reopened = await run(scenario, trouble, at);
        const expected = isDeepStrictEqual(reopened.after, before) ? before : after;
        expect({ at, ...reopened.after }).toEqual({ at, ...expected });
        expect({ at, files: reopened.fileCount }).toEqual({
          at,
          files: expected.recordings.length,
        });
      }
    },
  );
});
