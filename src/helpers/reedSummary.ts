import { GEAR_LINKS, type ByKind, type GearKind } from '../types/gear';
import type { Reed, Session } from '../types/records';
import { figuresOf, isRated, tallyOf, type Figures } from './ratings';
import { reedOrGear, type Cause } from './reedOrGear';

/** A reed with what its sessions say about it. */
export interface ReedSummary {
  reed: Reed;
  figures: Figures;
  cause: Cause | null;
  lastPlayedAt: string | null;
  lastGear: ByKind<string | null>;
}

type Played = Pick<Session, 'endedAt' | 'rating' | 'instrumentId' | 'mouthpieceId'>;

export function summarizeReed(reed: Reed, endedOldestFirst: readonly Played[]): ReedSummary {
  const rated = endedOldestFirst.filter(isRated);
  const newestFirst = [...endedOldestFirst].reverse();
  const lastKnown = (kind: GearKind): string | null =>
    newestFirst.map((session) => session[GEAR_LINKS[kind].session]).find(Boolean) ?? null;
  return {
    reed,
    figures: figuresOf(tallyOf(rated)),
    cause: reedOrGear(rated),
    lastPlayedAt: newestFirst[0]?.endedAt ?? null,
    lastGear: { instrument: lastKnown('instrument'), mouthpiece: lastKnown('mouthpiece') },
  };
}
