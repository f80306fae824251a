/** Nearest-rank percentile; `fraction` is between 0 and 1. */
export function getPercentile(fraction: number, samples: number[]): number {
  return samples.toSorted((a, b) => a - b)[Math.ceil(fraction * samples.length) - 1] ?? NaN;
}
