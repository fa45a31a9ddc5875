import { del, get, keys, set } from 'idb-keyval';
import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { openSqliteDriver } from '../../src/providers/device/sqliteDriver';
import type { Services } from '../../src/types/services';
import { createBrowserAudio } from './audio';
import { BrowserDatePicker } from './DatePicker';
import { createBrowserDocuments } from './documents';
import { createFiles, type Disk } from './files';
import { browserSystem } from './system';
import { createZip } from './zip';

const disk: Disk = {
  read: get,
  write: set,
  delete: del,
  paths: keys,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

/** The phone's own database code, with the browser standing in for the rest of the device. */
export function createBrowserServices(): Services {
  return {
    repository: createSqliteRepository(openSqliteDriver),
    audio: createBrowserAudio(disk),
    files: createFiles(disk),
    zip: createZip(disk),
    documents: createBrowserDocuments(disk),
    system: browserSystem,
    DatePicker: BrowserDatePicker,
    now: () => new Date(),
    newId: () => crypto.randomUUID(),
  };
}
