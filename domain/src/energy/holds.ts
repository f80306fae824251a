import type { Span } from '../time';

export interface Hold extends Span {
  value: number;
}

/** Each value stands until the next, for no longer than `limit`, and the last not beyond `until`. */
export function holds<Reading extends { ts: number }>(
  readings: Reading[],
  valueOf: (reading: Reading) => number | null,
  limit: number,
  until: number,
): Hold[] {
  const held: Hold[] = [];
  for (const reading of readings) {
    const value = valueOf(reading);
    if (value === null) continue;
    const { ts } = reading;
    const last = held.at(-1);
    if (last) last.to = Math.min(ts, last.from + limit);
    held.push({ from: ts, to: Math.max(ts, Math.min(until, ts + limit)), value });
  }
  return held;
}
