import { z } from 'zod';

import type { FeedReceipt } from '@pennyfrost/domain/api';
import { usableValues } from '@pennyfrost/domain/readings';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';

import { incomingReadingSchema, type IncomingReading } from './incomingReading';
import type { ReadingRow } from './insertReadings';
import { registerSensors } from './registerSensors';
import { keptFrom } from './retention';
import { storeReadings } from './storeReadings';
import { timeFault } from './timeFault';

export const MAX_BATCH = 5000;

const compiledReadingSchema = z.compile(incomingReadingSchema, { strict: true });

const LINKED_ELSEWHERE = "sensorId is linked to an appliance at another site: use that site's key";

export const explain = ({ issues }: z.ZodError) =>
  issues.map(({ path, message }) => [...path, message].join(' ')).join('; ');

/** The one way in for readings. Each is judged alone, so a bad one costs its neighbours nothing. */
export async function acceptReadings(
  services: Services,
  feed: Feed,
  candidates: unknown[],
): Promise<FeedReceipt> {
  const now = services.clock.now();
  const oldest = keptFrom(services);
  const valid = new Map<number, IncomingReading>();
  const rejected: FeedReceipt['rejected'] = [];
  candidates.forEach((candidate, index) => {
    const { data, error } = compiledReadingSchema.safeParse(candidate);
    const reason = error ? explain(error) : timeFault(data.ts, now, oldest);
    if (reason) rejected.push({ index, reason });
    else if (data) valid.set(index, data);
  });

  const keyOf = await registerSensors(services, feed, [...valid.values()]);
  const rows: ReadingRow[] = [];
  valid.forEach((reading, index) => {
    const sensorKey = keyOf(reading);
    if (sensorKey === undefined) rejected.push({ index, reason: LINKED_ELSEWHERE });
    else rows.push({ sensorKey, ts: reading.ts, values: usableValues(reading.kind, reading) });
  });

  const accepted = await storeReadings(services, rows);
  rejected.sort((a, b) => a.index - b.index);
  return { accepted, duplicates: rows.length - accepted, rejected };
}
