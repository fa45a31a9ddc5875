import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { ReedArt } from './reeds/ReedArt';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: Props): ReactNode {
  const faded = (
    <View style={styles.faded}>
      <ReedArt type="clarinet" height={96} />
    </View>
  );
  return (
    <View style={styles.empty}>
      <View style={styles.reeds}>
        {faded}
        <ReedArt type="clarinet" height={124} />
        {faded}
      </View>
      <Text role="heading" variant="stat" centered>
        {title}
      </Text>
      {message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', padding: SPACE.l, gap: SPACE.m },
  reeds: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACE.l,
    marginBottom: SPACE.m,
  },
  faded: { opacity: 0.5 },
  actions: { marginTop: SPACE.m, gap: SPACE.xs },
});
