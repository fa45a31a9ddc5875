import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { rowStyle } from '../../components/Row';
import { RecordingRow } from '../../components/sessions/RecordingRow';
import { Caption, Text } from '../../components/Text';
import { compareTimes } from '../../helpers/ordering';
import { secondsSince } from '../../helpers/sessionTimes';
import { formatTimer } from '../../helpers/wording/time';
import type { SessionDetail } from '../../queries/sessions';
import { layout } from '../../theme';

/** The notes and recordings of a live session, each beside the timer's reading at the time. */
export function Timeline({ session, notes, recordings }: SessionDetail): ReactNode {
  const stamp = (at: string): ReactNode => (
    <Caption>{formatTimer(secondsSince(session.startedAt, new Date(at)))}</Caption>
  );
  const entries = [
    ...notes.map(({ id, at, text }) => ({
      at,
      row: (
        <View key={id} accessible style={[rowStyle, { alignItems: 'baseline' }]}>
          {stamp(at)}
          <Text style={layout.fill}>{text}</Text>
        </View>
      ),
    })),
    ...recordings.map((recording) => ({
      at: recording.createdAt,
      row: (
        <RecordingRow
          key={recording.id}
          recording={recording}
          leading={stamp(recording.createdAt)}
        />
      ),
    })),
  ];
  return (
    <RowCard>{entries.sort((a, b) => compareTimes(a.at, b.at)).map(({ row }) => row)}</RowCard>
  );
}
