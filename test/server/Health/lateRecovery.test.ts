import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, every, power, standInPerTest, START, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();
const RECONNECTED_AT = START + 4 * HOUR;

/** Sends the first reading live, the next four hours late in `postCount` posts, then more live. */
async function feedAcrossOutage(fridge, createReading, postCount = 1) {
  const [first, ...late] = every(MINUTE, START, RECONNECTED_AT, createReading);
  await fridge.feed(first);
  await standIn.advanceTo(RECONNECTED_AT);
  const postSize = late.length / postCount;
  while (late.length > 0) await fridge.feed(...late.splice(0, postSize));
  for (const minute of [245, 250, 255]) {
    await standIn.advanceTo(START + minute * MINUTE);
    await fridge.feed(createReading(START + minute * MINUTE, minute));
  }
}

const getClearedMessages = async (fridge, kind) =>
  (await fridge.alerts('cleared'))
    .filter((alert) => alert.kind === kind)
    .map(({ message }) => message)
    .sort();

describe.each([1, 8])('with a backlog in %i post(s)', (postCount) => {
  async function getWarmMessages(getTemperature) {
    const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
    const createReading = (time, minute) => temp('probe', time, getTemperature(minute));
    await feedAcrossOutage(fridge, createReading, postCount);
    return getClearedMessages(fridge, 'temp_urgent');
  }

  test('a warm alert takes its end and peak from it', async () => {
    const getTemperature = (minute) => (minute < 10 ? 9 : minute < 40 ? 15 : 3);

    expect(await getWarmMessages(getTemperature)).toEqual([
      'Dairy fridge was too warm for 40 min, and its air peaked at 15.0 °C. It is back to normal.',
    ]);
  });

  test('a second warm spell is recorded separately', async () => {
    const getTemperature = (minute) => (minute < 20 ? 9 : minute >= 100 && minute < 150 ? 18 : 3);

    expect(await getWarmMessages(getTemperature)).toEqual([
      'Dairy fridge was too warm for 20 min, and its air peaked at 9.0 °C. It is back to normal.',
      'Dairy fridge was too warm for 50 min, and its air peaked at 18.0 °C. It is back to normal.',
    ]);
  });
});

test('a warm spell that arrives after the alert around it has cleared is recorded', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.feed(temp('probe', START, 9));
  await standIn.advanceTo(RECONNECTED_AT);
  await fridge.feed(temp('probe', RECONNECTED_AT, 3));
  await standIn.advance(15 * MINUTE);

  await fridge.feed(
    ...every(MINUTE, START + MINUTE, RECONNECTED_AT - MINUTE, (time, index) =>
      temp('probe', time, index >= 100 && index < 150 ? 18 : 3),
    ),
  );

  expect(await getClearedMessages(fridge, 'temp_urgent')).toContain(
    'Dairy fridge was too warm for 50 min, and its air peaked at 18.0 °C. It is back to normal.',
  );
});

test('a power alert ends when the backlog shows the unit running', async () => {
  const fridge = await watchAppliance(standIn, { plugSensorId: 'plug' });

  await feedAcrossOutage(fridge, (time, minute) =>
    power('plug', time, minute < 25 ? 0 : 15, { relayOn: minute >= 25 }),
  );

  expect(await getClearedMessages(fridge, 'power_off')).toEqual([
    'Dairy fridge had no power for 25 min. It is back to normal.',
  ]);
});

test('a door alert ends at the first close in a backlog, not the last', async () => {
  const fridge = await watchAppliance(standIn, { doorSensorId: 'door' });
  await fridge.feed(door('door', START, true));
  await standIn.advance(9 * MINUTE);

  await fridge.feed(
    door('door', START + 30 * SECOND, true),
    door('door', START + 2 * MINUTE, false),
    door('door', START + 7 * MINUTE, true),
    door('door', START + 8 * MINUTE, false),
  );

  expect(await getClearedMessages(fridge, 'door_open')).toEqual([
    'Dairy fridge door was open for 2 min. It is back to normal.',
  ]);
});
