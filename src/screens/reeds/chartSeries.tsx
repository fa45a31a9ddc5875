import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { distinct, findById } from '../../helpers/collections';
import { findVaryingGearKind } from '../../helpers/reedOrGear';
import { UNKNOWN_GEAR } from '../../helpers/wording/gear';
import type { ReedProfile } from '../../queries/reedDetail';
import { useColors, type Tone } from '../../theme';
import { GEAR_LINKS, type GearKind } from '../../types/gear';
import type { RatedSession } from '../../types/records';

export const MARK_SIZE = 10;

interface Look {
  shape: string;
  tone: Tone;
}

const CIRCLE = 'M0 5a5 5 0 1 0 10 0A5 5 0 1 0 0 5';
const RING: Look = { shape: `${CIRCLE}M2 5a3 3 0 1 0 6 0a3 3 0 1 0-6 0`, tone: 'muted' };
const LOOKS: Look[] = [
  { shape: CIRCLE, tone: 'primary' },
  { shape: 'M.5.5h9v9h-9z', tone: 'violet' },
  { shape: 'M5 0l5 10H0z', tone: 'ochre' },
  { shape: 'M5 0l5 5-5 5-5-5z', tone: 'blue' },
  { shape: 'M0 0h10L5 10z', tone: 'rose' },
  { shape: 'M3 0h4v3h3v4H7v3H3V7H0V3h3z', tone: 'text' },
];

/** The ratings played on one piece of gear, and how they are marked. */
interface Series extends Look {
  id: string;
  name: string;
}

export interface Point {
  session: RatedSession;
  series: Series;
}

/** Marks ratings by mouthpiece or, where the instrument is all that varies, by instrument. */
export function seriesOf({ rated, byGear }: ReedProfile): {
  kind: GearKind;
  series: Series[];
  points: Point[];
} {
  const kind = findVaryingGearKind(rated) ?? 'mouthpiece';
  const pieceOf = (session: RatedSession): string => session[GEAR_LINKS[kind].session] ?? '';
  const pieces = byGear[kind].map(({ gear }) => gear);

  const series = distinct(rated.map(pieceOf)).map((id, index, all) => {
    const piece = findById(pieces, id);
    const look = piece || all.length === 1 ? LOOKS[index % LOOKS.length] : undefined;
    return { id, name: piece?.name ?? UNKNOWN_GEAR, ...(look ?? RING) };
  });
  const points = rated.flatMap((session) =>
    series.filter(({ id }) => id === pieceOf(session)).map((match) => ({ session, series: match })),
  );
  return { kind, series, points };
}

export function Mark({ series }: { series: Series }): ReactNode {
  return (
    <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 10 10">
      <Path d={series.shape} fill={useColors()[series.tone]} fillRule="evenodd" />
    </Svg>
  );
}
