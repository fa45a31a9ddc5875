import type { Gear } from '../../types/gear';
import type { ReedStatus } from '../../types/records';
import { findById, groupBy } from '../collections';
import type { Cause } from '../reedOrGear';
import type { ReedSummary } from '../reedSummary';
import { gearNoun } from './gear';
import { counted, listed, sentences, spoken } from './text';
import { formatDuration } from './time';

export const STATUS_NAMES: Record<ReedStatus, string> = {
  active: 'Active',
  breaking_in: 'Breaking in',
  retired: 'Retired',
};

export function describeTarget({
  targetMinutes,
}: {
  targetMinutes?: number | null;
}): string | null {
  return targetMinutes ? `Target ${formatDuration(targetMinutes * 60)}` : null;
}

/** A few words for lists, so that nobody throws a reed away on the badge alone. */
export function causeHint({ reed, cause }: ReedSummary): string | null {
  if (!cause || cause.result === 'reed') return null;
  return cause.result === 'hidden'
    ? `Down on one ${gearNoun(cause.kind, reed.instrumentType)}`
    : 'Gear changed';
}

export function speakCondition(summary: ReedSummary): string {
  const { average, ratings, trailing3, dropping } = summary.figures;
  return spoken(
    average ? `average ${average} of ${counted(ratings, 'rating')}` : 'not rated yet',
    trailing3 && `Last 3: ${trailing3}`,
    dropping && 'Dropping',
    causeHint(summary),
  );
}

interface CauseContext {
  /** "mouthpiece", "bocal" or "instrument". */
  noun: string;
  pieces: readonly Gear[];
  /** Where one more session would settle it, if one can be played. */
  checkOn: Gear | null;
}

export function explainCause(cause: Cause, { noun, pieces, checkOn }: CauseContext): string {
  const nameOf = (id: string | null): string => findById(pieces, id)?.name ?? `an unknown ${noun}`;
  const piece = nameOf(cause.pieceId);
  switch (cause.result) {
    case 'hidden':
      return `It is dropping on ${piece}; its other ratings hide that.`;
    case 'reed':
      return `It is down on ${piece} alone, so it is likely the reed.`;
    case 'gear':
      return `It still plays as before on ${piece}, so it is likely the ${noun}.`;
    case 'unclear': {
      const shares = [...groupBy(cause.recentPieceIds, (id) => id)].map(
        ([id, { length }], index) =>
          index === 0
            ? `${length} of the last 3 ratings ${length === 1 ? 'was' : 'were'} on ${nameOf(id)}`
            : `${length} on ${nameOf(id)}`,
      );
      return sentences(
        `${listed(shares)}.`,
        checkOn ? `Play it once on ${checkOn.name} to find out.` : 'It could be either.',
      );
    }
  }
}
