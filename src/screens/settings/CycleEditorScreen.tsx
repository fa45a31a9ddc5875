import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { deletion, MenuButton } from '../../components/dialogs/MenuButton';
import { useAsk } from '../../components/dialogs/useAsk';
import { FormText } from '../../components/forms/TextField';
import { useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { findById } from '../../helpers/collections';
import { counted, sentences } from '../../helpers/wording/text';
import { deleteCycle, saveCycle } from '../../operations/breakIn';
import type { Cycle } from '../../queries/cycles';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import { cycleDraft } from '../../types/drafts';
import type { ScreenProps } from '../../types/routes';
import { StepList } from './StepList';

export function CycleEditorScreen({ route }: ScreenProps<'CycleEditor'>): ReactNode {
  return (
    <LoadedScreen query={api.useCyclesQuery()}>
      {(cycles) => <CycleEditor cycle={findById(cycles, route.params.cycleId)} />}
    </LoadedScreen>
  );
}

function CycleEditor({ cycle }: { cycle: Cycle | null }): ReactNode {
  const perform = usePerform();
  const ask = useAsk();
  const { form, submit, isDirty } = useDraft(cycleDraft, {
    name: cycle?.name ?? '',
    steps: cycle?.steps ?? [],
  });
  const {
    field: { value: steps, onChange: setSteps },
    fieldState,
  } = useController({ control: form.control, name: 'steps' });
  const leaveScreen = useLeaveGuard(isDirty);

  function remove({ id, name, reedsBreakingIn }: Cycle): Promise<boolean> {
    return ask({
      title: `Delete ${name}?`,
      message: sentences(
        reedsBreakingIn > 0 &&
          `${counted(reedsBreakingIn, 'reed')} breaking in on it will become active.`,
        'This cannot be undone.',
      ),
      choices: [
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => perform(deleteCycle, id).then(() => leaveScreen()),
        },
      ],
    });
  }

  return (
    <Screen
      body="list"
      header={
        <Header title={cycle ? 'Edit cycle' : 'New cycle'}>
          {cycle && (
            <MenuButton
              subject={cycle.name}
              items={[deletion('Delete cycle', () => remove(cycle))]}
            />
          )}
        </Header>
      }
      footer={
        <Button
          label="Save"
          onPress={() =>
            submit((draft) => perform(saveCycle, draft, cycle?.id).then(() => leaveScreen()))
          }
        />
      }
    >
      <StepList steps={steps} error={fieldState.error?.message} onChange={setSteps}>
        <FormText control={form.control} name="name" label="Name" placeholder="e.g. Five days" />
      </StepList>
    </Screen>
  );
}
