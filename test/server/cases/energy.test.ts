import { addDays, DAY, dayStart, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { every, power, standInPerTest, START } from '~test/support';

import { heard, mqtt } from '../Feeds/messages';
import { kitchenWith } from './kitchen';

const STEP = 5 * MINUTE;
const YESTERDAY = START - DAY;

describe('energy', () => {
  const standIn = standInPerTest();
  const withPlug = () => kitchenWith(standIn, { plugSensorId: 'plug' });

  test.each([
    ['counter reset', [41.2, 41.21, 0, 0.01, 0.02], 0.03],
    ['passing drop', [310, 0, 310.02], 0.02],
  ])('%s', async (_name, totals, kwh) => {
    const kitchen = await withPlug();
    await kitchen.publish(
      totals.map((Total, at) =>
        mqtt('tele/plug/SENSOR', { ENERGY: { Total, Power: 120 } }, YESTERDAY + at * STEP),
      ),
    );
    expect(await kitchen.yesterday()).toMatchObject({ kwh });
  });

  test.each([5, 120])('impossible jump, with watts every %i minutes', async (minutes) => {
    const kitchen = await withPlug();
    const totals = { 0: 20, [120 / minutes]: 35 };
    await kitchen.feed(
      every(minutes * MINUTE, YESTERDAY, YESTERDAY + 2 * HOUR, (time, at) =>
        power('plug', time, 100, { kwhTotal: totals[at] }),
      ),
    );
    expect(await kitchen.yesterday()).toMatchObject({ kwh: 0.2, estimated: true });

    await kitchen.feed(power('plug', YESTERDAY + 2 * HOUR + STEP, 100, { kwhTotal: 35.01 }));
    expect(await kitchen.yesterday()).toMatchObject({ kwh: 0.21 });
  });

  test('watt-minutes', async () => {
    const kitchen = await withPlug();
    const counter = (text, time) => mqtt('shellies/plug/relay/0/energy', text, time);
    await kitchen.publish(counter('0', YESTERDAY), counter('90000', YESTERDAY + 12 * HOUR));

    expect(await heard(kitchen)).toMatchObject({ 'power plug': { kwhTotal: 1.5 } });
    expect(await kitchen.yesterday()).toMatchObject({ kwh: 1.5 });
  });

  test('change-only watts', async () => {
    const kitchen = await withPlug();
    const report = (clock, watts) =>
      mqtt('zigbee2mqtt/plug', { power: watts }, Date.parse(`2027-01-06T${clock}Z`));
    await kitchen.publish(report('00:00', 0), report('00:45', 120), report('01:00', 0));
    expect(await kitchen.yesterday()).toMatchObject({ kwh: 0.03 });
  });

  test('two channels, one counter', async () => {
    const kitchen = await kitchenWith(standIn, { plugSensorId: 'twin:1' });
    await kitchen.addAppliance({ name: 'Drinks fridge', plugSensorId: 'twin:2' });
    await kitchen.publish(
      every(STEP, YESTERDAY, YESTERDAY + HOUR, (time, at) =>
        mqtt('tele/twin/SENSOR', { ENERGY: { Total: 8 + at * 0.0125, Power: [100, 50] } }, time),
      ),
    );
    expect(await kitchen.usage()).toMatchObject({
      kwh: 0.15,
      appliances: [{ kwh: 0.1 }, { kwh: 0.05 }],
    });
  });
});

describe.each([
  ['2027-03-28', 2.3, 119],
  ['2027-10-31', 2.5, 125],
])('clock change on %s', (date, kwh, costPence) => {
  const [from, to] = [date, addDays(date, 1)].map((day) => dayStart(day, 'Europe/London'));
  const standIn = standInPerTest({ startAt: to + HOUR });

  test(`a steady 100 W is ${kwh} kWh, with one standing charge`, async () => {
    const kitchen = await kitchenWith(standIn, { plugSensorId: 'plug' });
    await kitchen.setTariff({ vatPercent: 0 });
    await kitchen.feed(every(STEP, from - HOUR, to + HOUR, (time) => power('plug', time, 100)));
    expect(await kitchen.usage()).toMatchObject({ kwh, costPence, standingChargePence: 50 });
  });
});
