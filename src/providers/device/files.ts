import fs from 'react-native-fs';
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

  exists: (path) => fs.exists(path),
  readText: (path) => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  makeFolder: (path) => fs.mkdir(path),
  copy: (from, to) => fs.copyFile(from, to),
  move: (from, to) => fs.moveFile(from, to),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
