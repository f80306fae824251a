import { DAY, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { createBusiness, door, every, power, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

const stored = (columns) =>
  standIn.services.database.query(`SELECT ${columns} FROM readings ORDER BY sensor_key, ts`);

test('takes one reading or a batch, and counts repeats', async () => {
  const { gateway } = await createBusiness(standIn);
  const first = temp('probe', START, 3.1);

  expect(await gateway.post('/readings', first)).toEqual({
    accepted: 1,
    duplicates: 0,
    rejected: [],
  });
  const batch = [first, door('probe', START, true), door(' PROBE ', START, true)];
  expect(await gateway.post('/readings', batch)).toEqual({
    accepted: 1,
    duplicates: 2,
    rejected: [],
  });
});

test('one instant written in two zones is one reading', async () => {
  const { gateway } = await createBusiness(standIn);
  const readings = [
    '2027-01-07T08:00:00Z',
    '2027-01-07T09:00:00.000+01:00',
    '2027-01-07T03:00-0500',
  ].map((ts) => ({ ...temp('probe', START, 3), ts }));
  expect(await gateway.post('/readings', readings)).toMatchObject({ accepted: 1, duplicates: 2 });
});

test('overlapping posts at once store each reading once', async () => {
  const { gateway } = await createBusiness(standIn);
  const readings = every(DAY / 4, START - 75 * DAY, START, (time, at) =>
    temp(`probe-${at % 7}`, time, 3),
  );
  const posts = [readings, [...readings].reverse(), ...readings.slice(0, 60)];

  const receipts = await Promise.all(posts.map((body) => gateway.post('/readings', body)));

  expect(receipts.reduce((sum, { accepted }) => sum + accepted, 0)).toBe(readings.length);
  expect(await stored('ts')).toHaveLength(readings.length);
});

test.each([
  [temp('probe', START + 5 * MINUTE + SECOND, 3), 'in the future'],
  [temp('probe', 0, 3), 'clock is not set'],
  [{ ...temp('probe', START, 3), ts: '2027-01-07T08:00:00' }, 'with a zone'],
  [{ ...temp('probe', START, 3), ts: '2026-02-30T08:00:00Z' }, 'ISO 8601'],
  [temp('probe', START, 'cold'), 'tempC must be a number'],
  [temp('probe', START, null), 'needs tempC'],
  [temp('pro\u0000be', START, 3), 'control characters'],
  [temp('\ud800', START, 3), 'control characters'],
  [temp(' ', START, 3), 'must not be empty'],
  [temp('probe', START, 3, { batteryPct: 140 }), '0 to 100'],
  [power('plug', START, 1e300), 'too large'],
  [{ ...temp('probe', START, 3), kind: 'humidity' }, 'kind must be'],
  [null, 'JSON object'],
])('rejects %j and keeps its neighbours', async (bad, reason) => {
  const { gateway } = await createBusiness(standIn);
  const batch = [temp('good', START, 3), bad, temp('good', START + 5 * MINUTE, 3)];

  expect(await gateway.post('/readings', batch)).toEqual({
    accepted: 2,
    duplicates: 0,
    rejected: [{ index: 1, reason: expect.stringContaining(reason) }],
  });
  expect(await gateway.send('post', '/readings', [bad])).toMatchObject({
    status: 422,
    body: { error: 'invalid', rejected: [{ index: 0 }] },
  });
});

test('stores no impossible value, and no watts beside a relay that is off', async () => {
  const { gateway } = await createBusiness(standIn);
  await gateway.post('/readings', [
    temp('a', START, 85),
    power('b', START, -4),
    power('c', START, 70, { relayOn: false }),
    power('d', START, 1e-60),
  ]);
  expect(await stored('temp_c, watts, impossible')).toEqual([
    { temp_c: null, watts: null, impossible: true },
    { temp_c: null, watts: null, impossible: true },
    { temp_c: null, watts: 0, impossible: false },
    { temp_c: null, watts: 0, impossible: false },
  ]);
});

test('takes 5,000 readings at a time and no more', async () => {
  const { gateway } = await createBusiness(standIn);
  const readings = every(MINUTE, START - 5000 * MINUTE, START, (time) => temp('probe', time, 3));

  expect(await gateway.send('post', '/readings', readings)).toMatchObject({
    status: 413,
    body: { error: 'too_large' },
  });
  expect(await gateway.post('/readings', readings.slice(1))).toMatchObject({ accepted: 5000 });
});

test("a key cannot write to another site's appliance, or another organisation's", async () => {
  const business = await createBusiness(standIn);
  const rival = await createBusiness(standIn);
  const { owner, organisation } = business;
  await business.addAppliance({ tempSensorId: 'probe' });
  const other = await owner.post(`/orgs/${organisation.id}/sites`, { name: 'Station' });
  const { key } = await owner.post(`/sites/${other.id}/feed-keys`, { name: 'Station' });

  const stray = await owner.send('post', '/readings', temp('probe', START, 9), {
    authorization: `Bearer ${key}`,
  });
  await rival.feed(temp('probe', START, 9));

  expect(stray.body.rejected[0].reason).toContain('another site');
  expect(await business.live()).toMatchObject([{ tempC: null }]);
});
