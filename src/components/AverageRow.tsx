import type { ReactNode } from 'react';
import { averageOf } from '../helpers/ratings';
import { describeUsage } from '../helpers/wording/gear';
import { dotted, NO_FIGURE } from '../helpers/wording/text';
import type { Usage } from '../types/repository';
import { Row } from './Row';
import { Text } from './Text';
import type { Action } from './Touchable';

interface Props {
  title: string;
  usage: Usage;
  isRetired: boolean;
  onPress: Action;
}

/** How one reed has done on one piece of gear, seen from either side. */
export function AverageRow({ title, usage, isRetired, onPress }: Props): ReactNode {
  const average = averageOf(usage);
  return (
    <Row
      title={title}
      subtitle={dotted(isRetired && 'Retired', describeUsage(usage))}
      value={<Text variant="heading">{average ?? NO_FIGURE}</Text>}
      spokenValue={average ? `average ${average}` : undefined}
      onPress={onPress}
    />
  );
}
