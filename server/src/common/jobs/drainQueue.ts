import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@pennyfrost/domain/time';

import type { Services } from '../services';
import type { QueueJob } from './job';

const REST_AFTER_FAILURE = 2 * SECOND;

export async function drainQueue(services: Services, job: QueueJob, signal: AbortSignal) {
  // Stopping cuts a rest short, which is the only way that this rejects.
  const rest = (span: number) => sleep(span, null, { signal }).catch(() => null);
  while (!signal.aborted) {
    try {
      const [worked] = await Promise.all([
        job.run(services, services.clock.now()),
        rest(job.leastMs ?? 0),
      ]);
      if (!worked) await rest(job.restMs);
    } catch (error) {
      services.log.error({ err: error, job: job.name }, 'Job failed');
      await rest(REST_AFTER_FAILURE);
    }
  }
  await job.finish?.(services);
}
