import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { plainDateOf } from '../../helpers/wording/time';
import { useColors } from '../../theme';
import type { DatePickerProps } from '../../types/services';

/** A calendar under the field on iOS; the system's dialog on Android. */
export function DeviceDatePicker({ label, value, onPick, onClose }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.primary}
      value={parseISO(value)}
      onValueChange={(_, date) => {
        onPick(plainDateOf(date));
        // iOS also reports each turn of its month wheel, so its calendar stays open.
        if (Platform.OS === 'android') onClose();
      }}
      onDismiss={onClose}
    />
  );
}
