import { idsOf } from '../helpers/collections';
import { bestEffort } from '../helpers/errors';
import { RUNNING } from '../types/repository';
import type { Services } from '../types/services';
import { deleteLoose } from './audioFiles';

/** The session that the player was in the middle of when the app last stopped. */
export interface Unfinished {
  sessionId: string;
  needs: 'ending' | 'rating';
}

export async function launch(services: Services): Promise<Unfinished | null> {
  await clearLeftovers(services);
  return services.repository.transaction(async (db) => {
    const [running] = await db.sessions.list({ where: RUNNING });
    const [unrated] = await db.pendingRatings.list();
    // A missed rating is offered once.
    if (unrated) await db.pendingRatings.delete({});

    if (running) return { sessionId: running.id, needs: 'ending' };
    return unrated ? { sessionId: unrated.id, needs: 'rating' } : null;
  });
}

async function clearLeftovers(services: Services): Promise<void> {
  const { repository, files, audio } = services;
  await deleteLoose(services, idsOf(await repository.read((db) => db.looseAudio.list())));
  await bestEffort(files.remove(files.scratchFolder));
  await bestEffort(audio.discardUnfinished());
}
