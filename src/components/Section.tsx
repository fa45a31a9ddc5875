import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../theme';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  /** What is wrong with the field inside, shown under it. */
  error?: string;
  children: ReactNode;
}

export function Section({ title, action, error, children }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text role="heading" variant="label" tone="muted" style={layout.fill}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="drop">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The full touch target overhangs, so that headings with and without an action line up.
  action: { marginVertical: -SPACE.m },
});
