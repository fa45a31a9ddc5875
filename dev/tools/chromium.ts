import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

export function findChromium(): string {
  const { PATH = '', CHROMIUM_PATH }: Partial<Record<string, string>> = process.env;
  const folders = PATH.split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = CHROMIUM_PATH || candidates.find(existsSync);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}
