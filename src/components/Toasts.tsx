import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Text } from './Text';

/** Clears the tabs together with a screen's main button. */
const FOOTER_CLEARANCE = 144;

// The stock body cuts its text after one line.
const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <Notice message={text1} isVisible={isVisible} />,
};

export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      swipeable={false}
      topOffset={top + SPACE.s}
      bottomOffset={bottom + FOOTER_CLEARANCE}
    />
  );
}

function Notice({ message, isVisible }: { message?: string; isVisible: boolean }): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="status" style={styles.notice}>
      <Text variant="label" tone="background" centered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    maxWidth: '90%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
