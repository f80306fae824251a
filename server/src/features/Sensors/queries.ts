import type { Reading, Sensor } from '@pennyfrost/domain/api';
import { compareNames } from '@pennyfrost/domain/lists';
import { hamperedChecks } from '@pennyfrost/domain/sensors';
import { isoTime } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { latestReadings, type LatestReading } from '~server/features/Readings';

type SensorSettings = Omit<Sensor, 'hamperedChecks' | 'faulty' | 'latest'>;

const presentReading = (
  { sensorId, kind }: SensorSettings,
  { heardAt, tempC, doorOpen, watts, volts, kwhTotal, relayOn, batteryPct }: LatestReading,
): Reading => ({
  sensorId,
  ts: isoTime(heardAt),
  kind,
  tempC,
  doorOpen,
  watts,
  volts,
  kwhTotal,
  relayOn,
  batteryPct,
});

/** A site's sensors, or just one of them. */
export async function listSensors(
  services: Services,
  { siteId, sensorKey }: { siteId: string; sensorKey?: number },
): Promise<Sensor[]> {
  const sensors = await services.database.query<SensorSettings>(
    `SELECT key, sensor_id AS "sensorId", sensors.kind, appliances.id AS "applianceId",
            appliances.name AS "applianceName", family, interval_seconds AS "intervalSeconds",
            inverted
     FROM sensors
     LEFT JOIN sensor_links ON sensor_key = key AND ended_at IS NULL
     LEFT JOIN appliances ON appliances.id = appliance_id
     WHERE sensors.site_id = $siteId AND key = coalesce($sensorKey, key)
     ORDER BY sensors.kind`,
    { siteId, sensorKey: sensorKey ?? null },
  );
  const latest = await latestReadings(
    services,
    sensors.map(({ key }) => key),
  );

  // An ID that was mistyped and then corrected leaves a row that nobody needs to see.
  return sensors
    .filter(({ key, applianceId }) => applianceId !== null || latest.has(key) || key === sensorKey)
    .sort((left, right) => compareNames(left.sensorId, right.sensorId))
    .map((sensor) => {
      const reading = latest.get(sensor.key);
      return {
        ...sensor,
        hamperedChecks: hamperedChecks(sensor.kind, sensor.intervalSeconds),
        faulty: reading?.impossible ?? false,
        latest: reading ? presentReading(sensor, reading) : null,
      };
    });
}
