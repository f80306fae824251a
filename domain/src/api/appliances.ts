import { z } from 'zod';

import { APPLIANCE_TYPES } from '../appliances';
import { id, time } from './fields';

export const pauseSchema = z.object({ reason: z.string(), startsAt: time, endsAt: time });
export type Pause = z.infer<typeof pauseSchema>;

export const applianceSchema = z.object({
  id,
  siteId: id,
  name: z.string(),
  type: z.enum(APPLIANCE_TYPES),
  minC: z.number(),
  maxC: z.number(),
  tempSensorId: z.string().nullable(),
  doorSensorId: z.string().nullable(),
  plugSensorId: z.string().nullable(),
  pause: pauseSchema.nullable().describe('The pause in force, if any'),
  createdAt: time,
});
export type Appliance = z.infer<typeof applianceSchema>;

export const applianceListSchema = z.object({ appliances: z.array(applianceSchema) });
export type ApplianceList = z.infer<typeof applianceListSchema>;
