import { IN_PLAY } from '../helpers/breakIn';
import { idsOf } from '../helpers/collections';
import { compareNames, selectTopWithTies, trueFirst, type Comparator } from '../helpers/ordering';
import type { Reed } from '../types/records';
import type { Reader, Where } from '../types/repository';
import type { Page } from './paging';

export type ReedName = Pick<Reed, 'id' | 'label' | 'status'>;

/**
 * Returns the first `limit` of `items` joined to their reeds: non-retired reeds first, then by
 * `compareItems`, then by label. Only the reeds that can rank within `limit` are read.
 */
export async function readRankedPage<Item extends { reedId: string }>(
  db: Reader,
  items: readonly Item[],
  compareItems: Comparator<Item>,
  limit: number,
): Promise<Page<Item & { reed: ReedName }>> {
  const inPlayIds = new Set(
    idsOf(await db.reeds.listColumns(['id'], { where: { status: IN_PLAY } })),
  );
  const compareRank: Comparator<Item> = (a, b) =>
    trueFirst(inPlayIds.has(a.reedId), inPlayIds.has(b.reedId)) || compareItems(a, b);

  const candidates = await joinReeds(db, selectTopWithTies(items, compareRank, limit));
  candidates.sort((a, b) => compareRank(a, b) || compareNames(a.reed.label, b.reed.label));
  return { items: candidates.slice(0, limit), hasMore: items.length > limit };
}

/** Adds each item's reed, and drops the items whose reed does not match `where`. */
export async function joinReeds<Item extends { reedId: string }>(
  db: Reader,
  items: readonly Item[],
  where?: Where<Reed>,
): Promise<(Item & { reed: ReedName })[]> {
  const reeds = await db.reeds.listColumns(['id', 'label', 'status'], {
    where: { ...where, id: items.map(({ reedId }) => reedId) },
  });
  const reedsById = new Map(reeds.map((reed) => [reed.id, reed]));
  return items.flatMap((item) => {
    const reed = reedsById.get(item.reedId);
    return reed ? [{ ...item, reed }] : [];
  });
}
