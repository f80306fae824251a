import { isoTime, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, door, power, standInPerTest, START, temp } from '~test/support';

import { heard, mqtt } from '../Feeds/messages';

const standIn = standInPerTest();

test('lists what has been heard or linked, with the newest of each value', async () => {
  const business = await createBusiness(standIn);
  const { id } = await business.addAppliance({ tempSensorId: 'Probe', doorSensorId: 'silent' });
  await business.feed(
    temp('probe', START, 3.1, { batteryPct: 64 }),
    power('plug', START - MINUTE, 120),
    power('plug', START, null, { kwhTotal: 4 }),
    temp('broken', START, 85),
  );

  expect(Object.values(await heard(business))).toMatchObject([
    { sensorId: 'broken', faulty: true, tempC: null },
    { sensorId: 'plug', applianceId: null, watts: 120, kwhTotal: 4, ts: isoTime(START) },
    {
      sensorId: 'Probe',
      applianceId: id,
      applianceName: 'Dairy fridge',
      tempC: 3.1,
      batteryPct: 64,
      family: null,
      intervalSeconds: null,
    },
    expect.not.objectContaining({ ts: expect.anything() }),
  ]);
});

test("an admin's interval replaces the family's, until it is cleared", async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ tempSensorId: 'probe' });
  await business.gateway.post('/feeds/mqtt', [mqtt('zigbee2mqtt/probe', { temperature: 3 })]);
  const { key } = (await heard(business))['temp probe'];
  const change = (intervalSeconds) => business.owner.patch(`/sensors/${key}`, { intervalSeconds });

  await standIn.advance(40 * MINUTE);
  expect(await business.alerts()).toEqual([]);

  expect(await change(300)).toMatchObject({ intervalSeconds: 300, hamperedChecks: [] });
  await standIn.advance();
  expect(await business.alerts()).toMatchObject([{ kind: 'sensor_offline' }]);

  expect(await change(null)).toMatchObject({
    intervalSeconds: 3600,
    hamperedChecks: ['temp_warning', 'cooling_failure'],
  });
});

test('inverting a contact turns its past and future readings round, and ends its false alarm', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ doorSensorId: 'door' });
  await business.feed(door('door', START, true));
  await standIn.advance(2 * MINUTE);
  expect(await business.alerts()).toMatchObject([{ kind: 'door_open' }]);
  const { key } = (await heard(business))['door door'];

  await business.owner.patch(`/sensors/${key}`, { inverted: true });
  await business.owner.patch(`/sensors/${key}`, { inverted: true });
  await standIn.advance();
  expect(await business.live()).toMatchObject([{ doorOpen: false }]);
  expect(await business.alerts()).toEqual([]);

  await business.feed(door('door', standIn.clock.now(), false));
  expect(await business.live()).toMatchObject([{ doorOpen: true }]);
});

test('refuses bad settings, viewers and other businesses', async () => {
  const business = await createBusiness(standIn);
  const viewer = await business.addMember('viewer');
  const { owner: stranger } = await createBusiness(standIn);
  await business.feed(temp('probe', START, 3));
  const sensor = `/sensors/${(await heard(business))['temp probe'].key}`;
  const site = `/sites/${business.site.id}`;

  const answers = await Promise.all([
    business.owner.send('PATCH', sensor, { inverted: true }),
    business.owner.send('PATCH', sensor, { intervalSeconds: 0 }),
    viewer.send('PATCH', sensor, {}),
    viewer.send('GET', `${site}/feed-problems`),
    stranger.send('PATCH', sensor, {}),
    stranger.send('GET', `${site}/sensors`),
    stranger.send('GET', `${site}/feed-problems`),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([422, 422, 403, 403, 404, 404, 404]);
});
