import type { ReactNode } from 'react';
import { Advice } from '../../components/Advice';
import { gearNoun } from '../../helpers/wording/gear';
import { explainCause } from '../../helpers/wording/reed';
import type { ReedDetail } from '../../queries/reedDetail';
import { useCheckSessionAction } from '../sessions/useCheckSessionAction';

export function CauseNote({ detail }: { detail: ReedDetail }): ReactNode {
  const createCheckSessionAction = useCheckSessionAction();
  const { reed, cause, byGear, checkOn } = detail;
  if (!cause) return null;

  const noun = gearNoun(cause.kind, reed.instrumentType);
  const pieces = byGear[cause.kind].map(({ gear }) => gear);
  return (
    <Advice
      title={`Reed or ${noun}?`}
      message={explainCause(cause, { noun, pieces, checkOn })}
      action={checkOn && createCheckSessionAction(reed.id, checkOn)}
    />
  );
}
