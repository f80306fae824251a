import type { SensorChange } from '@pennyfrost/domain/api';
import { usualIntervalSeconds } from '@pennyfrost/domain/sensors';

import { fieldRefusal, notFound } from '~server/common/http';
import type { Services } from '~server/common/services';
import { recheckAppliance } from '~server/features/Health';
import { markReadingsChanged } from '~server/features/Readings';

export function changeSensor(
  services: Services,
  sensorKey: number,
  { intervalSeconds, inverted }: SensorChange,
): Promise<void> {
  const { database } = services;
  return database.transaction(async (transaction) => {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const sensor = await database.models.Sensor.findByPk(sensorKey, { transaction, lock });
    if (!sensor) throw notFound();
    if (inverted && sensor.kind !== 'door') {
      throw fieldRefusal('invalid', 'inverted', 'Only a door contact can be inverted.');
    }

    if (inverted !== undefined) sensor.inverted = inverted;
    if (intervalSeconds !== undefined) {
      sensor.intervalSeconds = intervalSeconds ?? usualIntervalSeconds(sensor.family);
    }
    if (!sensor.changed()) return;

    // A contact wired the other way round has been so from the start.
    if (sensor.changed('inverted')) {
      await database.query(
        'UPDATE readings SET door_open = NOT door_open WHERE sensor_key = $sensorKey',
        { sensorKey },
        transaction,
      );
    }
    await sensor.save({ transaction });
    // The interval decides how long a value holds, so it changes past figures as well.
    await markReadingsChanged(services, [sensorKey], transaction);

    const [link] = await database.query<{ applianceId: string }>(
      `SELECT appliance_id AS "applianceId" FROM sensor_links
       WHERE sensor_key = $sensorKey AND ended_at IS NULL`,
      { sensorKey },
      transaction,
    );
    if (link) await recheckAppliance(services, link.applianceId, transaction);
  });
}
