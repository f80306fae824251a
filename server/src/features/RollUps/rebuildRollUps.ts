import type { Transaction } from 'sequelize';

import type { Span } from '@pennyfrost/domain/time';

import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { markReadingsChanged } from '~server/features/Readings';

import { rollUpLock } from './rollUpSites';
import { saveDays } from './saveRollUps';

/** Divides a site's history into days again, after a change of timezone. */
export async function rebuildRollUps(services: Services, siteId: string, transaction: Transaction) {
  const { database } = services;
  await database.lock(rollUpLock(siteId), transaction);
  const histories = await database.query<Span & { id: string; timezone: string }>(
    `WITH forgotten AS (
       DELETE FROM daily_usage USING appliances WHERE id = appliance_id AND site_id = $siteId
     )
     SELECT appliances.id, timezone,
       ${epochOf('min(starts_at)')} AS "from", ${epochOf('max(starts_at)')} + 1 AS "to"
     FROM sites JOIN appliances ON site_id = sites.id JOIN half_hours ON appliance_id = appliances.id
     WHERE sites.id = $siteId GROUP BY appliances.id, timezone`,
    { siteId },
    transaction,
  );
  for (const history of histories) {
    await saveDays(services, [{ wiring: history, span: history }], transaction);
  }

  // A few zones start their half hours at a quarter past.
  const sensors = await database.models.Sensor.findAll({ where: { siteId }, transaction });
  await markReadingsChanged(
    services,
    sensors.map(({ key }) => key),
    transaction,
  );
}
