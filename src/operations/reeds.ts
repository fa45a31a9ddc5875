import { IN_PLAY, statusInPlay, withCycle } from '../helpers/breakIn';
import { checked, Refusal } from '../helpers/errors';
import { labelKey, nextFreeLabel } from '../helpers/labels';
import { countSteps } from '../queries/cycles';
import { getReed } from '../queries/reeds';
import { reedDraft, type ReedDraft } from '../types/drafts';
import { GEAR_LINKS, type GearRef } from '../types/gear';
import type { Reed } from '../types/records';
import type { Reader } from '../types/repository';
import type { Services } from '../types/services';
import { deleteWithAudio } from './audioFiles';
import { requireNotPlaying } from './guards';

export class LabelTaken extends Refusal {
  constructor() {
    super('Another reed already has this label', 'label');
  }
}

export interface SavedReed {
  reedId: string;
  /** A free label for the next reed of the same box. */
  nextLabel: string;
}

export function saveReed(
  { repository, now, newId }: Services,
  draft: ReedDraft,
  reedId?: string,
): Promise<SavedReed> {
  return repository.transaction(async (db) => {
    const { breakInCycleId, ...fields } = checked(reedDraft, draft);
    const reed: Reed = reedId
      ? { ...(await getReed(db, reedId)), ...fields }
      : {
          ...fields,
          id: newId(),
          status: 'active',
          breakInCycleId: null,
          breakInStepIndex: 0,
          retiredAt: null,
          createdAt: now().toISOString(),
        };
    const otherLabels = await listOtherLabels(db, reed.id);
    if (reed.status !== 'retired') requireFree(reed.label, otherLabels);

    await db.reeds.save([withCycle(reed, breakInCycleId, await countSteps(db, breakInCycleId))]);
    return { reedId: reed.id, nextLabel: nextFreeLabel(reed.label, otherLabels) };
  });
}

export function makeDefault(
  { repository }: Services,
  reedId: string,
  gear: GearRef,
): Promise<void> {
  return repository.transaction((db) =>
    db.reeds.update({ id: reedId }, { [GEAR_LINKS[gear.kind].reedDefault]: gear.id }),
  );
}

export function retireReed({ repository, now }: Services, reedId: string): Promise<void> {
  return repository.transaction(async (db) => {
    await requireNotPlaying(db, { reedId });
    await db.rotationMembers.delete({ reedId });
    await db.reeds.update(
      { id: reedId, status: IN_PLAY },
      { status: 'retired', retiredAt: now().toISOString() },
    );
  });
}

/** Throws `LabelTaken` if its label has been reused; call it again with a new one. */
export function reactivateReed(
  { repository }: Services,
  reedId: string,
  newLabel?: string,
): Promise<void> {
  return repository.transaction(async (db) => {
    const reed = await getReed(db, reedId);
    const { label } = checked(reedDraft, { ...reed, label: newLabel ?? reed.label });
    requireFree(label, await listOtherLabels(db, reedId));
    const status = statusInPlay(reed.breakInStepIndex, await countSteps(db, reed.breakInCycleId));
    await db.reeds.update({ id: reedId }, { label, status, retiredAt: null });
  });
}

export function deleteReed(services: Services, reedId: string): Promise<void> {
  return deleteWithAudio(services, { reedId }, async (db) => {
    await requireNotPlaying(db, { reedId });
    await db.reeds.delete({ id: reedId });
  });
}

async function listOtherLabels(db: Reader, reedId: string): Promise<string[]> {
  const reeds = await db.reeds.listColumns(['id', 'label'], { where: { status: IN_PLAY } });
  return reeds.filter(({ id }) => id !== reedId).map(({ label }) => label);
}

function requireFree(label: string, otherLabels: readonly string[]): void {
  if (otherLabels.map(labelKey).includes(labelKey(label))) throw new LabelTaken();
}
