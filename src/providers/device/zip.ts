import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { Zip } from '../../types/services';
import { deviceFiles } from './files';

export const deviceZip: Zip = {
  async list(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size }) => ({ name: path, bytes: size }));
  },

  async unpack(zipPath, entries, intoFolder) {
    await unzip(zipPath, intoFolder, { entries });
  },

  async pack(folder, zipPath) {
    // Android would add to an existing zip instead of replacing it.
    await deviceFiles.remove(zipPath);
    await zip(folder, zipPath);
  },
};
