import fc from 'fast-check';

import {
  formatCelsius,
  formatDateRange,
  formatDuration,
  formatKwh,
  formatMoment,
  formatPounds,
  formatRange,
  formatSetting,
  formatTenths,
  formatWhole,
} from '@pennyfrost/domain/format';
import { DAY, HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

test.each([
  [formatPounds(368), '£3.68'],
  [formatPounds(123_405), '£1,234.05'],
  [formatCelsius(-18.5), '−18.5 °C'],
  [formatCelsius(-0.5), '−0.5 °C'],
  [formatCelsius(-0.04), '0.0 °C'],
  [formatKwh(9.96), '10.0 kWh'],
  [formatKwh(204.4), '204 kWh'],
  [formatRange({ minC: -25, maxC: -18 }), '−25 to −18 °C'],
  [formatDuration(100 * SECOND), '100 s'],
  [formatDuration(HOUR - SECOND), '59 min'],
  [formatDuration(2 * HOUR + 15 * MINUTE), '2 h 15 min'],
  [formatDuration(3 * DAY), '3 days'],
  [formatDateRange({ from: '2026-12-31', to: '2027-01-06' }), '31 Dec to 6 Jan'],
  [formatDateRange({ from: '2027-01-06', to: '2027-01-06' }), '6 Jan'],
])('writes %s', (written, expected) => {
  expect(written).toBe(expected);
});

test('pounds show every penny', () => {
  fc.assert(
    fc.property(fc.nat(), (pence) => {
      expect(Number(formatPounds(pence).replace(/\D/g, ''))).toBe(pence);
    }),
    { seed: 1 },
  );
});

test("a time gains its date once the site's day has turned", () => {
  const time = '2027-07-06T22:30:00Z';
  expect(formatMoment(time, 'Europe/London', Date.parse('2027-07-06T22:59:00Z'))).toBe('23:30');
  expect(formatMoment(time, 'Europe/London', Date.parse('2027-07-06T23:00:00Z'))).toBe(
    '6 Jul, 23:30',
  );
});

test.each([
  ['formatWhole', formatWhole, 0, 0],
  ['formatTenths', formatTenths, 1, 1],
  ['formatSetting', formatSetting, 0, 4],
])(
  '%s rounds and groups as Intl does',
  (_, format, minimumFractionDigits, maximumFractionDigits) => {
    const expected = new Intl.NumberFormat('en-GB', {
      minimumFractionDigits,
      maximumFractionDigits,
    });
    const values = fc.oneof(
      fc.double({ min: 0, max: 1e12, noNaN: true }),
      fc.nat().map((twentieths) => twentieths / 20),
    );

    fc.assert(
      fc.property(values, (value) => {
        expect(format(value)).toBe(expected.format(value));
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);
