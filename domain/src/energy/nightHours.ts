import type { Tariff } from '../api';
import {
  DAY,
  datesIn,
  getDaySpan,
  mergeSpans,
  splitSpan,
  wallClock,
  type DateRange,
  type LocalDate,
  type Span,
} from '../time';
import { tariffOn } from './pricing';
import { HALF_HOUR } from './slots';

export interface NightSpan extends Span {
  date: LocalDate;
}

const pastMidnight = (clock: string) => Date.parse(`1970-01-01T${clock}Z`);

/** When each day's night rate applies. It goes by the site's clocks, so an hour may come twice. */
export function nightSpans(tariffs: Tariff[], range: DateRange, timezone: string): NightSpan[] {
  if (tariffs.every(({ nightRatePence }) => nightRatePence === null)) return [];
  return datesIn(range).flatMap((date) => {
    const { nightStart, nightEnd } = tariffOn(tariffs, date) ?? {};
    if (!nightStart || !nightEnd) return [];

    const sinceStart = (clock: number) => (clock - pastMidnight(nightStart) + DAY) % DAY;
    const nightLength = sinceStart(pastMidnight(nightEnd));
    const halfHours = splitSpan(getDaySpan(date, timezone), HALF_HOUR).filter(
      ({ from }) => sinceStart(wallClock(from, timezone)) < nightLength,
    );
    return mergeSpans(halfHours).map((span) => ({ ...span, date }));
  });
}
