import { DAY } from '@pennyfrost/domain/time';

import { createMeterReadings, createBusiness, standInPerTest } from '~test/support';

const standIn = standInPerTest();
const YESTERDAY = Date.parse('2027-01-06T00:00:00Z');

const createYesterdayReadings = (plug, kwh) =>
  createMeterReadings(plug, YESTERDAY, YESTERDAY + DAY, (kwh * 1000) / 24);

test('check 2: 10 kWh at 30p, with 50p a day and 5% VAT, costs £3.68', async () => {
  const business = await createBusiness(standIn);
  await business.setTariff({ unitRatePence: 30, standingChargePencePerDay: 50, vatPercent: 5 });
  await business.addAppliance({ plugSensorId: 'plug' });
  await business.feed(createYesterdayReadings('plug', 10));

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
  await business.feed(createYesterdayReadings('light', 4), createYesterdayReadings('heavy', 9));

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
