import type { Services } from '../services';

interface Work {
  name: string;
  /** Says whether it did anything, since that may have left more to do. */
  run(services: Services, now: number): Promise<boolean>;
}

/** Runs on one server at each whole multiple of `everyMs` since the epoch. */
export interface ScheduledJob extends Work {
  everyMs: number;
}

/**
 * Drains a table of due work. Every server runs it, so each run locks the share that it takes,
 * and is called again for as long as it says that it found any.
 */
export interface QueueJob extends Work {
  /** Selects the earliest time at which work is due, or null. */
  dueAtSql: string;
  /** How long to rest once the queue is empty. */
  restMs: number;
  /** The least time from one run's start to the next, so that a trickle gathers into batches. */
  leastMs?: number;
  /** Waits for any work that its runs left under way. */
  finish?(services: Services): Promise<unknown>;
}

export type Job = ScheduledJob | QueueJob;

export const isScheduled = (job: Job): job is ScheduledJob => 'everyMs' in job;

export const isQueue = (job: Job): job is QueueJob => 'dueAtSql' in job;

export const nextRunAfter = ({ everyMs }: ScheduledJob, time: number): number =>
  (Math.floor(time / everyMs) + 1) * everyMs;
