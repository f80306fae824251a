import type { Transaction } from 'sequelize';

import type { Services } from '~server/common/services';

import { announceAlerts, readDueAlerts } from './announceAlerts';
import { announceOutages, surveySilence } from './outages';

/** Whoever changes a site's alerts, or what the team has been told of them, holds this first. */
export const lockAlerts = ({ database }: Services, siteIds: string[], transaction: Transaction) =>
  database.lock(
    siteIds.map((id) => `alerts of ${id}`),
    transaction,
  );

/** Queues whatever these sites' teams are now owed. `silentSiteIds` have an outage notice due. */
export async function announce(
  services: Services,
  siteIds: string[],
  transaction: Transaction,
  silentSiteIds: string[] = [],
): Promise<void> {
  if (siteIds.length === 0) return;
  const due = await readDueAlerts(services, siteIds, transaction);
  const suspects = [
    ...silentSiteIds,
    ...due.flatMap(({ fromSilence, siteId }) => (fromSilence ? siteId : [])),
  ];
  const silences = await surveySilence(services, suspects, transaction);
  await announceOutages(services, silences, transaction);
  await announceAlerts(
    services,
    due.filter(({ isSnoozed }) => !isSnoozed),
    silences,
    transaction,
  );
}
