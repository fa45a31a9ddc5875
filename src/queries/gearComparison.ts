import { compare, pairUp, type Comparison, type Pairing } from '../helpers/gearComparison';
import type { Gear, GearRef } from '../types/gear';
import type { Reader, Usage } from '../types/repository';
import { getGear, playedOn } from './gear';
import { rankReeds } from './gearDetail';
import type { Page } from './paging';
import { readRankedPage, type ReedName } from './reedRanking';

export type ReedPairing = Pairing & { reed: ReedName };

export interface SideBySide {
  gear: Gear;
  against: Gear;
  comparison: Comparison | null;
  pairings: Page<ReedPairing>;
  /** One session that would give the two a reed in common. */
  toPlay: { reed: ReedName; on: Gear } | null;
}

export async function readSideBySide(
  db: Reader,
  { againstId, reedLimit, ...ref }: GearRef & { againstId: string; reedLimit: number },
): Promise<SideBySide> {
  const gear = await getGear(db, ref);
  const against = await getGear(db, { kind: ref.kind, id: againstId });
  const onGear = await db.sums.usageBy('reedId', playedOn(gear));
  const onAgainst = await db.sums.usageBy('reedId', playedOn(against));

  const allPairings = pairUp(onGear, onAgainst);
  const pairings = await readRankedPage(
    db,
    allPairings,
    (a, b) => countRatings(b) - countRatings(a),
    reedLimit,
  );
  const comparison = compare(allPairings);
  const toPlay = comparison
    ? null
    : ((await suggestSession(db, onGear, against)) ?? (await suggestSession(db, onAgainst, gear)));
  return { gear, against, comparison, pairings, toPlay };
}

function countRatings({ on, against }: Pairing): number {
  return on.ratings + against.ratings;
}

/** Pairs the top-ranked reed in `usageByReed` with `gear`, unless either cannot be played. */
async function suggestSession(
  db: Reader,
  usageByReed: ReadonlyMap<string, Usage>,
  gear: Gear,
): Promise<SideBySide['toPlay']> {
  const [best] = (await rankReeds(db, usageByReed, 1)).items;
  if (!best || best.reed.status === 'retired' || best.usage.ratings === 0) return null;
  return gear.retiredAt ? null : { reed: best.reed, on: gear };
}
