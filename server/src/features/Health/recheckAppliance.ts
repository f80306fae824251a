import type { Transaction } from 'sequelize';

import type { Services } from '~server/common/services';
import { lockAlerts } from '~server/features/Notifications';

import { checkAppliances } from './checkAppliances';

/** Judges an appliance's recent history afresh. Call it last in a transaction that changes it. */
export async function recheckAppliance(
  services: Services,
  applianceId: string,
  transaction: Transaction,
  { relearn = false } = {},
): Promise<void> {
  const { Alert, Appliance } = services.database.models;
  const appliance = await Appliance.findByPk(applianceId, { transaction, rejectOnEmpty: true });
  const { siteId, deletedAt } = appliance;
  if (!deletedAt) {
    return checkAppliances(
      services,
      [{ id: applianceId, siteId, doubt: { from: 0, relearn } }],
      transaction,
    );
  }
  await lockAlerts(services, [siteId], transaction);
  await Alert.destroy({ where: { applianceId }, transaction });
  await services.database.query(
    'DELETE FROM watches WHERE appliance_id = $applianceId',
    { applianceId },
    transaction,
  );
}
