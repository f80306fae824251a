import { z } from 'zod';

import { SENSOR_KINDS } from '../readings';
import { measure, time } from './fields';

export const readingSchema = z.object({
  sensorId: z.string(),
  ts: time,
  kind: z.enum(SENSOR_KINDS),
  tempC: measure,
  doorOpen: z.boolean().nullable(),
  watts: measure,
  volts: measure,
  kwhTotal: measure,
  relayOn: z.boolean().nullable(),
  batteryPct: z.int().nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export const feedReceiptSchema = z.object({
  accepted: z.int(),
  duplicates: z.int(),
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type FeedReceipt = z.infer<typeof feedReceiptSchema>;
