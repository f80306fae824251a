import type { Sensor } from '@pennyfrost/domain/api';
import { foldSensorId, type SensorKind } from '@pennyfrost/domain/readings';

/** An ID belongs to one appliance, so a device's free contact goes only where its probe is. */
export function linkableSensors(sensors: Sensor[], kind: SensorKind, applianceId?: string) {
  const taken = new Set(
    sensors
      .filter((sensor) => sensor.applianceId !== null && sensor.applianceId !== applianceId)
      .map(({ sensorId }) => foldSensorId(sensorId)),
  );
  return sensors.filter(
    (sensor) => sensor.kind === kind && !taken.has(foldSensorId(sensor.sensorId)),
  );
}

export const findSensor = (sensors: Sensor[], kind: SensorKind, sensorId: string) =>
  sensors.find(
    (sensor) => sensor.kind === kind && foldSensorId(sensor.sensorId) === foldSensorId(sensorId),
  );
