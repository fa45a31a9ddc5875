import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { findById } from '../../helpers/collections';
import { prefillGear, withInstrumentPicked, type Prefill } from '../../helpers/gearPrefill';
import type { ReedProfile } from '../../queries/reedDetail';
import type { PlayableRotation, SetupData } from '../../queries/rotations';
import { api } from '../../store/api';
import type { Gear, GearKind, GearPicks } from '../../types/gear';
import type { InstrumentType } from '../../types/instruments';
import type { Routes } from '../../types/routes';

type Request = Routes['SessionSetup'];

interface Plan {
  rotation: PlayableRotation | null;
  reedId: string | null;
  /** The chosen reed and its gear. For a moment after a change, still the reed before. */
  chosen: { profile: ReedProfile; prefill: Prefill } | null;
  chooseSet: (setId: string | null) => void;
  chooseReed: (reedId: string) => void;
  chooseGear: (kind: GearKind, gear: Gear | null) => void;
}

/** Holds only what the player chose by hand. All else follows from the suggestion and prefill. */
export function useSessionPlan(data: SetupData, request: Request): Plan {
  const { rotations, reeds, kit } = data;
  const [setId, setSetId] = useState(() => startingSetId(data, request));
  const [pickedReedId, setPickedReedId] = useState(request.reedId);
  const rotation = findById(rotations, setId);
  const onlyReed = reeds.length === 1 ? reeds[0] : undefined;
  const reed = findById(reeds, pickedReedId ?? rotation?.suggestion?.reedId ?? onlyReed?.id);

  // Picks are kept by type, so they carry over to another clarinet reed but not to a saxophone's.
  const [picksByType, setPicksByType] = useState<Partial<Record<InstrumentType, GearPicks>>>(
    reed ? { [reed.instrumentType]: request.picks } : {},
  );
  const { data: profile } = api.useReedProfileQuery(reed?.id ?? skipToken);
  const facts = { kit, setInstrumentId: rotation?.lastInstrumentId ?? null };

  return {
    rotation,
    reedId: reed?.id ?? null,
    chosen:
      reed && profile
        ? {
            profile,
            prefill: prefillGear(
              { ...profile, ...facts },
              picksByType[profile.reed.instrumentType],
            ),
          }
        : null,
    chooseReed: setPickedReedId,

    chooseSet(id) {
      setSetId(id);
      setPickedReedId(findById(rotations, id)?.suggestion ? undefined : reed?.id);
    },

    chooseGear(kind, gear) {
      if (!reed) return;
      const picks = picksByType[reed.instrumentType] ?? {};
      setPicksByType({
        ...picksByType,
        [reed.instrumentType]:
          kind === 'instrument'
            ? withInstrumentPicked(picks, gear, kit)
            : { ...picks, mouthpiece: gear?.id ?? null },
      });
    },
  };
}

/** The set asked for; else the last used of the requested reed's sets; else the last used of all. */
function startingSetId(
  { rotations, recentSetIds }: SetupData,
  { setId, reedId }: Request,
): string | null {
  if (setId !== undefined) return setId;
  const holdsReed = (id: string): boolean | undefined =>
    findById(rotations, id)?.members.some(({ reed }) => reed.id === reedId);
  return recentSetIds.find((id) => !reedId || holdsReed(id)) ?? null;
}
