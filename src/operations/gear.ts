import { checked, Refusal } from '../helpers/errors';
import { hasValidSize } from '../helpers/gearFit';
import { getGear, playedOn } from '../queries/gear';
import { gearDraft, type GearDraft } from '../types/drafts';
import { GEAR_LINKS, type Gear, type GearKind, type GearRef } from '../types/gear';
import { ENDED } from '../types/repository';
import type { Services } from '../types/services';
import { requireNotPlaying } from './guards';

export function saveGear(
  { repository, now, newId }: Services,
  kind: GearKind,
  draft: GearDraft,
  id?: string,
): Promise<Gear> {
  return repository.transaction(async (db) => {
    const { type, ...fields } = checked(gearDraft, draft);
    if (!hasValidSize({ type, size: fields.size })) {
      throw new Refusal('Choose one of the listed sizes', 'size');
    }
    const stored = id ? await getGear(db, { kind, id }) : null;
    const row = {
      ...fields,
      id: stored?.id ?? newId(),
      retiredAt: stored?.retiredAt ?? null,
      createdAt: stored?.createdAt ?? now().toISOString(),
    };
    if (kind === 'instrument') await db.instruments.save([{ ...row, type }]);
    else await db.mouthpieces.save([{ ...row, instrumentType: type }]);
    return { ...row, type, kind };
  });
}

export function retireGear({ repository, now }: Services, gear: GearRef): Promise<void> {
  return repository.transaction(async (db) => {
    await requireNotPlaying(db, playedOn(gear));
    await db[GEAR_LINKS[gear.kind].table].update(
      { id: gear.id, retiredAt: null },
      { retiredAt: now().toISOString() },
    );
  });
}

export function reactivateGear({ repository }: Services, { kind, id }: GearRef): Promise<void> {
  return repository.transaction((db) =>
    db[GEAR_LINKS[kind].table].update({ id }, { retiredAt: null }),
  );
}

export function deleteGear({ repository }: Services, gear: GearRef): Promise<void> {
  return repository.transaction(async (db) => {
    await requireNotPlaying(db, playedOn(gear));
    await db[GEAR_LINKS[gear.kind].table].delete({ id: gear.id });
  });
}

/** Puts the gear on these reeds' past sessions that have none of its kind. Returns how many. */
export function fillInGear(
  { repository }: Services,
  { kind, id }: GearRef,
  reedIds: string[],
): Promise<number> {
  return repository.transaction(async (db) => {
    const link = GEAR_LINKS[kind].session;
    const empty = { reedId: reedIds, [link]: null, ...ENDED };
    const filled = await db.sessions.count(empty);
    await db.sessions.update(empty, { [link]: id });
    return filled;
  });
}
