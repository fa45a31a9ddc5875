import { strFromU8, strToU8 } from 'fflate';
import type { Files } from '../../src/types/services';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Bytes by path. Folders exist only as the beginnings of paths. */
export interface Disk {
  read: (path: string) => Promise<Bytes | undefined>;
  write: (path: string, bytes: Bytes) => Promise<void>;
  delete: (path: string) => Promise<void>;
  paths: () => Promise<string[]>;
  freeBytes: () => Promise<number>;
}

export const SCRATCH_FOLDER = '/cache/scratch';

export async function readFile(disk: Disk, path: string): Promise<Bytes> {
  const bytes = await disk.read(path);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

/** The files at any depth below a folder, by their paths from it. */
export async function namesUnder(disk: Disk, folder: string): Promise<string[]> {
  const paths = await disk.paths();
  return paths
    .filter((path) => path.startsWith(`${folder}/`))
    .map((path) => path.slice(folder.length + 1));
}

export function createFiles(disk: Disk): Files {
  const copy = async (from: string, to: string): Promise<void> =>
    disk.write(to, await readFile(disk, from));
  return {
    audioFolder: '/documents/recordings',
    scratchFolder: SCRATCH_FOLDER,
    freeBytes: () => disk.freeBytes(),
    exists: async (path) => (await disk.read(path)) !== undefined,
    readText: async (path) => strFromU8(await readFile(disk, path)),
    writeText: (path, text) => disk.write(path, strToU8(text)),
    makeFolder: () => Promise.resolve(),
    copy,

    async move(from, to) {
      await copy(from, to);
      await disk.delete(from);
    },

    async list(folder) {
      const names = (await namesUnder(disk, folder)).filter((name) => !name.includes('/'));
      return Promise.all(
        names.map(async (name) => ({
          name,
          bytes: (await readFile(disk, `${folder}/${name}`)).length,
        })),
      );
    },

    async remove(path) {
      if (await disk.read(path)) return disk.delete(path);
      const names = await namesUnder(disk, path);
      await Promise.all(names.map((name) => disk.delete(`${path}/${name}`)));
    },
  };
}
