import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Advice } from '../../components/Advice';
import { gearNoun } from '../../helpers/wording/gear';
import { explainCause } from '../../helpers/wording/reed';
import type { ReedDetail } from '../../queries/reedDetail';
import type { Navigation } from '../../types/routes';

export function CauseNote({
  detail,
  canPlay,
}: {
  detail: ReedDetail;
  canPlay: boolean;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { reed, cause, byGear, checkOn } = detail;
  if (!cause) return null;

  const noun = gearNoun(cause.kind, reed.instrumentType);
  const pieces = byGear[cause.kind].map(({ gear }) => gear);
  return (
    <Advice
      title={`Reed or ${noun}?`}
      message={explainCause(cause, { noun, pieces, checkOn })}
      action={
        canPlay &&
        checkOn && {
          text: `Play on ${checkOn.name}`,
          // A check is not a turn, so it has no set.
          onPress: () =>
            navigation.push('SessionSetup', {
              setId: null,
              reedId: reed.id,
              picks: { [cause.kind]: checkOn.id },
            }),
        }
      }
    />
  );
}
