import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_FIGURE } from '../helpers/wording/text';
import { layout, type Tone } from '../theme';
import { Caption, Text } from './Text';

interface Stat {
  name: string;
  value: string | null;
  tone?: Tone;
}

/** Large figures side by side. Each is read aloud as one phrase. */
export function Stats({ stats }: { stats: (Stat | false)[] }): ReactNode {
  return (
    <View style={layout.wrap}>
      {stats
        .filter((stat) => stat !== false)
        .map(({ name, value, tone }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${value ?? 'none yet'}`}
            style={styles.stat}
          >
            <Text variant="stat" tone={tone}>
              {value ?? NO_FIGURE}
            </Text>
            <Caption>{name}</Caption>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: 64, maxWidth: '100%' } });
