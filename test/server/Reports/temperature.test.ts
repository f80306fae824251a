import { DAY, HOUR, isoTime, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, every, standInPerTest, START, temp } from '~test/support';

import { readCsv, readPdf, getReportPath } from './readReports';

const standIn = standInPerTest();
const YESTERDAY = Date.parse('2027-01-06T00:00:00Z');

const createConstantReadings = (tempC, from, to) =>
  every(10 * MINUTE, from, to - MINUTE, (time) => temp('probe', time, tempC));

/** Yesterday's readings: 2 h above range, 1 h below range and a gap of 3.5 h. */
async function createFreezerWithHistory(name = 'Back freezer') {
  const business = await createBusiness(standIn);
  const freezer = await business.addAppliance({ name, type: 'freezer', tempSensorId: 'probe' });
  const toTimestamp = (hours) => YESTERDAY + hours * HOUR;
  await business.feed(
    createConstantReadings(-20, toTimestamp(0), toTimestamp(6)),
    createConstantReadings(-16, toTimestamp(6), toTimestamp(8)),
    createConstantReadings(-28, toTimestamp(8), toTimestamp(9)),
    temp('probe', toTimestamp(9), -20),
    createConstantReadings(-20, toTimestamp(12.5), START),
  );
  return { business, freezer };
}

test("gives each day's extremes, average, time out of range and gaps", async () => {
  const { business } = await createFreezerWithHistory('=1+1');

  const csv = await business.owner.get(
    getReportPath(business, 'temperature.csv', '2027-01-01', '2027-01-06'),
  );

  const [headings, dayRow] = csv.toString().trimEnd().split('\r\n');
  expect(headings).toMatch(/^\ufeff"Entry","Date","Appliance","Minimum \(°C\)"/);
  expect(dayRow).toBe(`"Day","2027-01-06","'=1+1",-28,-16,-20,-25,-18,120,60,180,0,,,,,,,,`);
});

test('prints the same figures, with true minus and degree signs', async () => {
  const { business } = await createFreezerWithHistory();

  const [page, ...others] = await readPdf(business, '2027-01-06');

  expect(others).toEqual([]);
  expect(page).toContain('Corner Café, High Street 6 January 2027');
  expect(page).toContain('Wed 6 Jan 2027 −28.0 −16.0 −20.0 2 h 1 h 3 h');
});

test('earlier days keep the range then in force, and pauses are shown', async () => {
  const { business, freezer } = await createFreezerWithHistory();
  const { owner } = business;
  await owner.put(`/appliances/${freezer.id}`, {
    ...freezer,
    type: 'custom',
    minC: -30,
    maxC: -10,
  });
  await owner.put(`/appliances/${freezer.id}/pause`, {
    reason: 'Cleaning',
    endsAt: isoTime(START + DAY),
  });
  await standIn.advance(15 * MINUTE);

  const rows = await readCsv(business, 'temperature.csv', '2027-01-06', '2027-01-31');

  expect(rows.filter(({ Entry }) => Entry !== 'Alert')).toMatchObject([
    {
      Date: '2027-01-06',
      'Safe to (°C)': '-18',
      'Above range (minutes)': '120',
      'Paused (minutes)': '0',
    },
    {
      Date: '2027-01-07',
      'Safe to (°C)': '-10',
      'No data (minutes)': '0',
      'Paused (minutes)': '15',
    },
    { Entry: 'Range change', Details: 'Safe range set to −30 to −10 °C. It was −25 to −18 °C.' },
    {
      Start: '2027-01-07 09:00',
      End: '2027-01-08 09:00',
      Details: `Checks paused by ${owner.email}: Cleaning`,
    },
  ]);
});

test('lists each alert with who acknowledged it and what was done', async () => {
  const business = await createBusiness(standIn, { email: 'sam@example.com' });
  await business.addAppliance({ tempSensorId: 'probe' });
  await business.feed(createConstantReadings(7, START - 20 * MINUTE, START + MINUTE));
  const [alert] = await business.alerts();
  await business.owner.post(`/alerts/${alert.id}/acknowledgement`, {
    note: '- Moved the milk\n- Rang Jo',
  });

  expect((await readCsv(business, 'temperature.csv', '2027-01-07')).at(-1)).toMatchObject({
    Entry: 'Alert',
    Start: '2027-01-07 08:40',
    Severity: 'Warning',
    Details: expect.stringContaining(alert.message),
    Outcome: 'Still open',
    'Acknowledged by': 'sam@example.com',
    'Acknowledged at': '2027-01-07 09:00',
    'What was done': "'- Moved the milk\n- Rang Jo",
  });
  const [page] = await readPdf(business, '2027-01-07');
  expect(page).toContain(
    '- Moved the milk / - Rang Jo Acknowledged by sam@example.com on 7 Jan 2027, 09:00',
  );
  expect(await readCsv(business, 'temperature.csv', '2027-01-06')).toEqual([]);
});

test('a day on which the clocks go back has 25 hours', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ tempSensorId: 'probe' });
  await business.feed(
    createConstantReadings(6, Date.parse('2026-10-24T23:00Z'), Date.parse('2026-10-26T00:00Z')),
  );

  const [day] = await readCsv(business, 'temperature.csv', '2026-10-25');

  expect(day).toMatchObject({ 'Above range (minutes)': '1500', 'No data (minutes)': '0' });
});

test('every page of a long record is numbered and names its appliance', async () => {
  const { business } = await createFreezerWithHistory();
  await business.feed(temp('probe', START - 100 * DAY, -20));

  const pages = await readPdf(business, '2026-01-01', '2027-01-06');

  expect(pages.join(' ').match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d/g)).toHaveLength(100);
  expect(pages[1]).toContain('Page 2 Back freezer: safe range −25 to −18 °C (continued) Date');
  expect(pages.at(-1)).toMatch(/End of record$/);
});

test("a viewer can have one appliance's record, though not another site's", async () => {
  const { business, freezer } = await createFreezerWithHistory();
  await business.addAppliance();
  const foreignAppliance = await (await createBusiness(standIn)).addAppliance();
  const viewer = await business.addMember('viewer');
  const requestRecord = (applianceId) =>
    viewer.send(
      'GET',
      getReportPath(business, 'temperature.csv', '2027-01-07', '2027-01-07', { applianceId }),
    );

  expect(
    String((await requestRecord(freezer.id)).body).match(/Back freezer|Dairy fridge/g),
  ).toEqual(['Back freezer']);
  expect((await requestRecord(foreignAppliance.id)).status).toBe(404);
  expect((await requestRecord('')).status).toBe(422);
});

test.each(['冰箱', '냉장고', 'れいぞうこ'])('the PDF prints the name %s', async (name) => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ name });

  const [firstPage] = await readPdf(business, '2027-01-07');

  expect(firstPage).toContain(name);
});
