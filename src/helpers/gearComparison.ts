import type { RatingTotal } from '../types/repository';
import { oneDecimal } from './ratings';

/** One reed's ratings on each of two pieces of gear. */
export interface Pairing {
  reedId: string;
  on: RatingTotal;
  against: RatingTotal;
}

export interface Comparison {
  reeds: number;
  difference: string;
  higherOn: number;
}

type Fraction = [numerator: bigint, denominator: bigint];

/** Only reeds rated on both count: raw averages would compare the reeds, not the gear. */
export function pairUp(
  totalsOn: ReadonlyMap<string, RatingTotal>,
  totalsAgainst: ReadonlyMap<string, RatingTotal>,
): Pairing[] {
  return [...totalsOn].flatMap(([reedId, on]) => {
    const against = totalsAgainst.get(reedId);
    return on.ratings > 0 && against && against.ratings > 0 ? [{ reedId, on, against }] : [];
  });
}

/** The mean of each reed's difference in average. Null with no reed in common. */
export function compare(pairings: readonly Pairing[]): Comparison | null {
  if (pairings.length === 0) return null;
  const differences = pairings.map(exactDifference);
  const [numerator, denominator] = differences.reduce(add);
  return {
    reeds: pairings.length,
    difference: oneDecimal(numerator, denominator * BigInt(pairings.length)),
    higherOn: differences.filter(([above]) => above > 0n).length,
  };
}

export function differenceOf(pairing: Pairing): string {
  return oneDecimal(...exactDifference(pairing));
}

function exactDifference({ on, against }: Pairing): Fraction {
  return [
    BigInt(on.ratingSum * against.ratings - against.ratingSum * on.ratings),
    BigInt(on.ratings * against.ratings),
  ];
}

function add([a, b]: Fraction, [c, d]: Fraction): Fraction {
  return [a * d + c * b, b * d];
}
