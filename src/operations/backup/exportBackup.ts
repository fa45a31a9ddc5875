import { AUDIO_FOLDER, backupFileName, DATA_FILE, totalBytes } from '../../helpers/backup/archive';
import { serializeBackup } from '../../helpers/backup/dataFile';
import { requireSpace } from '../../helpers/backup/refusals';
import { bestEffort } from '../../helpers/errors';
import { readLog } from '../../queries/log';
import type { Services } from '../../types/services';
import { audioPath } from '../audioFiles';
import { withProgress, type OnProgress } from './progress';

/** Writes the zip and returns its path. It stays until the next launch: a share may read it late. */
export async function exportBackup(
  { repository, files, zip, now, newId }: Services,
  onProgress: OnProgress,
): Promise<string> {
  onProgress({ step: 'Reading your log', done: 0 });
  const log = await repository.read(readLog);
  const data = serializeBackup(log, now());
  const recorded = new Set(log.recordings.map(({ fileName }) => fileName));
  const audio = (await files.list(files.audioFolder)).filter(({ name }) => recorded.has(name));
  // Once for the gathered files, and once more for the zip.
  requireSpace(2 * (data.length + totalBytes(audio)), await files.freeBytes());

  const folder = `${files.scratchFolder}/${newId()}`;
  const contents = `${folder}/contents`;
  const zipPath = `${folder}/${backupFileName(now())}`;
  try {
    await files.makeFolder(`${contents}/${AUDIO_FOLDER}`);
    await files.writeText(`${contents}/${DATA_FILE}`, data);
    await withProgress(
      audio,
      { step: 'Gathering recordings', from: 0.3, to: 0.7 },
      onProgress,
      ({ name }) => files.copy(audioPath(files, name), `${contents}/${AUDIO_FOLDER}/${name}`),
    );
    onProgress({ step: 'Packing the file', done: 0.7 });
    await zip.pack(contents, zipPath);
    return zipPath;
  } finally {
    await bestEffort(files.remove(contents));
  }
}
