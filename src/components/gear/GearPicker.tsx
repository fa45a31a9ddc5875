import type { ReactNode } from 'react';
import { choicesFor, type Rig } from '../../helpers/gearFit';
import { describeFitting, describeMisfit, gearNoun } from '../../helpers/wording/gear';
import { capitalized, dotted } from '../../helpers/wording/text';
import { saveGear } from '../../operations/gear';
import { usePerform } from '../../store/hooks';
import { gearDraft } from '../../types/drafts';
import type { Gear, GearKind, Kit } from '../../types/gear';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { FormSheet } from '../dialogs/FormSheet';
import { Sheet } from '../dialogs/Sheet';
import { useDialog, type Close } from '../dialogs/useDialog';
import { OptionRow } from '../forms/OptionRow';
import { PickerRow } from '../forms/PickerRow';
import { useDraft } from '../forms/useDraft';
import { Section } from '../Section';
import { GearFields } from './GearFields';

interface Choosing {
  kind: GearKind;
  rig: Rig;
  kit: Kit;
}

interface Props extends Choosing {
  label?: string;
  /** Where the current value came from. */
  origin?: string | null;
  onPick: (gear: Gear | null) => void;
  /** Further rows of the field's card. */
  children?: ReactNode;
}

export function GearPicker({ label, origin, onPick, children, ...choosing }: Props): ReactNode {
  const openDialog = useDialog();
  const { kind, rig } = choosing;
  const gear = rig[kind];
  const field = label ?? capitalized(gearNoun(kind, rig.reedType));

  async function pick(): Promise<void> {
    const choice = await openDialog<Gear | null | 'new'>((close) => (
      <ChoiceSheet {...choosing} title={field} close={close} />
    ));
    const picked =
      choice === 'new'
        ? await openDialog<Gear>((close) => <NewGearSheet {...choosing} close={close} />)
        : choice;
    if (picked !== undefined) onPick(picked);
  }

  return (
    <Section title={field}>
      <RowCard>
        <PickerRow
          field={field}
          value={gear?.name ?? 'None'}
          detail={dotted(gear && describeChoice(gear, rig), origin)}
          onPress={pick}
        />
        {children}
      </RowCard>
    </Section>
  );
}

function describeChoice(gear: Gear, rig: Rig): string {
  return dotted(describeFitting(gear), gear.retiredAt && 'Retired', describeMisfit(gear, rig));
}

function ChoiceSheet({
  kind,
  rig,
  kit,
  title,
  close,
}: Choosing & { title: string; close: Close<Gear | null | 'new'> }): ReactNode {
  return (
    <Sheet
      title={title}
      onDismiss={close}
      footer={
        <>
          <Button
            variant="tonal"
            icon="plus"
            label={`Add ${gearNoun(kind, rig.reedType)}`}
            onPress={() => close('new')}
          />
          <Button variant="plain" label="Cancel" onPress={close} />
        </>
      }
    >
      <RowCard>
        {choicesFor(kit[kind], rig).map((gear) => (
          <OptionRow
            key={gear.id}
            role="radio"
            checked={gear.id === rig[kind]?.id}
            title={gear.name}
            subtitle={describeChoice(gear, rig)}
            onPress={() => close(gear)}
          />
        ))}
        <OptionRow role="radio" checked={!rig[kind]} title="None" onPress={() => close(null)} />
      </RowCard>
    </Sheet>
  );
}

function NewGearSheet({ kind, rig, close }: Choosing & { close: Close<Gear> }): ReactNode {
  const perform = usePerform();
  const { reedType: type, instrument } = rig;
  const size = kind === 'mouthpiece' && instrument?.type === type ? instrument.size : null;
  const { form, submit, isDirty } = useDraft(gearDraft, { name: '', type, size });
  return (
    <FormSheet
      title={`New ${gearNoun(kind, type)}`}
      isDirty={isDirty}
      onCancel={close}
      onSave={() => submit(async (draft) => close(await perform(saveGear, kind, draft)))}
    >
      <GearFields brief kind={kind} control={form.control} />
    </FormSheet>
  );
}
