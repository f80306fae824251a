import { DAY, HOUR, isoTime, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, every, power, standInPerTest, START, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();
const now = () => standIn.clock.now();
const probe = (from, to, tempCAt) =>
  every(5 * MINUTE, from, to, (time, at) => temp('probe', time, tempCAt(time, at)));
const defrosting = (_, at) => [-25, -18, -15, -12, -13, -16, -19, -22][at % 72] ?? -25;

test('only two scheduled checks clear an alert, which then waits for review', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.play(9 * MINUTE, (time, minute) => temp('probe', time, [9, 11.2, 9][minute] ?? 3));
  await standIn.advance(MINUTE - SECOND);
  expect(await fridge.openKinds()).toEqual(['temp_urgent']);

  await standIn.advance(SECOND);
  const [alert] = await fridge.alerts('review');
  expect(alert.message).toBe(
    'Dairy fridge was too warm for 3 min, and its air peaked at 11.2 °C. It is back to normal.',
  );
  expect(await fridge.status()).toMatchObject({ openAlerts: 0, needsReview: 1 });

  const path = `/alerts/${alert.id}/acknowledgement`;
  expect(await fridge.owner.post(path, { note: ' Probed the milk: 4 °C ' })).toMatchObject({
    needsReview: false,
    acknowledgement: { by: fridge.owner.email, at: isoTime(now()), note: 'Probed the milk: 4 °C' },
  });
  expect((await fridge.owner.send('post', path, { note: 'Something else' })).status).toBe(409);
  expect(await fridge.alerts('review')).toEqual([]);
});

test('a warm night found in late readings needs review once, and wakes nobody', async () => {
  const freezer = await watchAppliance(standIn, { type: 'freezer', tempSensorId: 'probe' });
  const night = probe(START - 9 * HOUR, START, (time) =>
    time >= START - 8 * HOUR && time < START - 5 * HOUR ? -11 : -22,
  );
  await freezer.feed(night.slice(-1));
  await freezer.feed(night.filter((_, at) => at % 2));
  await freezer.feed(night);

  expect(await freezer.alerts('review')).toMatchObject([
    {
      kind: 'temp_urgent',
      startedAt: '2027-01-07T01:00:00.000Z',
      clearedAt: '2027-01-07T04:00:00.000Z',
    },
  ]);
  expect([await freezer.alerts(), freezer.pushed()]).toEqual([[], []]);
});

test('door readings that come later still can explain a late spell away', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe', doorSensorId: 'door' });
  const openedAt = START - 3 * HOUR;
  await fridge.feed(probe(START - 4 * HOUR, START, (time) => (time === openedAt ? 10 : 3)));
  expect(await fridge.alerts('review')).toHaveLength(1);

  await fridge.feed(
    every(5 * MINUTE, START - 4 * HOUR, START, (time) => door('door', time, time === openedAt)),
  );
  expect(await fridge.alerts('review')).toEqual([]);
});

test('a backdated batch that is still warm opens one ordinary alert', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.feed(probe(START - 2 * HOUR, START, () => 6.5));

  expect(await fridge.alerts()).toMatchObject([
    {
      kind: 'temp_urgent',
      message: 'The air in Dairy fridge is 6.5 °C, and has been above 5 °C for 2 h.',
    },
  ]);
  expect(fridge.pushed()).toHaveLength(1);
});

test('unlinking a sensor closes its alerts as removed, and deleting the appliance removes them', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe', plugSensorId: 'plug' });
  await fridge.feed(
    temp('probe', START, 9, { batteryPct: 8 }),
    power('plug', START, 0, { relayOn: false }),
  );
  await fridge.owner.put(`/appliances/${fridge.appliance.id}`, {
    ...fridge.appliance,
    tempSensorId: null,
  });

  const removed = { clearedAs: 'sensor_removed', needsReview: false };
  expect(await fridge.alerts('cleared')).toMatchObject([removed, removed]);
  expect(await fridge.openKinds()).toEqual(['power_off']);

  await fridge.owner.delete(`/appliances/${fridge.appliance.id}`);
  await standIn.advance(HOUR);
  expect([await fridge.alerts(), await fridge.alerts('cleared')]).toEqual([[], []]);
});

