import { parseArgs } from 'node:util';

import type { Alert } from '@pennyfrost/domain/api';
import { STANDARD_RANGES } from '@pennyfrost/domain/appliances';
import { formatDuration } from '@pennyfrost/domain/format';
import { sumOf } from '@pennyfrost/domain/lists';
import { DAY, SECOND } from '@pennyfrost/domain/time';

import { runCommand } from '../command';
import { unitId } from '../kitchen';
import { printTable } from '../printTable';
import { FAILURES, INJECTED_FAULTS, MONTH, type Failure } from './failures';
import { getTimestamp } from './findRuns';
import { SIMULATED_UNITS, simulateMonth, type MonthResult } from './simulateMonth';

const LEARNING_END = MONTH.from + DAY;

/** The start of the unit's first injected fault, or the end of the month. */
const getHealthyUntil = (id: string) =>
  INJECTED_FAULTS.find((fault) => fault.unit === id)?.from ?? MONTH.to;

/** Corrects for `playReadings`, which posts each reading 1 ms before its timestamp. */
const getOpeningTime = ({ openedAt }: Alert) => Date.parse(openedAt) + 1;

function isFalseAlarm(alert: Alert): boolean {
  const time = getOpeningTime(alert);
  return time >= LEARNING_END && time < getHealthyUntil(unitId(alert.applianceName));
}

/** The first alert of an expected kind that opened after the fault and was pushed within 5 seconds. */
function findNotifiedAlert(
  { unit, fault, expectedKinds }: Failure,
  { alerts, pushes }: MonthResult,
) {
  return alerts.find((alert) => {
    const openedAt = Date.parse(alert.openedAt);
    const isPushed = pushes.some(
      ({ applianceId, sentAt }) =>
        applianceId === alert.applianceId && sentAt >= openedAt && sentAt <= openedAt + 5 * SECOND,
    );
    return (
      alert.applianceName === unit.appliance.name &&
      expectedKinds.includes(alert.kind) &&
      getOpeningTime(alert) >= fault.from &&
      isPushed
    );
  });
}

/** How long the probe has read above its range at `time`, counted from the fault at the earliest. */
function getWarmDuration(
  { unit: { appliance }, fault }: Failure,
  time: number,
  { failureDayReadings }: MonthResult,
) {
  const readings = failureDayReadings.filter(
    (reading) =>
      reading.sensorId === appliance.tempSensorId &&
      getTimestamp(reading) >= fault.from &&
      getTimestamp(reading) <= time,
  );
  const lastInRangeIndex = readings.findLastIndex(
    ({ tempC }) => Number(tempC) <= STANDARD_RANGES[appliance.type].maxC,
  );
  const firstWarmReading = readings[lastInRangeIndex + 1];
  return firstWarmReading && time - getTimestamp(firstWarmReading);
}

function describeFailure(failure: Failure, result: MonthResult): string[] {
  const { name } = failure.unit.appliance;
  const alert = findNotifiedAlert(failure, result);
  if (!alert) return [name, '**missed**', '', ''];
  const openedAt = getOpeningTime(alert);
  const warmDuration = getWarmDuration(failure, openedAt, result);
  return [
    name,
    `\`${alert.kind}\``,
    formatDuration(openedAt - failure.fault.from),
    warmDuration === undefined ? '' : formatDuration(warmDuration),
  ];
}

runCommand(async (stopped) => {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  const result = await simulateMonth(Number(values.seed), stopped);

  const healthyDays = Math.floor(
    sumOf(SIMULATED_UNITS, ({ id }) => getHealthyUntil(id) - LEARNING_END) / DAY,
  );
  const falseAlarms = result.alerts.filter(isFalseAlarm);
  console.log(
    `Alerts in ${healthyDays} healthy unit-days after the first day: ${falseAlarms.length}`,
  );
  for (const { openedAt, kind, severity, message } of falseAlarms)
    console.log(`  ${openedAt} ${kind} (${severity}) ${message}`);
  console.log();
  printTable(
    ['Failure', 'First alert pushed', 'After the fault', 'After turning warm'],
    FAILURES.map((failure) => describeFailure(failure, result)),
  );
});
