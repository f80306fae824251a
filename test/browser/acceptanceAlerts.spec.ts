import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, power, temp, watchAppliance } from '~test/support';

import { expect, inspect, onShow, test as base } from './fixtures';
import { press } from './signIn';

const test = base.extend({
  /** Creates a chilled fridge with `sensors`, and opens its site's Alerts screen. */
  openAlerts: ({ standIn, openApp }, provide) =>
    provide(async (sensors) => {
      const site = await watchAppliance(standIn, sensors);
      await openApp('alerts', site.owner.email);
      return site;
    }),
});

const expectText = (page, text) =>
  expect(onShow(page).getByText(text, { exact: true })).toBeVisible();

test('acceptance 5: a door held open for 100 s raises an info alert, which closing clears', async ({
  page,
  standIn,
  openAlerts,
}) => {
  const site = await openAlerts({ doorSensorId: 'door' });

  await site.feed(door('door', standIn.clock.now(), true));
  await standIn.advance(100 * SECOND);
  await expectText(page, 'Dairy fridge door is open');
  await expectText(page, 'Info');

  await site.feed(door('door', standIn.clock.now(), false));
  await expectText(page, 'No open alerts');
  await inspect(page, 'alerts-empty');
});

test('acceptance 6: 7 °C for 16 minutes warns, and 9 °C is urgent', async ({
  page,
  standIn,
  openAlerts,
}) => {
  const site = await openAlerts({ tempSensorId: 'probe' });

  await site.play(16 * MINUTE, (time) => temp('probe', time, 7));
  await expectText(page, 'Warning');

  await standIn.advance(MINUTE);
  await site.feed(temp('probe', standIn.clock.now(), 9));
  await expectText(page, 'Urgent');
  await expect(page.getByText('Warning', { exact: true })).toHaveCount(0);
});

test('acceptance 7: 120 W and a rise of 2 °C in 30 minutes is an urgent cooling failure', async ({
  page,
  openAlerts,
}) => {
  const site = await openAlerts({
    tempSensorId: 'probe',
    doorSensorId: 'door',
    plugSensorId: 'plug',
  });

  await site.play(30 * MINUTE, (time, minute) => [
    temp('probe', time, 2 + minute / 15),
    door('door', time, false),
    power('plug', time, 120),
  ]);

  await expectText(page, 'Dairy fridge is running but getting warmer');
  await expectText(page, 'Urgent');
});

test('acceptance 8: raising, clearing and raising an issue on one day sends one push', async ({
  page,
  standIn,
  openAlerts,
}) => {
  const site = await openAlerts({ tempSensorId: 'probe' });
  await site.feed(temp('probe', standIn.clock.now(), 9));
  await expectText(page, 'Urgent');

  await standIn.advance(MINUTE);
  await site.play(10 * MINUTE, (time) => temp('probe', time, 3));
  await expect(page.getByText('Urgent', { exact: true })).toHaveCount(0);

  await standIn.advance(MINUTE);
  await site.feed(temp('probe', standIn.clock.now(), 9));
  await expectText(page, 'Urgent');
  expect(site.pushed()).toHaveLength(1);
});

test('acceptance 9: a snoozed alert is listed without a push, which follows after 2 hours', async ({
  page,
  standIn,
  openAlerts,
}) => {
  const site = await openAlerts({ tempSensorId: 'probe' });
  await press(page, 'Snooze all alerts for 2 hours');
  await expectText(page, 'Snoozed');

  await site.play(2 * HOUR - 10 * MINUTE, (time) => temp('probe', time, 9), 10 * MINUTE);
  await expectText(page, 'Dairy fridge is too warm');
  expect(site.pushed()).toEqual([]);
  await inspect(page, 'alerts-snoozed');

  await standIn.advance(10 * MINUTE);
  expect(site.pushed()).toEqual(['Dairy fridge is too warm']);
});
