import { IN_PLAY } from '../helpers/breakIn';
import { distinct, findById, groupBy, idsOf } from '../helpers/collections';
import { found } from '../helpers/errors';
import { inUse } from '../helpers/gearFit';
import { compareNames, selectTopReeds, type ReedSort } from '../helpers/ordering';
import { RECENT } from '../helpers/ratings';
import { summarizeReed, type ReedSummary } from '../helpers/reedSummary';
import type { Kit } from '../types/gear';
import type { InstrumentType } from '../types/instruments';
import type { Reed, ReedStatus, Session } from '../types/records';
import { ENDED, SESSION_ORDER, type Reader } from '../types/repository';
import { listCycles, type Cycle } from './cycles';
import { readKit } from './gear';
import type { Page } from './paging';

const PLAY_COLUMNS = [
  'reedId',
  'setId',
  'instrumentId',
  'mouthpieceId',
  'endedAt',
  'rating',
] as const;

/** As much of an ended session as figures and suggestions need. */
type Play = Pick<Session, (typeof PLAY_COLUMNS)[number]>;

interface ReedListing {
  statuses: readonly ReedStatus[];
  sort: ReedSort;
  limit: number;
}

export interface ReedFormData {
  reed: Reed | null;
  /** The type that a new reed most likely has. */
  usualType: InstrumentType;
  kit: Kit;
  cycles: Cycle[];
}

export async function getReed(db: Reader, reedId: string): Promise<Reed> {
  return found(await db.reeds.get(reedId), 'reed');
}

export async function hasReeds(db: Reader): Promise<boolean> {
  return (await db.reeds.listColumns(['id'], { limit: 1 })).length > 0;
}

export async function listReedsInPlay(db: Reader): Promise<Reed[]> {
  const reeds = await db.reeds.list({ where: { status: IN_PLAY } });
  return reeds.sort((a, b) => compareNames(a.label, b.label));
}

/** The types of the reeds in play, the newest reed's first. */
export async function listReedTypes(db: Reader): Promise<InstrumentType[]> {
  const reeds = await db.reeds.listColumns(['instrumentType'], {
    where: { status: IN_PLAY },
    orderBy: ['createdAt'],
    descending: true,
  });
  return distinct(reeds.map((reed) => reed.instrumentType));
}

export function listPlays(db: Reader, reeds: readonly Reed[]): Promise<Play[]> {
  return db.sessions.listColumns(PLAY_COLUMNS, {
    where: { reedId: idsOf(reeds), ...ENDED },
    orderBy: SESSION_ORDER,
  });
}

export function summarizeReeds(reeds: readonly Reed[], plays: readonly Play[]): ReedSummary[] {
  const playsByReed = groupBy(plays, (play) => play.reedId);
  return reeds.map((reed) => summarizeReed(reed, playsByReed.get(reed.id) ?? []));
}

/** Sorts on labels and rating totals alone, and reads sessions only for the reeds on the page. */
export async function readReedPage(
  db: Reader,
  { statuses, sort, limit }: ReedListing,
): Promise<Page<ReedSummary>> {
  const all = await db.reeds.listColumns(['id', 'label'], { where: { status: statuses } });
  const latestCount = sort === 'trailing3' ? RECENT : undefined;
  const totals = await db.sums.sumRatingsByReed(sort === 'name' ? [] : idsOf(all), latestCount);
  const items = selectTopReeds(all, sort, totals, limit);

  const rows = await db.reeds.list({ where: { id: idsOf(items) } });
  const reeds = items.flatMap(({ id }) => findById(rows, id) ?? []);
  return { items: summarizeReeds(reeds, await listPlays(db, reeds)), hasMore: all.length > limit };
}

export async function readReedForm(db: Reader, reedId: string | null): Promise<ReedFormData> {
  const kit = await readKit(db);
  const [newestType] = await listReedTypes(db);
  return {
    reed: reedId ? await getReed(db, reedId) : null,
    usualType: newestType ?? inUse(kit.instrument)[0]?.type ?? 'clarinet',
    kit,
    cycles: await listCycles(db),
  };
}
