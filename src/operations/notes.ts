import { checked } from '../helpers/errors';
import { notBefore } from '../helpers/sessionTimes';
import { getSession, readRunningSession } from '../queries/sessions';
import { noteDraft } from '../types/drafts';
import type { Session, SessionNote } from '../types/records';
import type { Services } from '../types/services';

/** A note on a running session is stamped now; on an ended one it is a closing note. */
export function newNote({ now, newId }: Services, session: Session, text: string): SessionNote {
  const at = session.endedAt ?? notBefore(session.startedAt, now());
  return { ...checked(noteDraft, { text }), id: newId(), sessionId: session.id, at };
}

export function addNote(services: Services, sessionId: string, text: string): Promise<void> {
  return services.repository.transaction(async (db) => {
    await db.sessionNotes.save([newNote(services, await getSession(db, sessionId), text)]);
    await db.pendingNotes.delete({ id: sessionId });
  });
}

/** Stores `text` without validation. A no-op when no session is running. */
export function saveNoteDraft({ repository }: Services, text: string): Promise<void> {
  return repository.transaction(async (db) => {
    const running = await readRunningSession(db);
    if (running) await db.pendingNotes.save([{ id: running.session.id, text }]);
  });
}

export function editNote({ repository }: Services, noteId: string, text: string): Promise<void> {
  return repository.transaction((db) =>
    db.sessionNotes.update({ id: noteId }, checked(noteDraft, { text })),
  );
}

export function deleteNote({ repository }: Services, noteId: string): Promise<void> {
  return repository.transaction((db) => db.sessionNotes.delete({ id: noteId }));
}
