import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Chips } from '../../components/forms/Chips';
import { Section } from '../../components/Section';
import { Caption } from '../../components/Text';
import { findById } from '../../helpers/collections';
import type { BreakInCycle } from '../../types/records';
import type { Navigation } from '../../types/routes';

interface Props {
  cycles: BreakInCycle[];
  value: string | null;
  savedValue: string | null;
  onChange: (cycleId: string | null) => void;
}

export function CycleField({ cycles, value, savedValue, onChange }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  useOnCycleCreated(cycles, onChange);
  const startsBreakIn = value !== null && value !== savedValue;
  return (
    <Section
      title="Break-in cycle"
      action={<LinkButton text="New cycle" onPress={() => navigation.push('CycleEditor', {})} />}
    >
      <Chips
        label="Break-in cycle"
        chips={[
          { value: null, label: 'None' },
          ...cycles.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value}
        onChange={onChange}
      />
      {startsBreakIn && (
        <Caption>
          The reed starts at step 1. After the last step it is active and can join a set.
        </Caption>
      )}
    </Section>
  );
}

/** Calls `onCreated` with the id of a cycle that is added to `cycles` after mount. */
function useOnCycleCreated(cycles: BreakInCycle[], onCreated: (cycleId: string) => void): void {
  const previousCycles = useRef(cycles);
  const reportCreated = useEffectEvent(onCreated);
  useEffect(() => {
    const createdCycle = cycles.find(({ id }) => !findById(previousCycles.current, id));
    previousCycles.current = cycles;
    if (createdCycle) reportCreated(createdCycle.id);
  }, [cycles]);
}
