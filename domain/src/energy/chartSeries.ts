import type { Series, Trace } from '../api';
import { sumOf } from '../lists';
import { isoTime, lengthOf, SECOND, type Span } from '../time';
import type { Slot } from './slots';

export type ChartSlot = Omit<
  Slot,
  'estimated' | 'irregular' | 'aboveMs' | 'belowMs' | 'doorOpenings'
>;

type Spread = [min: number | null, max: number | null, sum: number, ms: number];

const toTenths = (value: number) => Math.round(value * 10) / 10;

export const chartSteps = (span: Span, step: number) => ({
  from: isoTime(span.from),
  to: isoTime(span.to),
  stepSeconds: step / SECOND,
});

/** Each step's lowest, mean and highest values, so that a brief peak survives at any scale. */
export function chartSeries(slots: ChartSlot[], span: Span, step: number): Series {
  function trace(spreadOf: (slot: ChartSlot) => Spread): Trace {
    const gaps = () => new Array<number | null>(Math.ceil(lengthOf(span) / step)).fill(null);
    const lines = { min: gaps(), mean: gaps(), max: gaps() };
    for (const slot of slots) {
      const [min, max, sum, ms] = spreadOf(slot);
      const mean = ms > 0 ? sum / ms : max;
      if (mean === null) continue;
      const at = Math.floor((slot.startsAt - span.from) / step);
      lines.min[at] = toTenths(min ?? mean);
      lines.mean[at] = toTenths(mean);
      lines.max[at] = toTenths(max ?? mean);
    }
    return lines;
  }

  const wattsMs = sumOf(slots, (slot) => slot.wattsMs);
  const sendsWatts = slots.some(({ maxWatts }) => maxWatts !== null);
  return {
    ...chartSteps(span, step),
    tempC: trace((slot) => [slot.minTempC, slot.maxTempC, slot.tempSum, slot.tempMs]),
    watts: sendsWatts
      ? trace((slot) => [slot.minWatts, slot.maxWatts, slot.wattsSum, slot.wattsMs])
      : trace((slot) => [null, null, slot.energy, slot.energyMs]),
    compressorDutyPct:
      wattsMs > 0 ? toTenths((100 * sumOf(slots, (slot) => slot.runningMs)) / wattsMs) : null,
  };
}
