import type { Organisation, Site } from '@pennyfrost/domain/api';

import { createOrganisation, signIn, type Client, type WatchedServer } from '../client';
import { BUSINESS_NAME, LOGINS, SITES, type SitePlan } from './business';

export interface Business {
  organisation: Organisation;
  sites: Site[];
}

async function fitOut(owner: Client, site: Site, { tariff, units }: SitePlan): Promise<Site> {
  await owner.put(`/sites/${site.id}/tariff`, tariff);
  for (const { appliance } of units) await owner.post(`/sites/${site.id}/appliances`, appliance);
  return site;
}

/** Does what a new owner would, through the API. */
export async function setUpBusiness(server: WatchedServer, owner: Client): Promise<Business> {
  const [shop, kiosk] = SITES;
  const { organisation, site } = await createOrganisation(owner, BUSINESS_NAME, shop.name);
  const second = await owner.post<Site>(`/orgs/${organisation.id}/sites`, { name: kiosk.name });

  for (const role of ['admin', 'viewer'] as const) {
    await owner.post(`/orgs/${organisation.id}/members`, { email: LOGINS[role], role });
    await signIn(server, LOGINS[role]);
  }
  return {
    organisation,
    sites: [await fitOut(owner, site, shop), await fitOut(owner, second.data, kiosk)],
  };
}
