import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type TextVariant, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: colors[tone] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** The quiet line under a title or a figure. Draws nothing when there is nothing to say. */
export function Caption(props: Props): ReactNode {
  return props.children ? <Text variant="caption" tone="muted" {...props} /> : null;
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
