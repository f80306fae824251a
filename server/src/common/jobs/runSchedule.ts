import { Logger, parseCronItems, run, type AddJobFunction, type TaskList } from 'graphile-worker';

import type { Services } from '../services';
import { nextRunAfter, type ScheduledJob } from './job';

const BOOK_ALL = 'book-all';

/** Each job books its next run before it starts, under a key that leaves one booking in all. */
export async function runSchedule(services: Services, jobs: ScheduledJob[], databaseUrl: string) {
  const { clock, log } = services;

  const book = (addJob: AddJobFunction, job: ScheduledJob) => {
    const runAt = nextRunAfter(job, clock.now());
    const jobKey = `${job.name}@${runAt}`;
    return addJob(job.name, { runAt }, { runAt: new Date(runAt), jobKey, maxAttempts: 5 });
  };
  const bookAll = async (addJob: AddJobFunction) => {
    for (const job of jobs) await book(addJob, job);
  };

  const taskList: TaskList = { [BOOK_ALL]: (_payload, { addJob }) => bookAll(addJob) };
  for (const job of jobs) {
    taskList[job.name] = async (_payload, { addJob }) => {
      await book(addJob, job);
      const startedAt = clock.now();
      await job.run(services, startedAt);
      log.info({ job: job.name, ms: clock.now() - startedAt });
    };
  }

  const runner = await run({
    connectionString: databaseUrl,
    concurrency: 3,
    maxPoolSize: 4,
    pollInterval: 1000,
    noHandleSignals: true,
    taskList,
    // A server killed just as it takes a job never books the next, so this mends the chain.
    parsedCronItems: parseCronItems([{ task: BOOK_ALL, match: '* * * * *' }]),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error({ job: 'schedule' }, message);
    }),
  });
  await bookAll(runner.addJob);
  return runner;
}
