import { sum } from '../helpers/collections';
import { compare, pairUp, type Comparison } from '../helpers/gearComparison';
import { typesAgree } from '../helpers/gearFit';
import { compareNames, compareRanks, trueFirst } from '../helpers/ordering';
import { GEAR_LINKS, type Gear, type GearRef, type GearUsage } from '../types/gear';
import type { Reed } from '../types/records';
import { ENDED, SESSION_ORDER, type Reader, type Usage, type Where } from '../types/repository';
import { getGear, listGear, playedOn, rankGear } from './gear';

export interface ReedUsage {
  reed: Pick<Reed, 'id' | 'label' | 'status'>;
  usage: Usage;
}

export interface GearDetail extends GearUsage {
  firstPlayedAt: string | null;
  lastPlayedAt: string | null;
  reeds: ReedUsage[];
  partners: GearUsage[];
  rivals: { gear: Gear; comparison: Comparison | null }[];
  /** How many reeds have it as their default. */
  reedDefaults: number;
  /** How many sessions of its type have no gear of its kind. */
  sessionsToFill: number;
}

export interface FillIn {
  gear: Gear;
  reeds: ReedUsage[];
}

export async function readGearDetail(db: Reader, ref: GearRef): Promise<GearDetail> {
  const gear = await getGear(db, ref);
  const links = GEAR_LINKS[gear.kind];
  const byReed = await db.sums.usageBy('reedId', playedOn(gear));
  const oneEnd = { where: { ...playedOn(gear), ...ENDED }, orderBy: SESSION_ORDER, limit: 1 };
  const [first] = await db.sessions.list(oneEnd);
  const [last] = await db.sessions.list({ ...oneEnd, descending: true });
  const partners = await rankGear(db, links.partner, playedOn(gear));
  const toFill = await listReedsToFill(db, gear);
  return {
    gear,
    usage: addUp([...byReed.values()]),
    firstPlayedAt: first?.startedAt ?? null,
    lastPlayedAt: last?.endedAt ?? null,
    reeds: await rankReeds(db, byReed),
    partners: partners.sort((a, b) => b.usage.seconds - a.usage.seconds),
    rivals: await compareWithRivals(db, gear, byReed),
    reedDefaults: await db.reeds.count({ [links.reedDefault]: gear.id }),
    sessionsToFill: addUp(toFill.map(({ usage }) => usage)).sessions,
  };
}

export async function readFillIn(db: Reader, ref: GearRef): Promise<FillIn> {
  const gear = await getGear(db, ref);
  const reeds = await listReedsToFill(db, gear);
  return { gear, reeds: reeds.sort((a, b) => compareNames(a.reed.label, b.reed.label)) };
}

/** Current reeds before retired ones, each by their average. */
export async function rankReeds(
  db: Reader,
  usages: ReadonlyMap<string, Usage>,
  where?: Where<Reed>,
): Promise<ReedUsage[]> {
  const reeds = await db.reeds.listColumns(['id', 'label', 'status'], {
    where: { ...where, id: [...usages.keys()] },
  });
  return reeds
    .flatMap((reed) => {
      const usage = usages.get(reed.id);
      return usage ? [{ reed, usage }] : [];
    })
    .sort(
      (a, b) =>
        trueFirst(a.reed.status !== 'retired', b.reed.status !== 'retired') ||
        compareRanks(a.usage, b.usage) ||
        compareNames(a.reed.label, b.reed.label),
    );
}

async function listReedsToFill(db: Reader, { kind, type }: Gear): Promise<ReedUsage[]> {
  const usages = await db.sums.usageBy('reedId', { [GEAR_LINKS[kind].session]: null });
  return rankReeds(db, usages, { instrumentType: type });
}

async function compareWithRivals(
  db: Reader,
  gear: Gear,
  byReed: ReadonlyMap<string, Usage>,
): Promise<GearDetail['rivals']> {
  const rivals = [];
  for (const rival of await listGear(db, gear.kind)) {
    if (rival.id === gear.id || !typesAgree(rival.type, gear.type)) continue;
    const rivalByReed = await db.sums.usageBy('reedId', playedOn(rival));
    rivals.push({ gear: rival, comparison: compare(pairUp(byReed, rivalByReed)) });
  }
  return rivals.sort((a, b) => (b.comparison?.reeds ?? 0) - (a.comparison?.reeds ?? 0));
}

function addUp(usages: readonly Usage[]): Usage {
  const total = (part: keyof Usage): number => sum(usages.map((usage) => usage[part]));
  return {
    sessions: total('sessions'),
    seconds: total('seconds'),
    ratings: total('ratings'),
    ratingSum: total('ratingSum'),
  };
}
