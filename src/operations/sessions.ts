import { checked, Refusal } from '../helpers/errors';
import { endingAfter, endingAt } from '../helpers/sessionTimes';
import { getGear } from '../queries/gear';
import { getReed } from '../queries/reeds';
import { readRotation } from '../queries/rotations';
import { getSession } from '../queries/sessions';
import { correctionDraft, verdictDraft } from '../types/drafts';
import type { CorrectionDraft, VerdictDraft } from '../types/drafts';
import { GEAR_KINDS, GEAR_LINKS } from '../types/gear';
import type { Session } from '../types/records';
import type { Reader, Writer } from '../types/repository';
import type { Services } from '../types/services';
import { deleteWithAudio } from './audioFiles';
import { completeStep } from './breakIn';
import { requireNotPlaying } from './guards';
import { newNote } from './notes';

type SessionPlan = Pick<Session, 'reedId' | 'setId' | 'instrumentId' | 'mouthpieceId'>;

export function startSession(
  { repository, now, newId }: Services,
  plan: SessionPlan,
): Promise<string> {
  return repository.transaction(async (db) => {
    await requireNotPlaying(db);
    await requireNothingRetired(db, plan);
    const rotation = plan.setId ? await readRotation(db, plan.setId) : null;
    const id = newId();
    await db.sessions.save([
      {
        ...plan,
        id,
        suggestedReedId: rotation?.suggestion?.reedId ?? null,
        startedAt: now().toISOString(),
        endedAt: null,
        durationSec: null,
        rating: null,
        state: 'running',
        breakInStepCompleted: null,
      },
    ]);
    return id;
  });
}

/** Stops the timer, and keeps a note that was typed but not added. Safe to repeat. */
export function endSession(
  services: Services,
  sessionId: string,
  unaddedNote = '',
): Promise<Session> {
  return services.repository.transaction(async (db) => {
    const session = await getSession(db, sessionId);
    if (session.state === 'ended') return session;

    const ending = endingAt(session.startedAt, services.now());
    const ended: Session = { ...session, ...ending, state: 'ended' };
    await db.sessions.save([ended]);
    if (unaddedNote.trim()) await db.sessionNotes.save([newNote(services, ended, unaddedNote)]);
    await db.pendingNotes.delete({ id: sessionId });
    await db.pendingRatings.delete({});
    await db.pendingRatings.save([{ id: sessionId }]);
    return ended;
  });
}

export function rateSession(
  services: Services,
  sessionId: string,
  draft: VerdictDraft,
): Promise<void> {
  return services.repository.transaction(async (db) => {
    const { closingNote, newMinutes, ...verdict } = checked(verdictDraft, draft);
    await requireNotPlaying(db, { id: sessionId });
    const session = await withLength(db, await getSession(db, sessionId), newMinutes);
    await db.sessions.save([{ ...session, ...verdict }]);

    if (closingNote) await db.sessionNotes.save([newNote(services, session, closingNote)]);
    if (verdict.breakInStepCompleted) {
      await completeStep(db, session.reedId, verdict.breakInStepCompleted);
    }
    await db.pendingRatings.delete({ id: sessionId });
  });
}

export function leaveUnrated({ repository }: Services, sessionId: string): Promise<void> {
  return repository.transaction((db) => db.pendingRatings.delete({ id: sessionId }));
}

export function correctSession(
  { repository }: Services,
  sessionId: string,
  draft: CorrectionDraft,
): Promise<void> {
  return repository.transaction(async (db) => {
    const { newMinutes, ...changes } = checked(correctionDraft, draft);
    const stored = await getSession(db, sessionId);
    const isOtherReed = changes.reedId !== stored.reedId;
    const changesMoreThanGear = isOtherReed || changes.rating !== null || newMinutes !== null;
    if (changesMoreThanGear) await requireNotPlaying(db, { id: sessionId });

    const session = await withLength(db, stored, newMinutes);
    const breakInStepCompleted = isOtherReed ? null : session.breakInStepCompleted;
    await db.sessions.save([{ ...session, ...changes, breakInStepCompleted }]);
    await db.recordings.update({ sessionId }, { reedId: changes.reedId });
    if (changes.rating !== null) await db.pendingRatings.delete({ id: sessionId });
  });
}

export function deleteSession(services: Services, sessionId: string): Promise<void> {
  return deleteWithAudio(services, { sessionId }, async (db) => {
    await requireNotPlaying(db, { id: sessionId });
    await db.sessions.delete({ id: sessionId });
  });
}

async function requireNothingRetired(db: Reader, plan: SessionPlan): Promise<void> {
  const reed = await getReed(db, plan.reedId);
  if (reed.status === 'retired') throw new Refusal(`${reed.label} is retired`);
  for (const kind of GEAR_KINDS) {
    const id = plan[GEAR_LINKS[kind].session];
    const gear = id ? await getGear(db, { kind, id }) : null;
    if (gear?.retiredAt) throw new Refusal(`${gear.name} is retired`);
  }
}

/** A new length keeps the start, and moves the end and the closing note. */
async function withLength(db: Writer, session: Session, minutes: number | null): Promise<Session> {
  if (minutes === null || session.endedAt === null) return session;
  const ending = endingAfter(session.startedAt, minutes);
  await db.sessionNotes.update(
    { sessionId: session.id, at: session.endedAt },
    { at: ending.endedAt },
  );
  return { ...session, ...ending };
}
