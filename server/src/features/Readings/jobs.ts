import { HOUR } from '@pennyfrost/domain/time';

import type { Job } from '~server/common/jobs';

import { ensurePartitions } from './partitions';
import { dropExpiredReadings } from './retention';

export const readingJobs: Job[] = [
  {
    name: 'tend-partitions',
    everyMs: 6 * HOUR,
    async run(services, now) {
      // Spares the first readings of each month the wait for their table.
      await ensurePartitions(services, [{ ts: now + 12 * HOUR }]);
      await dropExpiredReadings(services);
      return false;
    },
  },
];
