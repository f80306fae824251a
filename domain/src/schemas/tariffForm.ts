import type { InferType, TestContext } from 'yup';

import { dateField, halfHourField } from './calendarFields';
import { form } from './form';
import { notPounds, numberField } from './numberFields';

export const DEFAULT_VAT_PERCENT = 5;

const penceField = (noun: string, most: number, example: number) =>
  numberField(noun, { unit: 'pence', least: 0, most, example });

const rateField = (noun: string, example: number) =>
  penceField(noun, 1000, example).test(notPounds((pence) => pence < 1));

/** Nobody pays 1.25p a day, and plenty pay £1.25. A program that sends a number is believed. */
const isDailyPounds = (pence: number, typed: unknown) =>
  pence < 5 && typeof typed === 'string' && /[.,]\d+\s*$/.test(typed) && !typed.includes('£');

const NIGHT_FIELDS = ['nightRatePence', 'nightStart', 'nightEnd'];

const allOrNoNight = (value: unknown, { parent }: TestContext) =>
  value !== null || NIGHT_FIELDS.every((field) => parent[field] === null);

export const tariffForm = form({
  unitRatePence: rateField('unit rate', 28.5).required('Enter the unit rate.'),
  standingChargePencePerDay: penceField('standing charge', 100_000, 55)
    .test(notPounds(isDailyPounds))
    .required('Enter the standing charge, or 0 if there is none.'),
  vatPercent: numberField('VAT rate', { unit: 'percent', least: 0, most: 100, example: 20 })
    .transform((percent) => percent ?? undefined)
    .test(
      'fraction',
      'That looks like a fraction. For 20% VAT, enter 20.',
      (percent = 0) => percent <= 0 || percent >= 1,
    )
    .default(DEFAULT_VAT_PERCENT),
  validFrom: dateField('start date').nullable(),
  nightRatePence: rateField('night rate', 16.5)
    .nullable()
    .default(null)
    .test('night', 'Enter the night rate, or clear its hours.', allOrNoNight),
  nightStart: halfHourField('start')
    .nullable()
    .default(null)
    .test('night', 'Enter when the night rate starts.', allOrNoNight),
  nightEnd: halfHourField('end')
    .nullable()
    .default(null)
    .test('night', 'Enter when the night rate ends.', allOrNoNight)
    .test(
      'length',
      'The night rate cannot start and end at the same time.',
      (end, { parent }) => end === null || end !== parent.nightStart,
    ),
  levyPence: penceField('levy', 20, 0.801)
    .test(notPounds((pence) => pence < 0.05))
    .nullable()
    .default(null),
});
export type TariffForm = InferType<typeof tariffForm>;
