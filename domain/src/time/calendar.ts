import moment from 'moment-timezone';

import { DAY } from './durations';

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

export const localDate = (time: number, timezone: string): LocalDate =>
  moment.tz(time, timezone).format(DATE_PATTERN);

export const dayStart = (date: LocalDate, timezone: string): number =>
  moment.tz(date, DATE_PATTERN, timezone).valueOf();

export const addDays = (date: LocalDate, days: number): LocalDate =>
  isoTime(Date.parse(date) + days * DAY).slice(0, DATE_PATTERN.length);

export const dayCount = ({ from, to }: DateRange): number =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const datesIn = (range: DateRange): LocalDate[] =>
  Array.from({ length: dayCount(range) }, (_, offset) => addDays(range.from, offset));
