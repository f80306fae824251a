import type { Services } from '../services';
import { drainQueue } from './drainQueue';
import { isQueue, isScheduled, type Job } from './job';
import { runSchedule } from './runSchedule';

/** Runs jobs by the real clock. The function that it gives stops them, letting each one finish. */
export async function startJobs(services: Services, jobs: Job[], databaseUrl: string) {
  const stopping = new AbortController();
  const schedule = await runSchedule(services, jobs.filter(isScheduled), databaseUrl);
  const queues = jobs.filter(isQueue).map((job) => drainQueue(services, job, stopping.signal));

  return async (): Promise<void> => {
    stopping.abort();
    await Promise.all([schedule.stop(), ...queues]);
  };
}
