import { z } from 'zod';

import { siteStatusSchema } from './alerts';
import { id, pence } from './fields';
import { siteUsageSchema } from './usage';

export const findingSchema = z.object({
  applianceId: id,
  kind: z.enum(['hungrier', 'never_stops', 'too_cold']),
  title: z.string(),
  evidence: z.string(),
  advice: z.string(),
  yearlyKwh: z.number(),
  yearlyCostPence: pence,
  isEstimate: z.boolean().describe("True where a rule of thumb stands in for the unit's own data"),
});
export type Finding = z.infer<typeof findingSchema>;

export const savingsSchema = z.object({
  findings: z.array(findingSchema).describe('At most three, dearest first'),
  compared: z.int().describe('How many appliances have enough history to be compared'),
  appliances: z.int(),
});
export type Savings = z.infer<typeof savingsSchema>;

export const siteGlanceSchema = z.object({
  id,
  name: z.string(),
  ...siteStatusSchema.pick({ openAlerts: true, worstAlert: true, needsReview: true }).shape,
  ...siteUsageSchema.pick({ kwh: true, costPence: true, coverage: true, changePct: true }).shape,
});
export type SiteGlance = z.infer<typeof siteGlanceSchema>;

export const overviewSchema = z.object({
  sites: z.array(siteGlanceSchema).describe('Worst first'),
});
export type Overview = z.infer<typeof overviewSchema>;
