import { randomUUID } from 'node:crypto';
import { createFiles } from '../../dev/standIns/files';
import { createZip } from '../../dev/standIns/zip';
import { createSqliteRepository } from '../../src/providers/database/sqliteRepository';
import { createAudioStandIn } from './audioStandIn';
import { createDatabase } from './sqlite';

/** The app's services on real SQLite, with the handles that a test needs beside them. */
export async function createPhone(databaseBytes = undefined) {
  const database = await createDatabase(databaseBytes);
  return Object.assign(phoneAround(createSqliteRepository(database.open)), { database });
}

export function phoneAround(repository) {
  let time = Date.parse('2027-01-04T18:00:00Z');
  const now = () => new Date(time);
  const stored = new Map();
  const disk = {
    read: async (path) => stored.get(path),
    write: async (path, bytes) => void stored.set(path, bytes),
    delete: async (path) => void stored.delete(path),
    paths: async () => [...stored.keys()],
    freeBytes: async () => phone.freeBytes,
  };
  const backgroundListeners = new Set();

  const phone = {
    repository,
    now,
    newId: () => randomUUID(),
    files: createFiles(disk),
    zip: createZip(disk),
    audio: createAudioStandIn(disk, now),
    DatePicker: () => null,
    documents: {
      async pick() {
        if (!phone.fileToPick) return null;
        stored.set('/cache/scratch/picked.zip', phone.fileToPick);
        return '/cache/scratch/picked.zip';
      },
      share: async (path) => void phone.shared.push(path),
    },
    system: {
      openSettings: async () => void phone.settingsOpened++,
      keepAwake() {
        phone.isKeptAwake = true;
        return () => (phone.isKeptAwake = false);
      },
      onBackground(listener) {
        backgroundListeners.add(listener);
        return () => backgroundListeners.delete(listener);
      },
    },

    stored,
    shared: [],
    freeBytes: 1e10,
    fileToPick: null,
    settingsOpened: 0,
    isKeptAwake: false,
    wait: (seconds) => void (time += Math.round(seconds * 1000)),
    goToBackground: () => backgroundListeners.forEach((listener) => listener()),
  };
  return phone;
}
