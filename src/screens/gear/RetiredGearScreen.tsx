import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { groupBy } from '../../helpers/collections';
import { gearHeading } from '../../helpers/wording/gear';
import type { GearShelf } from '../../queries/gearShelf';
import { api } from '../../store/api';
import { useWhileShown } from '../../store/hooks';
import { GearRow } from './GearRow';

export function RetiredGearScreen(): ReactNode {
  const query = api.useGearShelfQuery(undefined, useWhileShown());
  return (
    <Screen header={<Header title="Retired gear" />}>
      <Loaded query={query}>{(shelf) => <RetiredShelf {...shelf} />}</Loaded>
    </Screen>
  );
}

function RetiredShelf({ items }: GearShelf): ReactNode {
  const retired = [...items.instrument, ...items.mouthpiece].filter((gear) => gear.retiredAt);
  if (retired.length === 0) {
    return (
      <EmptyState title="No retired gear" message="Gear that you retire keeps its history here." />
    );
  }
  return [...groupBy(retired, ({ kind, type }) => gearHeading(kind, [type]))].map(
    ([title, group]) => (
      <Section key={title} title={title}>
        <RowCard>
          {group.map((gear) => (
            <GearRow key={gear.id} gear={gear} />
          ))}
        </RowCard>
      </Section>
    ),
  );
}
