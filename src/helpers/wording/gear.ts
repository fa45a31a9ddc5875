import type { Gear, GearKind } from '../../types/gear';
import type { InstrumentType } from '../../types/instruments';
import type { Usage } from '../../types/repository';
import { distinct } from '../collections';
import type { Comparison } from '../gearComparison';
import { isSopranoClarinet, kindsFor, misfitOf, type Fitting, type Rig } from '../gearFit';
import { RECENT } from '../ratings';
import { capitalized, counted, dotted, listed } from './text';
import { formatTotal } from './time';

export const UNKNOWN_GEAR = 'Unknown';

function isDoubleReed(type: InstrumentType): boolean {
  return type === 'oboe' || type === 'bassoon';
}

export function gearNoun(kind: GearKind, type: InstrumentType): string {
  return kind === 'mouthpiece' && isDoubleReed(type) ? 'bocal' : kind;
}

/** "Instruments", "Bocals" or "Mouthpieces and bocals". */
export function gearHeading(kind: GearKind, types: readonly InstrumentType[]): string {
  const nouns = distinct(types.map((type) => `${gearNoun(kind, type)}s`));
  return capitalized(listed(nouns.sort().reverse()) || `${kind}s`);
}

/** "B♭ clarinet", "Alto saxophone" or "English horn". */
export function describeFitting(gear: Fitting & { kind: GearKind }): string {
  const { kind, type, size } = gear;
  if (!size) return capitalized(type);
  if (kind === 'mouthpiece' && isSopranoClarinet(gear)) return 'B♭/A clarinet';
  const sizeIsAName = isDoubleReed(type) || size === 'basset horn';
  return capitalized(sizeIsAName ? size : `${size} ${type}`);
}

export function describeMisfit(gear: Gear, rig: Rig): string | null {
  const misfit = misfitOf(gear, rig);
  if (!misfit) return null;
  return `May not fit ${misfit === 'reed' ? `this ${rig.reedType} reed` : rig.instrument?.name}`;
}

export function describeRig({ instrument, mouthpiece }: Omit<Rig, 'reedType'>): string {
  return dotted(instrument?.name, mouthpiece?.name);
}

/** Like `describeRig`, for a past session, where missing gear is worth a word. */
export function describePlayedOn(rig: Rig): string {
  if (!rig.instrument && !rig.mouthpiece) return `${UNKNOWN_GEAR} gear`;
  return dotted(
    ...kindsFor(rig).map(
      (kind) => rig[kind]?.name ?? `${UNKNOWN_GEAR} ${gearNoun(kind, rig.reedType)}`,
    ),
  );
}

/** The line under an average: what it is made of. */
export function describeUsage({ ratings, seconds }: Usage): string {
  const tooFew = ratings < RECENT ? ', too few to rank' : '';
  const count = ratings === 0 ? 'Not rated' : counted(ratings, 'rating') + tooFew;
  return dotted(count, formatTotal(seconds));
}

export function describeDifference({ difference }: Comparison, against: Gear): string {
  const value = Number(difference);
  if (value === 0) return `Level with ${against.name}`;
  return `${difference.replace('-', '')} ${value > 0 ? 'higher' : 'lower'} than ${against.name}`;
}

export function describeEvidence({ reeds, higherOn }: Comparison): string {
  return dotted(`${counted(reeds, 'reed')} rated on both`, `higher on ${higherOn}`);
}
