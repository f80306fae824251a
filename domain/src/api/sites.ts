import { z } from 'zod';

import { date, id, measure, time } from './fields';

export const siteSchema = z.object({ id, orgId: id, name: z.string(), timezone: z.string() });
export type Site = z.infer<typeof siteSchema>;

export const tariffSchema = z.object({
  siteId: id,
  unitRatePence: z.number(),
  standingChargePencePerDay: z.number(),
  vatPercent: z.number(),
  validFrom: date,
  nightRatePence: measure,
  nightStart: z.string().nullable().describe('HH:mm, on the hour or half hour'),
  nightEnd: z.string().nullable(),
  levyPence: measure.describe('Climate Change Levy per kWh, before VAT'),
});
export type Tariff = z.infer<typeof tariffSchema>;

export const feedKeySchema = z.object({ id, name: z.string(), createdAt: time });
export type FeedKey = z.infer<typeof feedKeySchema>;
