import { siteSchema, type NewOrganisation } from '@pennyfrost/domain/api';
import type { OrganisationForm } from '@pennyfrost/domain/schemas';
import { DEFAULT_TIMEZONE } from '@pennyfrost/domain/time';

import type { Person } from '~server/common/guards';
import type { Services } from '~server/common/services';

import { presentOrganisation } from './presentOrganisation';

export function createOrganisation(
  { database, clock }: Services,
  { userId, email }: Person,
  { name, siteName, timezone }: OrganisationForm,
): Promise<NewOrganisation> {
  const { Membership, Organisation, Site } = database.models;
  const createdAt = new Date(clock.now());

  return database.transaction(async (transaction) => {
    const organisation = await Organisation.create({ name, createdAt }, { transaction });
    const orgId = organisation.id;
    await Membership.create(
      { orgId, userId, email, role: 'owner', status: 'active', createdAt },
      { transaction },
    );
    const site = await Site.create(
      { orgId, name: siteName, timezone: timezone ?? DEFAULT_TIMEZONE, createdAt },
      { transaction },
    );
    return { organisation: presentOrganisation(organisation), site: siteSchema.parse(site) };
  });
}
