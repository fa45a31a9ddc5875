import type { BreakInStep, Reed, ReedStatus } from '../types/records';

export const IN_PLAY: readonly ReedStatus[] = ['active', 'breaking_in'];

export interface CurrentStep extends BreakInStep {
  /** Counted from 1, as on screen. */
  number: number;
  of: number;
}

export function statusInPlay(stepIndex: number, stepCount: number): ReedStatus {
  return stepIndex < stepCount ? 'breaking_in' : 'active';
}

function atStep(reed: Reed, breakInStepIndex: number, stepCount: number): Reed {
  const status = reed.status === 'retired' ? 'retired' : statusInPlay(breakInStepIndex, stepCount);
  return { ...reed, breakInStepIndex, status };
}

export function withCycle(reed: Reed, breakInCycleId: string | null, stepCount: number): Reed {
  if (breakInCycleId === reed.breakInCycleId) return reed;
  return atStep({ ...reed, breakInCycleId }, 0, stepCount);
}

/** Naming the step makes this safe to repeat: any step but the current one changes nothing. */
export function withStepDone(reed: Reed, stepNumber: number, stepCount: number): Reed {
  const isCurrent = reed.status === 'breaking_in' && stepNumber === reed.breakInStepIndex + 1;
  return isCurrent ? atStep(reed, stepNumber, stepCount) : reed;
}

export function withStepCount(reed: Reed, oldCount: number, newCount: number): Reed {
  const hadFinished = reed.breakInStepIndex >= oldCount;
  return atStep(reed, hadFinished ? newCount : Math.min(reed.breakInStepIndex, newCount), newCount);
}

export function currentStep(reed: Reed, steps: readonly BreakInStep[]): CurrentStep | null {
  const step = reed.status === 'breaking_in' ? steps[reed.breakInStepIndex] : undefined;
  return step ? { ...step, number: reed.breakInStepIndex + 1, of: steps.length } : null;
}
