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

export const tariffListSchema = z.object({
  tariffs: z.array(tariffSchema).describe('Oldest first'),
});
export type TariffList = z.infer<typeof tariffListSchema>;

export const feedKeySchema = z.object({ id, name: z.string(), createdAt: time });
export type FeedKey = z.infer<typeof feedKeySchema>;

export const feedKeyListSchema = z.object({ feedKeys: z.array(feedKeySchema) });
export type FeedKeyList = z.infer<typeof feedKeyListSchema>;

export const newFeedKeySchema = feedKeySchema.extend({
  key: z.string().describe('Given only this once'),
});
export type NewFeedKey = z.infer<typeof newFeedKeySchema>;
