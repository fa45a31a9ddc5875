import { AUDIO_FOLDER, DATA_FILE, locateBackup } from '../../helpers/backup/archive';
import { parseBackup, type BackupData } from '../../helpers/backup/dataFile';
import { invalidBackup, requireSpace } from '../../helpers/backup/refusals';
import type { Services } from '../../types/services';
import type { OnProgress } from './progress';

/** The records need room unpacked, in tables, in indexes and in the journal. */
const ROOM_PER_DATA_BYTE = 5;

export interface OpenedBackup extends BackupData {
  /** Where each audio file was unpacked to, by its name in the backup. */
  audioPaths: Map<string, string>;
}

/** Unpacks and validates a backup inside `folder`. It touches nothing of the player's. */
export async function openBackup(
  { files, zip }: Services,
  zipPath: string,
  folder: string,
  onProgress: OnProgress,
): Promise<OpenedBackup> {
  const listing = await zip
    .list(zipPath)
    .catch(refuse('It is not a zip file, or it is cut short.'));
  const { root, dataBytes, audioBytes } = locateBackup(listing);
  requireSpace(ROOM_PER_DATA_BYTE * dataBytes + audioBytes, await files.freeBytes());

  await files.makeFolder(folder);
  await zip
    .unpack(zipPath, [root + DATA_FILE, root + AUDIO_FOLDER], folder)
    .catch(refuse('It is damaged, or locked with a password.'));

  onProgress({ step: 'Checking the records', done: 0.25 });
  const unpacked = `${folder}/${root}`.replace(/\/$/, '');
  // A listing only claims its sizes, so hold the real file to the limit before reading it.
  locateBackup(await files.list(unpacked));
  const text = await files
    .readText(`${unpacked}/${DATA_FILE}`)
    .catch(refuse(`Its ${DATA_FILE} is not saved as UTF-8.`));
  const audio = await files.list(`${unpacked}/${AUDIO_FOLDER}`);
  return {
    ...parseBackup(text),
    // macOS writes accented file names decomposed.
    audioPaths: new Map(
      audio.map(({ name }) => [name.normalize(), `${unpacked}/${AUDIO_FOLDER}/${name}`]),
    ),
  };
}

function refuse(reason: string): () => never {
  return () => {
    throw invalidBackup(reason);
  };
}
