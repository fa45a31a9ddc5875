import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CANE } from '../../theme';
import type { InstrumentType } from '../../types/instruments';

const WIDTH = 26;
const HEIGHT = 100;

const SINGLE_REED = (
  <>
    <Path fill={CANE.bark} d="M1.2 40h23.6L23.5 100h-21z" />
    <Path fill={CANE.tip} d="M.5 6Q.5 0 13 0t12.5 6l-.7 36Q19 56 13 57 7 56 1.2 42z" />
    <Path stroke={CANE.grain} strokeWidth={0.7} d="M8 11l.5 33M13 8v42M18 11l-.5 33" />
  </>
);

const OBOE_REED = (
  <>
    <Path fill={CANE.bark} d="M6 18h14l-3.5 32h-7z" />
    <Path fill={CANE.tip} d="M5.5 0h15L20 20q-3.5 9-7 10-3.5-1-7-10z" />
    <Path stroke={CANE.grain} strokeWidth={0.7} d="M13 4v22" />
    <Path fill={CANE.thread} d="M8.8 46h8.4l.6 26H8.2z" />
    <Path fill={CANE.cork} d="M6.5 71h13v27q0 2-2 2h-9q-2 0-2-2z" />
  </>
);

const BASSOON_REED = (
  <>
    <Path fill={CANE.bark} d="M6.5 46h13l-1 54h-11z" />
    <Path fill={CANE.tip} d="M0 0h26q-2 28-6.5 48h-13Q2 28 0 0z" />
    <Path stroke={CANE.grain} strokeWidth={0.7} d="M7 6l2.5 34M13 5v38M19 6l-2.5 34" />
    <Path stroke={CANE.cork} strokeWidth={1.8} d="M6 53h14M6.3 66h13.4" />
    <Path fill={CANE.thread} d="M7 73h12q6 12 0 24H7q-6-12 0-24z" />
  </>
);

const DRAWINGS: Record<InstrumentType, ReactNode> = {
  clarinet: SINGLE_REED,
  saxophone: SINGLE_REED,
  other: SINGLE_REED,
  oboe: OBOE_REED,
  bassoon: BASSOON_REED,
};

export const ReedArt = memo(function ReedArt({
  type,
  height,
}: {
  type: InstrumentType;
  height: number;
}): ReactNode {
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {DRAWINGS[type]}
    </Svg>
  );
});

/** The reed in outline, to sit beside the other tab icons. */
export function ReedIcon({ color }: { color: string }): ReactNode {
  return (
    <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
      <Path
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
        d="M8 5q0-2.5 4-2.5T16 5l-.6 16.5H8.6zM8.3 10.5q3.7 5 7.4 0"
      />
    </Svg>
  );
}
