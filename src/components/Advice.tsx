import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { LinkButton } from './Button';
import { Text } from './Text';
import type { Action } from './Touchable';

export interface AdviceAction {
  text: string;
  onPress: Action;
}

interface Props {
  title?: string;
  message: string;
  action?: AdviceAction | null | false;
}

/** A tinted card for something that the player should read, and what they can do about it. */
export function Advice({ title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.card, action && styles.withAction]}>
      {title && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      <Text>{message}</Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: colors.note,
  },
  withAction: { paddingBottom: SPACE.xs },
}));
