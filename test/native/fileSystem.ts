import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

// react-native-fs over a real folder, whose name needs percent-encoding in a URL.
const root = `${tmpdir()}/canebook 100% é ${process.pid}`;

export const DocumentDirectoryPath = `${root}/Documents`;
export const CachesDirectoryPath = `${root}/Caches`;

export function useFreshFolders() {
  beforeEach(() => Promise.all([DocumentDirectoryPath, CachesDirectoryPath].map(mkdir)));
  afterEach(() => unlink(root));
}

/** The file libraries strip the scheme but decode nothing. */
export const native = (path) => path.replace('file://', '');

const mkdir = async (path) => void fs.mkdirSync(native(path), { recursive: true });
const unlink = async (path) => fs.rmSync(native(path), { recursive: true });
/** iOS does not overwrite. */
const copyFile = async (from, to) =>
  fs.copyFileSync(native(from), native(to), fs.constants.COPYFILE_EXCL);

/** expo-file-system's File, which takes an encoded URL. */
export class File {
  constructor(url) {
    this.path = fileURLToPath(url);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }
}

export default {
  DocumentDirectoryPath,
  CachesDirectoryPath,
  mkdir,
  unlink,
  copyFile,
  moveFile: (from, to) => copyFile(from, to).then(() => unlink(from)),
  exists: async (path) => fs.existsSync(native(path)),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 8e9 }),
  readDir: async (folder) =>
    fs.readdirSync(native(folder)).map((name) => {
      const stats = fs.statSync(`${native(folder)}/${name}`);
      return { name, size: stats.size, isFile: () => stats.isFile() };
    }),
};
