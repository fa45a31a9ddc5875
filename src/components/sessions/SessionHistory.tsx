import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { describePlayedOn } from '../../helpers/wording/gear';
import { dotted, NO_FIGURE } from '../../helpers/wording/text';
import { formatDay, formatDuration } from '../../helpers/wording/time';
import { useToday } from '../../providers/TodayProvider';
import type { HistoryEntry, HistoryOwner } from '../../queries/sessions';
import { api } from '../../store/api';
import { useWhileShown } from '../../store/hooks';
import type { Navigation } from '../../types/routes';
import { RowCard } from '../Card';
import { Loaded } from '../Loaded';
import { PagedRowCard } from '../PagedRowCard';
import { Row } from '../Row';
import { Section } from '../Section';
import { Text } from '../Text';
import { usePagination } from '../usePagination';

/** The sessions of one reed or one piece of gear, newest first, a page at a time. */
export function SessionHistory(owner: HistoryOwner): ReactNode {
  const { limit, loadNextPage } = usePagination();
  const query = api.useHistoryQuery({ ...owner, limit }, useWhileShown());
  return (
    <Section title="Sessions">
      <Loaded query={query}>
        {(page) =>
          page.items.length === 0 ? (
            <RowCard>
              <Row title="No sessions yet" subtitle="Each one appears here when it ends." />
            </RowCard>
          ) : (
            <PagedRowCard
              page={page}
              nextPageLabel="Show earlier sessions"
              onLoadNextPage={loadNextPage}
              renderRow={(entry) => (
                <HistoryRow
                  key={entry.session.id}
                  entry={entry}
                  namesReed={owner.link !== 'reedId'}
                />
              )}
            />
          )
        }
      </Loaded>
    </Section>
  );
}

const HistoryRow = memo(function HistoryRow({
  entry,
  namesReed,
}: {
  entry: HistoryEntry;
  namesReed: boolean;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { session, reed, rig } = entry;
  return (
    <Row
      title={dotted(formatDay(session.startedAt, useToday()), namesReed && reed.label)}
      subtitle={dotted(formatDuration(session.durationSec ?? 0), describePlayedOn(rig))}
      value={<Text variant="heading">{session.rating ?? NO_FIGURE}</Text>}
      spokenValue={session.rating ? `rated ${session.rating}` : 'not rated'}
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
    />
  );
});
