import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Chips, type Chip } from '../../components/forms/Chips';
import { TabHeader } from '../../components/Header';
import { Loaded, LoadedScreen } from '../../components/Loaded';
import { ReedRow } from '../../components/reeds/ReedRow';
import { listStyle, Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { usePagination } from '../../components/usePagination';
import { IN_PLAY } from '../../helpers/breakIn';
import type { ReedSort } from '../../helpers/ordering';
import type { ReedSummary } from '../../helpers/reedSummary';
import { api } from '../../store/api';
import { useAppDispatch, useAppSelector, useWhileShown } from '../../store/hooks';
import { filterChosen, sortChosen, type ReedFilter } from '../../store/reedList';
import { layout, SPACE } from '../../theme';
import type { Navigation } from '../../types/routes';

const FILTERS: Chip<ReedFilter>[] = [
  { value: 'in_play', label: 'In play' },
  { value: 'active', label: 'Active' },
  { value: 'breaking_in', label: 'Breaking in' },
  { value: 'retired', label: 'Retired' },
];

const SORTS: Chip<ReedSort>[] = [
  { value: 'name', label: 'Name' },
  { value: 'average', label: 'Average' },
  { value: 'trailing3', label: 'Last 3' },
];

const NOTHING_FOUND: Record<ReedFilter, { title: string; message: string }> = {
  in_play: { title: 'No reeds in play', message: 'Add a reed, or reactivate a retired one.' },
  active: { title: 'No active reeds', message: 'A reed becomes active when its break-in is done.' },
  breaking_in: {
    title: 'No reeds breaking in',
    message: 'Give a reed a break-in cycle to follow its steps.',
  },
  retired: { title: 'No retired reeds', message: 'A reed that you retire keeps its history here.' },
};

export function ReedsScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const header = <TabHeader title="Reeds" />;
  const addReed = { label: 'Add reed', onPress: () => navigation.navigate('ReedForm', {}) };
  return (
    <LoadedScreen query={api.useHasReedsQuery()} header={header}>
      {(hasReeds) =>
        hasReeds ? (
          <Screen header={header} body="list">
            <Inventory />
            <View style={styles.floating}>
              <RoundButton icon="plus" {...addReed} />
            </View>
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyState
              title="Add your first reed"
              message="Rate it after each session, and Canebook shows you when it starts to fade."
            >
              <Button {...addReed} />
            </EmptyState>
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

function Inventory(): ReactNode {
  const dispatch = useAppDispatch();
  const { filter, sort } = useAppSelector((state) => state.reedList);
  const statuses = filter === 'in_play' ? IN_PLAY : [filter];
  const { limit, loadNextPage } = usePagination({ resetKey: filter + sort });
  const query = api.useReedsQuery({ statuses, sort, limit }, useWhileShown());
  return (
    <Loaded query={query}>
      {({ items, hasMore }) => (
        <FlatList
          data={items}
          keyExtractor={({ reed }) => reed.id}
          renderItem={({ item }) => <InventoryRow summary={item} />}
          onEndReached={hasMore && items.length === limit ? loadNextPage : null}
          onEndReachedThreshold={1}
          contentContainerStyle={[listStyle, styles.list]}
          ListHeaderComponent={
            <>
              <Chips
                compact
                label="Show"
                chips={FILTERS}
                value={filter}
                onChange={(value) => dispatch(filterChosen(value))}
              />
              <View style={[layout.wrap, styles.sort]}>
                <Caption variant="label">Sort by</Caption>
                <View style={layout.shrink}>
                  <Chips
                    compact
                    label="Sort by"
                    chips={SORTS}
                    value={sort}
                    onChange={(value) => dispatch(sortChosen(value))}
                  />
                </View>
              </View>
            </>
          }
          ListFooterComponent={
            hasMore ? (
              <Button variant="plain" label="Show more reeds" onPress={loadNextPage} />
            ) : null
          }
          ListEmptyComponent={<EmptyState {...NOTHING_FOUND[filter]} />}
        />
      )}
    </Loaded>
  );
}

const InventoryRow = memo(function InventoryRow({ summary }: { summary: ReedSummary }): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <RowCard>
      <ReedRow
        summary={summary}
        onPress={() => navigation.navigate('ReedDetail', { reedId: summary.reed.id })}
      />
    </RowCard>
  );
});

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  list: { gap: SPACE.s, paddingBottom: 88 },
  sort: { rowGap: 0 },
  floating: { position: 'absolute', right: SPACE.l, bottom: SPACE.l },
});
