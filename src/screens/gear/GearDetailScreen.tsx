import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Advice } from '../../components/Advice';
import { AverageRow } from '../../components/AverageRow';
import { Card, RowCard } from '../../components/Card';
import { PageTitle } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { LoadedScreen } from '../../components/Loaded';
import { LongRowCard } from '../../components/LongRowCard';
import { PagedRowCard } from '../../components/PagedRowCard';
import { RetirableHeader } from '../../components/RetirableHeader';
import { FactRow, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SessionHistory } from '../../components/sessions/SessionHistory';
import { Stats } from '../../components/Stats';
import { Caption } from '../../components/Text';
import { usePagination } from '../../components/usePagination';
import { averageOf } from '../../helpers/ratings';
import {
  describeDifference,
  describeEvidence,
  describeFitting,
  gearNoun,
  UNKNOWN_GEAR,
} from '../../helpers/wording/gear';
import { averageName, counted, dotted, formatNumber, sentences } from '../../helpers/wording/text';
import { formatDate, formatTotal } from '../../helpers/wording/time';
import { deleteGear, reactivateGear, retireGear } from '../../operations/gear';
import { useToday } from '../../providers/TodayProvider';
import type { GearDetail } from '../../queries/gearDetail';
import { api } from '../../store/api';
import { usePerform, useWhileShown } from '../../store/hooks';
import { GEAR_LINKS } from '../../types/gear';
import type { Navigation, ScreenProps } from '../../types/routes';
import { GearTimeRow } from './GearRow';

/** Small enough that the comparisons below the reeds stay within one scroll. */
const INITIAL_REED_COUNT = 6;

export function GearDetailScreen({ route }: ScreenProps<'GearDetail'>): ReactNode {
  const { limit: reedLimit, loadNextPage } = usePagination({ initialLimit: INITIAL_REED_COUNT });
  const query = api.useGearDetailQuery({ ...route.params, reedLimit }, useWhileShown());
  return (
    <LoadedScreen query={query}>
      {(detail) => <GearPage detail={detail} onLoadMoreReeds={loadNextPage} />}
    </LoadedScreen>
  );
}

interface GearPageProps {
  detail: GearDetail;
  onLoadMoreReeds: () => void;
}

const GearPage = memo(function GearPage({ detail, onLoadMoreReeds }: GearPageProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { gear, reeds, partners, sessionsToFill } = detail;
  const { kind, id } = gear;
  const noun = gearNoun(kind, gear.type);
  return (
    <Screen header={<GearHeader {...detail} />}>
      <PageTitle
        title={gear.name}
        subtitle={dotted(
          gear.retiredAt && 'Retired',
          sentences(describeFitting(gear), kind === 'mouthpiece' && noun),
        )}
      />
      <Totals {...detail} />
      {reeds.items.length > 0 && (
        <Section title={`Reeds on this ${noun}`}>
          <PagedRowCard
            page={reeds}
            nextPageLabel="Show more reeds"
            onLoadNextPage={onLoadMoreReeds}
            renderRow={({ reed, usage }) => (
              <AverageRow
                key={reed.id}
                title={reed.label}
                usage={usage}
                isRetired={reed.status === 'retired'}
                onPress={() => navigation.push('ReedDetail', { reedId: reed.id })}
              />
            )}
          />
        </Section>
      )}
      <Rivals {...detail} />
      {partners.length > 0 && (
        <Section title="Played with">
          <RowCard>
            {partners.map(({ gear: partner, usage }) => (
              <GearTimeRow
                key={partner.id}
                gear={partner}
                subtitle={counted(usage.sessions, 'session')}
                seconds={usage.seconds}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {sessionsToFill > 0 && (
        <Advice
          message={`${counted(sessionsToFill, 'past session')} ${sessionsToFill === 1 ? 'has' : 'have'} no ${noun}. Were you playing this one?`}
          action={{
            text: 'Fill in past sessions',
            onPress: () => navigation.push('FillInGear', { kind, id }),
          }}
        />
      )}
      <RowCard>{gear.notes && <FactRow name="Notes" value={gear.notes} />}</RowCard>
      <SessionHistory link={GEAR_LINKS[kind].session} id={id} />
    </Screen>
  );
});

function GearHeader({ gear, usage, reedDefaults }: GearDetail): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  return (
    <RetirableHeader
      name={gear.name}
      isRetired={gear.retiredAt !== null}
      deleteWarning={sentences(
        usage.sessions > 0 &&
          `${counted(usage.sessions, 'session')} will show “${UNKNOWN_GEAR}” in its place; ratings are kept.`,
        reedDefaults > 0 && `${counted(reedDefaults, 'reed')} will lose it as a default.`,
        'This cannot be undone.',
      )}
      onEdit={() => navigation.push('GearForm', { kind: gear.kind, type: gear.type, gear })}
      onRetire={() => perform(retireGear, gear)}
      onReactivate={() => perform(reactivateGear, gear)}
      onDelete={() => perform(deleteGear, gear)}
    />
  );
}

function Totals({ usage, firstPlayedAt, lastPlayedAt }: GearDetail): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Stats
        stats={[
          { name: 'Played', value: usage.sessions > 0 ? formatTotal(usage.seconds) : null },
          { name: 'Sessions', value: formatNumber(usage.sessions) },
          { name: averageName(usage.ratings), value: averageOf(usage) },
        ]}
      />
      <Caption>
        {dotted(
          firstPlayedAt && `First played ${formatDate(firstPlayedAt, today)}`,
          lastPlayedAt && `last played ${formatDate(lastPlayedAt, today)}`,
        )}
      </Caption>
    </Card>
  );
}

function Rivals({ gear: { kind, id }, rivals }: GearDetail): ReactNode {
  const navigation = useNavigation<Navigation>();
  if (rivals.length === 0) return null;
  return (
    <Section title="Compared on the same reeds">
      <LongRowCard
        items={rivals}
        noun="comparisons"
        renderRow={({ gear, comparison }) => (
          <Row
            key={gear.id}
            title={sentences(
              comparison ? describeDifference(comparison, gear) : `Compare with ${gear.name}`,
              gear.retiredAt && '(retired)',
            )}
            subtitle={comparison ? describeEvidence(comparison) : 'No reed rated on both yet'}
            value={<Icon name="swap-horizontal" tone="primary" />}
            onPress={() => navigation.push('CompareGear', { kind, id, againstId: gear.id })}
          />
        )}
      />
    </Section>
  );
}
