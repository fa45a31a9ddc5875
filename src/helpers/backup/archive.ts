import { format } from 'date-fns/format';
import type { FileEntry } from '../../types/services';
import { sum } from '../collections';
import { fileNameOf } from '../paths';
import { formatNumber } from '../wording/text';
import { invalidBackup } from './refusals';

export const DATA_FILE = 'data.json';
export const AUDIO_FOLDER = 'audio';

const DATA_LIMIT_MIB = 128;
const ENTRY_LIMIT = 50_000;

interface ArchiveLayout {
  /** The wrapper folders around the backup, ending in a slash; empty if there are none. */
  root: string;
  dataBytes: number;
  audioBytes: number;
}

export function backupFileName(now: Date): string {
  return `reed-backup-${format(now, 'yyyyMMdd-HHmm')}.zip`;
}

export function totalBytes(entries: readonly FileEntry[]): number {
  return sum(entries.map((entry) => entry.bytes));
}

/** Finds the backup inside a zip from its listing alone, and holds it to the limits. */
export function locateBackup(listing: readonly FileEntry[]): ArchiveLayout {
  if (listing.length > ENTRY_LIMIT) {
    throw invalidBackup(`It holds more than ${formatNumber(ENTRY_LIMIT)} files.`);
  }
  // Some Windows tools write backslashes.
  const entries = listing.map((entry) => ({ ...entry, name: entry.name.replace(/\\/g, '/') }));
  const [data, rival] = entries
    .filter(({ name }) => fileNameOf(name) === DATA_FILE && !name.includes('__MACOSX/'))
    .sort((a, b) => depthOf(a) - depthOf(b));

  if (!data) throw invalidBackup(`It has no ${DATA_FILE}.`);
  if (rival && depthOf(rival) === depthOf(data)) {
    throw invalidBackup(`It holds more than one ${DATA_FILE}.`);
  }
  if (data.name.split('/').includes('..')) {
    throw invalidBackup(`The path of its ${DATA_FILE} leads outside the zip.`);
  }
  if (data.bytes > DATA_LIMIT_MIB * 2 ** 20) {
    throw invalidBackup(`Its ${DATA_FILE} is larger than ${DATA_LIMIT_MIB} MiB.`);
  }

  const root = data.name.slice(0, -DATA_FILE.length);
  const audio = entries.filter(({ name }) => name.startsWith(`${root}${AUDIO_FOLDER}/`));
  return { root, dataBytes: data.bytes, audioBytes: totalBytes(audio) };
}

function depthOf({ name }: FileEntry): number {
  return name.split('/').length;
}
