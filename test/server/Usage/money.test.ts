import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import {
  createMeterReadings,
  createBusiness,
  door,
  every,
  power,
  standInPerTest,
  START,
  temp,
} from '~test/support';

const standIn = standInPerTest();
const TODAY = Date.parse('2027-01-07T00:00:00Z');

async function meteredFridge(tariff = {}) {
  const business = await createBusiness(standIn);
  await business.setTariff(tariff);
  return { ...business, fridge: await business.addAppliance({ plugSensorId: 'plug' }) };
}

test('thirty days of 367.5p are £110.25, not thirty rounded days', async () => {
  const business = await meteredFridge();
  await business.feed(createMeterReadings('plug', TODAY - 30 * DAY, TODAY, 10_000 / 24));

  const usage = await business.usage('30d');
  expect(usage).toMatchObject({
    kwh: 300,
    costPence: 11_025,
    coverage: 1,
    yearlyCostPence: 134_138,
  });
  expect(usage.days.map(({ costPence }) => costPence)).toEqual(Array(30).fill(368));
});

test('the standing charge runs from the first data, and a partial period says so', async () => {
  const business = await meteredFridge();
  await business.addAppliance({ name: 'Unmetered' });
  await business.feed(createMeterReadings('plug', TODAY - 2 * DAY, TODAY, 100));

  expect(await business.usage('7d')).toMatchObject({
    standingChargePence: 105,
    coverage: 2 / 7,
    changePct: null,
    appliances: [{ kwh: 4.8 }, { name: 'Unmetered', hasPlug: false, kwh: null, costPence: null }],
  });
});

test('each day is priced by its own tariff, and back-dating one reprices', async () => {
  const business = await meteredFridge({
    vatPercent: 0,
    standingChargePencePerDay: 0,
    validFrom: '2027-01-03',
  });
  await business.feed(createMeterReadings('plug', TODAY - 7 * DAY, TODAY, 1000 / 24));
  expect((await business.usage('7d')).costPence).toBe(7 * 30);

  await business.setTariff({
    unitRatePence: 40,
    vatPercent: 20,
    standingChargePencePerDay: 10,
    validFrom: '2027-01-05',
  });
  expect((await business.usage('7d')).costPence).toBe(5 * 30 + 2 * 60);
});

test.each([
  ['2027-03-28T00:00:00Z', 2.3, 0.6 * 10 + 1.7 * 30 + 50],
  ['2027-10-30T23:00:00Z', 2.5, 0.8 * 10 + 1.7 * 30 + 50],
])(
  '100 W on the clock-change day from %s, with a night rate from 00:30 to 07:30',
  async (midnight, kwh, pence) => {
    const from = Date.parse(midnight);
    standIn.clock.jumpTo(from + 30 * HOUR);
    const business = await meteredFridge({
      vatPercent: 0,
      nightRatePence: 10,
      nightStart: '00:30',
      nightEnd: '07:30',
    });
    await business.feed(
      every(10 * MINUTE, from - HOUR, from + 26 * HOUR, (time) => power('plug', time, 100)),
    );

    expect(await business.usage()).toMatchObject({
      kwh,
      costPence: pence,
      standingChargePence: 50,
      coverage: 1,
    });
  },
);

test('a night that spans midnight, and the levy, are priced before VAT', async () => {
  const night = { nightRatePence: 12.5, nightStart: '23:00', nightEnd: '06:00' };
  const business = await meteredFridge({ ...night, levyPence: 0.801, vatPercent: 20 });
  await business.feed(createMeterReadings('plug', TODAY - DAY, TODAY, 1000));

  // (7 × 12.5 + 17 × 30 + 24 × 0.801 + 50) × 1.2 = 800.0688
  expect((await business.usage()).costPence).toBe(800);
});

test('today so far grows with the clock while the last watts hold, and never runs ahead', async () => {
  const business = await meteredFridge();
  await business.feed(power('plug', START, 1200));
  const kwhAfter = async (span) => {
    await standIn.advance(span);
    return (await business.usage()).today.kwh;
  };
  expect([await kwhAfter(0), await kwhAfter(10 * MINUTE), await kwhAfter(HOUR)]).toEqual([
    0, 0.2, 0.6,
  ]);
});

test('late readings count as soon as they are acknowledged', async () => {
  const business = await meteredFridge();
  await business.gateway.post(
    '/readings',
    createMeterReadings('plug', TODAY - 14 * DAY, TODAY, 100),
  );
  expect(await business.usage('7d')).toMatchObject({ kwh: 16.8, changePct: 0 });
});

test('energy across a gap of weeks is split by time', async () => {
  const business = await meteredFridge();
  await business.feed(power('plug', TODAY - 20 * DAY, null, { kwhTotal: 100 }));
  await business.feed(power('plug', TODAY, null, { kwhTotal: 160 }));
  expect(await business.usage('7d')).toMatchObject({ kwh: 21, coverage: 1 });
  expect((await business.usage('30d')).kwh).toBe(60);
});

test('temperature is weighted by time, and only a change to open is an opening', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ tempSensorId: 'probe', doorSensorId: 'door' });
  const at = (minutes) => TODAY - 12 * HOUR + minutes * MINUTE;
  await business.feed(
    [0, 1, 2, 3, 4].map((minute) => temp('probe', at(minute), 8)),
    [temp('probe', at(5), 85), temp('probe', at(10), 2), temp('probe', at(30), 2)],
    [true, false, true, true, false, true].map((open, step) => door('door', at(step * 45), open)),
  );
  expect((await business.usage()).appliances).toMatchObject([{ avgTempC: 3, doorOpenings: 2 }]);
});

test('history stays with an appliance when its plug moves, and with the site when it is deleted', async () => {
  const business = await createBusiness(standIn);
  await business.setTariff();
  await business.feed(createMeterReadings('plug', TODAY - DAY, START, 100));
  const old = await business.addAppliance({ name: 'Old', plugSensorId: 'plug' });
  await business.owner.put(`/appliances/${old.id}`, { ...old, plugSensorId: null });
  await business.addAppliance({ name: 'New', plugSensorId: 'plug' });
  expect((await business.usage()).appliances).toMatchObject([
    { name: 'Old', kwh: 2.4 },
    { name: 'New', kwh: null },
  ]);

  await business.owner.delete(`/appliances/${old.id}`);
  expect(await business.usage()).toMatchObject({
    costPence: 128,
    removedAppliances: { kwh: 2.4, costPence: 76 },
    appliances: [{ name: 'New' }],
  });
});

test.each(['America/New_York', 'Asia/Kathmandu'])(
  'moving a site to %s divides its days anew',
  async (timezone) => {
    const business = await meteredFridge();
    await business.feed(createMeterReadings('plug', TODAY - 3 * DAY, START, 100));
    await business.owner.put(`/sites/${business.site.id}`, { name: 'Abroad', timezone });

    const [day, week] = [await business.usage(), await business.usage('7d')];
    expect(day).toMatchObject({ kwh: 2.4, coverage: 1 });
    expect(week.kwh + week.today.kwh).toBeCloseTo(8.1, 6);
  },
);
