import { z } from 'zod';

import { ALERT_KINDS, ALERT_STATES, CLEARINGS, SEVERITIES } from '../alerts';
import { date, id, time } from './fields';

export const alertSchema = z.object({
  id,
  applianceId: id,
  applianceName: z.string(),
  kind: z.enum(ALERT_KINDS),
  severity: z.enum(SEVERITIES),
  state: z.enum(ALERT_STATES),
  title: z.string().describe('A short headline that names the appliance'),
  message: z.string().describe('The appliance, the figure and the duration'),
  advice: z.string().describe('What to check, most likely cause first'),
  startedAt: time.describe('When the problem began, by the readings'),
  openedAt: time,
  clearedAt: time.nullable(),
  clearedAs: z.enum(CLEARINGS).nullable(),
  lastNotifiedDate: date.nullable(),
  doorStage: z.int().min(0).max(3),
  needsReview: z.boolean(),
  acknowledgement: z.object({ by: z.string().nullable(), at: time, note: z.string() }).nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = z.object({
  alerts: z.array(alertSchema),
  nextCursor: z.string().nullable(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

export const alertSummarySchema = alertSchema.pick({
  applianceId: true,
  kind: true,
  severity: true,
  title: true,
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

export const snoozeSchema = z.object({
  snoozeUntil: time.nullable(),
  snoozedBy: z.string().nullable(),
});
export type Snooze = z.infer<typeof snoozeSchema>;

export const testAlertSchema = z.object({ pushes: z.int(), mails: z.int() });
export type TestAlert = z.infer<typeof testAlertSchema>;

export const siteStatusSchema = snoozeSchema.extend({
  openAlerts: z.int(),
  worstAlert: alertSummarySchema.nullable(),
  needsReview: z.int(),
  firstToReview: alertSummarySchema.nullable(),
  silentSince: time.nullable().describe('Set while no sensor at the site is being heard'),
  notRestarted: z
    .array(z.object({ id, name: z.string() }))
    .describe('Appliances that are still off or silent after the rest of the site came back'),
  lastCheckedAt: time.nullable(),
  checksOverdue: z.boolean(),
});
export type SiteStatus = z.infer<typeof siteStatusSchema>;
