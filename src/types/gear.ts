import type { Records } from './records';
import type { Usage } from './repository';

export const GEAR_KINDS = ['instrument', 'mouthpiece'] as const;

export type GearKind = (typeof GEAR_KINDS)[number];

export type ByKind<Value> = Record<GearKind, Value>;

/** An instrument or a mouthpiece, in one shape. */
export type Gear = Records['instruments'] & { kind: GearKind };

export type GearRef = Pick<Gear, 'kind' | 'id'>;

/** Gear with as much of its history as prefilling and the pickers need. */
export interface KitItem extends Gear {
  lastPlayedAt: string | null;
  /** For an instrument, the mouthpiece that it was last played with. */
  lastMouthpieceId: string | null;
}

export interface GearUsage {
  gear: Gear;
  usage: Usage;
}

export type Kit = ByKind<KitItem[]>;

/** What the player chose by hand. Null is a chosen "None"; a missing kind is left to prefill. */
export type GearPicks = Partial<ByKind<string | null>>;

/** Where each kind is stored, and the columns that refer to it. */
export const GEAR_LINKS = {
  instrument: {
    table: 'instruments',
    session: 'instrumentId',
    reedDefault: 'defaultInstrumentId',
    partner: 'mouthpiece',
  },
  mouthpiece: {
    table: 'mouthpieces',
    session: 'mouthpieceId',
    reedDefault: 'defaultMouthpieceId',
    partner: 'instrument',
  },
} as const;
