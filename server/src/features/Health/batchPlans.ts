import type { Transaction } from 'sequelize';

import { inBatches } from '@pennyfrost/domain/lists';
import { DAY, lengthOf } from '@pennyfrost/domain/time';
import { epochOrZero } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { ReadingPlan } from './planReading';

/** Bounds the readings in memory: the total time that one query may cover, over all its appliances. */
const MAX_DURATION_PER_QUERY = 8 * DAY;

const LATEST_READING_TIMES = `
  SELECT appliance_id AS id,
    ${epochOrZero('max((SELECT max(ts) FROM readings WHERE sensor_key = link.sensor_key))')} AS "latestAt"
  FROM sensor_links link WHERE appliance_id = ANY($applianceIds::uuid[]) AND ended_at IS NULL
  GROUP BY appliance_id`;

/** Splits `plans` into batches whose readings fit in one query. */
export async function batchPlans(
  { database }: Services,
  plans: ReadingPlan[],
  now: number,
  transaction?: Transaction,
): Promise<ReadingPlan[][]> {
  const splitPlans = (getEnd: (plan: ReadingPlan) => number) =>
    inBatches(plans, MAX_DURATION_PER_QUERY, (plan) =>
      lengthOf({ from: plan.from, to: getEnd(plan) }),
    );

  const worstCaseBatches = splitPlans(() => now);
  if (worstCaseBatches.length <= 1) return worstCaseBatches;

  // A silent or backlogged appliance has an old checkpoint, but few readings after it.
  const rows = await database.query<{ id: string; latestAt: number }>(
    LATEST_READING_TIMES,
    { applianceIds: plans.map(({ checkpoint }) => checkpoint.id) },
    transaction,
  );
  const latestTimes = new Map(rows.map(({ id, latestAt }) => [id, latestAt]));
  return splitPlans(({ checkpoint }) => latestTimes.get(checkpoint.id) ?? 0);
}
