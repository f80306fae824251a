import { z } from 'zod';

import { SENSOR_KINDS } from '../readings';
import { FAMILIES, FEED_SOURCES, HAMPERABLE_CHECKS, LONGEST_SETTABLE_INTERVAL } from '../sensors';
import { SECOND } from '../time';
import { id, time } from './fields';
import { readingSchema } from './readings';

export const sensorSchema = z.object({
  key: z.int().describe('The id in PATCH /sensors/{id}'),
  sensorId: z.string(),
  kind: z.enum(SENSOR_KINDS),
  applianceId: id.nullable(),
  applianceName: z.string().nullable(),
  family: z.enum(FAMILIES).nullable().describe('Null for a sensor on POST /readings'),
  intervalSeconds: z.int().nullable().describe('The longest it is silent when all is well'),
  hamperedChecks: z.array(z.enum(HAMPERABLE_CHECKS)).describe('Checks it reports too rarely for'),
  inverted: z.boolean(),
  faulty: z.boolean().describe('Its newest value was an error code, and was thrown out'),
  latest: readingSchema.nullable().describe('Its newest values, merged over partial updates'),
});
export type Sensor = z.infer<typeof sensorSchema>;

export const sensorListSchema = z.object({ sensors: z.array(sensorSchema) });
export type SensorList = z.infer<typeof sensorListSchema>;

const INTERVAL_FAULT = 'The interval must be a whole number of seconds, from 10 seconds to 2 days.';

export const sensorChangeSchema = z.object({
  intervalSeconds: z
    .int(INTERVAL_FAULT)
    .min(10, INTERVAL_FAULT)
    .max(LONGEST_SETTABLE_INTERVAL / SECOND, INTERVAL_FAULT)
    .nullish()
    .describe("Null goes back to the family's usual interval"),
  inverted: z
    .boolean('Inverted must be true or false.')
    .optional()
    .describe('Swaps open and closed on a door contact, in its past readings too'),
});
export type SensorChange = z.infer<typeof sensorChangeSchema>;

export const feedProblemSchema = z.object({
  source: z.enum(FEED_SOURCES),
  sender: z.string().describe('The sensor ID or topic; empty where the message named none'),
  reason: z.string(),
  count: z.int(),
  lastAt: time,
});
export type FeedProblem = z.infer<typeof feedProblemSchema>;

export const feedProblemListSchema = z.object({ problems: z.array(feedProblemSchema) });
export type FeedProblemList = z.infer<typeof feedProblemListSchema>;
