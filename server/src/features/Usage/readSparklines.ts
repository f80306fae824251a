import type { Sparklines } from '@pennyfrost/domain/api';
import { chartSteps, HALF_HOUR } from '@pennyfrost/domain/energy';
import {
  DAY,
  getRangeSpan,
  HOUR,
  lengthOf,
  localDate,
  periodRange,
  type Period,
} from '@pennyfrost/domain/time';

import { epochOf, timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { settleRollUps } from '~server/features/RollUps';

import type { SiteInZone } from './readSiteEnergy';

const HALF_HOURS = `
  SELECT floor((${epochOf('starts_at')} - $starts::float8) / $step::float8) AS place, temp_sum, temp_ms
  FROM half_hours WHERE appliance_id = id
    AND starts_at >= ${timeOf('$starts::float8')} AND starts_at < ${timeOf('$ends::float8')}`;

const DAYS = `
  SELECT date - $from::date AS place, temp_sum, temp_ms
  FROM daily_usage WHERE appliance_id = id AND date BETWEEN $from AND $to`;

const SCALES: Record<Period, { step: number; rows: string }> = {
  yesterday: { step: HALF_HOUR, rows: HALF_HOURS },
  '7d': { step: 3 * HOUR, rows: HALF_HOURS },
  '30d': { step: DAY, rows: DAYS },
};

export async function readSparklines(
  services: Services,
  { siteId, timezone }: SiteInZone,
  period: Period,
): Promise<Sparklines> {
  await settleRollUps(services, siteId);
  const range = periodRange(period, localDate(services.clock.now(), timezone));
  const span = getRangeSpan(range, timezone);
  const { step, rows } = SCALES[period];

  const appliances = await services.database.query<{
    id: string;
    means: Record<number, number> | null;
  }>(
    `SELECT id, (
       SELECT json_object_agg(place, mean) FROM (
         SELECT place, round(10 * sum(temp_sum) / sum(temp_ms)) / 10 AS mean
         FROM (${rows}) steps WHERE temp_ms > 0 GROUP BY place) means
     ) AS means FROM appliances WHERE site_id = $siteId AND deleted_at IS NULL`,
    { siteId, ...range, starts: span.from, ends: span.to, step },
  );
  const length = Math.round(lengthOf(span) / step);
  return {
    ...chartSteps(span, step),
    appliances: appliances.map(({ id, means }) => ({
      id,
      tempC: Array.from({ length }, (_, place) => means?.[place] ?? null),
    })),
  };
}
