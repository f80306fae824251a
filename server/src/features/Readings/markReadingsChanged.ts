import type { Transaction } from 'sequelize';

import type { Services } from '~server/common/services';

/** Has these sensors' whole history rolled up again, after a change to how it is read. */
export async function markReadingsChanged(
  { database, clock }: Services,
  sensorKeys: number[],
  transaction: Transaction,
): Promise<void> {
  await database.query(
    `INSERT INTO unrolled_spans (from_ts, to_ts, due_at, sensor_key)
     SELECT first, greatest(last, $now), $now, key
     FROM unnest($sensorKeys::int[]) key,
       LATERAL (SELECT min(ts) AS first, max(ts) AS last FROM readings WHERE sensor_key = key) span
     WHERE first IS NOT NULL`,
    { sensorKeys, now: new Date(clock.now()) },
    transaction,
  );
}
