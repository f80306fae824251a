import { z } from 'zod';

import { PERIODS } from '../time';
import { applianceSchema } from './appliances';
import { date, id, measure, pence, time } from './fields';

export const periodQuerySchema = z.object({
  period: z.enum(PERIODS, `The period must be one of ${PERIODS.join(', ')}.`).default('yesterday'),
});

const spendSchema = z.object({ kwh: z.number(), costPence: pence });

const coverage = z.number().min(0).max(1).describe('The share of the period that has power data');
const changePct = measure.describe('Energy against the period before; null unless like for like');

export const applianceUsageSchema = applianceSchema
  .pick({ id: true, name: true, type: true, minC: true, maxC: true })
  .extend({
    kwh: measure.describe('Null with no power data'),
    costPence: pence,
    doorOpenings: z.int().nullable(),
    avgTempC: measure,
    compressorDutyPct: measure,
    hasPlug: z.boolean(),
    estimated: z.boolean(),
    coverage,
    changePct,
    yearlyCostPence: pence,
  });
export type ApplianceUsage = z.infer<typeof applianceUsageSchema>;

export const siteUsageSchema = spendSchema.extend({
  period: z.enum(PERIODS),
  from: date,
  to: date,
  standingChargePence: pence,
  estimated: z.boolean(),
  coverage,
  changePct,
  yearlyCostPence: pence,
  days: z.array(spendSchema.extend({ date })),
  today: spendSchema,
  removedAppliances: spendSchema.nullable(),
  appliances: z.array(applianceUsageSchema).describe('Dearest first'),
});
export type SiteUsage = z.infer<typeof siteUsageSchema>;

/** Equal steps from `from`. A step with no data is null, so that a gap draws as a gap. */
const stepsSchema = z.object({ from: time, to: time, stepSeconds: z.int() });
const traceSchema = z.object({
  min: z.array(measure),
  mean: z.array(measure),
  max: z.array(measure),
});
export type Trace = z.infer<typeof traceSchema>;

export const seriesSchema = stepsSchema.extend({
  tempC: traceSchema,
  watts: traceSchema,
  compressorDutyPct: measure,
});
export type Series = z.infer<typeof seriesSchema>;

export const sparklinesSchema = stepsSchema.extend({
  appliances: z.array(z.object({ id, tempC: z.array(measure) })),
});
export type Sparklines = z.infer<typeof sparklinesSchema>;
