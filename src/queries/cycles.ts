import { currentStep, type CurrentStep } from '../helpers/breakIn';
import { compareNames } from '../helpers/ordering';
import type { BreakInCycle, BreakInStep, Reed } from '../types/records';
import type { Reader } from '../types/repository';

export interface Cycle extends BreakInCycle {
  steps: BreakInStep[];
  reedsBreakingIn: number;
}

export async function listCycles(db: Reader): Promise<Cycle[]> {
  const steps = await db.breakInSteps.list({ orderBy: ['position'] });
  const breakingIn = await db.reeds.list({ where: { status: 'breaking_in' } });
  return (await db.breakInCycles.list())
    .sort((a, b) => compareNames(a.name, b.name))
    .map((cycle) => ({
      ...cycle,
      steps: steps.filter((step) => step.cycleId === cycle.id),
      reedsBreakingIn: breakingIn.filter((reed) => reed.breakInCycleId === cycle.id).length,
    }));
}

export async function countSteps(db: Reader, cycleId: string | null): Promise<number> {
  return cycleId ? db.breakInSteps.count({ cycleId }) : 0;
}

export async function readCurrentStep(db: Reader, reed: Reed): Promise<CurrentStep | null> {
  const cycleId = reed.breakInCycleId;
  if (!cycleId) return null;
  return currentStep(
    reed,
    await db.breakInSteps.list({ where: { cycleId }, orderBy: ['position'] }),
  );
}
