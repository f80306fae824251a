import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, every, standInPerTest, START } from '~test/support';

import { heard, mqtt, shelly, storedReadings } from './messages';

const standIn = standInPerTest();
const plugRows = async () =>
  (await storedReadings(standIn, 'watts, kwh_total, relay_on')).map(Object.values);
const update = (status, time) => shelly({ 'switch:0': status }, time);

describe.each([
  ['in one post', (messages) => [messages]],
  ['in a post each', (messages) => messages.map((message) => [message])],
])('%s', (_name, split) => {
  /** Sends everything twice, and checks that the second time changes nothing. */
  async function send(...messages) {
    const business = await createBusiness(standIn);
    for (const post of split(messages)) await business.gateway.post('/feeds/mqtt', post);
    const before = await storedReadings(standIn);
    for (const post of split(messages)) {
      expect(await business.gateway.post('/feeds/mqtt', post)).toMatchObject({
        accepted: 0,
        rejected: [],
      });
    }
    expect(await storedReadings(standIn)).toEqual(before);
    return business;
  }

  test("a Gen1 plug's three topics of one instant make one reading", async () => {
    await send(
      mqtt('shellies/p/relay/0', 'on'),
      mqtt('shellies/p/relay/0/power', '127.44'),
      mqtt('shellies/p/relay/0/energy', '90000'),
    );
    expect(await plugRows()).toEqual([[127.44, 1.5, true]]);
  });

  test('watts are carried forward, but never the counter', async () => {
    await send(
      update({ apower: 118.6, output: true, aenergy: { total: 1000 } }, START - 2 * MINUTE),
      update({ aenergy: { total: 1002 } }, START - MINUTE),
      update({ apower: 3 }, START),
    );
    expect(await plugRows()).toEqual([
      [118.6, 1, true],
      [118.6, 1.002, true],
      [3, null, true],
    ]);
  });

  test('measured watts replace carried ones of the same instant', async () => {
    await send(
      update({ apower: 118.6, output: true }, START - MINUTE),
      update({ aenergy: { total: 1002 } }),
      update({ apower: 7.3 }),
    );
    expect((await plugRows()).at(-1)).toEqual([7.3, 1.002, true]);
  });

  test('a relay stays off until it is heard on, or power flows', async () => {
    await send(
      update({ apower: 70 }, START - 3 * MINUTE),
      update({ output: false }, START - 3 * MINUTE),
      update({ aenergy: { total: 5 } }, START - MINUTE),
      update({ apower: 90 }),
    );
    expect(await plugRows()).toEqual([
      [0, null, false],
      [0, 0.005, false],
      [90, null, true],
    ]);
  });

  test('nothing is carried over a long silence, or past a null', async () => {
    await send(
      update({ apower: 70 }, START - 2 * HOUR),
      update({ aenergy: { total: 5 } }, START - HOUR),
      update({ apower: 80 }, START - MINUTE),
      update({ apower: null, aenergy: { total: 9 } }),
    );
    expect((await plugRows()).map(([watts]) => watts)).toEqual([70, null, 80, null]);
  });

  test("a Gen1 door's state, temperature and battery arrive together", async () => {
    const business = await send(
      mqtt('shellies/dw/sensor/state', 'open'),
      mqtt('shellies/dw/sensor/temperature', '4.2'),
      mqtt('shellies/dw/sensor/battery', '61'),
    );
    expect(await heard(business)).toMatchObject({
      'door dw': { doorOpen: true, batteryPct: 61 },
      'temp dw': { tempC: 4.2, batteryPct: 61 },
    });
  });

  test("Tasmota's relay state reaches a plug, and makes no plug of a lamp", async () => {
    const business = await send(
      mqtt('tele/plug/SENSOR', { ENERGY: { Power: 70 } }, START - MINUTE),
      mqtt('stat/plug/POWER', 'OFF'),
      mqtt('stat/lamp/POWER', 'OFF'),
    );
    expect(await heard(business)).toEqual({
      'power plug': expect.objectContaining({ watts: 0, relayOn: false }),
    });
  });
});

test('a steady load that sends only its counter stays live, with no alert', async () => {
  const business = await createBusiness(standIn);
  await business.addAppliance({ plugSensorId: 'plug' });
  const counts = every(MINUTE, START - 2 * HOUR, START, (time, at) =>
    update({ aenergy: { total: at * 2 } }, time),
  );

  await business.gateway.post('/feeds/mqtt', [
    update({ apower: 120 }, START - 2 * HOUR),
    ...counts,
  ]);
  await standIn.advance(5 * MINUTE);

  expect(await business.live()).toMatchObject([{ watts: 120 }]);
  expect(await business.alerts()).toEqual([]);
});
