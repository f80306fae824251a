/** Round, evenly spaced values for an axis. The first and last enclose `low` and `high`. */
export function valueTicks(low: number, high: number, roughlySteps: number) {
  const rough = (high - low || 1) / roughlySteps;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 3, 5].find((each) => each * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const steps = Math.max(1, Math.ceil(high / step) - first);
  return Array.from({ length: steps + 1 }, (_, at) => (first + at) * step);
}
