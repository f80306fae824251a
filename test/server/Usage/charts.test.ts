import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, every, power, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

async function fridgeWithPeakAndGap() {
  const business = await createBusiness(standIn);
  const { id } = await business.addAppliance({ tempSensorId: 'probe', plugSensorId: 'plug' });
  const heard = every(MINUTE, START - 2 * DAY, START, (time) => time).filter(
    (time) => time < START - 6 * HOUR || time >= START - 3 * HOUR,
  );
  const odd = { [START - HOUR]: 11.5, [START - 2 * HOUR]: 85 };
  await business.feed(
    heard.map((time) => [
      temp('probe', time, odd[time] ?? 3),
      power('plug', time, time % HOUR < HOUR / 4 ? 130 : 0),
    ]),
  );
  return { ...business, id };
}

test.each([
  ['24h', 300],
  ['7d', 1800],
])(
  'the %s chart keeps a one-minute peak and a gap, and drops an error code',
  async (span, stepSeconds) => {
    const { owner, id } = await fridgeWithPeakAndGap();
    const series = await owner.get(`/appliances/${id}/series?span=${span}`);
    const at = (time) => (time - Date.parse(series.from)) / 1000 / stepSeconds;

    expect(series.stepSeconds).toBe(stepSeconds);
    expect(Math.max(...series.tempC.max)).toBe(11.5);
    expect(series.tempC.max[at(START - HOUR)]).toBe(11.5);
    expect(series.tempC.mean[at(START - 4 * HOUR)]).toBeNull();
    expect(series.watts.max[at(START - HOUR)]).toBe(130);
    expect(series.compressorDutyPct).toBeCloseTo(24.6, 0);
  },
);

test.each([
  ['yesterday', 48, 48],
  ['7d', 56, 13],
  ['30d', 30, 2],
])('the sparkline for %s has %i steps', async (period, steps, filled) => {
  const { owner, site } = await fridgeWithPeakAndGap();
  const { appliances } = await owner.get(`/sites/${site.id}/sparklines?period=${period}`);
  expect(appliances[0].tempC).toEqual([
    ...Array(steps - filled).fill(null),
    ...Array(filled).fill(3),
  ]);
});
