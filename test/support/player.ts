import { audioPath } from '../../src/operations/audioFiles';
import { exportBackup } from '../../src/operations/backup/exportBackup';
import { restoreBackup } from '../../src/operations/backup/restoreBackup';
import { saveCycle } from '../../src/operations/breakIn';
import { saveGear } from '../../src/operations/gear';
import { createRecorder } from '../../src/operations/recorder';
import { saveReed } from '../../src/operations/reeds';
import { endSession, rateSession, startSession } from '../../src/operations/sessions';
import { readLog } from '../../src/queries/log';

const ignore = () => undefined;

export const read = (phone, query, ...args) => phone.repository.read((db) => query(db, ...args));

export const logOf = (phone) => read(phone, readLog);

/** The log, with each recording's bytes in place of its file name, which a restore may change. */
export async function logWithAudio(phone) {
  const log = await logOf(phone);
  const recordings = log.recordings.map(({ fileName, ...recording }) => ({
    ...recording,
    audio: phone.stored.get(audioPath(phone.files, fileName)),
  }));
  return { ...log, recordings };
}

export async function addReed(phone, label, fields = {}) {
  return (await saveReed(phone, { label, instrumentType: 'clarinet', ...fields })).reedId;
}

export function addGear(phone, kind, name, type = 'clarinet', size = null) {
  return saveGear(phone, kind, { name, type, size });
}

export function saveCycleOf(phone, stepCount, cycleId = undefined) {
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    id: phone.newId(),
    title: `Day ${index + 1}`,
  }));
  return saveCycle(phone, { name: 'Gently', steps }, cycleId);
}

export function start(phone, reedId, plan = {}) {
  return startSession(phone, {
    reedId,
    setId: null,
    instrumentId: null,
    mouthpieceId: null,
    ...plan,
  });
}

export async function play(phone, reedId, { rating = null, ...plan } = {}) {
  const sessionId = await start(phone, reedId, plan);
  phone.wait(600);
  await endSession(phone, sessionId);
  await rateSession(phone, sessionId, { rating });
  return sessionId;
}

export async function record(phone, sessionId) {
  const recorder = createRecorder(phone, ignore);
  await recorder.start(sessionId);
  phone.wait(30);
  await recorder.stop();
}

export async function exportZip(phone) {
  return phone.stored.get(await exportBackup(phone, ignore));
}

export function restoreZip(phone, bytes, confirm = async () => true) {
  phone.fileToPick = bytes;
  return restoreBackup(phone, { confirm, onProgress: ignore });
}
