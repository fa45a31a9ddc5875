import type { ByKind, Gear, GearKind, KitItem } from '../types/gear';
import { SIZES, type InstrumentType } from '../types/instruments';
import type { Session } from '../types/records';
import { findById } from './collections';
import { compareNames, compareTimes, trueFirst } from './ordering';

/** What decides whether two things go together. A reed has a type but no size. */
export type Fitting = Pick<Gear, 'type' | 'size'>;

const SOPRANO_CLARINETS = ['B♭', 'A', 'C'];
const OBOES_WITH_BOCAL = ["oboe d'amore", 'English horn'];

export function inUse<Item extends Gear>(items: readonly Item[]): Item[] {
  return items.filter((item) => !item.retiredAt);
}

export function isSopranoClarinet({ type, size }: Fitting): boolean {
  return type === 'clarinet' && size !== null && SOPRANO_CLARINETS.includes(size);
}

export function hasValidSize({ type, size }: Fitting): boolean {
  return size === null || SIZES[type].includes(size);
}

export function typesAgree(a: InstrumentType, b: InstrumentType): boolean {
  return a === b || a === 'other' || b === 'other';
}

export function fits(a: Fitting, b: Fitting): boolean {
  const sizesAgree =
    !a.size || !b.size || a.size === b.size || (isSopranoClarinet(a) && isSopranoClarinet(b));
  return typesAgree(a.type, b.type) && sizesAgree;
}

export function takesMouthpiece({ type, size }: Fitting): boolean {
  return type !== 'oboe' || (size !== null && OBOES_WITH_BOCAL.includes(size));
}

/** A reed's type together with the gear that it is, or is about to be, played on. */
export interface Rig {
  reedType: InstrumentType;
  instrument: Gear | null;
  mouthpiece: Gear | null;
}

type GearIds = Pick<Session, 'instrumentId' | 'mouthpieceId'>;

export function gearIdsOf({ instrument, mouthpiece }: Rig): GearIds {
  return { instrumentId: instrument?.id ?? null, mouthpieceId: mouthpiece?.id ?? null };
}

export function rigOf(reedType: InstrumentType, ids: GearIds, gear: ByKind<readonly Gear[]>): Rig {
  return {
    reedType,
    instrument: findById(gear.instrument, ids.instrumentId),
    mouthpiece: findById(gear.mouthpiece, ids.mouthpieceId),
  };
}

/** The gear fields to show. An oboist is asked for a bocal only where there can be one. */
export function kindsFor({ reedType, instrument, mouthpiece }: Rig): GearKind[] {
  const asksForBoth =
    mouthpiece !== null || takesMouthpiece({ type: reedType, size: instrument?.size ?? null });
  return asksForBoth ? ['instrument', 'mouthpiece'] : ['instrument'];
}

/** The part of the rig that this gear does not go with, if any. */
export function misfitOf(gear: Gear, { reedType, instrument }: Rig): 'reed' | 'instrument' | null {
  if (!typesAgree(gear.type, reedType)) return 'reed';
  return gear.kind === 'mouthpiece' && instrument && !fits(gear, instrument) ? 'instrument' : null;
}

/** A picker's list: what fits first, the most recently used on top, and nothing retired. */
export function choicesFor(items: readonly KitItem[], rig: Rig): KitItem[] {
  return inUse(items).sort(
    (a, b) =>
      trueFirst(!misfitOf(a, rig), !misfitOf(b, rig)) ||
      compareTimes(b.lastPlayedAt, a.lastPlayedAt) ||
      compareNames(a.name, b.name),
  );
}
