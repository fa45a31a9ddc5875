import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { FormText } from '../../components/forms/TextField';
import { EDITED } from '../../components/forms/useDraft';
import { GearPicker } from '../../components/gear/GearPicker';
import { TypeField } from '../../components/gear/TypeField';
import { kindsFor, rigOf, typesAgree } from '../../helpers/gearFit';
import { gearNoun } from '../../helpers/wording/gear';
import type { Cycle } from '../../queries/cycles';
import type { ReedDraft } from '../../types/drafts';
import { GEAR_KINDS, GEAR_LINKS, type Kit } from '../../types/gear';
import type { InstrumentType } from '../../types/instruments';
import { CycleField } from './CycleField';

interface Props<Output> {
  form: UseFormReturn<ReedDraft, unknown, Output>;
  kit: Kit;
  cycles: Cycle[];
}

export function ReedFields<Output>({ form, kit, cycles }: Props<Output>): ReactNode {
  const { control, setValue } = form;
  const [type, purchasedOn = null, instrumentId = null, mouthpieceId = null, cycleId = null] =
    useWatch({
      control,
      name: [
        'instrumentType',
        'purchasedOn',
        'defaultInstrumentId',
        'defaultMouthpieceId',
        'breakInCycleId',
      ],
    });
  const rig = rigOf(type, { instrumentId, mouthpieceId }, kit);

  function changeType(next: InstrumentType): void {
    setValue('instrumentType', next, EDITED);
    for (const kind of GEAR_KINDS) {
      const isLeftOver = rig[kind] && next !== type && !typesAgree(rig[kind].type, next);
      if (isLeftOver) setValue(GEAR_LINKS[kind].reedDefault, null, EDITED);
    }
  }

  return (
    <>
      <FormText
        control={control}
        name="label"
        label="Label"
        placeholder="What you write on the reed"
      />
      <TypeField label="Instrument type" value={type} onChange={changeType} />
      <FormText control={control} name="brandCut" label="Brand / cut" placeholder="Optional" />
      <FormText control={control} name="strength" label="Strength" placeholder="Optional" />
      <DateField
        label="Purchase date"
        value={purchasedOn}
        onChange={(date) => setValue('purchasedOn', date, EDITED)}
      />
      {kindsFor(rig).map((kind) => (
        <GearPicker
          key={kind}
          label={`Default ${gearNoun(kind, type)}`}
          kind={kind}
          rig={rig}
          kit={kit}
          onPick={(gear) => setValue(GEAR_LINKS[kind].reedDefault, gear?.id ?? null, EDITED)}
        />
      ))}
      <CycleField
        cycles={cycles}
        value={cycleId}
        savedValue={form.formState.defaultValues?.breakInCycleId ?? null}
        onChange={(id) => setValue('breakInCycleId', id, EDITED)}
      />
      <FormText control={control} name="notes" label="Notes" multiline />
    </>
  );
}
