import type { SensorKind } from '../readings';

/** The field of an appliance that holds each kind of sensor's ID. */
export const SENSOR_FIELDS = {
  temp: 'tempSensorId',
  door: 'doorSensorId',
  power: 'plugSensorId',
} as const satisfies Record<SensorKind, string>;
