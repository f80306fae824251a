import moment from 'moment-timezone';

import { DAY, HOUR, MINUTE, SECOND, localDate, type DateRange, type LocalDate } from '../time';

/** Epoch milliseconds, or ISO 8601 as the API sends it. */
type Instant = number | string;

/** "90 s", "16 min", "2 h 15 min", "3 days". Rounds down, so it never overstates. */
export function formatDuration(span: number): string {
  const count = (unit: number) => Math.floor(Math.max(span, 0) / unit);
  if (span < 2 * MINUTE) return `${count(SECOND)} s`;
  if (span < HOUR) return `${count(MINUTE)} min`;
  if (span >= 2 * DAY) return `${count(DAY)} days`;
  const minutes = count(MINUTE) % 60;
  return minutes ? `${count(HOUR)} h ${minutes} min` : `${count(HOUR)} h`;
}

/** "09:40" today, and "6 Jan, 09:40" on any other day. */
export function formatMoment(time: Instant, timezone: string, now: number): string {
  const local = moment.tz(time, timezone);
  const isToday = localDate(local.valueOf(), timezone) === localDate(now, timezone);
  return local.format(isToday ? 'HH:mm' : 'D MMM, HH:mm');
}

export const formatDate = (date: LocalDate, pattern = 'D MMM YYYY'): string =>
  moment.utc(date).format(pattern);

/** "6 Jan" or "31 Dec to 6 Jan". */
export const formatDateRange = ({ from, to }: DateRange, pattern = 'D MMM'): string =>
  [...new Set([from, to])].map((date) => formatDate(date, pattern)).join(' to ');
