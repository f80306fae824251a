import { DAY, HOUR, isoTime, MINUTE } from '@pennyfrost/domain/time';

import { standInPerTest, START } from '~test/support';

import { chirpStack, EUI, heard, mqtt, thingsStack } from '../Feeds/messages';
import { kitchenWith } from './kitchen';

const standIn = standInPerTest();

test.each(['2027-01-07T10:00:00', '1970-01-01T00:05:10'])(
  'no zone, or no clock: %s',
  async (Time) => {
    const kitchen = await kitchenWith(standIn, {});
    const receipt = await kitchen.publish(mqtt('tele/plug/SENSOR', { Time, ENERGY: { Power: 9 } }));

    expect(receipt).toMatchObject({ accepted: 1, rejected: [] });
    expect(await heard(kitchen)).toMatchObject({
      'power plug': { ts: '2027-01-07T09:00:00.000Z' },
    });
  },
);

test.each([
  ['things-stack', (fields, time, f_cnt) => thingsStack(fields, time, { f_cnt })],
  ['chirpstack?event=up', (fields, time, fCnt) => chirpStack(fields, time, { fCnt })],
])('repeated uplink on %s', async (source, event) => {
  const kitchen = await kitchenWith(standIn, { doorSensorId: EUI });
  let time = START - DAY;
  async function send(...frames) {
    for (const [count, DOOR_OPEN_STATUS] of frames) {
      await kitchen.gateway.post(
        `/feeds/${source}`,
        event({ DOOR_OPEN_STATUS }, (time += MINUTE), count),
      );
    }
    await standIn.advance();
  }

  await send([6, 0], [7, 1], [8, 0], [7, 1]);
  expect(await kitchen.yesterday()).toMatchObject({ doorOpenings: 1 });
  expect(await kitchen.live()).toMatchObject([{ doorOpen: false }]);

  // After a rejoin, the same counts are new frames.
  await send([1, 0], [7, 1]);
  expect(await kitchen.yesterday()).toMatchObject({ doorOpenings: 2 });
  expect(await kitchen.live()).toMatchObject([{ doorOpen: true }]);
});

test.each([
  ['last seen three days ago', { last_seen: isoTime(START - 3 * DAY) }, false],
  ['retained with no time', {}, true],
])('replayed state: %s', async (_name, fields, retained) => {
  const kitchen = await kitchenWith(standIn, { tempSensorId: 'probe' });
  await standIn.advance(35 * MINUTE);
  const [offline] = await kitchen.alerts();

  await kitchen.publish(
    mqtt('zigbee2mqtt/probe', { temperature: 3.1, ...fields }, standIn.clock.now(), retained),
  );
  await standIn.advance(15 * MINUTE);

  expect(await kitchen.alerts()).toMatchObject([{ id: offline.id, kind: 'sensor_offline' }]);
  expect(await kitchen.live()).toMatchObject([{ tempAt: fields.last_seen ?? null }]);
});

test('replayed state does not clear the alert of a silent plug', async () => {
  const kitchen = await kitchenWith(standIn, { plugSensorId: 'plug' });
  await standIn.advance(11 * MINUTE);
  const payload = { power: 70, last_seen: isoTime(START - 3 * DAY) };

  await kitchen.publish(mqtt('zigbee2mqtt/plug', payload, standIn.clock.now()));
  await standIn.advance(15 * MINUTE);

  expect(await kitchen.alerts()).toMatchObject([{ kind: 'power_off' }]);
});

test('repeated door state', async () => {
  const kitchen = await kitchenWith(standIn, { doorSensorId: 'door' });
  const report = (contact, minute) =>
    mqtt('zigbee2mqtt/door', { contact }, START + minute * MINUTE);
  await standIn.advance(4 * MINUTE);

  await kitchen.publish([true, false, false, false].map(report));
  expect(await kitchen.alerts()).toMatchObject([
    { kind: 'door_open', doorStage: 1, startedAt: isoTime(START + MINUTE) },
  ]);

  await kitchen.publish(report(true, 4));
  await standIn.advance(15 * HOUR);
  expect(await kitchen.yesterday()).toMatchObject({ doorOpenings: 1 });
});

test('sleepy door', async () => {
  const kitchen = await kitchenWith(standIn, { doorSensorId: EUI });
  await kitchen.gateway.post('/feeds/things-stack', thingsStack({ DOOR_OPEN_STATUS: 0 }));
  await standIn.advance(9 * HOUR);

  expect(await kitchen.everyAlert()).toEqual([]);
  // The tile greys itself by the reading's age.
  expect(await kitchen.live()).toMatchObject([{ doorOpen: false, doorAt: isoTime(START) }]);
});

test('plug cuts out', async () => {
  const kitchen = await kitchenWith(standIn, { plugSensorId: 'plug' });
  await kitchen.publish(mqtt('zigbee2mqtt/plug', { state: 'OFF', power: 70 }));

  expect(await kitchen.alerts()).toMatchObject([
    { kind: 'power_off', severity: 'urgent', message: expect.stringMatching(/plug.* off/) },
  ]);
  expect(await kitchen.live()).toMatchObject([{ watts: 0 }]);
});
