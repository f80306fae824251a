import type { Series, Trace } from '@pennyfrost/domain/api';
import type { SafeRange } from '@pennyfrost/domain/appliances';
import { SECOND } from '@pennyfrost/domain/time';

/** One value for each step of a chart. Null is a gap. */
export type Steps = readonly (number | null)[];

export const stepTime = ({ from, stepSeconds }: Series, step: number) =>
  Date.parse(from) + step * stepSeconds * SECOND;

/** The lowest and highest of the values, or undefined when there are only gaps. */
export function extentOf(...lists: Steps[]) {
  const known = lists.flat().filter((value) => value !== null);
  return known.length ? { low: Math.min(...known), high: Math.max(...known) } : undefined;
}

/** Each step's mean or, where it left the safe range, its extreme: an average would hide a peak. */
export const keepingPeaks = ({ min, mean, max }: Trace, { minC, maxC }: SafeRange): Steps =>
  mean.map((value, step) => {
    const [low, high] = [min[step] ?? minC, max[step] ?? maxC];
    if (high > maxC) return high;
    return low < minC ? low : value;
  });
