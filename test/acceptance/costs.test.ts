import { DAY, HOUR } from '@pennyfrost/domain/time';

import { createBusiness, every, power, standInPerTest } from '~test/support';

const standIn = standInPerTest();
const YESTERDAY = Date.parse('2027-01-06T00:00:00Z');

const useYesterday = (plug, kwh) =>
  every(HOUR, YESTERDAY, YESTERDAY + DAY, (time, hour) =>
    power(plug, time, (kwh * 1000) / 24, { kwhTotal: 310.7 + (kwh * hour) / 24 }),
  );

test('check 2: 10 kWh at 30p, with 50p a day and 5% VAT, costs £3.68', async () => {
  const business = await createBusiness(standIn);
  await business.setTariff({ unitRatePence: 30, standingChargePencePerDay: 50, vatPercent: 5 });
  await business.addAppliance({ plugSensorId: 'plug' });
  await business.feed(useYesterday('plug', 10));

  expect(await business.usage('yesterday')).toMatchObject({
    kwh: 10,
    costPence: 368,
    appliances: [{ kwh: 10, costPence: 315 }],
  });
});

test('check 3: a freezer has the range −25 to −18', async () => {
  const business = await createBusiness(standIn);
  expect(await business.addAppliance({ type: 'freezer' })).toMatchObject({ minC: -25, maxC: -18 });
});

test('check 12: 9 kWh ranks above 4 kWh, with or without a tariff', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ name: 'A light user', plugSensorId: 'light' });
  await business.addAppliance({ name: 'B heavy user', plugSensorId: 'heavy' });
  await business.feed(useYesterday('light', 4), useYesterday('heavy', 9));

  expect((await business.usage()).appliances).toMatchObject([
    { name: 'B heavy user', kwh: 9, costPence: null },
    { name: 'A light user', kwh: 4, costPence: null },
  ]);
  await business.setTariff();
  expect((await business.usage()).appliances).toMatchObject([
    { costPence: 284 },
    { costPence: 126 },
  ]);
});
