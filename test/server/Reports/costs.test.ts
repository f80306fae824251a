import { DAY } from '@pennyfrost/domain/time';

import { createMeterReadings, createBusiness, standInPerTest } from '~test/support';

import { readCsv, getReportPath } from './readReports';

const standIn = standInPerTest();
const MIDNIGHT = Date.parse('2027-01-07T00:00:00Z');

const createDailyReadings = (sensorId, kwhPerDay, days = 1) =>
  createMeterReadings(sensorId, MIDNIGHT - days * DAY, MIDNIGHT, (kwhPerDay * 1000) / 24);

test('sets kWh, net, standing charge and VAT apart, as Excel reads them', async () => {
  const business = await createBusiness(standIn, { siteName: 'Sam’s Café/Bar' });
  await business.setTariff();
  await business.addAppliance({ plugSensorId: 'plug' });
  await business.feed(createDailyReadings('plug', 10));

  const { headers, body } = await business.owner.send(
    'GET',
    getReportPath(business, 'costs.csv', '2027-01-06'),
  );

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toContain(
    'sams-cafe-bar-costs-2027-01-06-to-2027-01-06.csv',
  );
  expect(body.toString().split('\r\n')).toEqual([
    '\ufeff"Date","Appliance","kWh","Net usage (£)","Net standing charge (£)","VAT (£)","Total (£)","Note"',
    '"2027-01-06","Dairy fridge",10,3,0,0.15,3.15,',
    '"2027-01-06","Standing charge",0,0,0.5,0.03,0.53,',
    ',"Total",10,3,0.5,0.18,3.68,',
    '',
  ]);
});

test("the lines add up to the app's total, across tariffs, night rates and a deletion", async () => {
  const business = await createBusiness(standIn);
  await business.setTariff({
    unitRatePence: 28.617,
    standingChargePencePerDay: 53.35,
    validFrom: '2026-12-01',
  });
  await business.setTariff({
    validFrom: '2026-12-20',
    vatPercent: 20,
    nightRatePence: 14.31,
    nightStart: '23:30',
    nightEnd: '06:30',
    levyPence: 0.801,
  });
  const plugs = Array.from({ length: 9 }, (_, index) => `plug-${index}`);
  const [first] = await Promise.all(
    plugs.map((name) => business.addAppliance({ name, plugSensorId: name })),
  );
  await business.feed(
    plugs.map((plug, index) => createDailyReadings(plug, 0.013 + index * 1.377, 30)),
  );
  await business.owner.delete(`/appliances/${first.id}`);

  const usage = await business.usage('30d');
  const rows = await readCsv(business, 'costs.csv', usage.from, usage.to);
  const total = rows.pop();

  expect(rows).toHaveLength(30 * 10);
  expect(rows[0].Appliance).toBe('plug-0 (removed)');
  expect(rows.reduce((sum, row) => sum + Math.round(row['Total (£)'] * 100), 0)).toBe(
    usage.costPence,
  );
  expect([total.kWh, total['Total (£)']].map(Number)).toEqual([usage.kwh, usage.costPence / 100]);
});

test('says where data or a tariff is missing, rather than showing nothing to pay', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ plugSensorId: 'plug' });
  await business.addAppliance({ name: 'Wine cooler' });
  await business.feed(createDailyReadings('plug', 10, 0.5));

  const rows = await readCsv(business, 'costs.csv', '2027-01-04', '2027-01-06');

  expect(rows.map((row) => [row.Appliance, row.kWh, row['Total (£)'], row.Note])).toEqual([
    ['Dairy fridge', '5', '', 'Readings cover 50% of the day'],
    ['Dairy fridge', '', '', 'No power readings on 2 of these days'],
    ['Wine cooler', '', '', 'No plug'],
    ['Total', '5', '', 'No tariff is set'],
  ]);
});

test('names stay text', async () => {
  const business = await createBusiness(standIn);
  const escapedNames = ['=1+1', '+44 bar', '-18 freezer', '@home', '3/4'];
  const plainNames = ['The "big", old one', 'Crème glacée', '2 door'];
  for (const name of [...escapedNames, ...plainNames]) await business.addAppliance({ name });

  const rows = await readCsv(business, 'costs.csv', '2027-01-06');

  expect(rows.map((row) => row.Appliance).sort()).toEqual(
    [...escapedNames.map((name) => `'${name}`), ...plainNames, 'Total'].sort(),
  );
});

test('refuses dates that are unreadable, reversed, too far apart or still to come', async () => {
  const business = await createBusiness(standIn);
  const getFieldErrors = async (from, to) =>
    (await business.owner.send('GET', getReportPath(business, 'costs.csv', from, to))).body.fields;

  expect(await getFieldErrors('', '2027-01-06')).toEqual({ from: 'Enter the first date.' });
  expect(await getFieldErrors('2026-02-30', '2027-01-06')).toEqual({
    from: expect.stringContaining('day, month and year'),
  });
  expect(await getFieldErrors('2027-01-06', '2027-01-05')).toEqual({
    to: 'The last date cannot be before the first.',
  });
  expect(await getFieldErrors('2020-01-01', '2027-01-05')).toEqual({
    to: expect.stringContaining('two years'),
  });
  expect(await getFieldErrors('2027-01-08', '2027-01-09')).toEqual({
    from: 'The first date is in the future.',
  });
});
