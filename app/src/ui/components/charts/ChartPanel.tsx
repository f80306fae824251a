import type { Series, Trace } from '@pennyfrost/domain/api';
import type { SafeRange } from '@pennyfrost/domain/appliances';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '~common/translations';
import { extentOf, stepTime, type Steps } from '~features/Charts';
import { useSite } from '~features/CurrentSite';
import { useFormatMoment } from '~ui/hooks';
import { Panel } from '~ui/layouts';
import { IconText, Spinner } from '~ui/presentation';

import { chartHeight } from './frame';
import { Scrubber } from './Scrubber';

// Victory is large and only this panel draws with it, so it is kept out of the app's launch.
const TimePlot = lazy(() => import('./TimePlot'));

interface ChartPanelProps {
  title: string;
  series: Series;
  trace: Trace;
  unit: string;
  format: (value: number) => string;
  range?: SafeRange;
  /** Replaces the lowest and highest values, opposite the title. */
  summary?: string;
}

export function ChartPanel({ title, format, summary, ...plot }: ChartPanelProps) {
  const { series, trace, unit } = plot;
  const { timezone } = useSite();
  const formatMoment = useFormatMoment();
  const [width, setWidth] = useState(0);
  const [step, setStep] = useState<number>();

  function describe(...values: Steps[]) {
    const extent = extentOf(...values);
    if (!extent) return undefined;
    const [low, high] = [format(extent.low), format(extent.high)];
    return `${low === high ? low : t('chart.between', { low, high })} ${unit}`;
  }

  const overall = describe(trace.min, trace.max);
  if (!overall) {
    return (
      <Panel stretch title={title}>
        <IconText icon="chart-line-variant" variant="detail" text={t('chart.noReadings')} />
      </Panel>
    );
  }

  const read = (at: number) =>
    `${formatMoment(stepTime(series, at))} · ${describe([trace.min[at] ?? null, trace.max[at] ?? null]) ?? t('common.noData')}`;
  const reading = step === undefined ? undefined : read(step);

  return (
    <Panel stretch title={title} aside={summary ?? overall}>
      <View
        testID="chart"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Suspense fallback={<Spinner />}>
          {width > 0 && <TimePlot {...plot} timezone={timezone} width={width} />}
        </Suspense>
        <Scrubber
          label={t('chart.spoken', { title })}
          reading={reading ?? overall}
          width={width}
          steps={trace.mean.length}
          step={step}
          onStep={setStep}
        />
      </View>
      <IconText
        icon="gesture-tap"
        tone={reading ? 'main' : 'muted'}
        text={reading ?? t('chart.hint')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { height: chartHeight, justifyContent: 'center', userSelect: 'none' },
});
