import { DAY, HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, every, power, standInPerTest, START, temp } from '~test/support';

import { kitchenWith } from './kitchen';

const standIn = standInPerTest();
const STEP = 5 * MINUTE;
const temps = (from, values) => values.map((value, at) => temp('probe', from + at * STEP, value));

test('compressor rest', async () => {
  const kitchen = await kitchenWith(standIn, { tempSensorId: 'probe', plugSensorId: 'plug' });
  const CYCLE = 65 * MINUTE;
  const cycles = (from, to) =>
    every(STEP, from, to - STEP, (time, at) => [
      power('plug', time, at % 13 < 3 ? 130 : 0),
      temp('probe', time, 3),
    ]).flat();

  await kitchen.feed(cycles(START - 6 * CYCLE, START));
  await kitchen.play(cycles(START, START + 2 * CYCLE));

  expect(await kitchen.everyAlert()).toEqual([]);
});

test('defrost', async () => {
  const kitchen = await kitchenWith(standIn, { type: 'freezer', tempSensorId: 'probe' });
  const DEFROST = [-25, -18, -15, -12, -13, -16, -19, -22];
  const sixHours = (from) => temps(from, [...DEFROST, ...Array(64).fill(-25)]);

  await kitchen.feed(every(6 * HOUR, START - DAY, START - 1, sixHours));
  await kitchen.play(sixHours(START));
  expect(await kitchen.everyAlert()).toEqual([]);

  await kitchen.play(temps(START + 6 * HOUR, [-25, -18, -15, ...Array(9).fill(-12)]));
  expect(await kitchen.alerts()).toMatchObject([{ kind: 'temp_urgent', severity: 'urgent' }]);
});

test('probe error code', async () => {
  const kitchen = await kitchenWith(standIn, { tempSensorId: 'probe' });
  await kitchen.play(temps(START, [3, 85, 3.2]));
  await standIn.advance(MINUTE);
  const { tempC } = await kitchen.owner.get(`/appliances/${kitchen.appliance.id}/series?span=24h`);

  expect(await kitchen.everyAlert()).toEqual([]);
  expect(Math.max(...tempC.max)).toBe(3.2);

  await kitchen.play(temps(START + 3 * STEP, Array(7).fill(85)));
  expect(await kitchen.alerts()).toMatchObject([
    { kind: 'sensor_offline', message: expect.stringContaining('broken') },
  ]);
});

test('door open, then silence', async () => {
  const kitchen = await kitchenWith(standIn, { doorSensorId: 'door' });
  await kitchen.owner.put('/me/devices', { pushToken: 'phone' });
  await kitchen.feed(door('door', START, true));

  const stages = [
    [90, 'info'],
    [180, 'warning'],
    [300, 'warning'],
    [900, 'urgent'],
  ];
  for (const [doorStage, [seconds, severity]] of stages.entries()) {
    await standIn.advanceTo(START + seconds * SECOND);
    expect(await kitchen.alerts()).toMatchObject([{ kind: 'door_open', doorStage, severity }]);
  }
  expect(standIn.outbox.pushes).toHaveLength(4);
});

test('sensor dies in an alert', async () => {
  const kitchen = await kitchenWith(standIn, { tempSensorId: 'probe' });
  await kitchen.play(temps(START, [9, 9]));
  await standIn.advance(HOUR);

  expect((await kitchen.alerts()).map(({ kind }) => kind).sort()).toEqual([
    'sensor_offline',
    'temp_urgent',
  ]);
});
