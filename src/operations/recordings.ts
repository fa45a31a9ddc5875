import { bestEffort } from '../helpers/errors';
import { pathOf } from '../helpers/paths';
import type { Files, Services, Take } from '../types/services';
import type { PendingTake } from '../types/tables';
import { audioPath, markLoose } from './audioFiles';

// A finished take's duration is written both to its `pendingTakes` row and into its file name, so
// the next launch can recover it if either the database write or the file move succeeded.

export type FinishedTake = PendingTake & Take;

export async function createPendingTake(
  { repository, now, newId }: Services,
  sessionId: string,
): Promise<PendingTake> {
  const startedAt = now().toISOString();
  const pending = { id: newId(), sessionId, startedAt, uri: null, durationSec: null };
  await repository.transaction((db) => db.pendingTakes.save([pending]));
  return pending;
}

/** Idempotent, so it can be retried after any failure. Returns false if the file is missing. */
export async function saveTake(services: Services, take: FinishedTake): Promise<boolean> {
  const { repository, files } = services;
  const targetPath = audioPath(files, buildFileName(take.id, take.durationSec));
  await bestEffort(repository.transaction((db) => db.pendingTakes.save([take])));
  if (await files.exists(pathOf(take.uri))) {
    await files.makeFolder(files.audioFolder);
    await files.move(pathOf(take.uri), targetPath);
  }
  const hasAudio = await files.exists(targetPath);
  await resolvePendingTake(services, { ...take, durationSec: hasAudio ? take.durationSec : null });
  return hasAudio;
}

/** Inserts a recording for each pending take that has a finished file, and deletes the rest. */
export async function recoverPendingTakes(services: Services): Promise<void> {
  const { repository, files } = services;
  for (const take of await repository.read((db) => db.pendingTakes.list())) {
    const { id, uri, durationSec } = take;
    if (uri !== null && durationSec !== null) {
      await saveTake(services, { ...take, uri, durationSec });
    } else {
      await resolvePendingTake(services, {
        ...take,
        durationSec: await findMovedDuration(files, id),
      });
    }
  }
}

function buildFileName(takeId: string, durationSec: number): string {
  return `${takeId}-${durationSec}s.m4a`;
}

/** Parses the duration from the take's file name in `audioFolder`. Null if there is no such file. */
async function findMovedDuration(files: Files, takeId: string): Promise<number | null> {
  const prefix = `${takeId}-`;
  const file = (await files.list(files.audioFolder)).find(({ name }) => name.startsWith(prefix));
  return file ? parseInt(file.name.slice(prefix.length), 10) : null;
}

/** Deletes the pending row and, unless `durationSec` is null, inserts the recording. */
function resolvePendingTake(
  { repository }: Services,
  { id, sessionId, startedAt: createdAt, durationSec }: PendingTake,
): Promise<void> {
  return repository.transaction(async (db) => {
    await db.pendingTakes.delete({ id });
    if (durationSec === null) return;

    const fileName = buildFileName(id, durationSec);
    const session = await db.sessions.get(sessionId);
    if (!session) return markLoose(db, [fileName]);
    await db.recordings.save([
      { id, sessionId, reedId: session.reedId, fileName, durationSec, createdAt },
    ]);
  });
}
