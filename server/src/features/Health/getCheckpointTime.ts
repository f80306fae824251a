import type { Observation } from '@pennyfrost/domain/health';
import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import type { ReadingPlan } from './planReading';

/** Past this many readings in the last minute, the lag shrinks so that checks reread fewer. */
export const MAX_TAIL_READINGS = 20;

const LAG = { live: MINUTE, minimum: 3 * SECOND, backlog: 30 * MINUTE, maximum: HOUR };

function getLiveLag({ dequeuedUntil }: ReadingPlan, readings: Observation[], now: number): number {
  const tailStart = readings.at(-MAX_TAIL_READINGS)?.ts;
  if (tailStart === undefined || dequeuedUntil === undefined) return LAG.live;
  return Math.min(now - Math.min(tailStart, dequeuedUntil, now) + LAG.minimum, LAG.live);
}

/**
 * The time up to which the watch is saved. A reading dequeued with an earlier time forces a replay,
 * so the checkpoint trails the slower of probe and plug, and any readings that are still queued.
 */
export function getCheckpointTime(plan: ReadingPlan, readings: Observation[], now: number): number {
  const { watch, from, dequeuedUntil = now } = plan;
  const newestAt = Math.min(readings.at(-1)?.ts ?? now, now);
  const latestByKind = (['temp', 'power'] as const).map(
    (kind) =>
      readings.findLast((reading) => reading.kind === kind)?.ts ??
      watch.heard[kind]?.heardAt ??
      now,
  );
  const slowestAt = Math.max(Math.min(newestAt, ...latestByKind), newestAt - LAG.maximum);

  const isBacklog = newestAt < now - HOUR;
  const checkpointAt = isBacklog
    ? Math.min(slowestAt, dequeuedUntil) - LAG.backlog
    : slowestAt - getLiveLag(plan, readings, now);
  return Math.max(checkpointAt, from - 1);
}
