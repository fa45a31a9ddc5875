import { unzipSync, zipSync, type Zippable } from 'fflate';
import type { FileEntry, Zip } from '../../src/types/services';
import { namesUnder, readFile, type Disk } from './files';

function withSlashes(name: string): string {
  return name.replaceAll('\\', '/');
}

export function createZip(disk: Disk): Zip {
  return {
    async list(zipPath) {
      const entries: FileEntry[] = [];
      unzipSync(await readFile(disk, zipPath), {
        filter({ name, originalSize }) {
          entries.push({ name, bytes: originalSize });
          return false;
        },
      });
      return entries;
    },

    async unpack(zipPath, names, intoFolder) {
      const isWanted = (path: string): boolean =>
        !path.endsWith('/') && names.some((name) => path === name || path.startsWith(`${name}/`));
      const unpacked = unzipSync(await readFile(disk, zipPath), {
        filter: ({ name }) => isWanted(withSlashes(name)),
      });
      await Promise.all(
        Object.entries(unpacked).map(([name, bytes]) =>
          disk.write(`${intoFolder}/${withSlashes(name)}`, bytes),
        ),
      );
    },

    async pack(folder, zipPath) {
      // This disk has no empty folders, and a backup has its audio folder even when it is empty.
      const contents: Zippable = { audio: {} };
      for (const name of await namesUnder(disk, folder)) {
        contents[name] = await readFile(disk, `${folder}/${name}`);
      }
      await disk.write(zipPath, zipSync(contents));
    },
  };
}
