import type { CurrentStep } from '../helpers/breakIn';
import { idsOf, sum } from '../helpers/collections';
import { rigOf, type Rig } from '../helpers/gearFit';
import { isRated } from '../helpers/ratings';
import { findBestRatedGear } from '../helpers/reedOrGear';
import { summarizeReed, type ReedSummary } from '../helpers/reedSummary';
import type { ByKind, Gear, GearUsage } from '../types/gear';
import type { RatedSession, Recording } from '../types/records';
import { ENDED, SESSION_ORDER, type Reader } from '../types/repository';
import { readCurrentStep } from './cycles';
import { forEachKind, listAllGear, rankGear } from './gear';
import { getReed } from './reeds';

export interface ReedProfile extends ReedSummary {
  sessionIds: string[];
  seconds: number;
  rated: RatedSession[];
  byGear: ByKind<GearUsage[]>;
}

export interface ReedDetail extends ReedProfile {
  defaults: Rig;
  noteCount: number;
  step: CurrentStep | null;
  cycleName: string | null;
  /** Where to play it once when it is unclear whether the reed or the gear is the cause. */
  checkOn: Gear | null;
  recordings: { recording: Recording; rig: Rig }[];
}

export async function readReedProfile(db: Reader, reedId: string): Promise<ReedProfile> {
  const reed = await getReed(db, reedId);
  const sessions = await db.sessions.list({ where: { reedId, ...ENDED }, orderBy: SESSION_ORDER });
  return {
    ...summarizeReed(reed, sessions),
    sessionIds: idsOf(sessions),
    seconds: sum(sessions.map((session) => session.durationSec ?? 0)),
    rated: sessions.filter(isRated),
    byGear: await forEachKind((kind) => rankGear(db, kind, { reedId })),
  };
}

export async function readReedDetail(db: Reader, reedId: string): Promise<ReedDetail> {
  const profile = await readReedProfile(db, reedId);
  const { reed, cause, byGear } = profile;
  const gear = await listAllGear(db);
  const cycle = reed.breakInCycleId ? await db.breakInCycles.get(reed.breakInCycleId) : null;
  const needsCheck = cause?.result === 'unclear' && reed.status !== 'retired';

  const recordings = await db.recordings.list({
    where: { reedId },
    orderBy: ['createdAt'],
    descending: true,
  });
  const recorded = await db.sessions.list({
    where: { id: recordings.map((recording) => recording.sessionId) },
  });

  return {
    ...profile,
    defaults: rigOf(
      reed.instrumentType,
      { instrumentId: reed.defaultInstrumentId, mouthpieceId: reed.defaultMouthpieceId },
      gear,
    ),
    noteCount: await db.sessionNotes.count({ sessionId: profile.sessionIds }),
    step: await readCurrentStep(db, reed),
    cycleName: cycle?.name ?? null,
    checkOn: needsCheck ? (findBestRatedGear(byGear[cause.kind])?.gear ?? null) : null,
    recordings: recordings.flatMap((recording) =>
      recorded
        .filter((session) => session.id === recording.sessionId)
        .map((session) => ({ recording, rig: rigOf(reed.instrumentType, session, gear) })),
    ),
  };
}
