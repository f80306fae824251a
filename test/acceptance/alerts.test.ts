import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, power, standInPerTest, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();

test.each([0, 7, 19, 29])('check 5: a door opened %i s after a door check', async (phase) => {
  const fridge = await watchAppliance(standIn, { doorSensorId: 'door' });
  await standIn.advance(phase * SECOND);
  await fridge.feed(door('door', standIn.clock.now(), true));

  await standIn.advance(89 * SECOND);
  expect(await fridge.alerts()).toEqual([]);
  await standIn.advance(11 * SECOND);
  expect(await fridge.alerts()).toMatchObject([
    { kind: 'door_open', severity: 'info', doorStage: 0 },
  ]);

  await fridge.feed(door('door', standIn.clock.now(), false));
  expect(await fridge.alerts()).toEqual([]);
  expect(await fridge.alerts('cleared')).toMatchObject([{ kind: 'door_open', clearedAs: 'fixed' }]);
});

test.each([0, 61, 150, 299])(
  'check 6: 7 °C, then 9 °C, from %i s after a health check',
  async (phase) => {
    const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
    await standIn.advance(phase * SECOND);

    await fridge.play(16 * MINUTE, (time) => temp('probe', time, 7));
    expect(await fridge.alerts()).toMatchObject([{ kind: 'temp_warning', severity: 'warning' }]);

    await standIn.advance(SECOND);
    await fridge.feed(temp('probe', standIn.clock.now(), 9));
    expect(await fridge.alerts()).toMatchObject([{ kind: 'temp_urgent', severity: 'urgent' }]);
    expect(fridge.pushed()).toEqual(['Dairy fridge is a little warm', 'Dairy fridge is too warm']);
  },
);

test('check 7: 120 W, a shut door and 2 °C in 30 minutes is a cooling failure', async () => {
  const fridge = await watchAppliance(standIn, {
    tempSensorId: 'probe',
    doorSensorId: 'door',
    plugSensorId: 'plug',
  });
  await fridge.play(30 * MINUTE, (time, minute) => [
    power('plug', time, 120),
    door('door', time, false),
    temp('probe', time, 2 + minute / 15),
  ]);

  expect(await fridge.alerts()).toMatchObject([
    {
      kind: 'cooling_failure',
      severity: 'urgent',
      message:
        'The air in Dairy fridge has risen 2.0 °C in 30 min, to 4.0 °C, while it draws 120 W with the door shut.',
    },
  ]);
});

test('check 8: an issue raised, cleared and raised again on one day is pushed once', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.play(14 * MINUTE, (time, minute) => temp('probe', time, minute % 14 ? 3 : 9));

  expect(await fridge.alerts('cleared')).toMatchObject([{ kind: 'temp_urgent' }]);
  expect(await fridge.alerts()).toMatchObject([
    { kind: 'temp_urgent', lastNotifiedDate: '2027-01-07' },
  ]);
  expect(fridge.pushed()).toEqual(['Dairy fridge is too warm']);
});

test('check 9: a snoozed alert is listed, and pushed only when two hours are up', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.owner.post(`/orgs/${fridge.organisation.id}/snooze`);

  await fridge.play(2 * HOUR - 5 * MINUTE, (time) => temp('probe', time, 9), 5 * MINUTE);
  await standIn.advance(5 * MINUTE - SECOND);
  expect(await fridge.openKinds()).toEqual(['temp_urgent']);
  expect([...fridge.pushed(), ...fridge.mailed()]).toEqual([]);

  await standIn.advance(SECOND);
  expect(fridge.pushed()).toEqual(['Dairy fridge is too warm']);
});
