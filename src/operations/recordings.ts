import { pathOf } from '../helpers/paths';
import type { Services, Take } from '../types/services';
import type { PendingTake } from '../types/tables';
import { audioPath, markLoose } from './audioFiles';

// A `pendingTakes` row is inserted when recording starts, and the finished file's name encodes its
// duration. Together they hold every column of the `recordings` row, so it survives a process kill.

export type FinishedTake = PendingTake & Take;

export async function createPendingTake(
  { repository, now, newId }: Services,
  sessionId: string,
): Promise<PendingTake> {
  const pending = { id: newId(), sessionId, startedAt: now().toISOString() };
  await repository.transaction((db) => db.pendingTakes.save([pending]));
  return pending;
}

/** Idempotent, so it can be retried after any failure. Returns false if the audio file is missing. */
export async function saveTake(services: Services, take: FinishedTake): Promise<boolean> {
  const { files } = services;
  if (await files.exists(pathOf(take.uri))) {
    await files.makeFolder(files.audioFolder);
    await files.move(pathOf(take.uri), audioPath(files, buildFileName(take)));
  }
  const hasAudio = await files.exists(audioPath(files, buildFileName(take)));
  await resolvePendingTake(services, take, hasAudio ? take.durationSec : null);
  return hasAudio;
}

/** Inserts a recording for each pending take that has a finished file, and deletes the rest. */
export async function recoverPendingTakes(services: Services): Promise<void> {
  const { repository, files } = services;
  for (const pending of await repository.read((db) => db.pendingTakes.list())) {
    const prefix = `${pending.id}-`;
    const file = (await files.list(files.audioFolder)).find(({ name }) => name.startsWith(prefix));
    await resolvePendingTake(
      services,
      pending,
      file ? parseInt(file.name.slice(prefix.length), 10) : null,
    );
  }
}

function buildFileName({ id, durationSec }: Pick<FinishedTake, 'id' | 'durationSec'>): string {
  return `${id}-${durationSec}s.m4a`;
}

function resolvePendingTake(
  { repository }: Services,
  { id, sessionId, startedAt: createdAt }: PendingTake,
  durationSec: number | null,
): Promise<void> {
  return repository.transaction(async (db) => {
    await db.pendingTakes.delete({ id });
    if (durationSec === null) return;

    const fileName = buildFileName({ id, durationSec });
    const session = await db.sessions.get(sessionId);
    if (!session) return markLoose(db, [fileName]);
    await db.recordings.save([
      { id, sessionId, reedId: session.reedId, fileName, durationSec, createdAt },
    ]);
  });
}
