import { z } from 'zod';

import { SENSOR_KINDS } from '../readings';
import { id } from './fields';
import { readingSchema } from './readings';

export const sensorSchema = z.object({
  key: z.int(),
  sensorId: z.string(),
  kind: z.enum(SENSOR_KINDS),
  applianceId: id.nullable(),
  applianceName: z.string().nullable(),
  intervalSeconds: z.int().nullable(),
  inverted: z.boolean(),
  latest: readingSchema.nullable(),
});
export type Sensor = z.infer<typeof sensorSchema>;

export const sensorListSchema = z.object({ sensors: z.array(sensorSchema) });
export type SensorList = z.infer<typeof sensorListSchema>;
