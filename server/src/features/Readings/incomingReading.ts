import { z } from 'zod';

import { MAX_SENSOR_ID_LENGTH, SENSOR_KINDS } from '@pennyfrost/domain/readings';

import { zonedTime } from '~server/common/zonedTime';

/** Well past any true value, and well inside what the database can hold. */
const LARGEST = 1e12;

const number = z.number('must be a number');
const measure = number.min(-LARGEST, 'is too small').max(LARGEST, 'is too large').nullish();
const flag = z.boolean('must be true or false').nullish();

const VALUE_FIELDS = {
  temp: ['tempC'],
  door: ['doorOpen'],
  power: ['watts', 'kwhTotal', 'volts', 'relayOn'],
} as const;

export const incomingReadingSchema = z
  .object(
    {
      sensorId: z
        .string('must be text')
        .trim()
        .min(1, 'must not be empty')
        .max(MAX_SENSOR_ID_LENGTH, `must be at most ${MAX_SENSOR_ID_LENGTH} characters`)
        .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not hold control characters'),
      ts: zonedTime,
      kind: z.enum(SENSOR_KINDS, `must be one of ${SENSOR_KINDS.join(', ')}`),
      tempC: measure,
      doorOpen: flag,
      watts: measure,
      volts: measure,
      kwhTotal: measure,
      relayOn: flag,
      batteryPct: number
        .min(0, 'must be from 0 to 100')
        .max(100, 'must be from 0 to 100')
        .transform(Math.round)
        .nullish(),
    },
    'a reading must be a JSON object',
  )
  .check(({ value: reading, issues }) => {
    if (issues.length > 0 || reading.batteryPct != null) return;
    const fields = VALUE_FIELDS[reading.kind];
    if (fields.some((field) => reading[field] != null)) return;
    const message = `a ${reading.kind} reading needs ${fields.join(' or ')}`;
    issues.push({ code: 'custom', input: reading, message });
  });

export type IncomingReading = z.output<typeof incomingReadingSchema>;
