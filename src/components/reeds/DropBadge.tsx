import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function DropBadge(): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon name="trending-down" tone="drop" size={16} />
      <Text variant="tag" tone="drop">
        Dropping
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dropTint,
  },
}));
