import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { GearFields } from '../../components/gear/GearFields';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { gearNoun } from '../../helpers/wording/gear';
import { saveGear } from '../../operations/gear';
import { usePerform } from '../../store/hooks';
import { gearDraft, type GearDraft } from '../../types/drafts';
import type { ScreenProps } from '../../types/routes';

export function GearFormScreen({ route }: ScreenProps<'GearForm'>): ReactNode {
  const { kind, type, gear } = route.params;
  const perform = usePerform();
  const { form, submit, isDirty } = useDraft(gearDraft, {
    name: gear?.name ?? '',
    type,
    size: gear?.size ?? null,
    notes: gear?.notes ?? '',
  });
  const leaveScreen = useLeaveGuard(isDirty);
  const noun = gearNoun(kind, useWatch({ control: form.control, name: 'type' }));

  async function save(draft: GearDraft): Promise<void> {
    await perform(saveGear, kind, draft, gear?.id);
    leaveScreen();
  }

  return (
    <Screen
      body="form"
      header={<Header title={`${gear ? 'Edit' : 'New'} ${noun}`} />}
      footer={<Button label="Save" onPress={() => submit(save)} />}
    >
      <GearFields kind={kind} control={form.control} />
    </Screen>
  );
}
