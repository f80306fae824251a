import moment from 'moment-timezone';

import type { Services } from '~server/common/services';

import { partitionName } from './partitions';

/** Readings from before this time are not kept. It is always the start of a UTC month. */
export function keptFrom({ options, clock }: Services): number {
  const months = options.readingRetentionMonths;
  return months ? moment.utc(clock.now()).startOf('month').subtract(months, 'months').valueOf() : 0;
}

/** Drops the months that are past the operator's limit, once nothing in them awaits a roll-up. */
export async function dropExpiredReadings(services: Services): Promise<void> {
  const { database } = services;
  const limit = keptFrom(services);
  if (limit === 0) return;

  await database.transaction(async (transaction) => {
    await database.lock('partitions', transaction);
    const expired = await database.query<{ name: string }>(
      `SELECT relname AS name FROM pg_inherits JOIN pg_class ON oid = inhrelid
       WHERE inhparent = 'readings'::regclass AND relname < $oldestKept
         AND NOT EXISTS (SELECT FROM unrolled_spans WHERE from_ts < $limit)`,
      { oldestKept: partitionName(limit), limit: new Date(limit) },
      transaction,
    );
    if (expired.length === 0) return;
    await database.query(
      'INSERT INTO reading_expiries VALUES ($limit)',
      { limit: new Date(limit) },
      transaction,
    );
    // The feed queues behind this lock, so it gives up soon and tries again on the next run.
    await database.sequelize.query(
      `SET LOCAL lock_timeout = '1s'; DROP TABLE ${expired.map(({ name }) => name).join()}`,
      { transaction },
    );
  });
}
