import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportBackup } from '../../src/operations/backup/exportBackup';
import { endSession } from '../../src/operations/sessions';
import { LOG_TABLES } from '../../src/types/records';
import { ACCEPTED_BACKUPS, fixture, INVALID, REFUSED_BACKUPS } from '../support/fixtures';
import { createPhone } from '../support/phone';
import {
  addReed,
  exportZip,
  logOf,
  logWithAudio,
  record,
  restoreZip,
  start,
} from '../support/player';

const CLEAN = fixture('backups/accepted/clean.zip');
const FILES = unzipSync(CLEAN);
const STILL_RUNNING = { state: 'running', endedAt: null, durationSec: null, rating: null };

function edited(change) {
  const data = JSON.parse(strFromU8(FILES['data.json']));
  change(data);
  return zipSync({ ...FILES, 'data.json': strToU8(JSON.stringify(data)) });
}

const withFirst = (table, fields) => edited((data) => Object.assign(data[table][0], fields));
const renamed = (rename) =>
  zipSync(Object.fromEntries(Object.entries(FILES).map(([name, bytes]) => [rename(name), bytes])));

let phone, before, clean;

beforeAll(async () => {
  clean = await createPhone();
  await restoreZip(clean, CLEAN);
});

beforeEach(async () => {
  phone = await createPhone();
  const sessionId = await start(phone, await addReed(phone, 'Mine'));
  await record(phone, sessionId);
  await endSession(phone, sessionId);
  before = await logWithAudio(phone);
});

async function expectUnchanged() {
  expect(await logWithAudio(phone)).toEqual(before);
  expect(phone.stored.size).toBe(1);
}

async function expectRefusal(bytes, reason, message = INVALID) {
  await expect(restoreZip(phone, bytes)).rejects.toMatchObject({
    message,
    reason: expect.stringContaining(reason),
  });
  await expectUnchanged();
}

describe('export', () => {
  test('writes the documented file', async () => {
    const path = await exportBackup(
      { ...phone, now: () => new Date(2027, 2, 9, 7, 5) },
      () => undefined,
    );
    const files = unzipSync(phone.stored.get(path));
    const text = strFromU8(files['data.json']);
    const data = JSON.parse(text);

    expect(path).toMatch(/\/reed-backup-20270309-0705\.zip$/);
    expect(Object.keys(files).sort()).toEqual([
      'audio/',
      `audio/${data.recordings[0].fileName}`,
      'data.json',
    ]);
    expect(data).toEqual({
      schemaVersion: 1,
      exportedAt: expect.stringMatching(/Z$/),
      ...(await logOf(phone)),
    });
    expect(text).toBe(JSON.stringify(data));
  });

  test('says so when there is no room for it', async () => {
    phone.freeBytes = 100;
    await expect(exportZip(phone)).rejects.toThrow('not enough free space');
    await expectUnchanged();
  });
});

describe('restore accepts', () => {
  test.each(ACCEPTED_BACKUPS)('%s', async (name) => {
    await restoreZip(phone, fixture(`backups/accepted/${name}`));
    expect(await logOf(phone)).toEqual(await logOf(clean));
  });

  test.each([
    ['nested wrapper folders', renamed((name) => `Téléchargements/My backup (1)/${name}`)],
    ['backslashes in paths', renamed((name) => `backup/${name}`.replaceAll('/', '\\'))],
    [
      'extra files',
      zipSync({ ...FILES, 'audio/Thumbs.db': strToU8('x'), 'old/data.json': strToU8('{}') }),
    ],
    ['unknown keys', withFirst('reeds', { colour: 'blue' })],
    ['times with offsets', withFirst('sessions', { startedAt: '2026-12-08T07:00:00+13:00' })],
    ['an offset with no colon', withFirst('sessions', { startedAt: '2026-12-07T12:30:00-0530' })],
    ['a space between date and time', withFirst('sessions', { startedAt: '2026-12-07 18:00:00Z' })],
    ['a length left out', withFirst('sessions', { durationSec: undefined })],
  ])('%s', async (_, bytes) => {
    await restoreZip(phone, bytes);
    expect(await logWithAudio(phone)).toEqual(await logWithAudio(clean));
    expect(phone.stored.size).toBe(2);
  });

  test('rows in any order', async () => {
    await restoreZip(
      phone,
      edited((data) => LOG_TABLES.forEach((table) => data[table].reverse())),
    );
    const [restored, expected] = [await logOf(phone), await logOf(clean)];
    for (const table of LOG_TABLES)
      expect(new Set(restored[table])).toEqual(new Set(expected[table]));
  });

  test('a backup with no audio folder, and counts what is missing', async () => {
    const confirm = jest.fn(async () => true);
    await restoreZip(phone, zipSync({ 'data.json': FILES['data.json'] }), confirm);
    expect(confirm).toHaveBeenCalledWith({
      exportedAt: '2026-12-20T18:00:00.000Z',
      inBackup: { reed: 21, session: 12, recording: 2 },
      onPhone: { reed: 1, session: 1, recording: 1 },
      missingAudio: 2,
    });
  });

  test('the same backup twice, although its file names are in use', async () => {
    await restoreZip(phone, CLEAN);
    await restoreZip(phone, CLEAN);
    expect(await logWithAudio(phone)).toEqual(await logWithAudio(clean));
    expect(phone.stored.size).toBe(2);
  });
});

