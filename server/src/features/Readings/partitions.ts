import moment from 'moment-timezone';

import { DAY } from '@pennyfrost/domain/time';

import { perServer, type Services } from '~server/common/services';

const daysWithPartition = perServer(() => new Set<number>());

export const partitionName = (time: number) => `readings_${moment.utc(time).format('YYYY_MM')}`;

/** Made apart and then attached, since attaching does not block readers or other writers. */
async function createMonth({ database }: Services, time: number): Promise<void> {
  const month = moment.utc(time).startOf('month');
  const table = partitionName(time);
  const [from, to] = [month.toISOString(), month.add(1, 'month').toISOString()];

  await database.transaction(async (transaction) => {
    await database.lock('partitions', transaction);
    const [existing] = await database.query(
      'SELECT 1 FROM pg_tables WHERE schemaname = current_schema() AND tablename = $table',
      { table },
      transaction,
    );
    if (existing) return;
    await database.sequelize.query(
      `CREATE TABLE ${table} (LIKE readings INCLUDING ALL);
       ALTER TABLE readings ATTACH PARTITION ${table} FOR VALUES FROM ('${from}') TO ('${to}')`,
      { transaction },
    );
  });
}

/** Readings live in one table per UTC month, named `readings_YYYY_MM` and made on first use. */
export async function ensurePartitions(services: Services, readings: { ts: number }[]) {
  const ready = daysWithPartition(services);
  for (const { ts } of readings) {
    const day = Math.floor(ts / DAY);
    if (ready.has(day)) continue;
    await createMonth(services, ts);
    ready.add(day);
  }
}
