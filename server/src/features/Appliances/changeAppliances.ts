import type { Transaction } from 'sequelize';

import type { Appliance } from '@pennyfrost/domain/api';
import { SENSOR_KINDS } from '@pennyfrost/domain/readings';
import type { ApplianceForm } from '@pennyfrost/domain/schemas';

import type { ApplianceRow } from '~server/common/database';
import type { Services } from '~server/common/services';
import { recheckAppliance } from '~server/features/Health';

import { lockAppliance } from './lockAppliance';
import { endPause } from './pauses';
import { readAppliance } from './readAppliances';
import { endLinks, relinkSensors, type ApplianceAddress } from './sensorLinks';

/** The temperature record judges each reading by the range that was in force at its time. */
const recordRange = (
  { database }: Services,
  { id, minC, maxC }: ApplianceRow,
  validFrom: Date | '-infinity',
  transaction: Transaction,
) =>
  database.query(
    `INSERT INTO appliance_ranges (appliance_id, valid_from, min_c, max_c)
     VALUES ($id, $validFrom, $minC, $maxC)
     ON CONFLICT (appliance_id, valid_from) DO UPDATE SET min_c = $minC, max_c = $maxC`,
    { id, validFrom, minC, maxC },
    transaction,
  );

export const createAppliance = (
  services: Services,
  { orgId, siteId }: Omit<ApplianceAddress, 'applianceId'>,
  form: ApplianceForm,
): Promise<Appliance> =>
  services.database.transaction(async (transaction) => {
    const { name, type, minC, maxC } = form;
    const createdAt = new Date(services.clock.now());
    const row = await services.database.models.Appliance.create(
      { siteId, name, type, minC, maxC, createdAt, deletedAt: null },
      { transaction },
    );
    await recordRange(services, row, '-infinity', transaction);
    await relinkSensors(services, { orgId, siteId, applianceId: row.id }, form, transaction);
    await recheckAppliance(services, row.id, transaction);
    return readAppliance(services, row.id, transaction);
  });

export const updateAppliance = (
  services: Services,
  address: ApplianceAddress,
  form: ApplianceForm,
): Promise<Appliance> =>
  services.database.transaction(async (transaction) => {
    const { name, type, minC, maxC } = form;
    const row = await lockAppliance(services, address.applianceId, transaction);
    const isNewRange = minC !== row.minC || maxC !== row.maxC;
    await row.update({ name, type, minC, maxC }, { transaction });
    if (isNewRange) await recordRange(services, row, new Date(services.clock.now()), transaction);
    await relinkSensors(services, address, form, transaction);
    await recheckAppliance(services, row.id, transaction, { relearn: isNewRange });
    return readAppliance(services, row.id, transaction);
  });

export const deleteAppliance = (services: Services, applianceId: string): Promise<void> =>
  services.database.transaction(async (transaction) => {
    const row = await lockAppliance(services, applianceId, transaction);
    await row.update({ deletedAt: new Date(services.clock.now()) }, { transaction });
    await endLinks(services, applianceId, SENSOR_KINDS, transaction);
    await endPause(services, applianceId, transaction);
    await recheckAppliance(services, applianceId, transaction);
  });
