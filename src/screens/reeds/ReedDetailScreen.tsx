import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { AverageRow } from '../../components/AverageRow';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { LongRowCard } from '../../components/LongRowCard';
import { DropBadge } from '../../components/reeds/DropBadge';
import { StepCard } from '../../components/reeds/StepCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RecordingRow } from '../../components/sessions/RecordingRow';
import { SessionHistory } from '../../components/sessions/SessionHistory';
import type { CurrentStep } from '../../helpers/breakIn';
import { gearNoun } from '../../helpers/wording/gear';
import { STATUS_NAMES } from '../../helpers/wording/reed';
import { dotted } from '../../helpers/wording/text';
import { formatDuration } from '../../helpers/wording/time';
import { markStepDone } from '../../operations/breakIn';
import type { ReedDetail } from '../../queries/reedDetail';
import { api } from '../../store/api';
import { usePerform, useWhileShown } from '../../store/hooks';
import { notify } from '../../store/notices';
import type { GearKind } from '../../types/gear';
import type { Navigation, ScreenProps } from '../../types/routes';
import { useCanStart } from '../sessions/useCanStart';
import { CauseNote } from './CauseNote';
import { ConditionCard } from './ConditionCard';
import { ReedFacts } from './ReedFacts';
import { ReedHeader } from './ReedHeader';

export function ReedDetailScreen({ route }: ScreenProps<'ReedDetail'>): ReactNode {
  const query = api.useReedDetailQuery(route.params.reedId, useWhileShown());
  return <LoadedScreen query={query}>{(detail) => <ReedPage detail={detail} />}</LoadedScreen>;
}

const ReedPage = memo(function ReedPage({ detail }: { detail: ReedDetail }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const { reed, figures, seconds, step, recordings } = detail;
  const canPlay = useCanStart() && reed.status !== 'retired';

  async function finishStep({ number, of }: CurrentStep): Promise<void> {
    await perform(markStepDone, reed.id, number);
    if (number === of) notify(`${reed.label} is broken in and can join a set.`);
  }

  return (
    <Screen
      header={<ReedHeader detail={detail} />}
      footer={
        canPlay && (
          <Button
            icon="play"
            label="Play this reed"
            onPress={() => navigation.push('SessionSetup', { reedId: reed.id })}
          />
        )
      }
    >
      <PageTitle
        title={reed.label}
        badge={figures.dropping && <DropBadge />}
        subtitle={dotted(
          STATUS_NAMES[reed.status],
          reed.brandCut,
          reed.strength,
          seconds > 0 && `${formatDuration(seconds)} played`,
        )}
      />
      {step && (
        <StepCard step={step}>
          <Button
            variant="tonal"
            icon="check"
            label="Mark step done"
            onPress={() => finishStep(step)}
          />
        </StepCard>
      )}
      <ConditionCard profile={detail} />
      <CauseNote detail={detail} />
      <ByGear detail={detail} kind="mouthpiece" />
      <ByGear detail={detail} kind="instrument" />
      {recordings.length > 0 && (
        <Section title="Recordings">
          <LongRowCard
            items={recordings}
            noun="recordings"
            renderRow={(entry) => <RecordingRow key={entry.recording.id} {...entry} />}
          />
        </Section>
      )}
      <ReedFacts detail={detail} />
      <SessionHistory link="reedId" id={reed.id} />
    </Screen>
  );
});

function ByGear({
  detail: { reed, byGear },
  kind,
}: {
  detail: ReedDetail;
  kind: GearKind;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const noun = gearNoun(kind, reed.instrumentType);
  if (byGear[kind].length === 0) return null;
  return (
    <Section title={`By ${noun}`}>
      <LongRowCard
        items={byGear[kind]}
        noun={`${noun}s`}
        renderRow={({ gear: { id, name, retiredAt }, usage }) => (
          <AverageRow
            key={id}
            title={name}
            usage={usage}
            isRetired={retiredAt !== null}
            onPress={() => navigation.push('GearDetail', { kind, id })}
          />
        )}
      />
    </Section>
  );
}
