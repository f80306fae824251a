import type { SiteUsage } from '@pennyfrost/domain/api';
import { siteUsage, usageDates } from '@pennyfrost/domain/energy';
import { localDate, periodRange, type Period } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';

import { readSiteEnergy, type SiteInZone } from './readSiteEnergy';

export async function readUsage(
  services: Services,
  site: SiteInZone,
  period: Period,
): Promise<SiteUsage> {
  const today = localDate(services.clock.now(), site.timezone);
  const dates = usageDates(period, today);
  const energy = await readSiteEnergy(services, site, dates, periodRange(period, today));
  return siteUsage(energy, period, today);
}
