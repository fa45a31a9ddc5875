import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useTapShield } from '../providers/TapShieldProvider';
import { notifyFailure } from '../store/notices';
import { TOUCH_TARGET } from '../theme';

/** What a control does. While a returned promise is pending, the control ignores further taps. */
export type Action = () => unknown;

interface Props extends ViewProps {
  label: string;
  onPress: Action;
  disabled?: boolean;
  /** For controls that are harmless, and natural, to tap in quick succession. */
  repeatable?: boolean;
}

/** The base of every control: named, big enough, safe from double taps, and loud when it fails. */
export function Touchable({
  label,
  onPress,
  disabled,
  repeatable,
  style,
  ...props
}: Props): ReactNode {
  const shield = useTapShield();
  const isBusy = useRef(false);

  async function press(event?: GestureResponderEvent): Promise<void> {
    if (isBusy.current) return;
    const pageY = event?.nativeEvent.pageY;
    const cover = (): void => {
      if (pageY && !repeatable) shield({ pageY });
    };
    isBusy.current = true;
    cover();
    try {
      await onPress();
    } catch (error) {
      notifyFailure(error);
    }
    isBusy.current = false;
    // Again, because the next screen only arrives now.
    cover();
  }

  return (
    <Pressable
      role="button"
      {...props}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => void press(event)}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
