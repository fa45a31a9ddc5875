import type { CurrentStep } from '../helpers/breakIn';
import { findById } from '../helpers/collections';
import { found } from '../helpers/errors';
import { rigOf, type Rig } from '../helpers/gearFit';
import type { Recording, Reed, Session, SessionNote } from '../types/records';
import { ENDED, RUNNING, SESSION_ORDER, type Reader, type SessionLink } from '../types/repository';
import { readCurrentStep } from './cycles';
import { listAllGear } from './gear';
import type { Page } from './paging';
import { getReed } from './reeds';

interface SessionOnReed {
  session: Session;
  reed: Reed;
}

export interface HistoryEntry extends SessionOnReed {
  rig: Rig;
}

export interface SessionDetail extends HistoryEntry {
  setName: string | null;
  step: CurrentStep | null;
  notes: SessionNote[];
  recordings: Recording[];
}

/** Whose sessions to list. */
export interface HistoryOwner {
  link: SessionLink;
  id: string;
}

export async function getSession(db: Reader, sessionId: string): Promise<Session> {
  return found(await db.sessions.get(sessionId), 'session');
}

export async function readRunningSession(db: Reader): Promise<SessionOnReed | null> {
  const [session] = await db.sessions.list({ where: RUNNING });
  return session ? { session, reed: await getReed(db, session.reedId) } : null;
}

export async function readSessionDetail(db: Reader, sessionId: string): Promise<SessionDetail> {
  const session = await getSession(db, sessionId);
  const reed = await getReed(db, session.reedId);
  const set = session.setId ? await db.rotationSets.get(session.setId) : null;
  return {
    session,
    reed,
    rig: rigOf(reed.instrumentType, session, await listAllGear(db)),
    setName: set?.name ?? null,
    step: await readCurrentStep(db, reed),
    notes: await db.sessionNotes.list({ where: { sessionId }, orderBy: ['at'] }),
    recordings: await db.recordings.list({ where: { sessionId }, orderBy: ['createdAt'] }),
  };
}

export async function readHistoryPage(
  db: Reader,
  { link, id, limit }: HistoryOwner & { limit: number },
): Promise<Page<HistoryEntry>> {
  const sessions = await db.sessions.list({
    where: { [link]: id, ...ENDED },
    orderBy: SESSION_ORDER,
    descending: true,
    limit: limit + 1,
  });
  const reeds = await db.reeds.list({ where: { id: sessions.map(({ reedId }) => reedId) } });
  const gear = await listAllGear(db);
  const items = sessions.slice(0, limit).map((session) => {
    const reed = found(findById(reeds, session.reedId), 'reed');
    return { session, reed, rig: rigOf(reed.instrumentType, session, gear) };
  });
  return { items, hasMore: sessions.length > limit };
}
