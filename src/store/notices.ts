import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { explain } from '../helpers/errors';

const BASE_MS = 2000;
const MS_PER_CHARACTER = 50;

export function notify(message: string): void {
  Toast.show({
    text1: message,
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: BASE_MS + message.length * MS_PER_CHARACTER,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyFailure(error: unknown): void {
  notify(explain(error, 'That could not be saved. Please try again.'));
}
