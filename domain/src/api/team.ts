import { z } from 'zod';

import { ROLES } from '../access';
import { id, time } from './fields';

export const membershipSchema = z.object({
  id,
  orgId: id,
  userId: id.nullable(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active']),
  expiresAt: time.nullable().describe('When an invitation lapses; null once it is taken up'),
});
export type Membership = z.infer<typeof membershipSchema>;

export const teamSchema = z.object({
  members: z.array(
    membershipSchema.extend({
      expired: z.boolean(),
      pushDevices: z.int().describe('How many devices a push would reach'),
    }),
  ),
});
export type Team = z.infer<typeof teamSchema>;
export type TeamMember = Team['members'][number];
