import { useNavigation, useRoute } from '@react-navigation/native';
import type { Navigation } from '../types/routes';

/** Calls `navigate`, which defaults to `goBack`. */
export type LeaveScreen = (navigate?: () => void) => void;

/**
 * For navigating after an awaited write, during which the stack may have changed. It pops any
 * screen pushed meanwhile, and is a no-op if this screen was already removed.
 */
export function useLeaveScreen(): LeaveScreen {
  const navigation = useNavigation<Navigation>();
  const route = useRoute();
  return (navigate = () => navigation.goBack()) => {
    const { routes, index: topIndex } = navigation.getState();
    const ownIndex = routes.findIndex(({ key }) => key === route.key);
    if (ownIndex === -1) return;
    if (topIndex > ownIndex) navigation.pop(topIndex - ownIndex);
    navigate();
  };
}
