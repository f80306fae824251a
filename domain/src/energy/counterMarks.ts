import type { Sample } from '../readings';
import { HOUR } from '../time';
import { fromKwh, type Energy } from './units';

export type PlugSample = Sample<'watts' | 'kwhTotal'>;

/** A reading of the counter, beside running totals of what the watts say. */
export interface Mark {
  ts: number;
  total: Energy;
  drawn: Energy;
  drawnMs: number;
}

export function counterMarks(samples: PlugSample[], holdLimit: number): Mark[] {
  const marks: Mark[] = [];
  let held = { ts: Infinity, watts: 0, drawn: 0, drawnMs: 0 };
  for (const { ts, watts, kwhTotal } of samples) {
    const heldFor = Math.min(Math.max(ts - held.ts, 0), holdLimit);
    const drawn = held.drawn + Math.round(held.watts * heldFor);
    const drawnMs = held.drawnMs + heldFor;
    if (kwhTotal !== null) marks.push({ ts, total: fromKwh(kwhTotal), drawn, drawnMs });
    if (watts !== null) held = { ts, watts, drawn, drawnMs };
  }
  return marks;
}

/** The mean of the watts between two marks, over all that time. Null if none were sent. */
export function estimateBetween(a: Mark, b: Mark): Energy | null {
  const knownMs = b.drawnMs - a.drawnMs;
  return knownMs > 0 ? Math.round(((b.drawn - a.drawn) / knownMs) * (b.ts - a.ts)) : null;
}

/** Gives a way to ask for the highest watts in the hours leading up to a time. */
export function peakWattsFinder(samples: PlugSample[], lookBack: number) {
  const hourly = new Map<number, number>();
  for (const { ts, watts } of samples) {
    const hour = Math.floor(ts / HOUR);
    hourly.set(hour, Math.max(hourly.get(hour) ?? 0, watts ?? 0));
  }
  return (ts: number): number => {
    let peak = 0;
    for (let hour = Math.floor((ts - lookBack) / HOUR); hour * HOUR <= ts; hour++) {
      peak = Math.max(peak, hourly.get(hour) ?? 0);
    }
    return peak;
  };
}
