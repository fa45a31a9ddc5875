import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useColors, type Tone } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 24 }: Props): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
