import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { FactRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { describeRig } from '../../helpers/wording/gear';
import { capitalized } from '../../helpers/wording/text';
import { formatDate, formatDay } from '../../helpers/wording/time';
import { useToday } from '../../providers/TodayProvider';
import type { ReedDetail } from '../../queries/reedDetail';

export function ReedFacts({ detail }: { detail: ReedDetail }): ReactNode {
  const today = useToday();
  const { reed, lastPlayedAt, defaults, cycleName } = detail;
  const facts = {
    'Instrument type': capitalized(reed.instrumentType),
    'Last played': lastPlayedAt && formatDay(lastPlayedAt, today),
    Purchased: reed.purchasedOn && formatDate(reed.purchasedOn, today),
    'Retired on': reed.retiredAt && formatDate(reed.retiredAt, today),
    'Default gear': describeRig(defaults),
    'Break-in cycle': cycleName,
    Notes: reed.notes,
  };
  return (
    <Section title="About this reed">
      <RowCard>
        {Object.entries(facts).map(([name, value]) =>
          value ? <FactRow key={name} name={name} value={value} /> : null,
        )}
      </RowCard>
    </Section>
  );
}
