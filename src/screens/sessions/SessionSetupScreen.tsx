import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Chips } from '../../components/forms/Chips';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { gearIdsOf, kindsFor } from '../../helpers/gearFit';
import { startSession } from '../../operations/sessions';
import type { Rotation, SetupData } from '../../queries/rotations';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';
import { ReedPicker } from './ReedPicker';
import { SetupGear } from './SetupGear';
import { useSessionPlan } from './useSessionPlan';

type Props = ScreenProps<'SessionSetup'>;

const HEADER = <Header title="New session" />;

export function SessionSetupScreen(props: Props): ReactNode {
  return (
    <LoadedScreen query={api.useSetupQuery()} header={HEADER}>
      {(data) =>
        data.reeds.length > 0 ? (
          <Setup {...props} data={data} />
        ) : (
          <Screen header={HEADER}>
            <EmptyState
              title="No reeds to play yet"
              message="Add the reed that you are about to play. A label is all it needs."
            >
              <Button
                label="Add reed"
                onPress={() => props.navigation.push('ReedForm', { thenGoBack: true })}
              />
            </EmptyState>
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

function Setup({ route, navigation, data }: Props & { data: SetupData }): ReactNode {
  const perform = usePerform();
  const leaveScreen = useLeaveScreen();
  const [hasTriedToStart, setHasTriedToStart] = useState(false);
  const { rotation, reedId, chosen, chooseSet, chooseReed, chooseGear } = useSessionPlan(
    data,
    route.params,
  );

  const isReading = reedId !== null && chosen?.profile.reed.id !== reedId;

  async function start(): Promise<void> {
    if (!reedId || !chosen) return setHasTriedToStart(true);
    const plan = { reedId, setId: rotation?.id ?? null, ...gearIdsOf(chosen.prefill.rig) };
    const sessionId = await perform(startSession, plan);
    leaveScreen(() => navigation.replace('LiveSession', { sessionId }));
  }

  return (
    <Screen header={HEADER} footer={<Button label="Start" disabled={isReading} onPress={start} />}>
      {data.rotations.length > 0 && (
        <Section title="Set">
          <Chips
            label="Set"
            chips={[
              ...data.rotations.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: 'No set' },
            ]}
            value={rotation?.id ?? null}
            onChange={chooseSet}
          />
        </Section>
      )}
      <ReedPicker
        summary={chosen?.profile}
        subtitle={rotation && chosen ? describeTurn(rotation, chosen.profile.reed.id) : undefined}
        rotation={rotation}
        error={hasTriedToStart && !reedId ? 'Choose the reed that you will play' : undefined}
        onPick={chooseReed}
      />
      {chosen &&
        kindsFor(chosen.prefill.rig).map((kind) => (
          <SetupGear
            key={kind}
            {...chosen}
            kind={kind}
            kit={data.kit}
            onPick={(gear) => chooseGear(kind, gear)}
          />
        ))}
    </Screen>
  );
}

function describeTurn({ name, members, suggestion }: Rotation, reedId: string): string {
  if (suggestion?.reedId === reedId) {
    return members.length > 1 && suggestion.after
      ? `Suggested, after ${suggestion.after}`
      : 'Suggested';
  }
  return members.some(({ reed }) => reed.id === reedId)
    ? 'Out of turn; the set goes on from here'
    : `Not in ${name}`;
}
