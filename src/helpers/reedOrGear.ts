import { GEAR_LINKS, type GearKind, type GearUsage } from '../types/gear';
import type { RatedSession } from '../types/records';
import { distinct } from './collections';
import { compareAverages } from './ordering';
import { figuresOf, RECENT, tallyOf } from './ratings';

type Rated = Pick<RatedSession, 'rating' | 'instrumentId' | 'mouthpieceId'>;

interface Play {
  rating: number;
  pieceId: string | null;
}

interface Finding {
  result: 'hidden' | 'reed' | 'gear' | 'unclear';
  /** The piece whose ratings gave the result. */
  pieceId: string | null;
}

export interface Cause extends Finding {
  kind: GearKind;
  /** What the last three ratings were played on, oldest first. */
  recentPieceIds: (string | null)[];
}

/** How far one rating must fall below a piece's earlier mean to be blamed on the reed. */
const CLEAR_FALL = 1.5;

/** Says what lies behind a reed's badge, or what hides one. Null when gear cannot be the cause. */
export function reedOrGear(oldestFirst: readonly Rated[]): Cause | null {
  const kind = findVaryingGearKind(oldestFirst);
  if (!kind) return null;

  const plays = playsOn(kind, oldestFirst);
  const finding = judge(plays);
  const recentPieceIds = plays.slice(-RECENT).map((play) => play.pieceId);
  return finding && { ...finding, kind, recentPieceIds };
}

/** The gear kind with two or more distinct ids in `sessions`. 'mouthpiece' takes precedence. */
export function findVaryingGearKind(sessions: readonly Rated[]): GearKind | undefined {
  return (['mouthpiece', 'instrument'] as const).find(
    (kind) => piecesOf(playsOn(kind, sessions)).length >= 2,
  );
}

/** The non-retired item of `gearUsages` with the highest average rating. */
export function findBestRatedGear(gearUsages: readonly GearUsage[]): GearUsage | undefined {
  return gearUsages
    .filter(({ gear, usage }) => !gear.retiredAt && usage.ratings > 0)
    .sort((a, b) => compareAverages(a.usage, b.usage))[0];
}

function judge(plays: readonly Play[]): Finding | null {
  const recent = plays.slice(-RECENT).reverse();
  const droppingOn = piecesOf(recent).find((pieceId) => drops(onPiece(plays, pieceId)));
  if (droppingOn) return { result: drops(plays) ? 'reed' : 'hidden', pieceId: droppingOn };

  const [latest] = recent;
  if (!latest || !drops(plays)) return null;

  const { pieceId, rating } = latest;
  const earlier = tallyOf(onPiece(plays.slice(0, -1), pieceId));
  if (!pieceId || earlier.ratings < RECENT) return { result: 'unclear', pieceId };
  if (earlier.ratingSum >= earlier.ratings * (rating + CLEAR_FALL)) {
    return { result: 'reed', pieceId };
  }
  const lowerElsewhere = recent.some(
    (play) => play.pieceId !== null && play.pieceId !== pieceId && play.rating < rating,
  );
  return { result: lowerElsewhere ? 'gear' : 'unclear', pieceId };
}

function playsOn(kind: GearKind, sessions: readonly Rated[]): Play[] {
  const link = GEAR_LINKS[kind].session;
  return sessions.map((session) => ({ rating: session.rating, pieceId: session[link] }));
}

function piecesOf(plays: readonly Play[]): string[] {
  return distinct(plays.map((play) => play.pieceId));
}

function onPiece(plays: readonly Play[], pieceId: string | null): Play[] {
  return plays.filter((play) => play.pieceId === pieceId);
}

function drops(plays: readonly Play[]): boolean {
  return figuresOf(tallyOf(plays)).dropping;
}
