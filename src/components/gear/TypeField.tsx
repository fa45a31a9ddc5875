import type { ReactNode } from 'react';
import { capitalized } from '../../helpers/wording/text';
import { INSTRUMENT_TYPES, type InstrumentType } from '../../types/instruments';
import { Chips } from '../forms/Chips';
import { Section } from '../Section';

const CHIPS = INSTRUMENT_TYPES.map((value) => ({ value, label: capitalized(value) }));

interface Props {
  label: string;
  value: InstrumentType;
  onChange: (type: InstrumentType) => void;
}

export function TypeField(props: Props): ReactNode {
  return (
    <Section title={props.label}>
      <Chips {...props} chips={CHIPS} />
    </Section>
  );
}
