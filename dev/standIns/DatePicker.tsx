import type { ReactNode } from 'react';
import { RADIUS, SPACE, TYPE, useColors, useIsDark } from '../../src/theme';
import type { DatePickerProps } from '../../src/types/services';

export function BrowserDatePicker({ label, value, onPick }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{
        font: `${TYPE.body.fontSize}px ${TYPE.body.fontFamily}`,
        padding: SPACE.l,
        border: `1px solid ${colors.fieldBorder}`,
        borderRadius: RADIUS.control,
        color: colors.text,
        background: colors.surface,
        colorScheme: useIsDark() ? 'dark' : 'light',
      }}
    />
  );
}
