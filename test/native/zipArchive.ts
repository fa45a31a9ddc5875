import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { native } from './fileSystem';

const open = (path) => Object.entries(unzipSync(new Uint8Array(fs.readFileSync(native(path)))));

export async function listContents(source) {
  return open(source).map(([path, { length }]) => ({
    path,
    size: length,
    isDirectory: path.endsWith('/'),
  }));
}

export async function unzip(source, target, { entries }) {
  for (const [name, bytes] of open(source)) {
    const isWanted = entries.some((entry) => name === entry || name.startsWith(`${entry}/`));
    if (!isWanted || name.endsWith('/')) continue;
    fs.mkdirSync(dirname(`${native(target)}/${name}`), { recursive: true });
    fs.writeFileSync(`${native(target)}/${name}`, bytes);
  }
  return target;
}

/** Puts the folder's contents at the root and, as on Android, adds to a zip that exists. */
export async function zip(folder, target) {
  const contents = Object.fromEntries(fs.existsSync(native(target)) ? open(target) : []);
  for (const name of fs.readdirSync(native(folder), { recursive: true })) {
    const path = `${native(folder)}/${name}`;
    if (fs.statSync(path).isFile()) contents[name] = new Uint8Array(fs.readFileSync(path));
  }
  fs.writeFileSync(native(target), zipSync(contents));
  return target;
}
