import { bestEffort } from '../helpers/errors';
import type { Recording } from '../types/records';
import type { Where, Writer } from '../types/repository';
import type { Files, Services } from '../types/services';

// Files cannot join a transaction. So a file that no recording owns, yet or any more, is listed as
// loose, and only listed files are ever deleted. Whatever a kill leaves listed goes at next launch.

export function audioPath(files: Files, fileName: string): string {
  return `${files.audioFolder}/${fileName}`;
}

export function markLoose(db: Writer, fileNames: readonly string[]): Promise<void> {
  return db.looseAudio.save(fileNames.map((id) => ({ id })));
}

/** Never fails: a file that cannot be deleted now stays listed for the next launch. */
export function deleteLoose(
  { repository, files }: Services,
  fileNames: readonly string[],
): Promise<void> {
  async function deleteAll(): Promise<void> {
    if (fileNames.length === 0) return;
    for (const fileName of fileNames) await files.remove(audioPath(files, fileName));
    await repository.transaction((db) => db.looseAudio.delete({ id: fileNames }));
  }
  return bestEffort(deleteAll());
}

/** Runs a write that deletes the matching recordings. Their files go only after it commits. */
export async function deleteWithAudio(
  services: Services,
  where: Where<Recording>,
  write: (db: Writer) => Promise<void>,
): Promise<void> {
  const released = await services.repository.transaction(async (db) => {
    const recordings = await db.recordings.listColumns(['fileName'], { where });
    const fileNames = recordings.map(({ fileName }) => fileName);
    await write(db);
    await markLoose(db, fileNames);
    return fileNames;
  });
  await deleteLoose(services, released);
}
