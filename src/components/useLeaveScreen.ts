import { useNavigation } from '@react-navigation/native';

/** Calls `navigate`, which defaults to `goBack`. */
export type LeaveScreen = (navigate?: () => void) => void;

/**
 * For navigating after an awaited write. A no-op once the screen has lost focus, because `goBack`
 * would then pop a different screen.
 */
export function useLeaveScreen(): LeaveScreen {
  const navigation = useNavigation();
  return (navigate = () => navigation.goBack()) => {
    if (navigation.isFocused()) navigate();
  };
}
