import type { SafeRange } from '@pennyfrost/domain/appliances';
import { useId } from 'react';
import Svg, { Path } from 'react-native-svg';

import { extentOf, type Steps } from '~features/Charts';
import { SafeBand } from '~ui/presentation';

const width = 200;
const height = 36;
const margin = 2;

/** A plain path, stretched to its row: a chart library would be too slow for a long list. */
export function Sparkline({ temps, range: { minC, maxC } }: { temps: Steps; range: SafeRange }) {
  const paintId = useId();
  const extent = extentOf(temps);
  if (!extent) return null;

  const [low, high] = [Math.min(extent.low, minC), Math.max(extent.high, maxC)];
  const y = (tempC: number) => margin + ((high - tempC) / (high - low)) * (height - 2 * margin);
  const strokes = temps.map((tempC, step) => {
    if (tempC === null) return '';
    const point = `${(((step + 0.5) / temps.length) * width).toFixed(1)} ${y(tempC).toFixed(1)}`;
    // After a gap the pen lifts, and leaves a dot in case the reading stands alone.
    return typeof temps[step - 1] === 'number' ? `L${point}` : `M${point}h0`;
  });

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <SafeBand paintId={paintId} width={width} top={y(maxC)} bottom={y(minC)} />
      <Path
        d={strokes.join('')}
        fill="none"
        stroke={`url(#${paintId})`}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
