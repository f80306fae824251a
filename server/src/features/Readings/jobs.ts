import { HOUR } from '@pennyfrost/domain/time';

import type { Job } from '~server/common/jobs';

import { ensurePartitions } from './partitions';

export const readingJobs: Job[] = [
  {
    // Spares the first readings of each month the wait for their table.
    name: 'prepare-partitions',
    everyMs: 6 * HOUR,
    async run(services, now) {
      await ensurePartitions(services, [{ ts: now + 12 * HOUR }]);
      return false;
    },
  },
];
