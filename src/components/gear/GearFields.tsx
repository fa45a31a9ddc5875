import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { takesMouthpiece } from '../../helpers/gearFit';
import { capitalized } from '../../helpers/wording/text';
import type { GearDraft } from '../../types/drafts';
import type { ByKind, GearKind } from '../../types/gear';
import { SIZES, type InstrumentType } from '../../types/instruments';
import { Chips } from '../forms/Chips';
import { FormText } from '../forms/TextField';
import { Section } from '../Section';
import { Caption } from '../Text';
import { TypeField } from './TypeField';

const EXAMPLES: Record<InstrumentType, ByKind<string | undefined>> = {
  clarinet: { instrument: 'e.g. Buffet R13', mouthpiece: 'e.g. Vandoren M30' },
  saxophone: { instrument: 'e.g. YAS-62', mouthpiece: 'e.g. Meyer 5M' },
  oboe: { instrument: 'e.g. Lorée Royal', mouthpiece: 'e.g. Hiniker 2' },
  bassoon: { instrument: 'e.g. Fox 240', mouthpiece: 'e.g. Heckel CC2' },
  other: { instrument: undefined, mouthpiece: undefined },
};

interface Props<Output> {
  kind: GearKind;
  control: Control<GearDraft, unknown, Output>;
  /** Leaves out the type and the notes, for gear that is added in passing. */
  brief?: boolean;
}

export function GearFields<Output>({ kind, control, brief }: Props<Output>): ReactNode {
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: size, onChange: setSize } = useController({ control, name: 'size' }).field;
  const sizes = SIZES[type].filter(
    (option) => kind === 'instrument' || takesMouthpiece({ type, size: option }),
  );

  function changeType(next: InstrumentType): void {
    if (next !== type) setSize(null);
    setType(next);
  }

  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Name"
        placeholder={EXAMPLES[type][kind]}
        autoFocus={brief}
      />
      {!brief && <TypeField label="Type" value={type} onChange={changeType} />}
      {sizes.length > 0 && (
        <Section title="Size">
          <Chips
            label="Size"
            chips={[
              { value: null, label: 'Not set' },
              ...sizes.map((value) => ({ value, label: capitalized(value) })),
            ]}
            value={size ?? null}
            onChange={setSize}
          />
          <Caption>If you play more than one size, this keeps the gear of each apart.</Caption>
        </Section>
      )}
      {!brief && <FormText control={control} name="notes" label="Notes" multiline />}
    </>
  );
}
