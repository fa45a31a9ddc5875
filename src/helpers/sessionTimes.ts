import type { Session } from '../types/records';

const ACCIDENT_SEC = 10;
const FORGOTTEN_SEC = 4 * 60 * 60;

interface Ending {
  endedAt: string;
  durationSec: number;
}

/** Whole seconds, and never negative, even if the clock went back. */
export function secondsSince(startedAt: string, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(startedAt)) / 1000));
}

export function notBefore(startedAt: string, now: Date): string {
  return new Date(Math.max(Date.parse(startedAt), now.getTime())).toISOString();
}

export function endingAt(startedAt: string, now: Date): Ending {
  return { endedAt: notBefore(startedAt, now), durationSec: secondsSince(startedAt, now) };
}

export function endingAfter(startedAt: string, minutes: number): Ending {
  return endingAt(startedAt, new Date(Date.parse(startedAt) + minutes * 60_000));
}

export function mayBeAccidental({ durationSec }: Session): boolean {
  return durationSec !== null && durationSec < ACCIDENT_SEC;
}

export function mayBeLeftRunning({ durationSec }: Session): boolean {
  return durationSec !== null && durationSec > FORGOTTEN_SEC;
}
