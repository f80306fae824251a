import fc from 'fast-check';

import {
  addDays,
  datesIn,
  dayStart,
  HOUR,
  isLocalDate,
  localDate,
  periodRange,
} from '@pennyfrost/domain/time';

const LONDON = 'Europe/London';

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
  ['2027-01-07', 24],
])('%s lasts %i hours in London', (date, hours) => {
  expect(dayStart(addDays(date, 1), LONDON) - dayStart(date, LONDON)).toBe(hours * HOUR);
});

test('every moment falls inside the day that it is dated', () => {
  const zones = fc.constantFrom(LONDON, 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland');
  const times = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2034, 0) });
  fc.assert(
    fc.property(times, zones, (time, zone) => {
      const date = localDate(time, zone);
      expect(dayStart(date, zone)).toBeLessThanOrEqual(time);
      expect(dayStart(addDays(date, 1), zone)).toBeGreaterThan(time);
    }),
    { seed: 1 },
  );
});

test.each([
  ['yesterday', '2028-02-29', 1],
  ['7d', '2028-02-23', 7],
  ['30d', '2028-01-31', 30],
])('the period %s is whole days ending yesterday', (period, from, days) => {
  const range = periodRange(period, '2028-03-01');
  expect(range).toEqual({ from, to: '2028-02-29' });
  expect(datesIn(range)).toHaveLength(days);
});

test('only real dates in ISO order are dates', () => {
  const texts = ['2027-02-28', '2027-02-29', '28/02/2027', '2027-2-3', ''];
  expect(texts.filter(isLocalDate)).toEqual(['2027-02-28']);
});
