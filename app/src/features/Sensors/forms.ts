import { LONGEST_INTERVAL } from '@pennyfrost/domain/api';
import { form, numberField, sensorIdField } from '@pennyfrost/domain/schemas';
import { MINUTE } from '@pennyfrost/domain/time';

export const typedSensorForm = form({ sensorId: sensorIdField().required('Enter the sensor ID.') });

export const intervalForm = form({
  minutes: numberField('minutes', { least: 0.5, most: LONGEST_INTERVAL / MINUTE, example: 10 }),
});
