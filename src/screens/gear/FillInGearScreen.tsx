import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { ReedChecklist } from '../../components/reeds/ReedChecklist';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { sum } from '../../helpers/collections';
import { gearNoun } from '../../helpers/wording/gear';
import { counted, dotted } from '../../helpers/wording/text';
import { fillInGear } from '../../operations/gear';
import type { FillIn } from '../../queries/gearDetail';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import { notify } from '../../store/notices';
import type { ScreenProps } from '../../types/routes';

export function FillInGearScreen({ route }: ScreenProps<'FillInGear'>): ReactNode {
  return (
    <LoadedScreen query={api.useFillInQuery(route.params)}>
      {(fillIn) => <FillInGear {...fillIn} />}
    </LoadedScreen>
  );
}

function FillInGear({ gear, reeds }: FillIn): ReactNode {
  const leaveScreen = useLeaveScreen();
  const perform = usePerform();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const noun = gearNoun(gear.kind, gear.type);
  const count = sum(
    reeds.filter(({ reed }) => chosenIds.includes(reed.id)).map(({ usage }) => usage.sessions),
  );

  async function fillIn(): Promise<void> {
    const filled = await perform(fillInGear, gear, chosenIds);
    notify(`${gear.name} added to ${counted(filled, 'session')}`);
    leaveScreen();
  }

  return (
    <Screen
      header={<Header title="Fill in past sessions" />}
      footer={
        <Button
          label={count > 0 ? `Fill in ${counted(count, 'session')}` : 'Choose reeds to fill in'}
          disabled={count === 0}
          onPress={fillIn}
        />
      }
    >
      <Text>{`Choose the reeds that you played on ${gear.name}. Only their sessions with no ${noun} change.`}</Text>
      <ReedChecklist
        items={reeds.map(({ reed, usage }) => ({
          id: reed.id,
          title: reed.label,
          subtitle: dotted(
            reed.status === 'retired' && 'Retired',
            counted(usage.sessions, 'session'),
          ),
        }))}
        chosenIds={chosenIds}
        onChange={setChosenIds}
      />
    </Screen>
  );
}
