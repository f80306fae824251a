import { MINUTE } from '@pennyfrost/domain/time';

import type { StandIn } from '~test/standIn';

import type { Feed } from '../client';
import type { SentReading } from '../kitchen';

export const USUAL_BATCH = 5 * MINUTE;

/** The simulated clock outruns autovacuum, and dead rows slow every poll of the queues. */
const READINGS_PER_VACUUM = 5000;

export interface Playing {
  /** The maximum time between posts, in milliseconds. With 0, each reading is posted at its own time. */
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
  const postedDoorStates = new Map<string, SentReading['doorOpen']>();
  let pending: SentReading[] = [];
  let lastPostAt = -Infinity;
  for (const [index, reading] of readings.entries()) {
    if ((index + 1) % READINGS_PER_VACUUM === 0) {
      await standIn.services.database.sequelize.query('VACUUM unjudged_spans, unrolled_spans');
    }
    pending.push(reading);
    const next = readings[index + 1];
    if (next?.ts === reading.ts) continue;
    // Delaying a close would make the server raise a door alert that the data does not contain.
    const closesDoor = pending.some(
      ({ sensorId, doorOpen }) => doorOpen === false && postedDoorStates.get(sensorId) !== false,
    );
    if (next && Date.parse(next.ts) - lastPostAt <= batch && !closesDoor) continue;

    stopped?.throwIfAborted();
    lastPostAt = Date.parse(reading.ts);
    // Posted 1 ms early, so that a check scheduled for the same time includes these readings.
    await standIn.advanceTo(lastPostAt - 1);
    await feed(pending);
    for (const { kind, sensorId, doorOpen } of pending) {
      if (kind === 'door') postedDoorStates.set(sensorId, doorOpen);
    }
    pending = [];
  }
  await standIn.advance(1);
}
