import type { Transaction } from 'sequelize';

import type { Site } from '@pennyfrost/domain/api';
import type { SiteForm } from '@pennyfrost/domain/schemas';
import { DEFAULT_TIMEZONE } from '@pennyfrost/domain/time';

import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';
import { rebuildRollUps } from '~server/features/RollUps';

export const presentSite = ({ id, orgId, name, timezone }: Site): Site => ({
  id,
  orgId,
  name,
  timezone,
});

export async function createSite(
  { database, clock }: Services,
  orgId: string,
  { name, timezone }: SiteForm,
  transaction?: Transaction,
): Promise<Site> {
  const site = await database.models.Site.create(
    { orgId, name, timezone: timezone ?? DEFAULT_TIMEZONE, createdAt: new Date(clock.now()) },
    { transaction },
  );
  return presentSite(site);
}

/** A timezone that is left out stays as it was. A new one moves every past midnight too. */
export const updateSite = (services: Services, siteId: string, form: SiteForm): Promise<Site> =>
  services.database.transaction(async (transaction) => {
    const site = await services.database.models.Site.findByPk(siteId, {
      transaction,
      lock: transaction.LOCK.NO_KEY_UPDATE,
      rejectOnEmpty: notFound(),
    });
    const timezone = form.timezone ?? site.timezone;
    const hasMoved = timezone !== site.timezone;
    await site.update({ name: form.name, timezone }, { transaction });
    if (hasMoved) await rebuildRollUps(services, siteId, transaction);
    return presentSite(site);
  });
