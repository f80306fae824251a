import fc from 'fast-check';

import { tariffForm, typedNumbers } from '@pennyfrost/domain/schemas';

import { getFieldErrors } from './getFieldErrors';

const tariff = {
  unitRatePence: 30,
  standingChargePencePerDay: 50,
  nightRatePence: 15,
  nightStart: '00:00',
  nightEnd: '07:00',
};

test.each([
  ['unitRatePence', '30,5', 30.5],
  ['unitRatePence', ' 30p ', 30],
  ['unitRatePence', '28.62 p/kWh', 28.62],
  ['unitRatePence', '28,617', 28.617],
  ['unitRatePence', '£0.2862', 28.62],
  ['unitRatePence', '３０\u200b', 30],
  ['standingChargePencePerDay', '£1.25 a day', 125],
  ['standingChargePencePerDay', '1,250.5', 1250.5],
  ['standingChargePencePerDay', '0', 0],
  ['vatPercent', '20%', 20],
  ['vatPercent', 0, 0],
  ['vatPercent', '', 5],
  ['vatPercent', null, 5],
  ['levyPence', '0.801', 0.801],
  ['levyPence', '', null],
  ['validFrom', '1/2/2027', '2027-02-01'],
  ['validFrom', '1st Sept 27', '2027-09-01'],
  ['validFrom', '2028-02-29', '2028-02-29'],
  ['nightStart', '11.30pm', '23:30'],
  ['nightStart', '24:00', '00:00'],
  ['nightEnd', '7', '07:00'],
  ['nightEnd', '0730', '07:30'],
])('%s parses %j as %j', async (field, input, value) => {
  expect((await tariffForm.validate({ ...tariff, [field]: input }))[field]).toBe(value);
});

test.each([
  ['unitRatePence', '', 'Enter the unit rate.'],
  ['unitRatePence', '0.30', 'That looks like pounds. Enter it in pence: 30.'],
  ['unitRatePence', -1, 'between 0 and 1,000p'],
  ['unitRatePence', '3 0', 'as a number'],
  ['unitRatePence', '1e2', 'as a number'],
  ['unitRatePence', true, 'as a number'],
  ['standingChargePencePerDay', '1.25', 'Enter it in pence: 125.'],
  ['standingChargePencePerDay', '1,250', 'decimals or thousands'],
  ['vatPercent', 0.2, 'For 20% VAT, enter 20.'],
  ['vatPercent', 101, 'between 0 and 100%'],
  ['levyPence', '0.00801', 'Enter it in pence: 0.801.'],
  ['validFrom', '2027-02-29', 'day, month and year'],
  ['validFrom', '1/13/2027', 'day, month and year'],
  ['nightRatePence', '', 'Enter the night rate'],
  ['nightStart', null, 'Enter when the night rate starts.'],
  ['nightEnd', '07:15', 'on the hour or half hour'],
  ['nightEnd', '12am', 'cannot start and end at the same time'],
])('%s rejects %j', async (field, input, expectedMessage) => {
  expect(await getFieldErrors(tariffForm, { ...tariff, [field]: input })).toEqual({
    [field]: expect.stringContaining(expectedMessage),
  });
});

test('any amount in hundredths is read back exactly, however it is written', () => {
  const notation = fc.record({
    hundredths: fc.integer({ min: -99_999, max: 99_999 }),
    point: fc.constantFrom('.', ','),
    minus: fc.constantFrom('-', '−', '– '),
    unit: fc.constantFrom('', 'p', ' pence', 'P per kWh'),
  });
  fc.assert(
    fc.property(notation, ({ hundredths, point, minus, unit }) => {
      const input = (hundredths / 100).toFixed(2).replace('.', point).replace('-', minus) + unit;
      expect(typedNumbers(input, 'pence')).toEqual([hundredths / 100]);
    }),
    { seed: 1 },
  );
});
