import { strToU8, zipSync } from 'fflate';
import { serializeBackup } from '../../src/helpers/backup/dataFile';
import type { Log } from '../../src/types/records';

/** A made-up log as a backup file, with the same sound for every recording. */
export function backupZip(log: Log, sound: Uint8Array = new Uint8Array(2048)): Uint8Array {
  const audio = Object.fromEntries(log.recordings.map(({ fileName }) => [fileName, sound]));
  return zipSync({ 'data.json': strToU8(serializeBackup(log, new Date())), audio });
}
