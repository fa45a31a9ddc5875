import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, LinkButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { groupBy } from '../../helpers/collections';
import { inUse } from '../../helpers/gearFit';
import { gearHeading, gearNoun } from '../../helpers/wording/gear';
import { counted, listed } from '../../helpers/wording/text';
import type { GearShelf } from '../../queries/gearShelf';
import { api } from '../../store/api';
import { useWhileShown } from '../../store/hooks';
import { GEAR_KINDS, type Gear } from '../../types/gear';
import type { Navigation } from '../../types/routes';
import { GearRow } from './GearRow';

export function GearScreen(): ReactNode {
  const query = api.useGearShelfQuery(undefined, useWhileShown());
  return (
    <Screen header={<TabHeader title="Gear" />}>
      <Loaded query={query}>{(shelf) => <Shelf {...shelf} />}</Loaded>
    </Screen>
  );
}

function Shelf({ items, types }: GearShelf): ReactNode {
  const navigation = useNavigation<Navigation>();
  const all = [...items.instrument, ...items.mouthpiece];
  const retired = all.filter((gear) => gear.retiredAt);
  // Mouthpieces appear once something that takes one does, so an oboist never meets them.
  const groups = GEAR_KINDS.filter((kind) => kind === 'instrument' || types[kind].length > 0).map(
    (kind) => {
      const [type = 'clarinet'] = types[kind];
      const add = {
        label: `Add ${gearNoun(kind, type)}`,
        onPress: () => navigation.navigate('GearForm', { kind, type }),
      };
      return { kind, add, current: inUse(items[kind]) };
    },
  );

  if (all.length === 0) {
    return (
      <EmptyState
        title="No gear yet"
        message="Add what you play on, and Canebook can tell a fading reed from a change of gear."
      >
        {groups.map(({ kind, add }) => (
          <Button key={kind} variant={kind === 'instrument' ? 'primary' : 'plain'} {...add} />
        ))}
      </EmptyState>
    );
  }
  return (
    <>
      {groups.map(({ kind, add, current }) => (
        <Section
          key={kind}
          title={gearHeading(kind, types[kind])}
          action={<LinkButton text="Add" {...add} />}
        >
          <RowCard>
            {current.map((gear) => (
              <GearRow key={gear.id} gear={gear} />
            ))}
            {current.length === 0 && (
              <Row title="None in use" subtitle="Add one to see how your reeds do on it." />
            )}
          </RowCard>
        </Section>
      ))}
      <RowCard>
        {retired.length > 0 && (
          <Row
            title="Retired gear"
            subtitle={countByNoun(retired)}
            onPress={() => navigation.navigate('RetiredGear')}
          />
        )}
      </RowCard>
    </>
  );
}

function countByNoun(gear: Gear[]): string {
  const groups = groupBy(gear, ({ kind, type }) => gearNoun(kind, type));
  return listed([...groups].map(([noun, { length }]) => counted(length, noun)));
}
