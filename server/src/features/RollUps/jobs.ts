import { eachLimit } from 'async';

import { inBatches } from '@pennyfrost/domain/lists';
import { MINUTE, SECOND } from '@pennyfrost/domain/time';

import type { Job } from '~server/common/jobs';
import { perServer, type Services } from '~server/common/services';

import { rollUpSites } from './rollUpSites';

/** Live readings gather for this long, since ten cost little more to roll up than one. */
const GATHER_FOR = MINUTE;
const SENSORS_AT_ONCE = 300;

export const rollUpJobs: Job[] = [
  {
    name: 'roll-up',
    dueAtSql: 'SELECT min(due_at) FROM unrolled_spans',
    restMs: GATHER_FOR,
    async run(services, now) {
      const { database } = services;
      const sites = await database.query<{ id: string | null; sensors: number }>(
        `SELECT site_id AS id, count(*)::int AS sensors
         FROM (SELECT DISTINCT sensor_key FROM unrolled_spans WHERE due_at <= $now) due
         LEFT JOIN sensors ON key = sensor_key GROUP BY site_id`,
        { now: new Date(now) },
      );
      if (sites.some(({ id }) => id === null)) {
        await database.query(
          'DELETE FROM unrolled_spans WHERE NOT EXISTS (SELECT FROM sensors WHERE key = sensor_key)',
        );
      }
      const batches = inBatches(sites, SENSORS_AT_ONCE, ({ sensors }) => sensors);
      await eachLimit(batches, 2, async (batch) => {
        await rollUpSites(
          services,
          batch.flatMap(({ id }) => id ?? []),
        );
      });
      return false;
    },
  },
];

const settling = perServer(() => new Map<string, Promise<void>>());

/** Call before reading a site's roll-ups: only its last few minutes can then be missing from them. */
export async function settleRollUps(services: Services, siteId: string): Promise<void> {
  const underWay = settling(services);
  // Readers queue here rather than on the lock, where each would hold a connection.
  while (underWay.has(siteId)) await underWay.get(siteId);

  const [late] = await services.database.query(
    `SELECT FROM sensors WHERE site_id = $siteId
       AND (SELECT min(from_ts) FROM unrolled_spans WHERE sensor_key = key) < $recently
     LIMIT 1`,
    { siteId, recently: new Date(services.clock.now() - 2 * GATHER_FOR - 30 * SECOND) },
  );
  if (!late) return;
  const rolling =
    underWay.get(siteId) ?? rollUpSites(services, [siteId]).finally(() => underWay.delete(siteId));
  underWay.set(siteId, rolling);
  await rolling;
}
