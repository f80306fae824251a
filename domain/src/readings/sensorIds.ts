export const MAX_SENSOR_ID_LENGTH = 200;

/** The form in which two sensor IDs are compared. */
export const foldSensorId = (sensorId: string): string =>
  sensorId.trim().normalize('NFC').toLowerCase();
