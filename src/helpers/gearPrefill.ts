import { GEAR_KINDS } from '../types/gear';
import type { ByKind, Gear, GearKind, GearPicks, Kit, KitItem } from '../types/gear';
import type { Reed } from '../types/records';
import { findById } from './collections';
import { fits, inUse, takesMouthpiece, type Rig } from './gearFit';
import { compareTimes } from './ordering';

export type PrefillSource =
  'picked' | 'default' | 'reed' | 'set' | 'instrument' | 'recent' | 'only';

export interface Prefill {
  rig: Rig;
  sources: ByKind<PrefillSource | null>;
  /** The fields that are empty although there is gear to choose from. */
  undecided: GearKind[];
}

interface Prefilled {
  gear: KitItem | null;
  source: PrefillSource | null;
  undecided: boolean;
}

interface PrefillFacts {
  reed: Reed;
  /** What this reed was last played on. */
  lastGear: ByKind<string | null>;
  /** What the chosen set was last played on. */
  setInstrumentId: string | null;
  kit: Kit;
}

type Lead = [source: PrefillSource, id: string | null | undefined];

/** Settles the instrument, then a mouthpiece that fits it. The player's picks come first. */
export function prefillGear(facts: PrefillFacts, picks: GearPicks = {}): Prefill {
  const instrument = picked(facts.kit.instrument, picks.instrument) ?? prefillInstrument(facts);
  const mouthpiece =
    picked(facts.kit.mouthpiece, picks.mouthpiece) ?? prefillMouthpiece(facts, instrument.gear);
  const fields = { instrument, mouthpiece };
  return {
    rig: {
      reedType: facts.reed.instrumentType,
      instrument: instrument.gear,
      mouthpiece: mouthpiece.gear,
    },
    sources: { instrument: instrument.source, mouthpiece: mouthpiece.source },
    undecided: GEAR_KINDS.filter((kind) => fields[kind].undecided),
  };
}

/** A new instrument keeps a picked mouthpiece only if the two fit. */
export function withInstrumentPicked(
  picks: GearPicks,
  instrument: Gear | null,
  kit: Kit,
): GearPicks {
  const mouthpiece = findById(kit.mouthpiece, picks.mouthpiece);
  const stays = mouthpiece && (!instrument || fits(mouthpiece, instrument));
  return { instrument: instrument?.id ?? null, mouthpiece: stays ? mouthpiece.id : undefined };
}

function picked(items: readonly KitItem[], id: string | null | undefined): Prefilled | null {
  if (id === undefined) return null;
  return { gear: findById(items, id), source: 'picked', undecided: false };
}

function prefillInstrument({ reed, lastGear, setInstrumentId, kit }: PrefillFacts): Prefilled {
  const instruments = inUse(kit.instrument);
  const candidates = ofReedType(instruments, reed);
  return follow(instruments, candidates, [
    ['default', reed.defaultInstrumentId],
    ['reed', lastGear.instrument],
    ['set', findById(candidates, setInstrumentId)?.id],
    guess(candidates, []),
  ]);
}

function prefillMouthpiece(
  { reed, lastGear, kit }: PrefillFacts,
  instrument: KitItem | null,
): Prefilled {
  const fitting = inUse(kit.mouthpiece).filter((item) => !instrument || fits(item, instrument));
  const isAsked = takesMouthpiece({ type: reed.instrumentType, size: instrument?.size ?? null });
  const candidates = isAsked ? ofReedType(fitting, reed) : [];
  // Until alto or tenor is settled, even a lone mouthpiece may be the wrong one.
  const unsettled = instrument ? [] : ofReedType(inUse(kit.instrument), reed);
  return follow(fitting, candidates, [
    ['default', reed.defaultMouthpieceId],
    ['reed', lastGear.mouthpiece],
    ['instrument', instrument?.lastMouthpieceId],
    guess(candidates, unsettled),
  ]);
}

function ofReedType(items: readonly KitItem[], reed: Reed): KitItem[] {
  return items.filter((item) => item.type === reed.instrumentType);
}

/** The last resort, taken only when no candidate could be the wrong size. */
function guess(candidates: readonly KitItem[], mustAlsoFit: readonly KitItem[]): Lead {
  const others = [...candidates, ...mustAlsoFit];
  const isSafe = candidates.every((candidate) => others.every((other) => fits(candidate, other)));
  const [latest] = isSafe
    ? [...candidates].sort((a, b) => compareTimes(b.lastPlayedAt, a.lastPlayedAt))
    : [];
  if (candidates.length === 1) return ['only', latest?.id];
  return ['recent', latest?.lastPlayedAt ? latest.id : null];
}

function follow(
  allowed: readonly KitItem[],
  candidates: readonly KitItem[],
  leads: readonly Lead[],
): Prefilled {
  for (const [source, id] of leads) {
    const gear = findById(allowed, id);
    if (gear) return { gear, source, undecided: false };
  }
  return { gear: null, source: null, undecided: candidates.length > 0 };
}
