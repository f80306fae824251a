import fc from 'fast-check';

import {
  applianceForm,
  pauseForm,
  reportForm,
  siteForm,
  tariffForm,
} from '@pennyfrost/domain/schemas';

import { getFieldErrors } from './getFieldErrors';

const custom = { name: 'Gelato case', type: 'custom', minC: -16, maxC: -12 };

test.each([
  [
    { type: 'Ice cream display', minC: 'anything' },
    { type: 'ice_cream_display', minC: -22, maxC: -15 },
  ],
  [
    { minC: '−18', maxC: '–12,5 °C' },
    { minC: -18, maxC: -12.5 },
  ],
  [
    { minC: -40, maxC: 20 },
    { minC: -40, maxC: 20 },
  ],
  [{ name: ' Cafe\u0301\n fridge\u200b' }, { name: 'Café fridge' }],
  [
    { tempSensorId: 4711, doorSensorId: ' ' },
    { tempSensorId: '4711', doorSensorId: null },
  ],
])('an appliance parses %j as %j', async (input, values) => {
  expect(await applianceForm.validate({ ...custom, ...input })).toMatchObject(values);
});

test.each([
  [{ minC: 5, maxC: 2 }, { maxC: 'The maximum must be higher than the minimum.' }],
  [{ minC: 2, maxC: 2 }, { maxC: 'The maximum must be higher than the minimum.' }],
  [{ minC: -40.1 }, { minC: 'The minimum must be between −40 and 20 °C.' }],
  [{ maxC: '' }, { maxC: 'Enter the maximum.' }],
  [{ maxC: '10 °F' }, { maxC: 'Enter the maximum as a number, such as −18 °C.' }],
  [{ name: ' ' }, { name: 'Enter the name.' }],
  [{ name: 'x'.repeat(101) }, { name: 'Keep the name to 100 characters or fewer.' }],
  [{ name: 'a\0b' }, { name: expect.stringContaining('hidden character') }],
  [{ type: 'oven' }, { type: expect.stringContaining('one of chilled_fridge') }],
])('an appliance rejects %j', async (input, expectedErrors) => {
  expect(await getFieldErrors(applianceForm, { ...custom, ...input })).toEqual(expectedErrors);
});

test.each(['EST', 'Europe/Atlantis', '+01:00'])('%s is not a timezone', async (timezone) => {
  expect(await getFieldErrors(siteForm, { name: 'Market', timezone })).toEqual({
    timezone: 'Choose a timezone by its place, such as Europe/London.',
  });
});

test.each(['2027-01-08T09:00', '2027-02-30T09:00:00Z', 'tomorrow'])(
  'a pause cannot end at %s',
  async (endsAt) => {
    expect(await getFieldErrors(pauseForm, { reason: 'Repair', endsAt })).toEqual({
      endsAt: 'The end must be an ISO 8601 time with a zone.',
    });
  },
);

test.each(Object.entries({ applianceForm, pauseForm, reportForm, siteForm, tariffForm }))(
  "%s gives custom messages for any JSON, never yup's defaults",
  async (_name, schema) => {
    const field = fc.constantFrom(...Object.keys(schema.fields), 'constructor');
    const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constant({ toString: 1 }));
    await fc.assert(
      fc.asyncProperty(fc.oneof(value, fc.dictionary(field, value)), async (body) => {
        for (const message of Object.values(await getFieldErrors(schema, body))) {
          expect(message).toMatch(/^[A-Z][^`]+\.$/);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
