import { Platform } from 'react-native';
import { fileNameOf } from '../../src/helpers/paths';
import { exportBackup } from '../../src/operations/backup/exportBackup';
import { restoreBackup } from '../../src/operations/backup/restoreBackup';
import { createDeviceServices } from '../../src/providers/device';
import { File, useFreshFolders } from '../native/fileSystem';
import { sheets } from '../native/systemSheets';
import { fixture } from '../support/fixtures';
import { logOf } from '../support/player';

const onProgress = () => undefined;

let device;
const restore = () => restoreBackup(device, { confirm: async () => true, onProgress });

useFreshFolders();
beforeEach(() => {
  device = createDeviceServices();
  Object.assign(sheets, {
    cancels: false,
    error: null,
    file: fixture('backups/accepted/rezipped-on-a-mac.zip'),
  });
});

test('a backup goes in from a content:// address, out by the share sheet, and in on a new phone', async () => {
  const readTextSpy = jest.spyOn(File.prototype, 'text');
  const writeTextSpy = jest.spyOn(File.prototype, 'write');
  await restore();
  const log = await logOf(device);
  await device.documents.share(await exportBackup(device, onProgress));

  await device.files.remove(device.files.audioFolder);
  device = createDeviceServices();
  await restore();

  expect(await logOf(device)).toEqual(log);
  expect(await device.files.list(device.files.audioFolder)).toEqual(
    log.recordings.map(({ fileName }) => ({ name: fileName, bytes: 7128 })),
  );
  const throughJavaScript = [...readTextSpy.mock.contexts, ...writeTextSpy.mock.contexts].map(
    ({ path }) => fileNameOf(path),
  );
  expect(new Set(throughJavaScript)).toEqual(new Set(['data.json']));
});

test('a cancelled pick or share is not an error, and the shared file stays for a late reader', async () => {
  sheets.cancels = true;
  expect(await restore()).toBe(false);
  const zipPath = await exportBackup(device, onProgress);
  await device.documents.share(zipPath);
  expect(await device.files.exists(zipPath)).toBe(true);
});

test('a copy that fails is an error, although the picker resolves', async () => {
  sheets.error = 'Drive is offline';
  await expect(restore()).rejects.toThrow('Drive is offline');
});

test('only Android offers saving to a folder, and it says how that went', async () => {
  const { save } = device.documents;
  expect(save !== undefined).toBe(Platform.OS === 'android');
  if (!save) return;

  const zipPath = await exportBackup(device, onProgress);
  expect(await save(zipPath)).toBe(true);
  sheets.error = 'No space';
  await expect(save(zipPath)).rejects.toThrow('No space');
  sheets.cancels = true;
  expect(await save(zipPath)).toBe(false);
});

test('packing replaces an earlier zip, and a missing folder is simply empty', async () => {
  const { files, zip } = device;
  const [folder, zipPath] = [`${files.scratchFolder}/folder`, `${files.scratchFolder}/out.zip`];
  expect(await files.list(folder)).toEqual([]);
  for (const name of ['old.txt', 'new.txt']) {
    await files.remove(folder);
    await files.makeFolder(folder);
    await files.writeText(`${folder}/${name}`, 'é');
    await zip.pack(folder, zipPath);
  }
  expect(await zip.list(zipPath)).toEqual([{ name: 'new.txt', bytes: 2 }]);
});
