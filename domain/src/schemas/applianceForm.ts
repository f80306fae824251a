import type { InferType } from 'yup';

import {
  APPLIANCE_TYPES,
  CUSTOM_RANGE_BOUNDS,
  STANDARD_RANGES,
  type SafeRange,
} from '../appliances';
import { MAX_SENSOR_ID_LENGTH } from '../readings';
import { instantField } from './calendarFields';
import { form } from './form';
import { numberField } from './numberFields';
import { choiceField, nameField, textField, typedText } from './textFields';

const standardRanges = new Map<unknown, SafeRange>(Object.entries(STANDARD_RANGES));

/** Only a custom range is typed. Any other type brings its own, whatever was sent. */
const limitField = (noun: string, limit: keyof SafeRange) =>
  numberField(noun, {
    unit: 'celsius',
    least: CUSTOM_RANGE_BOUNDS.minC,
    most: CUSTOM_RANGE_BOUNDS.maxC,
    example: STANDARD_RANGES.freezer[limit],
  })
    .required(`Enter the ${noun}.`)
    .when('type', ([type], field) => {
      if (type === 'custom') return field;
      const standard = (standardRanges.get(type) ?? CUSTOM_RANGE_BOUNDS)[limit];
      return field.transform(() => standard).default(standard);
    });

/** Blank or null means no sensor. Left out, it keeps whichever is linked. */
export const sensorIdField = () =>
  typedText('sensor ID', (text) => text || null)
    .max(MAX_SENSOR_ID_LENGTH, `A sensor ID has at most ${MAX_SENSOR_ID_LENGTH} characters.`)
    .nullable();

export const applianceForm = form({
  name: nameField(),
  type: choiceField('type', APPLIANCE_TYPES),
  minC: limitField('minimum', 'minC'),
  maxC: limitField('maximum', 'maxC').test(
    'order',
    'The maximum must be higher than the minimum.',
    (maxC, { parent }) => typeof parent.minC !== 'number' || !(maxC <= parent.minC),
  ),
  tempSensorId: sensorIdField(),
  doorSensorId: sensorIdField(),
  plugSensorId: sensorIdField(),
});
export type ApplianceForm = InferType<typeof applianceForm>;

export const LONGEST_PAUSE_DAYS = 366;

export const pauseForm = form({
  reason: textField('reason', 200).required('Say why it is paused.'),
  endsAt: instantField('end').required('Say when the pause ends.'),
});
export type PauseForm = InferType<typeof pauseForm>;
