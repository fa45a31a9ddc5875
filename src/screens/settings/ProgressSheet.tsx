import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Sheet } from '../../components/dialogs/Sheet';
import { Text } from '../../components/Text';
import type { Progress } from '../../operations/backup/progress';
import { layout, RADIUS, SPACE, themedStyles, useColors } from '../../theme';

export function ProgressSheet({ title, step, done }: Progress & { title: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <Sheet title={title}>
      <View style={layout.row}>
        <ActivityIndicator aria-hidden color={useColors().primary} />
        <Text aria-live="polite" style={layout.fill}>{`${step}…`}</Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: colors.divider },
  bar: { height: SPACE.s, backgroundColor: colors.primary },
}));
