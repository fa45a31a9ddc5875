import type { RatingTotal } from '../types/repository';
import { sum } from './collections';

/** How many ratings make up "Last 3", and how many an average needs to be ranked. */
export const RECENT = 3;

interface RatingTally extends RatingTotal {
  recentSum: number;
}

export interface Figures {
  ratings: number;
  average: string | null;
  trailing3: string | null;
  gap: string | null;
  dropping: boolean;
}

/** Rounds half away from zero. Integers keep it exact: as a float, 7.35 would round down. */
export function oneDecimal(numerator: number | bigint, denominator: number | bigint): string {
  const size = BigInt(numerator < 0 ? -numerator : numerator);
  const divisor = BigInt(denominator);
  const tenths = (20n * size + divisor) / (2n * divisor);
  const sign = numerator < 0 && tenths > 0n ? '-' : '';
  return `${sign}${tenths / 10n}.${tenths % 10n}`;
}

export function isRated<Item extends { rating: number | null }>(
  item: Item,
): item is Item & { rating: number } {
  return item.rating !== null;
}

export function tallyOf(oldestFirst: readonly { rating: number }[]): RatingTally {
  const values = oldestFirst.map(({ rating }) => rating);
  return { ratings: values.length, ratingSum: sum(values), recentSum: sum(values.slice(-RECENT)) };
}

export function averageOf({ ratings, ratingSum }: RatingTotal): string | null {
  return ratings > 0 ? oneDecimal(ratingSum, ratings) : null;
}

export function figuresOf(tally: RatingTally): Figures {
  const { ratings, ratingSum, recentSum } = tally;
  const average = averageOf(tally);
  if (ratings < RECENT) return { ratings, average, trailing3: null, gap: null, dropping: false };

  const onePoint = RECENT * ratings;
  const scaledGap = ratings * recentSum - RECENT * ratingSum;
  const dropping = scaledGap <= -onePoint;
  const rounded = oneDecimal(scaledGap, onePoint);
  // A gap that only rounds to -1.0 would contradict the missing badge.
  const gap = rounded === '-1.0' && !dropping ? '-0.9' : rounded;
  return { ratings, average, trailing3: oneDecimal(recentSum, RECENT), gap, dropping };
}
