import { bestEffort, Refusal } from '../helpers/errors';
import { createQueue } from '../helpers/queue';
import type { Services } from '../types/services';
import type { PendingTake } from '../types/tables';
import { createPendingTake, saveTake, type FinishedTake } from './recordings';

const CAP_MS = 10 * 60 * 1000;
const SPACE_CHECK_MS = 2000;

/** An unfinished m4a does not play, so recording stops while there is room to close and file it. */
const RESERVE_BYTES = 20e6;

export type StopReason = 'asked' | 'cap' | 'storage' | 'interrupted';

export type RecorderState =
  | { phase: 'idle' | 'denied' }
  | { phase: 'recording'; take: PendingTake }
  | { phase: 'unsaved'; take: FinishedTake };

/** How a take ended: saved after stopping for some reason, held for another try, or lost. */
export type TakeOutcome = StopReason | 'unsaved' | 'lost';

export interface Recorder {
  start(sessionId: string): Promise<void>;
  /** Also tries again to save a take that could not be saved. Never fails. */
  stop(): Promise<void>;
}

export function createRecorder(
  services: Services,
  onChange: (state: RecorderState, outcome?: TakeOutcome) => void,
): Recorder {
  const { audio, files, system } = services;
  // Starts and stops take turns, so however many reasons to stop arrive, one take makes one row.
  const inTurn = createQueue();
  let state: RecorderState = { phase: 'idle' };
  let stopWatching: (() => void) | undefined;

  function enter(next: RecorderState, outcome?: TakeOutcome): void {
    state = next;
    onChange(next, outcome);
  }

  async function isStorageFull(): Promise<boolean> {
    return (await files.freeBytes().catch(() => Infinity)) < RESERVE_BYTES;
  }

  function watch(): () => void {
    const cap = setTimeout(() => void stop('cap'), CAP_MS);
    const spaceCheck = setInterval(
      () => void isStorageFull().then((isFull) => (isFull ? stop('storage') : undefined)),
      SPACE_CHECK_MS,
    );
    const stopListening = system.onBackground(() => void stop('interrupted'));
    const allowSleep = system.keepAwake();
    return () => {
      clearTimeout(cap);
      clearInterval(spaceCheck);
      stopListening();
      allowSleep();
    };
  }

  async function begin(sessionId: string): Promise<void> {
    if (state.phase === 'unsaved') await file(state.take, 'asked');
    if (state.phase === 'recording' || state.phase === 'unsaved') return;
    if (!(await audio.requestPermission())) return enter({ phase: 'denied' });
    if (await isStorageFull()) throw new Refusal('Storage is full. Free some space to record.');

    const take = await createPendingTake(services, sessionId);
    audio.pause();
    await audio
      .start(() => void stop('interrupted'))
      .catch(() => {
        throw new Refusal('Recording could not start. Another app may be using the microphone.');
      });
    stopWatching = watch();
    enter({ phase: 'recording', take });
  }

  async function finish(reason: StopReason): Promise<void> {
    if (state.phase === 'unsaved') return file(state.take, 'asked');
    if (state.phase !== 'recording') return enter({ phase: 'idle' });

    const pending = state.take;
    stopWatching?.();
    const take = await audio.stop().catch(() => null);
    if (!take) return enter({ phase: 'idle' }, 'lost');
    // The recorder does not say why it broke off, but the disk does.
    const ranOut = reason === 'interrupted' && (await isStorageFull());
    return file({ ...pending, ...take }, ranOut ? 'storage' : reason);
  }

  async function file(take: FinishedTake, reason: StopReason): Promise<void> {
    try {
      const isSaved = await saveTake(services, take);
      enter({ phase: 'idle' }, isSaved ? reason : 'lost');
    } catch {
      enter({ phase: 'unsaved', take }, 'unsaved');
    }
  }

  function stop(reason: StopReason): Promise<void> {
    return bestEffort(inTurn(() => finish(reason)));
  }

  return { start: (sessionId) => inTurn(() => begin(sessionId)), stop: () => stop('asked') };
}
