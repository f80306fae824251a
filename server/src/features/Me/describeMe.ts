import type { Me } from '@pennyfrost/domain/api';

import type { Person } from '~server/common/guards';
import type { Services } from '~server/common/services';
import { presentOrganisation } from '~server/features/Organisations';
import { presentSite } from '~server/features/Sites';

export async function describeMe(
  { database, push }: Services,
  { userId, email }: Person,
): Promise<Me> {
  const { Membership, Organisation, Site } = database.models;
  // The app opens on the first, so one's own business leads and a new invitation comes last.
  const memberships = await Membership.findAll({
    where: { userId },
    order: [database.sequelize.literal("role <> 'owner'"), 'createdAt', 'id'],
  });
  const orgIds = memberships.map(({ orgId }) => orgId);
  const organisations = await Organisation.findAll({ where: { id: orgIds } });
  const sites = await Site.findAll({ where: { orgId: orgIds }, order: ['createdAt', 'name'] });

  return {
    user: { id: userId, email },
    memberships: memberships.flatMap(({ id, role, orgId }) =>
      organisations
        .filter((organisation) => organisation.id === orgId)
        .map((organisation) => ({
          id,
          role,
          organisation: presentOrganisation(organisation),
          sites: sites.filter((site) => site.orgId === orgId).map(presentSite),
        })),
    ),
    pushAvailable: push !== null,
  };
}
