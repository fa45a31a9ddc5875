import { withCycle, withStepCount, withStepDone } from '../helpers/breakIn';
import { checked } from '../helpers/errors';
import { countSteps } from '../queries/cycles';
import { getReed } from '../queries/reeds';
import { cycleDraft, type CycleDraft } from '../types/drafts';
import type { Writer } from '../types/repository';
import type { Services } from '../types/services';

export function saveCycle(
  { repository, newId }: Services,
  draft: CycleDraft,
  cycleId: string = newId(),
): Promise<string> {
  return repository.transaction(async (db) => {
    const { name, steps } = checked(cycleDraft, draft);
    const oldCount = await countSteps(db, cycleId);
    await db.breakInCycles.save([{ id: cycleId, name }]);
    await db.breakInSteps.delete({ cycleId });
    await db.breakInSteps.save(steps.map((step, position) => ({ ...step, cycleId, position })));

    const reeds = await db.reeds.list({ where: { breakInCycleId: cycleId } });
    await db.reeds.save(reeds.map((reed) => withStepCount(reed, oldCount, steps.length)));
    return cycleId;
  });
}

export function deleteCycle({ repository }: Services, cycleId: string): Promise<void> {
  return repository.transaction(async (db) => {
    const reeds = await db.reeds.list({ where: { breakInCycleId: cycleId } });
    await db.reeds.save(reeds.map((reed) => withCycle(reed, null, 0)));
    await db.breakInCycles.delete({ id: cycleId });
  });
}

export function markStepDone(
  { repository }: Services,
  reedId: string,
  stepNumber: number,
): Promise<void> {
  return repository.transaction((db) => completeStep(db, reedId, stepNumber));
}

export async function completeStep(db: Writer, reedId: string, stepNumber: number): Promise<void> {
  const reed = await getReed(db, reedId);
  await db.reeds.save([withStepDone(reed, stepNumber, await countSteps(db, reed.breakInCycleId))]);
}
