import { pathOf } from '../helpers/paths';
import { getSession } from '../queries/sessions';
import type { Services, Take } from '../types/services';
import { audioPath, markLoose } from './audioFiles';

export interface FinishedTake extends Take {
  id: string;
  sessionId: string;
  startedAt: string;
}

/** Files a take as a recording. Safe to try again after a failure at any point. */
export async function saveTake({ repository, files }: Services, take: FinishedTake): Promise<void> {
  const { id, sessionId, durationSec, startedAt } = take;
  const fileName = `${id}.m4a`;
  const path = audioPath(files, fileName);

  if (!(await files.exists(path))) {
    await repository.transaction((db) => markLoose(db, [fileName]));
    await files.makeFolder(files.audioFolder);
    await files.move(pathOf(take.uri), path);
  }
  await repository.transaction(async (db) => {
    const { reedId } = await getSession(db, sessionId);
    await db.recordings.save([
      { id, sessionId, reedId, fileName, durationSec, createdAt: startedAt },
    ]);
    await db.looseAudio.delete({ id: fileName });
  });
}
