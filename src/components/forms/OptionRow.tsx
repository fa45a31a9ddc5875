import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spoken } from '../../helpers/wording/text';
import { Icon } from '../Icon';
import { rowStyle, RowText } from '../Row';
import { Touchable, type Action } from '../Touchable';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface MarkProps {
  role: keyof typeof MARKS;
  checked: boolean;
}

interface Props extends MarkProps {
  title: string;
  subtitle?: string | null;
  disabled?: boolean;
  onPress: Action;
}

export function OptionRow({ role, checked, title, subtitle, ...props }: Props): ReactNode {
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={checked}
      label={spoken(title, subtitle)}
      repeatable={role === 'checkbox'}
      style={[rowStyle, styles.opaque]}
    >
      {props.disabled ? (
        <Icon name="cancel" tone="muted" />
      ) : (
        <OptionMark role={role} checked={checked} />
      )}
      <RowText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

export function OptionMark({ role, checked }: MarkProps): ReactNode {
  return <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={checked ? 'primary' : 'muted'} />;
}

const styles = StyleSheet.create({
  // A disabled row's subtitle states why it is disabled, so it keeps full contrast.
  opaque: { opacity: 1 },
});
