import { unzipSync } from 'fflate';
import { launch } from '../../src/operations/launch';
import { endSession, rateSession } from '../../src/operations/sessions';
import { readReedDetail } from '../../src/queries/reedDetail';
import { fixture, jsonFixture } from '../support/fixtures';
import { createPhone } from '../support/phone';
import { logOf, logWithAudio, read, restoreZip } from '../support/player';

// Version 1 wrote these fixtures. Never regenerate them: a failure here needs a migration.
const DATABASE = 'version-1/canebook.db';
const BACKUP = 'version-1/backup.zip';
const expectedLog = jsonFixture('version-1/records.json');
const runningSession = expectedLog.sessions.find(({ state }) => state === 'running');

let phone;

describe('a version 1 database', () => {
  beforeEach(async () => {
    phone = await createPhone(fixture(DATABASE));
  });

  test('opens with every record', async () => {
    expect(await logOf(phone)).toMatchObject(expectedLog);
  });

  test('resumes its running session', async () => {
    expect(await launch(phone)).toEqual({
      sessionId: runningSession.id,
      needs: 'ending',
      noteDraft: 'Half a thought',
    });
  });

  test('accepts a new rating', async () => {
    await endSession(phone, runningSession.id);
    await rateSession(phone, runningSession.id, { rating: 10 });
    const { figures } = await read(phone, readReedDetail, runningSession.reedId);
    expect(figures.average).toBe('8.5');
  });
});

describe('a version 1 backup', () => {
  beforeEach(async () => {
    phone = await createPhone();
    await restoreZip(phone, fixture(BACKUP));
  });

  test('restores every record', async () => {
    expect(await logOf(phone)).toMatchObject(expectedLog);
  });

  test('restores its audio byte for byte', async () => {
    const [{ fileName }] = expectedLog.recordings;
    const [{ audio }] = (await logWithAudio(phone)).recordings;
    expect(audio).toHaveLength(7128);
    expect(audio).toEqual(unzipSync(fixture(BACKUP))[`audio/${fileName}`]);
  });
});
