import type { Alert } from '@pennyfrost/domain/api';
import {
  formatDuration,
  formatMoment,
  formatPounds,
  formatRange,
  formatWhole,
} from '@pennyfrost/domain/format';
import { localDate } from '@pennyfrost/domain/time';

import type { SentReading } from '../kitchen';
import { REPLAY_TARIFF, type Replayed } from './replay';

function describeAlert({ openedAt, clearedAt, kind, severity, message }: Alert, timezone: string) {
  const lasted = clearedAt
    ? formatDuration(Date.parse(clearedAt) - Date.parse(openedAt))
    : 'still open';
  return `  ${formatMoment(openedAt, timezone, 0)}  ${kind} (${severity}, ${lasted}): ${message}`;
}

function describeEnergy({ usage }: Replayed, firstDate: string) {
  const [unit] = usage.appliances;
  if (unit?.kwh == null || unit.costPence === null) return 'no power readings';
  const { unitRatePence, vatPercent } = REPLAY_TARIFF;
  const cost = `${formatPounds(unit.costPence)} at ${unitRatePence}p a kWh plus ${vatPercent}% VAT`;
  return `${unit.kwh.toFixed(3)} kWh, ${cost}${firstDate < usage.from ? ', in the last 30 days' : ''}`;
}

export function describeReplay(readings: SentReading[], replayed: Replayed): string {
  const { appliance, alerts, timezone } = replayed;
  const dateAt = (at: number) => localDate(Date.parse(readings.at(at)?.ts ?? ''), timezone);
  return [
    `Readings: ${formatWhole(readings.length)}, ${dateAt(0)} to ${dateAt(-1)} (${timezone})`,
    `Judged as: ${appliance.type}, ${formatRange(appliance)}`,
    `Energy: ${describeEnergy(replayed, dateAt(0))}`,
    `Alerts: ${alerts.length}`,
    ...alerts.map((alert) => describeAlert(alert, timezone)),
  ].join('\n');
}
