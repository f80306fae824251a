import type { Series, Trace } from '@pennyfrost/domain/api';
import type { SafeRange } from '@pennyfrost/domain/appliances';
import { formatSetting } from '@pennyfrost/domain/format';
import { memo, useId } from 'react';
import Svg, { G } from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryLine } from 'victory-native';

import { colours, fonts, textVariants } from '~common/theme';
import { t } from '~common/translations';
import {
  extentOf,
  keepingPeaks,
  stepTime,
  timeTicks,
  valueTicks,
  type Steps,
} from '~features/Charts';
import { SafeBand } from '~ui/presentation';

import { chartHeight as height, chartPadding as padding } from './frame';

interface TimePlotProps {
  series: Series;
  trace: Trace;
  unit: string;
  /** With a safe range the trace is a line over a band. Without, it is filled from zero. */
  range?: SafeRange;
  timezone: string;
  width: number;
}

const nowLabelRoom = 34;
const axisStyle = {
  axis: { stroke: 'none' },
  grid: { stroke: colours.track, strokeWidth: 0.75 },
  tickLabels: {
    fill: colours.frost,
    fontFamily: fonts.regular,
    fontSize: textVariants.tiny.fontSize,
    letterSpacing: 0,
    padding: 6,
  },
};

function TimePlot({ series, trace, unit, range, timezone, width }: TimePlotProps) {
  const paintId = useId();
  const paint = range ? `url(#${paintId})` : colours.ice;
  const [from, to] = [Date.parse(series.from), Date.parse(series.to)];
  const plotWidth = width - padding.left - padding.right;
  const times = timeTicks(from, to - ((to - from) * nowLabelRoom) / plotWidth, timezone);

  const { low = 0, high = 0 } =
    extentOf(trace.min, trace.max, range ? [range.minC, range.maxC] : [0, 10]) ?? {};
  const values = valueTicks(low, high, 4);
  const [bottom, top] = [Math.min(...values), Math.max(...values)];
  const y = (value: number) =>
    padding.top + ((top - value) / (top - bottom)) * (height - padding.top - padding.bottom);

  const domain: Record<'x' | 'y', [number, number]> = { x: [from, to], y: [bottom, top] };
  const frame = { standalone: false, width, height, padding, domain, groupComponent: <G /> };
  const points = (highs: Steps, lows?: Steps) =>
    highs.map((value, step) => ({
      x: Math.min(to, stepTime(series, step + 0.5)),
      y: value,
      y0: lows?.[step] ?? bottom,
    }));

  return (
    <Svg aria-hidden width={width} height={height}>
      <VictoryAxis
        {...frame}
        style={axisStyle}
        orientation="bottom"
        offsetY={padding.bottom}
        tickValues={[...times.map(({ time }) => time), to]}
        tickFormat={[...times.map(({ label }) => label), t('chart.now')]}
      />
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        style={axisStyle}
        tickValues={values}
        tickFormat={(value: number) => `${formatSetting(value)} ${unit}`}
      />
      {range && (
        <SafeBand
          paintId={paintId}
          left={padding.left}
          width={plotWidth}
          top={y(range.maxC)}
          bottom={y(range.minC)}
        />
      )}
      <VictoryArea
        {...frame}
        data={points(trace.max, range && trace.min)}
        style={{ data: { fill: paint, fillOpacity: 0.22, strokeWidth: 0 } }}
      />
      {range ? (
        <VictoryLine
          {...frame}
          data={points(keepingPeaks(trace, range))}
          style={{
            data: {
              stroke: paint,
              strokeWidth: 1.5,
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            },
          }}
        />
      ) : (
        <VictoryArea
          {...frame}
          data={points(trace.mean)}
          style={{ data: { fill: colours.deepIce } }}
        />
      )}
    </Svg>
  );
}

export default memo(TimePlot);
