import { isQueue, isScheduled, nextRunAfter, type Job } from '~server/common/jobs';
import type { Clock, Services } from '~server/common/services';

export interface ManualClock extends Clock {
  /** Moves the time without running anything, as if the server had been off. */
  jumpTo(time: number): void;
}

export function createManualClock(startAt: number): ManualClock {
  let now = startAt;
  return {
    now: () => now,
    jumpTo(time) {
      now = time;
    },
  };
}

/** Gives a function that moves the clock forward, stopping to run each job as it falls due. */
export function createTimeTravel(services: Services, clock: ManualClock, jobs: Job[]) {
  const scheduled = jobs.filter(isScheduled);
  const queues = jobs.filter(isQueue);
  const dueTimesSql = `SELECT ${queues.map((job) => `(${job.dueAtSql}) AS "${job.name}"`).join()}`;

  /** Empties every queue of what is due, and says when the next work will be. */
  async function drainQueues(): Promise<number> {
    for (;;) {
      const [dueTimes] = await services.database.query<Record<string, Date | null>>(dueTimesSql);
      const dueAt = (job: Job) => Number(dueTimes?.[job.name] ?? Infinity);
      let worked = false;
      for (const job of queues) {
        if (dueAt(job) <= clock.now() && (await job.run(services, clock.now()))) worked = true;
      }
      if (!worked) return Math.min(...queues.map(dueAt).filter((time) => time > clock.now()));
    }
  }

  async function travel(to: number): Promise<void> {
    let queueDueAt = await drainQueues();
    while (clock.now() < to) {
      const ticks = scheduled.map((job) => nextRunAfter(job, clock.now()));
      const stop = Math.min(to, queueDueAt, ...ticks);
      clock.jumpTo(stop);
      let worked = false;
      for (const job of scheduled.filter((_, at) => ticks[at] === stop)) {
        if (await job.run(services, stop)) worked = true;
      }
      if (worked || stop === queueDueAt) queueDueAt = await drainQueues();
    }
  }

  let journey: Promise<unknown> = Promise.resolve();
  return (to: number): Promise<void> => {
    // Callers take turns, and one's failure is not the next one's.
    const leg = journey.then(() => travel(to));
    journey = Promise.allSettled([leg]);
    return leg;
  };
}
