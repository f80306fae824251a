import type { NewOrganisation } from '@pennyfrost/domain/api';
import type { OrganisationForm } from '@pennyfrost/domain/schemas';

import type { Person } from '~server/common/guards';
import type { Services } from '~server/common/services';
import { createSite } from '~server/features/Sites';

import { presentOrganisation } from './presentOrganisation';

export function createOrganisation(
  services: Services,
  { userId, email }: Person,
  { name, siteName, timezone }: OrganisationForm,
): Promise<NewOrganisation> {
  const { database, clock } = services;
  const { Membership, Organisation } = database.models;
  const createdAt = new Date(clock.now());

  return database.transaction(async (transaction) => {
    const organisation = await Organisation.create({ name, createdAt }, { transaction });
    const orgId = organisation.id;
    await Membership.create(
      { orgId, userId, email, role: 'owner', status: 'active', createdAt },
      { transaction },
    );
    const site = await createSite(services, orgId, { name: siteName, timezone }, transaction);
    return { organisation: presentOrganisation(organisation), site };
  });
}
