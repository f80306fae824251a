import type { Membership } from '@pennyfrost/domain/api';

import type { MembershipRow } from '~server/common/database';

export function presentMembership(row: MembershipRow): Membership {
  const { id, orgId, userId, email, role, status, expiresAt } = row;
  return { id, orgId, userId, email, role, status, expiresAt: expiresAt?.toISOString() ?? null };
}
