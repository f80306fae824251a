import type { Team } from '@pennyfrost/domain/api';

import type { Services } from '~server/common/services';

import { presentMembership } from './presentMembership';

export async function listTeam({ database, clock, push }: Services, orgId: string): Promise<Team> {
  const rows = await database.models.Membership.findAll({
    where: { orgId },
    order: ['role', 'email'],
  });
  const counts = await database.query<{ id: string; devices: number }>(
    `SELECT memberships.id, count(*)::int AS devices
     FROM memberships JOIN devices USING (user_id) WHERE org_id = $orgId GROUP BY memberships.id`,
    { orgId },
  );
  const reachable = new Map(push ? counts.map(({ id, devices }) => [id, devices]) : []);

  return {
    members: rows.map((row) => ({
      ...presentMembership(row),
      expired: row.expiresAt !== null && Number(row.expiresAt) <= clock.now(),
      pushDevices: reachable.get(row.id) ?? 0,
    })),
  };
}
