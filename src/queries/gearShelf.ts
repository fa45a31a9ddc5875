import { distinct } from '../helpers/collections';
import { inUse, takesMouthpiece } from '../helpers/gearFit';
import { GEAR_LINKS, type ByKind, type KitItem } from '../types/gear';
import type { InstrumentType } from '../types/instruments';
import type { Reader } from '../types/repository';
import { forEachKind, readKit } from './gear';
import { listReedTypes } from './reeds';

export interface ShelfItem extends KitItem {
  seconds: number;
}

export interface GearShelf {
  items: ByKind<ShelfItem[]>;
  /** The types that the player is known to play and that take each kind of gear. */
  types: ByKind<InstrumentType[]>;
}

export async function readGearShelf(db: Reader): Promise<GearShelf> {
  const kit = await readKit(db);
  const items = await forEachKind(async (kind) => {
    const usages = await db.sums.usageBy(GEAR_LINKS[kind].session);
    return kit[kind].map((item) => ({ ...item, seconds: usages.get(item.id)?.seconds ?? 0 }));
  });

  const reeds = (await listReedTypes(db)).map((type) => ({ type, size: null }));
  const played = [...reeds, ...inUse(kit.instrument)];
  const withMouthpiece = [...played.filter(takesMouthpiece), ...inUse(kit.mouthpiece)];
  return {
    items,
    types: {
      instrument: distinct(played.map(({ type }) => type)),
      mouthpiece: distinct(withMouthpiece.map(({ type }) => type)),
    },
  };
}
