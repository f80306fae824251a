import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { healthJobs } from '~server/features/Health';
import { door, power, standInPerTest, START, watchAppliance } from '~test/support';

const standIn = standInPerTest({ settings: { BACKLOG_GRACE_SECONDS: '3' } });
const OPENED_AT = START - 2 * HOUR;

const createFridge = () => watchAppliance(standIn, { doorSensorId: 'door', plugSensorId: 'plug' });

test.each([
  ['an open door', door('door', OPENED_AT, true), door('door', OPENED_AT + 20 * SECOND, false)],
  [
    'a relay off',
    power('plug', OPENED_AT, 0, { relayOn: false }),
    power('plug', OPENED_AT + MINUTE, 80, { relayOn: true }),
  ],
])(
  'a backlog post that ends on %s raises nothing if the next undoes it',
  async (_, first, second) => {
    const fridge = await createFridge();

    await fridge.feed(first);
    await standIn.advance(2 * SECOND);
    await fridge.feed(second);
    await standIn.advance(MINUTE);

    expect(fridge.pushed()).toEqual([]);
  },
);

test('a scheduled check between two posts of a backlog raises nothing', async () => {
  const fridge = await createFridge();
  await fridge.gateway.post('/readings', [door('door', OPENED_AT, true)]);

  await healthJobs.find(({ name }) => name === 'health-check').run(standIn.services, START);

  expect(await fridge.alerts()).toEqual([]);
});

test('a backlog that really ends on an open door alerts after the grace period', async () => {
  const fridge = await createFridge();

  await fridge.feed(door('door', OPENED_AT, true));
  await standIn.advance(3 * SECOND);

  expect(fridge.pushed()).toEqual(['Dairy fridge door is open']);
});

test('a live failure alerts at once during a backlog', async () => {
  const fridge = await createFridge();

  await fridge.feed(door('door', OPENED_AT, false), power('plug', START, 0, { relayOn: false }));

  expect(await fridge.openKinds()).toEqual(['power_off']);
});
