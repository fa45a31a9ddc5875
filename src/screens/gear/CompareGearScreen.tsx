import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Advice } from '../../components/Advice';
import { Card } from '../../components/Card';
import { Header, PageTitle } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PagedRowCard } from '../../components/PagedRowCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stats } from '../../components/Stats';
import { Caption, Text } from '../../components/Text';
import { usePagination } from '../../components/usePagination';
import { Touchable } from '../../components/Touchable';
import { differenceOf, type Comparison } from '../../helpers/gearComparison';
import { averageOf } from '../../helpers/ratings';
import { describeDifference } from '../../helpers/wording/gear';
import { counted, formatNumber, signed, spoken } from '../../helpers/wording/text';
import type { ReedPairing, SideBySide } from '../../queries/gearComparison';
import { api } from '../../store/api';
import { useWhileShown } from '../../store/hooks';
import { layout, SPACE } from '../../theme';
import type { Navigation, ScreenProps } from '../../types/routes';
import { useCheckSessionAction } from '../sessions/useCheckSessionAction';

/** A comparison of fewer reeds than this is shown with a caution. */
const MIN_SAMPLE_SIZE = 3;

export function CompareGearScreen({ route }: ScreenProps<'CompareGear'>): ReactNode {
  const { limit: reedLimit, loadNextPage } = usePagination();
  const query = api.useSideBySideQuery({ ...route.params, reedLimit }, useWhileShown());
  return (
    <Screen header={<Header title="Compare" />}>
      <Loaded query={query}>
        {(pair) => (
          <>
            <PageTitle
              title={`${pair.gear.name} or ${pair.against.name}?`}
              subtitle="Only reeds rated on both count, so better reeds cannot flatter either one."
            />
            {pair.comparison ? (
              <Verdict {...pair} comparison={pair.comparison} onLoadMoreReeds={loadNextPage} />
            ) : (
              <NoCommonReed {...pair} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface VerdictProps extends SideBySide {
  comparison: Comparison;
  onLoadMoreReeds: () => void;
}

function Verdict({ onLoadMoreReeds, ...pair }: VerdictProps): ReactNode {
  const { gear, against, comparison, pairings } = pair;
  return (
    <>
      <Card>
        <Text variant="strong">{`${gear.name}: ${describeDifference(comparison, against)}`}</Text>
        <Stats
          stats={[
            { name: 'Difference', value: signed(comparison.difference) },
            {
              name: `Reeds higher on ${gear.name}`,
              value: `${formatNumber(comparison.higherOn)} of ${formatNumber(comparison.reeds)}`,
            },
          ]}
        />
        {comparison.reeds < MIN_SAMPLE_SIZE && (
          <Caption>{`This rests on only ${counted(comparison.reeds, 'reed')}. Rate more on both to be sure.`}</Caption>
        )}
      </Card>
      <Section title="Reed by reed">
        <PagedRowCard
          page={pairings}
          nextPageLabel="Show more reeds"
          onLoadNextPage={onLoadMoreReeds}
          renderRow={(pairing) => <PairingRow key={pairing.reedId} {...pair} pairing={pairing} />}
        />
      </Section>
    </>
  );
}

function PairingRow({ gear, against, pairing }: SideBySide & { pairing: ReedPairing }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { reed } = pairing;
  const title = reed.status === 'retired' ? `${reed.label} (retired)` : reed.label;
  const difference = signed(differenceOf(pairing));
  const sides = [
    { piece: gear, total: pairing.on },
    { piece: against, total: pairing.against },
  ].map(({ piece, total }) => ({
    ...piece,
    average: averageOf(total),
    count: counted(total.ratings, 'rating'),
  }));

  return (
    <Touchable
      label={spoken(
        title,
        difference,
        ...sides.map(({ average, name, count }) => `${average} on ${name} from ${count}`),
      )}
      onPress={() => navigation.push('ReedDetail', { reedId: reed.id })}
      style={styles.pairing}
    >
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {title}
        </Text>
        <Text variant="strong">{difference}</Text>
        <Icon name="chevron-right" tone="muted" size={20} />
      </View>
      <View style={styles.sides}>
        {sides.map(({ id, name, average, count }) => (
          <View key={id} style={layout.fill}>
            <Text variant="heading">{average}</Text>
            <Caption>{`${name} · ${count}`}</Caption>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

function NoCommonReed({ gear, against, toPlay }: SideBySide): ReactNode {
  const createCheckSessionAction = useCheckSessionAction();
  const title = 'No reed rated on both yet';

  if (!toPlay) {
    const retired = [gear, against].find((piece) => piece.retiredAt);
    const first = retired ? `Reactivate ${retired.name}, then play` : 'Play';
    return (
      <Advice
        title={title}
        message={`${first} one reed on ${gear.name} and on ${against.name}, and rate both sessions.`}
      />
    );
  }
  const { reed, on } = toPlay;
  return (
    <Advice
      title={title}
      message={`Play ${reed.label} on ${on.name} and rate it to get an answer.`}
      action={createCheckSessionAction(reed.id, on)}
    />
  );
}

const styles = StyleSheet.create({
  pairing: { paddingVertical: SPACE.m, gap: SPACE.xs },
  sides: { flexDirection: 'row', gap: SPACE.m },
});
