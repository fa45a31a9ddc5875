import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Advice } from '../../components/Advice';
import { Card } from '../../components/Card';
import { Caption, Text } from '../../components/Text';
import { counted } from '../../helpers/wording/text';
import { formatDate, formatTimeOfDay } from '../../helpers/wording/time';
import type { RestorePreview } from '../../operations/backup/restoreBackup';
import { useToday } from '../../providers/TodayProvider';
import type { LogCounts } from '../../queries/log';
import { layout } from '../../theme';

export function RestoreSummary({
  exportedAt,
  inBackup,
  onPhone,
  missingAudio,
}: RestorePreview): ReactNode {
  const today = useToday();
  return (
    <>
      <Card>
        <View style={styles.columns}>
          <Counts title="The backup" counts={inBackup} />
          <Counts title="This phone" counts={onPhone} />
        </View>
        <Caption>
          {exportedAt &&
            `The backup is from ${formatDate(exportedAt, today)}, ${formatTimeOfDay(exportedAt)}.`}
        </Caption>
      </Card>
      {missingAudio > 0 && (
        <Advice
          message={`The backup is missing ${counted(missingAudio, 'audio file')}. All else is restored.`}
        />
      )}
    </>
  );
}

function Counts({ title, counts }: { title: string; counts: LogCounts }): ReactNode {
  return (
    <View accessible role="group" style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {Object.entries(counts).map(([noun, count]) => (
        <Text key={noun}>{counted(count, noun)}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
