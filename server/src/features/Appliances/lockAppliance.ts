import type { Transaction } from 'sequelize';

import type { ApplianceRow } from '~server/common/database';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';

/** Makes changes to one appliance take turns, so that none lands on it after it is deleted. */
export const lockAppliance = (
  { database }: Services,
  id: string,
  transaction: Transaction,
): Promise<ApplianceRow> =>
  database.models.Appliance.findOne({
    where: { id, deletedAt: null },
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: notFound(),
  });
