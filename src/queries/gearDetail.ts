import { sum } from '../helpers/collections';
import { compare, pairUp, type Comparison } from '../helpers/gearComparison';
import { typesAgree } from '../helpers/gearFit';
import { compareNames, compareRanks } from '../helpers/ordering';
import { GEAR_LINKS, type Gear, type GearRef, type GearUsage } from '../types/gear';
import { ENDED, SESSION_ORDER, type Reader, type Usage } from '../types/repository';
import { getGear, listGear, playedOn, rankGear } from './gear';
import type { Page } from './paging';
import { joinReeds, readRankedPage, type ReedName } from './reedRanking';

export interface ReedUsage {
  reed: ReedName;
  usage: Usage;
}

export interface GearDetail extends GearUsage {
  firstPlayedAt: string | null;
  lastPlayedAt: string | null;
  reeds: Page<ReedUsage>;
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

export async function readGearDetail(
  db: Reader,
  { reedLimit, ...ref }: GearRef & { reedLimit: number },
): Promise<GearDetail> {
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
    reeds: await rankReeds(db, byReed, reedLimit),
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

export function rankReeds(
  db: Reader,
  usageByReed: ReadonlyMap<string, Usage>,
  limit: number,
): Promise<Page<ReedUsage>> {
  return readRankedPage(
    db,
    listUsages(usageByReed),
    (a, b) => compareRanks(a.usage, b.usage),
    limit,
  );
}

async function listReedsToFill(db: Reader, { kind, type }: Gear): Promise<ReedUsage[]> {
  const usageByReed = await db.sums.usageBy('reedId', { [GEAR_LINKS[kind].session]: null });
  return joinReeds(db, listUsages(usageByReed), { instrumentType: type });
}

function listUsages(usageByReed: ReadonlyMap<string, Usage>): { reedId: string; usage: Usage }[] {
  return [...usageByReed].map(([reedId, usage]) => ({ reedId, usage }));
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
