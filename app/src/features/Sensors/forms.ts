import { form, numberField, sensorIdField } from '@pennyfrost/domain/schemas';
import { LONGEST_SETTABLE_INTERVAL } from '@pennyfrost/domain/sensors';
import { MINUTE } from '@pennyfrost/domain/time';

export const typedSensorForm = form({ sensorId: sensorIdField().required('Enter the sensor ID.') });

export const intervalForm = form({
  minutes: numberField('minutes', {
    least: 0.5,
    most: LONGEST_SETTABLE_INTERVAL / MINUTE,
    example: 10,
  }),
});
