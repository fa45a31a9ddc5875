import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAskToDiscard } from '../dialogs/useAsk';

/**
 * Asks before a changed form is left, by whatever route. Call the returned function once the form
 * is saved. `onAbandon` runs when the player leaves without saving.
 */
export function useLeaveGuard(isDirty: boolean, onAbandon?: () => void): () => void {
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

  return () => {
    isSaved.current = true;
  };
}
