import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';

interface Props {
  title: string;
  /** Called for a tap outside and for the system's back gesture. Without it, both are ignored. */
  onDismiss?: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Every dialog rises from the bottom edge, where one thumb can reach it. */
export function Sheet({ title, onDismiss, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismiss = (): void => onDismiss?.();
  useAndroidBack(dismiss);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.scrim}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <View style={[styles.dock, { paddingTop: insets.top + SPACE.xl }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.s }]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Subscribes once, so that the sheet opened last is the one that hears the button. */
function useAndroidBack(handler: () => void): void {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  scroll: { flexGrow: 0 },
  content: { padding: SPACE.l, paddingTop: SPACE.xl, gap: SPACE.m },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.s },
}));
