import { z } from 'zod';

import { id, pence } from './fields';

export const findingSchema = z.object({
  applianceId: id,
  title: z.string(),
  evidence: z.string(),
  advice: z.string(),
  yearlyCostPence: pence,
  isEstimate: z.boolean(),
});
export type Finding = z.infer<typeof findingSchema>;
