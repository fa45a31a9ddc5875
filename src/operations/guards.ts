import { Refusal } from '../helpers/errors';
import type { Session } from '../types/records';
import { RUNNING, type Reader, type Where } from '../types/repository';

export async function requireNotPlaying(db: Reader, where: Where<Session> = {}): Promise<void> {
  if ((await db.sessions.count({ ...where, ...RUNNING })) > 0) {
    throw new Refusal('End the session first');
  }
}
