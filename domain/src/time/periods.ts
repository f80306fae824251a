import { addDays, type DateRange, type LocalDate } from './calendar';

export const PERIODS = ['yesterday', '7d', '30d'] as const;
export type Period = (typeof PERIODS)[number];

export const CHART_SPANS = ['24h', '7d'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

const PERIOD_DAYS: Record<Period, number> = { yesterday: 1, '7d': 7, '30d': 30 };

/** Whole days only, so that a total does not move while someone reads it. */
export const periodRange = (period: Period, today: LocalDate): DateRange => ({
  from: addDays(today, -PERIOD_DAYS[period]),
  to: addDays(today, -1),
});
