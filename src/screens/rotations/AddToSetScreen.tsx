import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { counted } from '../../helpers/wording/text';
import { addToSet } from '../../operations/sets';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import type { Reed } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { MemberChooser, useMemberChoice } from './MemberChooser';

export function AddToSetScreen({ route }: ScreenProps<'AddToSet'>): ReactNode {
  const { setId } = route.params;
  return (
    <LoadedScreen query={api.useReedsOutsideQuery(setId)}>
      {(reeds) => <AddToSet setId={setId} reeds={reeds} />}
    </LoadedScreen>
  );
}

function AddToSet({ setId, reeds }: { setId: string; reeds: Reed[] }): ReactNode {
  const perform = usePerform();
  const choice = useMemberChoice(reeds);
  const count = choice.chosenIds.length;
  const leaveScreen = useLeaveGuard(count > 0);

  async function add(): Promise<void> {
    await perform(addToSet, setId, choice.chosenIds);
    leaveScreen();
  }

  return (
    <Screen
      header={<Header title="Add reeds" />}
      footer={
        <Button
          label={count > 0 ? `Add ${counted(count, 'reed')}` : 'Choose reeds to add'}
          disabled={count === 0}
          onPress={add}
        />
      }
    >
      <MemberChooser {...choice} />
    </Screen>
  );
}
