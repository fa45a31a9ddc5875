import type { ReactNode } from 'react';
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
      style={rowStyle}
    >
      <OptionMark role={role} checked={checked} />
      <RowText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

export function OptionMark({ role, checked }: MarkProps): ReactNode {
  return <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={checked ? 'primary' : 'muted'} />;
}
