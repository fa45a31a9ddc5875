import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAskToDiscard } from '../dialogs/useAsk';
import { useLeaveScreen, type LeaveScreen } from '../useLeaveScreen';

/**
 * Asks for confirmation before the screen is removed while `isDirty`. The returned function skips
 * the confirmation, for use after a save. `onAbandon` runs when the screen is removed without one.
 */
export function useLeaveGuard(isDirty: boolean, onAbandon?: () => void): LeaveScreen {
  const leaveScreen = useLeaveScreen();
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const isSaved = useRef(false);

  usePreventRemove(isDirty || onAbandon !== undefined, ({ data: { action } }) => {
    function abandon(): void {
      onAbandon?.();
      navigation.dispatch(action);
    }
    if (isSaved.current) navigation.dispatch(action);
    else if (isDirty) void askToDiscard(abandon);
    else abandon();
  });

  return (navigate) => {
    isSaved.current = true;
    leaveScreen(navigate);
  };
}