describe('restore refuses', () => {
  test.each(REFUSED_BACKUPS)('%s', (name, message, reason) =>
    expectRefusal(fixture(`backups/refused/${name}`), reason, message),
  );

  test.each([
    ['list of sessionNotes is missing', edited((data) => delete data.sessionNotes)],
    ['schemaVersion', edited((data) => delete data.schemaVersion)],
    ['row 22: its id is repeated', edited((data) => data.reeds.push(data.reeds[0]))],
    [
      'rotationMembers, row 21',
      edited((data) => data.rotationMembers.push(data.rotationMembers[0])),
    ],
    [
      'More than one session is running',
      edited((data) => data.sessions.forEach((row) => Object.assign(row, STILL_RUNNING))),
    ],
    ['it has no steps', edited((data) => (data.breakInSteps = []))],
    [
      'share the file',
      edited((data) => (data.recordings[0].fileName = data.recordings[1].fileName)),
    ],
    ['suggestedReedId refers to', withFirst('sessions', { suggestedReedId: 'gone' })],
    ['defaultMouthpieceId refers to', withFirst('reeds', { defaultMouthpieceId: 'gone' })],
    ['from 1 to 10', withFirst('sessions', { rating: 7.5 })],
    ['ends before it starts', withFirst('sessions', { endedAt: '2020-01-01T00:00:00Z' })],
    ['does not match its times', withFirst('sessions', { durationSec: 5 })],
    ['a time with its zone', withFirst('sessions', { startedAt: '2026-12-07T18:00:00' })],
    ['purchasedOn', withFirst('reeds', { purchasedOn: '2026-02-30' })],
    ['both labelled', withFirst('reeds', { label: 'v12 2' })],
    ['at most 40 characters', withFirst('reeds', { label: 'x'.repeat(41) })],
    ['a retired reed is in a set', withFirst('reeds', { status: 'retired' })],
    ['does not match its break-in step', withFirst('reeds', { status: 'breaking_in' })],
    ['is not a size of clarinet', withFirst('instruments', { size: 'tenor' })],
    ['without a folder', withFirst('recordings', { fileName: '..' })],
    ['without a folder', withFirst('recordings', { fileName: 'a\\b.m4a' })],
    ['not complete JSON', zipSync({ 'data.json': FILES['data.json'].slice(0, 999) })],
    ['more than one data.json', zipSync({ monday: FILES, friday: FILES })],
  ])('with "%s"', (reason, bytes) => expectRefusal(bytes, reason));

  test('text corrupted by saving data.json as Latin-1', () => {
    const json = strFromU8(unzipSync(withFirst('reeds', { label: 'Légère' }))['data.json']);
    return expectRefusal(
      zipSync({ 'data.json': Buffer.from(json, 'latin1') }),
      'unreadable character',
    );
  });

  test('what is past a limit, from the listing alone', async () => {
    const unpack = jest.spyOn(phone.zip, 'unpack');
    const crowd = Object.fromEntries(
      Array.from({ length: 50_000 }, (_, index) => [index, new Uint8Array()]),
    );
    await expectRefusal(zipSync({ ...FILES, ...crowd }, { level: 0 }), 'more than 50,000 files');
    await expectRefusal(
      zipSync({ 'data.json': new Uint8Array(2 ** 27 + 1) }, { level: 0 }),
      'larger than 128 MiB',
    );
    phone.freeBytes = 1000;
    await expectRefusal(CLEAN, 'Free about 1 MB', 'There is not enough free space');
    expect(unpack).not.toHaveBeenCalled();
  });

  test('to run during a session', async () => {
    await start(phone, before.reeds[0].id);
    await expect(restoreZip(phone, CLEAN)).rejects.toThrow('End the session first');
  });
});

test('backing out of the picker or the confirmation changes nothing', async () => {
  expect(await restoreZip(phone, null)).toBe(false);
  expect(await restoreZip(phone, CLEAN, async () => false)).toBe(false);
  await expectUnchanged();
});
