import { randomUUID } from 'expo-crypto';
import type { Services } from '../../types/services';
import { createSqliteRepository } from '../database/sqliteRepository';
import { DeviceDatePicker } from './DatePicker';
import { deviceDocuments } from './documents';
import { deviceFiles } from './files';
import { createMicrophone } from './microphone';
import { createSpeaker } from './speaker';
import { openSqliteDriver } from './sqliteDriver';
import { deviceSystem } from './system';
import { deviceZip } from './zip';

export function createDeviceServices(): Services {
  return {
    repository: createSqliteRepository(openSqliteDriver),
    audio: { ...createMicrophone(), ...createSpeaker() },
    files: deviceFiles,
    zip: deviceZip,
    documents: deviceDocuments,
    system: deviceSystem,
    DatePicker: DeviceDatePicker,
    now: () => new Date(),
    newId: randomUUID,
  };
}
