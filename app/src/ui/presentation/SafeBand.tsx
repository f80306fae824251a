import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colours } from '~common/theme';

interface SafeBandProps {
  /** Names a paint, for use as `url(#paintId)`, that is ice inside the band and orange outside. */
  paintId: string;
  left?: number;
  width: number;
  top: number;
  bottom: number;
}

/** The safe range, drawn behind a temperature line. */
export function SafeBand({ paintId, left = 0, width, top, bottom }: SafeBandProps) {
  return (
    <>
      <Defs>
        <LinearGradient
          id={paintId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={top - 1}
          y2={bottom + 1}
        >
          <Stop offset={0} stopColor={colours.orange} />
          <Stop offset={0.001} stopColor={colours.ice} />
          <Stop offset={0.999} stopColor={colours.ice} />
          <Stop offset={1} stopColor={colours.orange} />
        </LinearGradient>
      </Defs>
      <Rect x={left} y={top} width={width} height={bottom - top} fill={colours.iceBand} />
    </>
  );
}
