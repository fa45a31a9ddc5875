import { idsOf } from '../helpers/collections';
import { bestEffort } from '../helpers/errors';
import { RUNNING } from '../types/repository';
import type { Services } from '../types/services';
import { deleteLoose } from './audioFiles';
import { recoverPendingTakes } from './recordings';

/** The session that the player was in the middle of when the app last stopped. */
export interface Unfinished {
  sessionId: string;
  needs: 'ending' | 'rating';
  noteDraft?: string;
}

/** Must run only once per process: it deletes temporary files, including those in use. */
export async function launch(services: Services): Promise<Unfinished | null> {
  await clearLeftovers(services);
  const { repository } = services;
  const [running] = await repository.read((db) => db.sessions.list({ where: RUNNING }));
  if (running) {
    const pendingNote = await repository.read((db) => db.pendingNotes.get(running.id));
    return { sessionId: running.id, needs: 'ending', noteDraft: pendingNote?.text };
  }

  const [unrated] = await repository.read((db) => db.pendingRatings.list());
  if (!unrated) return null;
  // Deleted so that the rating is offered once. Best effort, so that a full disk cannot block launch.
  await bestEffort(repository.transaction((db) => db.pendingRatings.delete({})));
  return { sessionId: unrated.id, needs: 'rating' };
}

async function clearLeftovers(services: Services): Promise<void> {
  const { repository, files, audio } = services;
  // Chained, because after a failed recovery `discardUnfinished` would delete a finished take.
  await bestEffort(recoverPendingTakes(services).then(() => audio.discardUnfinished()));
  await deleteLoose(services, idsOf(await repository.read((db) => db.looseAudio.list())));
  await bestEffort(files.remove(files.scratchFolder));
}
