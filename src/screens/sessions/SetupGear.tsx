import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { GearPicker } from '../../components/gear/GearPicker';
import { Caption } from '../../components/Text';
import type { Prefill, PrefillSource } from '../../helpers/gearPrefill';
import { averageOf } from '../../helpers/ratings';
import { findBestRatedGear } from '../../helpers/reedOrGear';
import { gearNoun } from '../../helpers/wording/gear';
import { counted, sentences } from '../../helpers/wording/text';
import { makeDefault } from '../../operations/reeds';
import type { ReedProfile } from '../../queries/reedDetail';
import { usePerform } from '../../store/hooks';
import { layout, SPACE } from '../../theme';
import { GEAR_LINKS, type Gear, type GearKind, type Kit } from '../../types/gear';
import type { Usage } from '../../types/repository';

const ORIGINS: Record<PrefillSource, string> = {
  picked: 'Chosen for this session',
  default: 'Reed’s default',
  reed: 'Last used with this reed',
  set: 'Last used in this set',
  instrument: 'Last used on this instrument',
  recent: 'Used most recently',
  only: 'The only one that fits',
};

interface Props {
  kind: GearKind;
  profile: ReedProfile;
  prefill: Prefill;
  kit: Kit;
  onPick: (gear: Gear | null) => void;
}

/** A gear field that says where its value came from, and how the reed has done on it. */
export function SetupGear({ kind, profile, prefill, kit, onPick }: Props): ReactNode {
  const perform = usePerform();
  const { reed } = profile;
  const gear = prefill.rig[kind];
  const isDefault = gear?.id === reed[GEAR_LINKS[kind].reedDefault];
  const source = isDefault ? 'default' : prefill.sources[kind];
  const record = gear && kind === 'mouthpiece' ? describeRecord(profile, gear) : null;
  const whenEmpty = prefill.undecided.includes(kind) ? 'Tap to choose' : 'Optional';

  return (
    <GearPicker
      kind={kind}
      rig={prefill.rig}
      kit={kit}
      origin={source ? ORIGINS[source] : whenEmpty}
      onPick={onPick}
    >
      {gear && (record || !isDefault) && (
        <View style={[layout.wrap, styles.footnote]}>
          <Caption style={styles.record}>{record}</Caption>
          {!isDefault && (
            <LinkButton
              text="Make default"
              label={`Make default ${gearNoun(kind, reed.instrumentType)}`}
              onPress={() => perform(makeDefault, reed.id, gear)}
            />
          )}
        </View>
      )}
    </GearPicker>
  );
}

function describeRecord({ reed, byGear }: ReedProfile, { id, kind }: Gear): string {
  const here = byGear[kind].find(({ gear }) => gear.id === id)?.usage;
  if (here?.ratings) return `${reed.label} averages ${describeAverage(here)} on it.`;
  const best = findBestRatedGear(byGear[kind]);
  return sentences(
    `Not yet ${here ? 'rated' : 'played'} with ${reed.label}.`,
    best && `On ${best.gear.name} it averages ${describeAverage(best.usage)}.`,
  );
}

function describeAverage(usage: Usage): string {
  return `${averageOf(usage)} from ${counted(usage.ratings, 'rating')}`;
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'flex-end', rowGap: 0 },
  record: { flexGrow: 1, flexBasis: 140, paddingVertical: SPACE.m },
});
