import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../helpers/wording/text';
import { layout, SPACE } from '../theme';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable, type Action } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Drawn at the end of the row, and read aloud as `spokenValue`. */
  value?: ReactNode;
  spokenValue?: string;
  onPress?: Action;
}

export function Row({ title, subtitle, icon, value, spokenValue, onPress }: RowProps): ReactNode {
  return (
    <RowFrame label={spoken(title, subtitle, spokenValue)} onPress={onPress}>
      {icon && <Icon name={icon} tone="primary" />}
      <RowText title={title} subtitle={subtitle} />
      {value}
    </RowFrame>
  );
}

/** A named value, as in "Strength: 3½". */
export function FactRow({
  name,
  value,
  onPress,
}: {
  name: string;
  value: string;
  onPress?: Action;
}): ReactNode {
  return (
    <RowFrame label={`${name}: ${value}`} onPress={onPress}>
      <View style={layout.fill}>
        <Caption>{name}</Caption>
        <Text>{value}</Text>
      </View>
    </RowFrame>
  );
}

export function RowText({ title, subtitle }: Pick<RowProps, 'title' | 'subtitle'>): ReactNode {
  return (
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      <Caption>{subtitle}</Caption>
    </View>
  );
}

interface FrameProps {
  label: string;
  onPress?: Action;
  children: ReactNode;
}

function RowFrame({ label, onPress, children }: FrameProps): ReactNode {
  if (!onPress)
    return (
      <View accessible style={rowStyle}>
        {children}
      </View>
    );
  return (
    <Touchable label={label} onPress={onPress} style={rowStyle}>
      {children}
      <Icon name="chevron-right" tone="muted" size={20} />
    </Touchable>
  );
}

export const { rowStyle } = StyleSheet.create({
  rowStyle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
});
