import type { ReactNode } from 'react';
import { idsOf, toggled } from '../../helpers/collections';
import { LinkButton } from '../Button';
import { OptionRow } from '../forms/OptionRow';
import { LongRowCard } from '../LongRowCard';
import { Section } from '../Section';

export interface ChecklistItem {
  id: string;
  title: string;
  subtitle: string;
  disabled?: boolean;
}

interface Props {
  items: ChecklistItem[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  children?: ReactNode;
}

export function ReedChecklist({ items, chosenIds, onChange, children }: Props): ReactNode {
  const availableIds = idsOf(items.filter((item) => !item.disabled));
  const hasAll = availableIds.every((id) => chosenIds.includes(id));
  return (
    <Section
      title="Reeds"
      action={
        availableIds.length > 1 && (
          <LinkButton
            text={hasAll ? 'Select none' : 'Select all'}
            onPress={() => onChange(hasAll ? [] : availableIds)}
          />
        )
      }
    >
      <LongRowCard
        items={items}
        noun="reeds"
        initialLimit={40}
        renderRow={({ id, ...item }) => (
          <OptionRow
            key={id}
            {...item}
            role="checkbox"
            checked={chosenIds.includes(id)}
            onPress={() => onChange(toggled(chosenIds, id))}
          />
        )}
      />
      {children}
    </Section>
  );
}
