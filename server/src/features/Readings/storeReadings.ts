import { batched } from '~server/common/batched';
import { perServer, type Services } from '~server/common/services';

import { insertReadings, type ReadingRow } from './insertReadings';
import { ensurePartitions } from './partitions';

const SMALL_POST = 50;

/** Small posts share statements. Large ones queue apart, so a backlog never delays live data. */
const lanes = perServer((services) => {
  const insert = (posts: ReadingRow[][]) => insertReadings(services, posts);
  return {
    small: batched(insert, { concurrency: 1, size: 200 }),
    large: batched(insert, { concurrency: 2, size: 4 }),
  };
});

/** Resolves after the commit, with how many of the readings were new. */
export async function storeReadings(services: Services, rows: ReadingRow[]): Promise<number> {
  if (rows.length === 0) return 0;
  await ensurePartitions(services, rows);
  return lanes(services)[rows.length <= SMALL_POST ? 'small' : 'large'](rows);
}
