import { findById, idsOf } from '../helpers/collections';
import { found } from '../helpers/errors';
import { compareNames, compareTimes } from '../helpers/ordering';
import type { ReedSummary } from '../helpers/reedSummary';
import { suggestNext, type Suggestion } from '../helpers/rotation';
import type { Kit } from '../types/gear';
import type { Reed, RotationSet } from '../types/records';
import { NOT_NULL, type Reader, type Where } from '../types/repository';
import { readKit } from './gear';
import { listPlays, listReedsInPlay, summarizeReeds } from './reeds';

export interface Rotation extends RotationSet {
  members: ReedSummary[];
  suggestion: Suggestion | null;
}

export interface PlayableRotation extends Rotation {
  lastInstrumentId: string | null;
}

/** Every set, with all that it takes to start one on the right gear. */
interface Lineup {
  rotations: PlayableRotation[];
  kit: Kit;
}

export interface SetupData extends Lineup {
  /** Every set, the one used last first. */
  recentSetIds: string[];
  reeds: Reed[];
}

async function listRotations(db: Reader, where?: Where<RotationSet>): Promise<Rotation[]> {
  const sets = await db.rotationSets.list({ where });
  const memberships = await db.rotationMembers.list({
    where: { setId: idsOf(sets) },
    orderBy: ['position'],
  });
  const reeds = await db.reeds.list({ where: { id: memberships.map(({ reedId }) => reedId) } });
  const plays = await listPlays(db, reeds);

  return sets
    .sort((a, b) => compareTimes(a.createdAt, b.createdAt) || compareNames(a.name, b.name))
    .map((set) => {
      const members = memberships
        .filter(({ setId }) => setId === set.id)
        .flatMap(({ reedId }) => findById(reeds, reedId) ?? []);
      return {
        ...set,
        members: summarizeReeds(members, plays),
        suggestion: suggestNext(set.id, members, plays),
      };
    });
}

export async function readRotation(db: Reader, setId: string): Promise<Rotation> {
  const [rotation] = await listRotations(db, { id: setId });
  return found(rotation, 'set');
}

export async function readLineup(db: Reader): Promise<Lineup> {
  const rotations = await listRotations(db);
  const latest = await db.sums.latestBy('setId', idsOf(rotations), { instrumentId: NOT_NULL });
  return {
    rotations: rotations.map((rotation) => ({
      ...rotation,
      lastInstrumentId: latest.get(rotation.id)?.instrumentId ?? null,
    })),
    kit: await readKit(db),
  };
}

export async function readSetup(db: Reader): Promise<SetupData> {
  const lineup = await readLineup(db);
  const latest = await db.sums.latestBy('setId', idsOf(lineup.rotations));
  const lastUsed = (setId: string): string | null => latest.get(setId)?.endedAt ?? null;
  const recentSetIds = idsOf(lineup.rotations).sort((a, b) =>
    compareTimes(lastUsed(b), lastUsed(a)),
  );
  return { ...lineup, recentSetIds, reeds: await listReedsInPlay(db) };
}

/** The reeds in play that are not in the set yet. A new set has no id. */
export async function listReedsOutside(db: Reader, setId: string | null): Promise<Reed[]> {
  const members = setId ? await db.rotationMembers.list({ where: { setId } }) : [];
  const reeds = await listReedsInPlay(db);
  return reeds.filter((reed) => !members.some(({ reedId }) => reedId === reed.id));
}
