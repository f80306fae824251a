import { MINUTE, wallClock, type Span } from '../time';
import type { Energy } from './units';

export const HALF_HOUR = 30 * MINUTE;

/** What an appliance did in one step of time. Each sum is weighted by the milliseconds beside it. */
export interface Slot {
  startsAt: number;
  energy: Energy;
  energyMs: number;
  estimated: boolean;
  irregular: boolean;
  wattsSum: number;
  wattsMs: number;
  runningMs: number;
  minWatts: number | null;
  maxWatts: number | null;
  tempSum: number;
  tempMs: number;
  aboveMs: number;
  belowMs: number;
  minTempC: number | null;
  maxTempC: number | null;
  doorOpenings: number | null;
}

export const emptySlot = (startsAt: number): Slot => ({
  startsAt,
  energy: 0,
  energyMs: 0,
  estimated: false,
  irregular: false,
  wattsSum: 0,
  wattsMs: 0,
  runningMs: 0,
  minWatts: null,
  maxWatts: null,
  tempSum: 0,
  tempMs: 0,
  aboveMs: 0,
  belowMs: 0,
  minTempC: null,
  maxTempC: null,
  doorOpenings: null,
});

/** The whole steps that hold a span, its last instant too, as the site's own clocks divide them. */
export function wholeSteps({ from, to }: Span, step: number, timezone: string): Span {
  const floor = (time: number) => time - (wallClock(time, timezone) % step);
  return { from: floor(from), to: floor(to) + step };
}

/** Equal steps over a span. A slot exists only once something has been put in it. */
export class Grid {
  private readonly filled = new Map<number, Slot>();

  constructor(
    readonly span: Span,
    private readonly step: number,
  ) {}

  get slots(): Slot[] {
    return [...this.filled.values()];
  }

  /** Visits the part of `span` in each slot, within `bounds`. An instant counts as a part. */
  spread(span: Span, bounds: Span, visit: (slot: Slot, from: number, to: number) => void): void {
    const limit = Math.min(bounds.to, this.span.to);
    const to = Math.min(span.to, limit);
    let from = Math.max(span.from, bounds.from, this.span.from);
    if (from >= limit || (from >= to && from > span.from)) return;
    do {
      const index = Math.floor((from - this.span.from) / this.step);
      const slot = this.filled.get(index) ?? this.open(index);
      const end = Math.min(slot.startsAt + this.step, to);
      visit(slot, from, end);
      from = end;
    } while (from < to);
  }

  private open(index: number): Slot {
    const slot = emptySlot(this.span.from + index * this.step);
    this.filled.set(index, slot);
    return slot;
  }
}
