import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DropBadge } from '../../components/reeds/DropBadge';
import { RowText } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { gearIdsOf } from '../../helpers/gearFit';
import { prefillGear } from '../../helpers/gearPrefill';
import type { ReedSummary } from '../../helpers/reedSummary';
import { describeRig } from '../../helpers/wording/gear';
import { causeHint } from '../../helpers/wording/reed';
import { counted, dotted, listed, sentences, spoken } from '../../helpers/wording/text';
import { describeRest } from '../../helpers/wording/time';
import { startSession } from '../../operations/sessions';
import { useToday } from '../../providers/TodayProvider';
import type { PlayableRotation } from '../../queries/rotations';
import { usePerform } from '../../store/hooks';
import { layout, SPACE } from '../../theme';
import type { Kit } from '../../types/gear';
import type { Navigation } from '../../types/routes';
import { ReedStrip } from './ReedStrip';

interface Props {
  rotation: PlayableRotation;
  kit: Kit;
  canStart: boolean;
  /** True during a refetch, when `rotation.suggestion` may be out of date. */
  isStale: boolean;
}

export const SetCard = memo(function SetCard(props: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { id: setId, name, members, suggestion } = props.rotation;
  const next = members.find(({ reed }) => reed.id === suggestion?.reedId);
  const size = counted(members.length, 'reed');
  return (
    <Card style={styles.card}>
      <Touchable
        label={spoken(name, size)}
        onPress={() => navigation.navigate('SetDetail', { setId })}
        style={layout.row}
      >
        <Text variant="heading" style={layout.fill}>
          {name}
        </Text>
        <Caption>{size}</Caption>
        <Icon name="chevron-right" tone="muted" size={20} />
      </Touchable>
      {next ? (
        <>
          <ReedStrip members={members} nextIndex={members.indexOf(next)} />
          <Warnings members={members} />
          <UpNext {...props} next={next} />
        </>
      ) : (
        <Button
          variant="tonal"
          label="Add reeds to this set"
          onPress={() => navigation.navigate('AddToSet', { setId })}
        />
      )}
    </Card>
  );
});

/** Names the reeds that need a look, which in a long set may be scrolled out of view. */
function Warnings({ members }: { members: ReedSummary[] }): ReactNode {
  const dropping = members.filter(({ figures }) => figures.dropping);
  const hidden = members.filter(({ cause }) => cause?.result === 'hidden');
  return (
    <>
      {dropping.length > 0 && (
        <View accessible style={layout.wrap}>
          <DropBadge />
          <Caption>{listed(dropping.map(labelWithHint))}</Caption>
        </View>
      )}
      <Caption>{listed(hidden.map(labelWithHint))}</Caption>
    </>
  );
}

function labelWithHint(summary: ReedSummary): string {
  const hint = causeHint(summary);
  return sentences(summary.reed.label, hint && `(${hint.toLowerCase()})`);
}

function UpNext({
  rotation,
  kit,
  canStart,
  isStale,
  next,
}: Props & { next: ReedSummary }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const { rig, undecided } = prefillGear({
    ...next,
    kit,
    setInstrumentId: rotation.lastInstrumentId,
  });
  const mustChoose = undecided.length > 0;

  async function play(): Promise<void> {
    const setId = rotation.id;
    if (mustChoose) return navigation.navigate('SessionSetup', { setId });
    const sessionId = await perform(startSession, {
      setId,
      reedId: next.reed.id,
      ...gearIdsOf(rig),
    });
    navigation.navigate('LiveSession', { sessionId });
  }

  return (
    <View style={[layout.row, styles.upNext]}>
      <RowText
        title={`Next: ${next.reed.label}`}
        subtitle={dotted(
          describeRest(next.lastPlayedAt, useToday()),
          describeRig(rig),
          mustChoose && 'Choose gear',
        )}
      />
      {canStart && (
        <RoundButton
          icon="play"
          label={`Play ${next.reed.label}`}
          disabled={isStale}
          onPress={play}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.m, gap: SPACE.xs },
  upNext: { minHeight: 56, marginTop: SPACE.xs },
});
