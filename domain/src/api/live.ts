import { z } from 'zod';

import { alertSummarySchema } from './alerts';
import { applianceSchema } from './appliances';
import { measure, time } from './fields';

export const liveApplianceSchema = applianceSchema
  .pick({ id: true, name: true, type: true, minC: true, maxC: true })
  .extend({
    tempC: measure,
    watts: measure,
    volts: measure,
    doorOpen: z.boolean().nullable(),
    tempAt: time.nullable(),
    powerAt: time.nullable(),
    doorAt: time.nullable(),
    doorOpenSince: time.nullable(),
    linked: z.object({ temp: z.boolean(), door: z.boolean(), power: z.boolean() }),
    activity: z.enum(['resting', 'defrosting']).nullable(),
    pausedUntil: time.nullable(),
    worstAlert: alertSummarySchema.nullable(),
  });
export type LiveAppliance = z.infer<typeof liveApplianceSchema>;

export const liveSiteSchema = z.object({ appliances: z.array(liveApplianceSchema) });
export type LiveSite = z.infer<typeof liveSiteSchema>;
