import moment from 'moment';

import { periodRange, type DateRange, type LocalDate } from '@pennyfrost/domain/time';

export const reportPeriods = ['7d', '30d', 'month', 'quarter', 'year'] as const;
export type ReportPeriod = (typeof reportPeriods)[number];

/** The Dashboard's own periods, or the last whole calendar month, quarter or year. */
export function reportRange(period: ReportPeriod, today: LocalDate): DateRange {
  if (period === '7d' || period === '30d') return periodRange(period, today);
  const within = moment.utc(today).subtract(1, period);
  return {
    from: within.clone().startOf(period).format(moment.HTML5_FMT.DATE),
    to: within.endOf(period).format(moment.HTML5_FMT.DATE),
  };
}
