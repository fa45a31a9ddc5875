import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormText } from '../../components/forms/TextField';
import { useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { createSet } from '../../operations/sets';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import { setDraft } from '../../types/drafts';
import type { Reed } from '../../types/records';
import { MemberChooser, useMemberChoice } from './MemberChooser';

export function NewSetScreen(): ReactNode {
  return (
    <LoadedScreen query={api.useReedsOutsideQuery(null)}>
      {(reeds) => <NewSet reeds={reeds} />}
    </LoadedScreen>
  );
}

function NewSet({ reeds }: { reeds: Reed[] }): ReactNode {
  const perform = usePerform();
  const choice = useMemberChoice(reeds);
  const { form, submit, isDirty } = useDraft(setDraft, { name: '' });
  const leaveScreen = useLeaveGuard(isDirty || choice.chosenIds.length > 0);

  async function save({ name }: { name: string }): Promise<void> {
    await perform(createSet, name, choice.chosenIds);
    leaveScreen();
  }

  return (
    <Screen
      body="form"
      header={<Header title="New set" />}
      footer={<Button label="Save" onPress={() => submit(save)} />}
    >
      <FormText control={form.control} name="name" label="Name" placeholder="e.g. Orchestra" />
      <MemberChooser {...choice} />
    </Screen>
  );
}
