import { useNavigation } from '@react-navigation/native';
import type { AdviceAction } from '../../components/Advice';
import type { Gear } from '../../types/gear';
import type { Navigation } from '../../types/routes';
import { useCanStart } from './useCanStart';

/** Opens Session Setup for `reedId` on `gear`. `setId` is null so that no rotation advances. */
export function useCheckSessionAction(): (reedId: string, gear: Gear) => AdviceAction | null {
  const navigation = useNavigation<Navigation>();
  const canStart = useCanStart();
  return (reedId, { kind, id, name }) =>
    canStart
      ? {
          text: `Play on ${name}`,
          onPress: () =>
            navigation.push('SessionSetup', { setId: null, reedId, picks: { [kind]: id } }),
        }
      : null;
}