test('a paused appliance raises nothing, and its checks resume by themselves', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.owner.put(`/appliances/${fridge.appliance.id}/pause`, {
    reason: 'Cleaning',
    endsAt: isoTime(START + 32 * MINUTE),
  });
  await fridge.play(30 * MINUTE, (time) => temp('probe', time, 15), 5 * MINUTE);
  expect(await fridge.alerts()).toEqual([]);
  expect(await fridge.live()).toMatchObject([
    { tempC: 15, pausedUntil: '2027-01-07T09:32:00.000Z' },
  ]);

  await standIn.advance(2 * MINUTE);
  expect(await fridge.openKinds()).toEqual(['temp_urgent']);
});

test('defrosts are learned from history, shown on Live, and count again with learning off', async () => {
  const freezer = await watchAppliance(standIn, { type: 'freezer', tempSensorId: 'probe' });
  const routine = `/appliances/${freezer.appliance.id}/routine`;
  await freezer.feed(probe(START - DAY - 15 * MINUTE, START, defrosting));

  expect([await freezer.alerts(), await freezer.alerts('review')]).toEqual([[], []]);
  expect(await freezer.live()).toMatchObject([{ tempC: -12, activity: 'defrosting' }]);
  expect((await freezer.owner.get(routine)).learned).toEqual([
    {
      pattern: 'defrosts',
      explanation:
        'It defrosts itself for about 20 min at a time. You are alerted if a defrost lasts over 35 min or gets warmer than −9.0 °C.',
    },
  ]);

  expect(await freezer.owner.put(routine, { learning: false })).toEqual({
    learning: false,
    learned: [],
  });
  expect(await freezer.openKinds()).toEqual(['temp_urgent']);
  expect((await freezer.owner.post(`${routine}/relearn`)).learned).toHaveLength(1);
});

test('history sent in several posts leaves none of its defrosts for review', async () => {
  const freezer = await watchAppliance(standIn, { type: 'freezer', tempSensorId: 'probe' });
  const history = probe(START - DAY - HOUR, START, defrosting);
  await freezer.feed(history.slice(0, 100));
  expect(await freezer.alerts('review')).not.toEqual([]);

  await freezer.feed(history.slice(100));

  expect(await freezer.alerts('review')).toEqual([]);
});

test('a late spell warmer than the learned defrosts stays for review', async () => {
  const freezer = await watchAppliance(standIn, { type: 'freezer', tempSensorId: 'probe' });
  const history = probe(START - DAY - HOUR, START, (time, index) =>
    index === 75 ? -2 : defrosting(time, index),
  );

  await freezer.feed(history.slice(0, 100));
  await freezer.feed(history.slice(100));

  expect(await freezer.alerts('review')).toMatchObject([
    { message: expect.stringContaining('peaked at −2.0 °C') },
  ]);
});

test('what was learned of rests survives a late reading', async () => {
  const fridge = await watchAppliance(standIn, { plugSensorId: 'plug' });
  await fridge.feed(
    every(5 * MINUTE, START - DAY - 35 * MINUTE, START, (time, at) =>
      power('plug', time, at % 13 < 3 ? 130 : 0),
    ),
  );
  await fridge.feed(power('plug', START - 2 * HOUR + SECOND, null, { volts: 241 }));

  expect(await fridge.alerts()).toEqual([]);
  expect(await fridge.live()).toMatchObject([{ watts: 0, volts: 241, activity: 'resting' }]);
});

test('history is paged, newest first, with nothing repeated or missed', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.feed(probe(START - 10 * HOUR, START, (_, at) => (at % 2 ? 9 : 3)));
  const path = `/sites/${fridge.site.id}/alerts?state=cleared`;

  const first = await fridge.owner.get(path);
  const second = await fridge.owner.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.alerts, ...second.alerts].map(({ clearedAt }) => clearedAt)).toEqual(
    every(10 * MINUTE, START - 590 * MINUTE, START, isoTime).reverse(),
  );
  expect(second.nextCursor).toBeNull();
  expect((await fridge.owner.send('get', `${path}&cursor=nonsense`)).status).toBe(422);
});
