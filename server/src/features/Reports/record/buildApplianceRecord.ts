import { formatRange } from '@pennyfrost/domain/format';
import { sumOf } from '@pennyfrost/domain/lists';
import { RECENT_FOR } from '@pennyfrost/domain/readings';
import { clip, lengthOf, type LocalDate, type Span } from '@pennyfrost/domain/time';

import { formatApplianceName, formatMemberName } from '../labels';
import type { History } from './readHistory';
import type { ApplianceRecord, Figures, Measured, RecordedChange, RecordedDay } from './record';

type CalendarDay = Span & { date: LocalDate };

const NO_MEASUREMENTS: Measured = {
  minTempC: null,
  maxTempC: null,
  tempSum: 0,
  tempMs: 0,
  aboveMs: 0,
  belowMs: 0,
};

function buildDays(history: History, calendar: CalendarDay[], now: number): RecordedDay[] {
  const { createdAt, deletedAt, firstDate, ranges, pauses } = history;
  const measurementsByDate = new Map(history.days.map((day) => [day.date, day]));
  const end = deletedAt ?? now;

  return calendar
    .filter(
      ({ date, from, to }) => from <= end && (to > createdAt || (firstDate && date >= firstDate)),
    )
    .map(({ date, from, to }) => {
      const activeSpan = { from, to: Math.min(to, end) };
      const measured = measurementsByDate.get(date) ?? NO_MEASUREMENTS;
      const gapMs = Math.max(lengthOf(activeSpan) - measured.tempMs, 0);
      return {
        ...measured,
        date,
        range: ranges.findLast(({ validFrom }) => validFrom < to) ?? history,
        // Today's last few minutes are not missing, only not yet rolled up.
        gapMs: to > now && gapMs <= RECENT_FOR ? 0 : gapMs,
        pausedMs: sumOf(pauses, (pause) => lengthOf(clip(pause, activeSpan))),
      };
    });
}

function sumDays(days: Figures[]): Figures {
  const extremes = days.flatMap(({ minTempC, maxTempC }) =>
    [minTempC ?? [], maxTempC ?? []].flat(),
  );
  return {
    minTempC: extremes.length > 0 ? Math.min(...extremes) : null,
    maxTempC: extremes.length > 0 ? Math.max(...extremes) : null,
    tempSum: sumOf(days, (day) => day.tempSum),
    tempMs: sumOf(days, (day) => day.tempMs),
    aboveMs: sumOf(days, (day) => day.aboveMs),
    belowMs: sumOf(days, (day) => day.belowMs),
    gapMs: sumOf(days, (day) => day.gapMs),
    pausedMs: sumOf(days, (day) => day.pausedMs),
  };
}

function listChanges({ ranges, pauses }: History, since: number): RecordedChange[] {
  const rangeChanges = ranges.flatMap((range, index): RecordedChange[] => {
    const before = ranges[index - 1];
    if (!before || range.validFrom < since) return [];
    const description = `Safe range set to ${formatRange(range)}. It was ${formatRange(before)}.`;
    return [{ kind: 'Range change', from: range.validFrom, to: null, description }];
  });
  const paused = pauses.map(({ from, to, reason, by }): RecordedChange => {
    return {
      kind: 'Pause',
      from,
      to,
      description: `Checks paused by ${formatMemberName(by)}: ${reason}`,
    };
  });
  return [...rangeChanges, ...paused].sort((left, right) => left.from - right.from);
}

/** Null for an appliance that did not exist on any of the days. */
export function buildApplianceRecord(
  history: History,
  calendar: CalendarDay[],
  now: number,
): ApplianceRecord | null {
  const days = buildDays(history, calendar, now);
  const [first, last] = [calendar[0], days.at(-1)];
  if (!first || !last) return null;
  const isDeleted = history.deletedAt !== null;
  return {
    name: formatApplianceName({ name: history.name, isDeleted }),
    isDeleted,
    range: last.range,
    totals: sumDays(days),
    days,
    changes: listChanges(history, first.from),
    alerts: history.alerts,
  };
}
