import type { Alert, Appliance } from '@pennyfrost/domain/api';
import { isFrozen } from '@pennyfrost/domain/health';
import { groupBy } from '@pennyfrost/domain/lists';
import { DAY, HOUR, lengthOf, MINUTE, type Span } from '@pennyfrost/domain/time';

import type { SentReading } from '../kitchen';
import { seededChance } from '../kitchen/chance';
import { findWarmSpells, getTimestamp } from './findRuns';
import { runSplices } from './runSplices';
import { FREEZER_SPLICES, POWER_SPLICES, type SpliceFactory } from './splices';

const SPLICE_COUNT = 20;

const formatMinutes = (durationMs: number) => `${Math.round(durationMs / MINUTE)} min`;

function describeAlertCounts(alerts: Alert[], since: number): string {
  const laterAlerts = alerts.filter(({ openedAt }) => Date.parse(openedAt) >= since);
  const counts = [...groupBy(laterAlerts, ({ kind }) => kind)].map(
    ([kind, group]) => `${group.length} ${kind}`,
  );
  return `Alerts after the first day: ${counts.join(', ') || 'none'}`;
}

/** The time from the start of `spell` until an urgent alert is open, or Infinity. */
function getUrgentDelay(spell: Span, alerts: Alert[]): number {
  const alert = alerts.find(
    ({ severity, clearedAt }) =>
      severity === 'urgent' && (!clearedAt || Date.parse(clearedAt) > spell.from + HOUR),
  );
  return alert ? Math.max(Date.parse(alert.openedAt) - spell.from, 0) : Infinity;
}

function describeLongSpells(spells: Span[], alerts: Alert[]): string {
  const delays = spells.map((spell) => getUrgentDelay(spell, alerts));
  return `Warm spells over an hour: ${spells.length}, slowest urgent alert ${formatMinutes(Math.max(...delays))}`;
}

async function describeSplices(
  recording: SentReading[],
  appliance: Appliance,
  period: Span,
  [name, createSplice]: [string, SpliceFactory],
) {
  const getRandomBetween = seededChance(name);
  const times = Array.from({ length: SPLICE_COUNT }, () =>
    Math.round(getRandomBetween(period.from, period.to)),
  );
  const splices = times.flatMap((time) => createSplice(recording, time, appliance.maxC) ?? []);
  const results = await runSplices(recording, appliance, splices);
  const onTimeCount = results.filter(({ openedAt, deadline }) => openedAt <= deadline).length;
  const maxDelay = Math.max(0, ...results.map(({ openedAt, spliceAt }) => openedAt - spliceAt));
  return `${name}: ${onTimeCount} of ${results.length} within the limit, slowest ${formatMinutes(maxDelay)}`;
}

/** Reports false alarms and detection times for a replayed recording, excluding its first day. */
export async function studyRecording(
  recording: SentReading[],
  appliance: Appliance,
  alerts: Alert[],
): Promise<string> {
  const timestamps = recording.map(getTimestamp);
  const period = { from: (timestamps[0] ?? 0) + DAY, to: timestamps.at(-1) ?? 0 };
  if (period.to <= period.from) return '--study needs a recording longer than one day.';
  const lines = [describeAlertCounts(alerts, period.from)];

  const longSpells = findWarmSpells(recording, appliance.maxC).filter(
    (spell) => spell.from >= period.from && lengthOf(spell) > HOUR,
  );
  if (longSpells.length > 0) lines.push(describeLongSpells(longSpells, alerts));

  const factories = [
    ...(appliance.plugSensorId ? Object.entries(POWER_SPLICES) : []),
    ...(appliance.tempSensorId && isFrozen(appliance) ? Object.entries(FREEZER_SPLICES) : []),
  ];
  for (const factory of factories)
    lines.push(await describeSplices(recording, appliance, period, factory));
  return lines.join('\n');
}
