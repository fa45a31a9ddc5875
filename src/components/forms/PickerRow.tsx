import type { ReactNode } from 'react';
import { spoken } from '../../helpers/wording/text';
import { Icon } from '../Icon';
import { rowStyle, RowText } from '../Row';
import { Touchable, type Action } from '../Touchable';

interface Props {
  field: string;
  value: string;
  detail?: string;
  onPress: Action;
}

/** A field's current value, which opens its picker. */
export function PickerRow({ field, value, detail, onPress }: Props): ReactNode {
  return (
    <Touchable label={spoken(`${field}: ${value}`, detail)} onPress={onPress} style={rowStyle}>
      <RowText title={value} subtitle={detail} />
      <Icon name="chevron-down" tone="muted" size={20} />
    </Touchable>
  );
}
