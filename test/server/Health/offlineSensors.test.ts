import { DAY, HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { migrate } from '~server/common/database';
import { door, standInPerTest, START, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();

/** The probe goes silent 20 minutes before the door sensor. */
async function createApplianceWithOfflineSensors() {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe', doorSensorId: 'door' });
  await fridge.feed(temp('probe', START, 3));
  await standIn.advance(20 * MINUTE);
  await fridge.feed(door('door', standIn.clock.now(), false));
  await standIn.advance(HOUR);

  const { sensors } = await fridge.owner.get(`/sites/${fridge.site.id}/sensors`);
  return {
    ...fridge,
    setDailyInterval(kind) {
      const { key } = sensors.find((sensor) => sensor.kind === kind);
      return fridge.owner.patch(`/sensors/${key}`, { intervalSeconds: DAY / SECOND });
    },
  };
}

test('a longer interval does not clear the alert for the later of two offline sensors', async () => {
  const fridge = await createApplianceWithOfflineSensors();

  await fridge.feed(temp('probe', standIn.clock.now(), 3));
  await fridge.setDailyInterval('door');
  await standIn.advance(15 * MINUTE);

  expect(await fridge.openKinds()).toEqual(['sensor_offline']);
});

test('a new reading from each offline sensor clears the alert', async () => {
  const fridge = await createApplianceWithOfflineSensors();

  await fridge.feed(
    temp('probe', standIn.clock.now(), 3),
    door('door', standIn.clock.now(), false),
  );
  await standIn.advance(15 * MINUTE);

  expect(await fridge.openKinds()).toEqual([]);
});

test('an alert stored without last_reading_at is migrated whole, and can still clear', async () => {
  const fridge = await createApplianceWithOfflineSensors();
  const expected = await fridge.alerts();
  const { database } = standIn.services;
  await database.sequelize.query(
    `ALTER TABLE alerts DROP last_reading_at;
     DELETE FROM migrations WHERE name = '20270109T1000-alert-last-reading'`,
  );

  await migrate(database);
  expect(await fridge.alerts()).toEqual(expected);

  await fridge.feed(
    temp('probe', standIn.clock.now(), 3),
    door('door', standIn.clock.now(), false),
  );
  await standIn.advance(15 * MINUTE);
  expect(await fridge.alerts('cleared')).toMatchObject([
    { id: expected[0].id, clearedAs: 'fixed' },
  ]);
});
