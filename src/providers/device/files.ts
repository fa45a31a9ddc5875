import { File } from 'expo-file-system';
import fs from 'react-native-fs';
import { fileUrlOf } from '../../helpers/paths';
import type { Files } from '../../types/services';

export const deviceFiles: Files = {
  audioFolder: `${fs.DocumentDirectoryPath}/recordings`,
  scratchFolder: `${fs.CachesDirectoryPath}/scratch`,

  async list(folder) {
    const entries = (await fs.exists(folder)) ? await fs.readDir(folder) : [];
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, size }) => ({ name, bytes: size }));
  },

  async remove(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },

  // react-native-fs transcodes UTF-8 per character in JavaScript, which takes seconds for 6 MB.
  readText: (path) => new File(fileUrlOf(path)).text(),
  writeText: (path, text) => Promise.resolve().then(() => new File(fileUrlOf(path)).write(text)),

  exists: (path) => fs.exists(path),
  makeFolder: (path) => fs.mkdir(path),
  copy: (from, to) => fs.copyFile(from, to),
  move: (from, to) => fs.moveFile(from, to),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
