import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, RADIUS, SPACE, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  tonal: { fill: 'primaryTint', ink: 'primary' },
  danger: { fill: 'dropTint', ink: 'drop' },
  plain: { fill: null, ink: 'primary' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ variant = 'primary', icon, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }]]}
    >
      {icon && <Icon name={icon} tone={ink} size={20} />}
      <Text variant="action" tone={ink} centered style={layout.shrink}>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface LinkProps {
  text: string;
  /** A fuller name for screen readers. It must contain `text`. */
  label?: string;
  onPress: Action;
}

export function LinkButton({ text, label = text, onPress }: LinkProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text variant="strong" tone="primary">
        {text}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  tone?: Tone;
  repeatable?: boolean;
}

export function IconButton({ icon, tone, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.centered}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

export function RoundButton({ icon, ...props }: Omit<IconButtonProps, 'tone'>): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      style={[styles.centered, styles.round, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} tone="onPrimary" size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.m },
  filled: { minHeight: 52, borderRadius: RADIUS.control },
  link: { alignItems: 'center', maxWidth: '100%' },
  centered: { alignItems: 'center' },
  round: { width: 56, height: 56, borderRadius: RADIUS.round },
});
