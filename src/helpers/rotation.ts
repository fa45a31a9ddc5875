import type { Reed, Session } from '../types/records';

export interface Suggestion {
  reedId: string;
  /** The label of the member played last, which the suggestion follows. */
  after: string | null;
}

export function suggestNext(
  setId: string,
  members: readonly Reed[],
  endedOldestFirst: readonly Pick<Session, 'setId' | 'reedId'>[],
): Suggestion | null {
  const lastPosition =
    endedOldestFirst
      .filter((session) => session.setId === setId)
      .map((session) => members.findIndex((reed) => reed.id === session.reedId))
      .filter((position) => position >= 0)
      .pop() ?? -1;
  const inTurn = [...members.slice(lastPosition + 1), ...members.slice(0, lastPosition + 1)];
  const next = inTurn.find((reed) => reed.status !== 'retired');
  return next ? { reedId: next.id, after: members[lastPosition]?.label ?? null } : null;
}
