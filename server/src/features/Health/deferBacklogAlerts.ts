import type { Transaction } from 'sequelize';

import { DOOR, type AlertChange, type CheckResult } from '@pennyfrost/domain/health';
import { groupBy } from '@pennyfrost/domain/lists';
import { MINUTE, type Span } from '@pennyfrost/domain/time';
import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { StoredScene } from './readScenes';

export interface CheckedAppliance extends CheckResult {
  scene: StoredScene;
  /** The time range of the readings that this check dequeued. */
  arrived?: Span | null;
}

const MIN_BACKLOG_AGE = MINUTE;

const QUEUED_SPANS = `
  SELECT appliance_id AS id, ${epochOf('from_ts')} AS "from", ${epochOf('to_ts')} AS "to"
  FROM unjudged_spans JOIN sensor_links USING (sensor_key)
  WHERE appliance_id = ANY($applianceIds::uuid[]) AND ended_at IS NULL`;

const isNewAlert = ({ id }: AlertChange) => id === undefined;

function getBacklogSpans({ scene, arrived }: CheckedAppliance): Span[] {
  if (!arrived || scene.now - arrived.to < MIN_BACKLOG_AGE) return [];
  // An ordinary door opening can span several short posts.
  return [{ ...arrived, from: Math.min(arrived.from, arrived.to - DOOR.stages[0].after) }];
}

/**
 * A backlog arrives in several posts, and one may end just after a door opened, hours ago. An alert
 * that starts in late or still-queued readings is checked again after `backlogGraceMs` instead.
 */
export async function deferBacklogAlerts(
  { database, options: { backlogGraceMs } }: Services,
  results: CheckedAppliance[],
  transaction: Transaction,
): Promise<CheckedAppliance[]> {
  const applianceIds = results
    .filter(({ changes }) => changes.some(isNewAlert))
    .map(({ scene }) => scene.unit.id);
  if (backlogGraceMs === 0 || applianceIds.length === 0) return results;

  const queuedSpans = groupBy(
    await database.query<Span & { id: string }>(QUEUED_SPANS, { applianceIds }, transaction),
    ({ id }) => id,
  );

  return results.map((result) => {
    const { scene, changes, dueAt } = result;
    const spans = [...getBacklogSpans(result), ...(queuedSpans.get(scene.unit.id) ?? [])];
    const isDeferred = (change: AlertChange) =>
      isNewAlert(change) &&
      spans.some(({ from, to }) => from <= change.startedAt && change.startedAt <= to);
    if (!changes.some(isDeferred)) return result;

    return {
      ...result,
      changes: changes.filter((change) => !isDeferred(change)),
      dueAt: Math.min(dueAt, scene.now + backlogGraceMs),
    };
  });
}
