import { MINUTE } from '@pennyfrost/domain/time';

import type { StandIn } from '~test/standIn';

import type { Feed } from '../client';
import type { SentReading } from '../kitchen';

export const USUAL_BATCH = 5 * MINUTE;

export interface Playing {
  /** Readings wait for each whole multiple of this. With 0, each is posted at its own time. */
  batch?: number;
  stopped?: AbortSignal;
}

/** Posts readings, which come oldest first, as the clock reaches them, with every job running. */
export async function playReadings(
  standIn: StandIn,
  feed: Feed,
  readings: SentReading[],
  { batch = USUAL_BATCH, stopped }: Playing = {},
): Promise<void> {
  const batchOf = ({ ts }: SentReading) => Math.ceil(Date.parse(ts) / (batch || 1));
  let first = 0;
  for (const [at, reading] of readings.entries()) {
    const next = readings[at + 1];
    if (next && batchOf(next) === batchOf(reading)) continue;
    stopped?.throwIfAborted();
    // Posted an instant early, so that a check due at that very time sees them.
    await standIn.advanceTo(Date.parse(reading.ts) - 1);
    await feed(readings.slice(first, at + 1));
    first = at + 1;
  }
  await standIn.advance(1);
}
