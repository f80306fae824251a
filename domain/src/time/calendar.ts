import moment from 'moment-timezone';

import { DAY, MINUTE } from './durations';
import { lengthOf, type Span } from './spans';

/** A date on a site's own calendar, as `YYYY-MM-DD`, which sorts as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const DEFAULT_TIMEZONE = 'Europe/London';

const DATE_PATTERN = 'YYYY-MM-DD';

export const isoTime = (time: number | Date): string => new Date(time).toISOString();

export const isLocalDate = (text: string): boolean =>
  moment.utc(text, DATE_PATTERN, true).isValid();

function zoneOf(timezone: string) {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`There is no timezone called ${timezone}`);
  return zone;
}

const utcDate = (time: number): LocalDate => isoTime(time).slice(0, DATE_PATTERN.length);

/** What the site's clocks show at this time, counted like a time in UTC. */
export const wallClock = (time: number, timezone: string): number =>
  time - zoneOf(timezone).utcOffset(time) * MINUTE;

export const localDate = (time: number, timezone: string): LocalDate =>
  utcDate(wallClock(time, timezone));

/** When the site's clocks show this long past midnight on this date. */
export function localTime(date: LocalDate, pastMidnight: number, timezone: string): number {
  const shown = Date.parse(date) + pastMidnight;
  return shown + zoneOf(timezone).parse(shown) * MINUTE;
}

export const dayStart = (date: LocalDate, timezone: string): number => localTime(date, 0, timezone);

/** From the local midnight that starts `range.from` to the one that ends `range.to`. */
export const getRangeSpan = (range: DateRange, timezone: string): Span => ({
  from: dayStart(range.from, timezone),
  to: localTime(range.to, DAY, timezone),
});

export const getDaySpan = (date: LocalDate, timezone: string): Span =>
  getRangeSpan({ from: date, to: date }, timezone);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  utcDate(Date.parse(date) + days * DAY);

export const dayCount = ({ from, to }: DateRange): number =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const datesIn = (range: DateRange): LocalDate[] =>
  Array.from({ length: dayCount(range) }, (_, offset) => addDays(range.from, offset));

/** Milliseconds by date. A day on which the clocks change is not 24 hours long. */
export const getDayLengths = (range: DateRange, timezone: string): Map<LocalDate, number> =>
  new Map(datesIn(range).map((date) => [date, lengthOf(getDaySpan(date, timezone))]));
