import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDate, plainDateOf } from '../../helpers/wording/time';
import { useServices } from '../../providers/services';
import { useToday } from '../../providers/TodayProvider';
import { LinkButton } from '../Button';
import { RowCard } from '../Card';
import { Section } from '../Section';
import { PickerRow } from './PickerRow';

interface Props {
  label: string;
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ label, value, onChange }: Props): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function settle(date: string | null): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Section
      title={label}
      action={
        value ? (
          <LinkButton text="Clear" label="Clear the date" onPress={() => settle(null)} />
        ) : (
          <LinkButton text="Today" onPress={() => settle(plainDateOf(today))} />
        )
      }
    >
      <RowCard>
        <PickerRow
          field={label}
          value={value ? formatDate(value, today) : 'Not set'}
          onPress={togglePicker}
        />
      </RowCard>
      {isOpen && (
        <DatePicker
          label={label}
          value={value ?? plainDateOf(today)}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
