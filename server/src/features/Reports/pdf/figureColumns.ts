import { formatDate, formatRange, formatTenths, formatWhole } from '@pennyfrost/domain/format';
import { datesIn, type DateRange } from '@pennyfrost/domain/time';

import { getAverageTempC, type ApplianceRecord, type RecordedDay } from '../record/record';
import { roundUpToMinutes } from '../labels';
import { toPlainText, toBoldText, type Column } from './table';

const createNumberColumn = <Item>(
  title: string,
  width: number,
  cell: Column<Item>['cell'],
): Column<Item> => ({
  title,
  width,
  contentType: 'number',
  cell,
});

const createTemperatureCell = (tempC: number | null, applyStyle = toPlainText) =>
  tempC === null ? [] : [applyStyle(formatTenths(tempC))];

/** Unlike the app's durations, these keep every minute, however long they are. */
function createDurationCell(span: number, applyStyle = toPlainText) {
  const total = roundUpToMinutes(span);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean);
  return total === 0 ? [] : [applyStyle(parts.join(' '))];
}

export function createDayColumns(range: DateRange): Column<RecordedDay>[] {
  const labels = new Map(datesIn(range).map((date) => [date, formatDate(date, 'ddd D MMM YYYY')]));
  return [
    {
      title: 'Date',
      width: 85,
      contentType: 'label',
      cell: ({ date }) => [toPlainText(labels.get(date) ?? date)],
    },
    createNumberColumn('Min °C', 42, (day) =>
      createTemperatureCell(day.minTempC, day.belowMs > 0 ? toBoldText : toPlainText),
    ),
    createNumberColumn('Max °C', 50, (day) =>
      createTemperatureCell(day.maxTempC, day.aboveMs > 0 ? toBoldText : toPlainText),
    ),
    createNumberColumn('Avg °C', 50, (day) => createTemperatureCell(getAverageTempC(day))),
    createNumberColumn('Above range', 78, (day) => createDurationCell(day.aboveMs, toBoldText)),
    createNumberColumn('Below range', 74, (day) => createDurationCell(day.belowMs, toBoldText)),
    createNumberColumn('No data', 68, (day) => createDurationCell(day.gapMs)),
    createNumberColumn('Paused', 68, (day) => createDurationCell(day.pausedMs)),
  ];
}

export const SUMMARY_COLUMNS: Column<ApplianceRecord>[] = [
  {
    title: 'Appliance',
    width: 141,
    contentType: 'wrappedText',
    cell: ({ name }) => [toPlainText(name)],
  },
  {
    title: 'Safe range',
    width: 78,
    contentType: 'wrappedText',
    cell: ({ range }) => [toPlainText(formatRange(range))],
  },
  createNumberColumn('Min °C', 38, ({ totals }) => createTemperatureCell(totals.minTempC)),
  createNumberColumn('Max °C', 42, ({ totals }) => createTemperatureCell(totals.maxTempC)),
  createNumberColumn('Avg °C', 42, ({ totals }) => createTemperatureCell(getAverageTempC(totals))),
  createNumberColumn('Out of range', 70, ({ totals }) =>
    createDurationCell(totals.aboveMs + totals.belowMs, toBoldText),
  ),
  createNumberColumn('No data', 66, ({ totals }) => createDurationCell(totals.gapMs)),
  createNumberColumn('Alerts', 38, ({ alerts }) => [toPlainText(formatWhole(alerts.length))]),
];
