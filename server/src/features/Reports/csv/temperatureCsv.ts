import { localDate } from '@pennyfrost/domain/time';

import { getAverageTempC, type RecordedDay, type TemperatureRecord } from '../record/record';
import {
  formatLocalTime,
  OUTCOME_LABELS,
  formatMemberName,
  SEVERITY_LABELS,
  roundUpToMinutes,
} from '../labels';
import { serialiseCsv, type CsvRow } from './serialiseCsv';

/** Days, changes and alerts share one table, so that a spreadsheet can sort and filter it. */
const COLUMNS = {
  entry: 'Entry',
  date: 'Date',
  name: 'Appliance',
  minimum: 'Minimum (°C)',
  maximum: 'Maximum (°C)',
  average: 'Average (°C)',
  safeFrom: 'Safe from (°C)',
  safeTo: 'Safe to (°C)',
  above: 'Above range (minutes)',
  below: 'Below range (minutes)',
  gap: 'No data (minutes)',
  paused: 'Paused (minutes)',
  start: 'Start',
  end: 'End',
  severity: 'Severity',
  details: 'Details',
  outcome: 'Outcome',
  by: 'Acknowledged by',
  acknowledgedAt: 'Acknowledged at',
  note: 'What was done',
};
type Row = CsvRow<typeof COLUMNS>;

/** Halves round away from zero, as they do on the printed record. */
const roundToTenths = (tempC: number | null) =>
  tempC && (Math.sign(tempC) * Math.round(Math.abs(tempC) * 10)) / 10;

const getDayCells = (day: RecordedDay): Row => ({
  date: day.date,
  minimum: roundToTenths(day.minTempC),
  maximum: roundToTenths(day.maxTempC),
  average: roundToTenths(getAverageTempC(day)),
  safeFrom: day.range.minC,
  safeTo: day.range.maxC,
  above: roundUpToMinutes(day.aboveMs),
  below: roundUpToMinutes(day.belowMs),
  gap: roundUpToMinutes(day.gapMs),
  paused: roundUpToMinutes(day.pausedMs),
});

function* generateRecordRows({ appliances, timezone }: TemperatureRecord): Generator<Row> {
  const formatTimestamp = (time: number | null) =>
    time && formatLocalTime(time, timezone, 'YYYY-MM-DD HH:mm');
  const getTimeCells = (from: number, to: number | null): Row => ({
    date: localDate(from, timezone),
    start: formatTimestamp(from),
    end: formatTimestamp(to),
  });

  for (const { name, days } of appliances) {
    for (const day of days) yield { entry: 'Day', name, ...getDayCells(day) };
  }
  for (const { name, changes, alerts } of appliances) {
    for (const { kind, from, to, description } of changes) {
      yield { entry: kind, name, ...getTimeCells(from, to), details: description };
    }
    for (const alert of alerts) {
      yield {
        entry: 'Alert',
        name,
        ...getTimeCells(alert.from, alert.to),
        severity: SEVERITY_LABELS[alert.severity],
        details: `${alert.title}. ${alert.message}`,
        outcome: OUTCOME_LABELS[alert.clearedAs ?? 'open'],
        by: alert.acknowledgedAt === null ? null : formatMemberName(alert.by),
        acknowledgedAt: formatTimestamp(alert.acknowledgedAt),
        note: alert.note,
      };
    }
  }
}

export const renderTemperatureCsv = (record: TemperatureRecord) =>
  serialiseCsv(COLUMNS, generateRecordRows(record));
