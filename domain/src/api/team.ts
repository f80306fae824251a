import { z } from 'zod';

import { ROLES } from '../access';
import { id } from './fields';

export const membershipSchema = z.object({
  id,
  orgId: id,
  userId: id.nullable(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active']),
});
export type Membership = z.infer<typeof membershipSchema>;
