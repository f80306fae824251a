import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { power, standInPerTest, START, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();
const DOWN = 'Power or internet is down at High Street';
const STILL_DOWN = 'High Street is still silent';

const running =
  (...names) =>
  (time) =>
    names.flatMap((name) => [power(name, time, 30), temp(name, time, 3)]);

async function threeUnits() {
  const site = await watchAppliance(standIn, { name: 'a', plugSensorId: 'a', tempSensorId: 'a' });
  for (const name of ['b', 'c'])
    await site.addAppliance({ name, plugSensorId: name, tempSensorId: name });
  return site;
}

test('a site that goes silent sends one message, though its sensors were last heard minutes apart', async () => {
  const site = await threeUnits();
  await site.play(
    4 * MINUTE,
    (time, step) => running(...['a', 'b', 'c'].slice(step))(time),
    2 * MINUTE,
  );
  await standIn.advance(89 * MINUTE);

  expect(site.pushed()).toEqual([DOWN]);
  expect(await site.alerts()).toHaveLength(6);
  expect((await site.status()).silentSince).toBe('2027-01-07T09:04:00.000Z');

  await standIn.advance(MINUTE);
  expect([site.pushed(), site.mailed()]).toEqual([
    [DOWN, STILL_DOWN],
    [DOWN, STILL_DOWN],
  ]);
});

test('a unit that does not restart is listed, and notifies from its own unspent allowance', async () => {
  const site = await threeUnits();
  await site.feed(running('a', 'b', 'c')(START));
  await standIn.advance(12 * MINUTE);
  await site.play(10 * MINUTE, (time, minute) =>
    running(...(minute < 4 ? ['a'] : ['a', 'b']))(time),
  );

  expect(site.pushed()).toEqual([DOWN, 'c may have no power']);
  expect(await site.status()).toMatchObject({ silentSince: null, notRestarted: [{ name: 'c' }] });
});

test('a morning blip does not hide an evening power cut', async () => {
  const site = await threeUnits();
  await standIn.advance(15 * MINUTE);
  await site.play(20 * MINUTE, running('a', 'b', 'c'), 5 * MINUTE);
  await standIn.advance(90 * MINUTE);
  expect(site.pushed()).toEqual([DOWN, STILL_DOWN]);
});

test('one silent unit among others is reported itself, at ten minutes', async () => {
  const site = await threeUnits();
  await site.play(10 * MINUTE, running('a', 'b'));
  expect(site.pushed()).toEqual(['c may have no power']);
});

test('a lone appliance speaks for itself, and its site again after 90 minutes', async () => {
  const site = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await standIn.advance(2 * HOUR);
  expect(site.pushed()).toEqual(['Dairy fridge temperature sensor is offline', STILL_DOWN]);
});

test("the server's own downtime is not blamed on the sensors", async () => {
  const site = await threeUnits();
  await site.play(2 * MINUTE, running('a', 'b', 'c'));
  standIn.clock.jumpTo(START + 3 * HOUR + MINUTE);
  expect((await site.owner.send('get', '/health')).status).toBe(503);

  await standIn.advance(5 * MINUTE);
  expect(await site.alerts()).toEqual([]);
  expect((await site.owner.send('get', '/health')).status).toBe(200);

  await site.play(6 * MINUTE, running('a', 'b'));
  expect(site.pushed()).toEqual(['c may have no power']);
});
