import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeFitting } from '../../helpers/wording/gear';
import { dotted } from '../../helpers/wording/text';
import { describeLastPlayed, formatTotal } from '../../helpers/wording/time';
import { useToday } from '../../providers/TodayProvider';
import type { ShelfItem } from '../../queries/gearShelf';
import type { Gear } from '../../types/gear';
import type { Navigation } from '../../types/routes';

export function GearRow({ gear }: { gear: ShelfItem }): ReactNode {
  const subtitle = dotted(describeFitting(gear), describeLastPlayed(gear.lastPlayedAt, useToday()));
  return <GearTimeRow gear={gear} subtitle={subtitle} seconds={gear.seconds} />;
}

interface Props {
  gear: Gear;
  subtitle: string;
  seconds: number;
}

export function GearTimeRow({ gear: { kind, id, name }, subtitle, seconds }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const time = seconds > 0 ? formatTotal(seconds) : undefined;
  return (
    <Row
      title={name}
      subtitle={subtitle}
      value={time && <Text variant="strong">{time}</Text>}
      spokenValue={time}
      onPress={() => navigation.push('GearDetail', { kind, id })}
    />
  );
}
