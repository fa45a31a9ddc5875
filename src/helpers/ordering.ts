import type { RatingTotal } from '../types/repository';
import { RECENT } from './ratings';

export type Comparator<Item> = (a: Item, b: Item) => number;
export type ReedSort = 'name' | 'average' | 'trailing3';

/** Lower than any rating, so that a missing figure sorts last. */
const MISSING = 0;

const collator = new Intl.Collator(undefined, { numeric: true });

/** Natural order: "Reed 2" comes before "Reed 10". */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}

/** Earliest first, with "never" before any time. */
export function compareTimes(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return (a ?? '') < (b ?? '') ? -1 : 1;
}

export function trueFirst(a: boolean, b: boolean): number {
  return Number(b) - Number(a);
}

function mean({ ratings, ratingSum }: RatingTotal): number {
  return ratings > 0 ? ratingSum / ratings : MISSING;
}

/** Highest average first; more ratings break a tie. */
export function compareAverages(a: RatingTotal, b: RatingTotal): number {
  return mean(b) - mean(a) || b.ratings - a.ratings;
}

/** Like `compareAverages`, but an average of too few ratings comes after the ranked ones. */
export function compareRanks(a: RatingTotal, b: RatingTotal): number {
  return trueFirst(a.ratings >= RECENT, b.ratings >= RECENT) || compareAverages(a, b);
}

function getSortFigure(total: RatingTotal | undefined, sort: ReedSort): number {
  if (!total || sort === 'name') return MISSING;
  return sort === 'trailing3' && total.ratings < RECENT ? MISSING : mean(total);
}

/** Returns the first `limit` reeds in `sort` order. `totals` sums the ratings that `sort` covers. */
export function selectTopReeds<Item extends { id: string; label: string }>(
  reeds: readonly Item[],
  sort: ReedSort,
  totals: ReadonlyMap<string, RatingTotal>,
  limit: number,
): Item[] {
  const scored = reeds.map((reed) => ({ reed, figure: getSortFigure(totals.get(reed.id), sort) }));
  return selectTopWithTies(scored, (a, b) => b.figure - a.figure, limit)
    .sort((a, b) => b.figure - a.figure || compareNames(a.reed.label, b.reed.label))
    .slice(0, limit)
    .map(({ reed }) => reed);
}

/**
 * Returns the first `limit` of `items`, plus any that tie with the last of those. A costly
 * tie-break, such as collating labels, then needs to run on these alone.
 */
export function selectTopWithTies<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
  limit: number,
): Item[] {
  const sorted = [...items].sort(compareItems);
  const lastIncluded = sorted[limit - 1];
  return lastIncluded ? sorted.filter((item) => compareItems(item, lastIncluded) <= 0) : sorted;
}
