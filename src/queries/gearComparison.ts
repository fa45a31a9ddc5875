import { compare, pairUp, type Comparison, type Pairing } from '../helpers/gearComparison';
import { compareNames, trueFirst } from '../helpers/ordering';
import type { Gear, GearRef } from '../types/gear';
import type { Reader } from '../types/repository';
import { getGear, playedOn } from './gear';
import { rankReeds, type ReedUsage } from './gearDetail';

type ReedName = ReedUsage['reed'];

export interface SideBySide {
  gear: Gear;
  against: Gear;
  comparison: Comparison | null;
  pairings: (Pairing & { reed: ReedName })[];
  /** One session that would give the two a reed in common. */
  toPlay: { reed: ReedName; on: Gear } | null;
}

export async function readSideBySide(
  db: Reader,
  { againstId, ...ref }: GearRef & { againstId: string },
): Promise<SideBySide> {
  const gear = await getGear(db, ref);
  const against = await getGear(db, { kind: ref.kind, id: againstId });
  const onGear = await db.sums.usageBy('reedId', playedOn(gear));
  const onAgainst = await db.sums.usageBy('reedId', playedOn(against));
  const pairs = new Map(pairUp(onGear, onAgainst).map((pair) => [pair.reedId, pair]));
  const reeds = await rankReeds(db, onGear);

  const pairings = reeds
    .flatMap(({ reed }) => {
      const pair = pairs.get(reed.id);
      return pair ? [{ ...pair, reed }] : [];
    })
    .sort(
      (a, b) =>
        trueFirst(a.reed.status !== 'retired', b.reed.status !== 'retired') ||
        compareNames(a.reed.label, b.reed.label),
    );
  const comparison = compare(pairings);
  const toPlay = comparison
    ? null
    : (bridge(reeds, against) ?? bridge(await rankReeds(db, onAgainst), gear));
  return { gear, against, comparison, pairings, toPlay };
}

function bridge(playedOnOne: readonly ReedUsage[], other: Gear): SideBySide['toPlay'] {
  const best = playedOnOne.find(
    ({ reed, usage }) => reed.status !== 'retired' && usage.ratings > 0,
  );
  return best && !other.retiredAt ? { reed: best.reed, on: other } : null;
}
