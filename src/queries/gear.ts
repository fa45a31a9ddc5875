import { findById, idsOf } from '../helpers/collections';
import { found } from '../helpers/errors';
import { compareNames, compareRanks } from '../helpers/ordering';
import { GEAR_LINKS } from '../types/gear';
import type { ByKind, Gear, GearKind, GearRef, GearUsage, Kit, KitItem } from '../types/gear';
import type { Session } from '../types/records';
import { NOT_NULL, type Reader, type Where } from '../types/repository';

export async function listGear(db: Reader, kind: GearKind): Promise<Gear[]> {
  const rows =
    kind === 'instrument'
      ? await db.instruments.list()
      : (await db.mouthpieces.list()).map(({ instrumentType: type, ...row }) => ({ ...row, type }));
  return rows.map((row) => ({ ...row, kind })).sort((a, b) => compareNames(a.name, b.name));
}

export async function forEachKind<Value>(
  read: (kind: GearKind) => Promise<Value>,
): Promise<ByKind<Value>> {
  return { instrument: await read('instrument'), mouthpiece: await read('mouthpiece') };
}

export function listAllGear(db: Reader): Promise<ByKind<Gear[]>> {
  return forEachKind((kind) => listGear(db, kind));
}

export async function getGear(db: Reader, { kind, id }: GearRef): Promise<Gear> {
  return found(findById(await listGear(db, kind), id), 'gear');
}

export function readKit(db: Reader): Promise<Kit> {
  return forEachKind(async (kind): Promise<KitItem[]> => {
    const gear = await listGear(db, kind);
    const latest = await db.sums.latestBy(GEAR_LINKS[kind].session, idsOf(gear));
    const latestWithMouthpiece =
      kind === 'instrument'
        ? await db.sums.latestBy('instrumentId', idsOf(gear), { mouthpieceId: NOT_NULL })
        : null;
    return gear.map((item) => ({
      ...item,
      lastPlayedAt: latest.get(item.id)?.endedAt ?? null,
      lastMouthpieceId: latestWithMouthpiece?.get(item.id)?.mouthpieceId ?? null,
    }));
  });
}

/** The gear of one kind that the matching sessions were played on, ranked by average. */
export async function rankGear(
  db: Reader,
  kind: GearKind,
  where: Where<Session>,
): Promise<GearUsage[]> {
  const usages = await db.sums.usageBy(GEAR_LINKS[kind].session, where);
  return (await listGear(db, kind))
    .flatMap((gear) => {
      const usage = usages.get(gear.id);
      return usage ? [{ gear, usage }] : [];
    })
    .sort((a, b) => compareRanks(a.usage, b.usage));
}

export function playedOn({ kind, id }: GearRef): Where<Session> {
  return { [GEAR_LINKS[kind].session]: id };
}
