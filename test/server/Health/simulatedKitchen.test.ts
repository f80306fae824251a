import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { feedTo } from '~dev/client';
import { createKitchen, unit } from '~dev/kitchen';
import { playReadings } from '~dev/replay';
import { standInPerTest, watchAppliance } from '~test/support';

/** Midnight before a delivery day. */
const MONDAY = Date.parse('2027-01-11T00:00:00Z');
const standIn = standInPerTest({ startAt: MONDAY });

/** Posts three healthy days, so that the unit's routine is learned before `faults` start. */
async function startUnit(type, faults = []) {
  const simulatedUnit = unit('Unit', type);
  const site = await watchAppliance(standIn, simulatedUnit.appliance);
  const kitchen = createKitchen({ units: [simulatedUnit], startAt: MONDAY - 3 * DAY, faults });
  await site.feed(kitchen.readingsUntil(MONDAY));

  async function playUntil(time, batch = 5 * MINUTE) {
    const readings = kitchen.readingsUntil(time);
    await playReadings(standIn, feedTo(standIn.url, site.feedKey), readings, { batch });
    return readings;
  }
  return { ...site, kitchen, playUntil };
}

test.each(['chilled_fridge', 'freezer'])(
  'a healthy %s raises nothing through a delivery and breakfast',
  async (type) => {
    const site = await startUnit(type);

    await site.playUntil(MONDAY + 10 * HOUR);

    expect([...(await site.alerts()), ...(await site.alerts('cleared'))]).toEqual([]);
  },
);

test('an unplugged fridge that rests at 0 W is reported within 10 minutes of turning warm', async () => {
  const site = await startUnit('chilled_fridge', [{ kind: 'unplugged', from: MONDAY + MINUTE }]);

  const readings = await site.playUntil(MONDAY + 90 * MINUTE, MINUTE);

  const warmAt = Date.parse(readings.find(({ tempC }) => tempC > 5).ts);
  const alert = (await site.alerts()).find(({ kind }) => kind === 'power_off');
  expect(Date.parse(alert.openedAt)).toBeLessThanOrEqual(warmAt + 10 * MINUTE);
  expect(site.pushed()).toContain(alert.title);
});

test('defrost peaks that rise by 0.2 °C each time are not learned indefinitely', async () => {
  const site = await startUnit('freezer', [{ kind: 'creeping_defrost', from: MONDAY }]);
  for (let day = 1; day <= 9; day++) {
    standIn.clock.jumpTo(MONDAY + day * DAY);
    await site.feed(site.kitchen.readingsUntil(standIn.clock.now()));
  }

  await site.playUntil(standIn.clock.now() + 2 * HOUR);

  expect(site.pushed()).toContain('Unit is too warm');
});

test('a door left ajar after the door stages are used up is reported as too warm', async () => {
  const site = await startUnit('chilled_fridge', [
    { kind: 'door_open', from: MONDAY + MINUTE, to: MONDAY + 21 * MINUTE },
    { kind: 'door_ajar', from: MONDAY + 18 * HOUR },
  ]);
  await site.playUntil(MONDAY + 30 * MINUTE, MINUTE);
  await site.playUntil(MONDAY + 18 * HOUR);
  const earlierPushCount = site.pushed().length;

  await site.playUntil(MONDAY + 20 * HOUR);

  expect(site.pushed().slice(earlierPushCount)).toEqual([expect.stringMatching(/too warm/)]);
  expect(await site.openKinds()).toContain('temp_sustained');
});
