import { DAY, HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { door, standInPerTest, START, temp, watchAppliance } from '~test/support';

const standIn = standInPerTest();
const now = () => standIn.clock.now();
const hold = (tempC) => (time) => temp('probe', time, tempC);

test('every device of every active member is told, and urgent alerts go by e-mail too', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  const [viewer, leaver] = [await fridge.addMember('viewer'), await fridge.addMember('admin')];
  await viewer.put('/me/devices', { pushToken: 'phone' });
  await viewer.put('/me/devices', { pushToken: 'tablet' });
  await leaver.put('/me/devices', { pushToken: 'gone' });
  await fridge.owner.delete(`/members/${(await leaver.get('/me')).memberships[0].id}`);

  await fridge.play(16 * MINUTE, (time, minute) => temp('probe', time, minute < 16 ? 7 : 9));

  const both = ['Dairy fridge is a little warm', 'Dairy fridge is too warm'];
  expect(['owner-phone', 'phone', 'tablet', 'gone'].map(fridge.pushed)).toEqual([
    both,
    both,
    both,
    [],
  ]);
  expect([viewer.email, leaver.email].map(fridge.mailed)).toEqual([
    ['Dairy fridge is too warm'],
    [],
  ]);
});

test('each door stage notifies once a day, and only the highest when stages are skipped', async () => {
  const fridge = await watchAppliance(standIn, { doorSensorId: 'door' });
  const minutesTold = () => standIn.outbox.pushes.map(({ body }) => body.match(/for (.*?)\./)[1]);

  await fridge.feed(door('door', START - 6 * MINUTE, true));
  await fridge.feed(door('door', START - SECOND, false), door('door', START, true));
  await standIn.advance(16 * MINUTE);

  expect(minutesTold()).toEqual(['6 min', '90 s', '3 min', '15 min']);
  expect(await fridge.alerts()).toMatchObject([{ doorStage: 3, severity: 'urgent' }]);
});

test('a snooze spends no allowance, restarts on a second tap, and can be cancelled', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  const snooze = `/orgs/${fridge.organisation.id}/snooze`;
  const viewer = await fridge.addMember('viewer');
  await fridge.owner.post(snooze);
  await fridge.play(14 * MINUTE, (time, minute) => temp('probe', time, minute % 14 ? 3 : 9));

  await viewer.post(snooze);
  expect(await fridge.status()).toMatchObject({
    snoozeUntil: '2027-01-07T11:14:00.000Z',
    snoozedBy: viewer.email,
  });
  expect(fridge.pushed()).toEqual([]);

  expect(await viewer.delete(snooze)).toMatchObject({ snoozeUntil: null });
  await standIn.advance();
  expect(fridge.pushed()).toEqual(['Dairy fridge is too warm']);
});

test.each([
  ['an acknowledged urgent alert', 9, true, 2],
  ['an unacknowledged warning', -3, false, 2],
  ['an acknowledged warning', -3, true, 1],
])(
  'by 08:00 the next day, %s has notified the right number of times',
  async (_, tempC, acknowledge, times) => {
    standIn.clock.jumpTo(START + 14 * HOUR);
    const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
    await fridge.play(40 * MINUTE, hold(tempC), 20 * MINUTE);
    const [{ id }] = await fridge.alerts();
    if (acknowledge)
      await fridge.owner.post(`/alerts/${id}/acknowledgement`, { note: 'Engineer called' });

    await fridge.play(8 * HOUR, hold(tempC), 20 * MINUTE);
    await standIn.advanceTo(START + DAY - HOUR - SECOND);
    expect(fridge.pushed()).toHaveLength(1);
    await standIn.advance(SECOND);
    expect(fridge.pushed()).toHaveLength(times);
  },
);

test("a second failure gets through as sustained warmth once the day's urgent alert is spent", async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.play(
    105 * MINUTE,
    (time, step) => temp('probe', time, step === 1 || step === 2 ? 3 : 9),
    5 * MINUTE,
  );
  expect(fridge.pushed()).toEqual(['Dairy fridge is too warm', 'Dairy fridge has stayed too warm']);
});

test('a dead door contact does not hide a dead probe', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe', doorSensorId: 'contact' });
  await fridge.play(40 * MINUTE, hold(3), 5 * MINUTE);
  await standIn.advance(30 * MINUTE);

  expect(fridge.pushed()).toEqual([
    'Dairy fridge door sensor is offline',
    'Dairy fridge sensors are offline',
  ]);
  expect(await fridge.alerts()).toMatchObject([
    { message: expect.stringMatching(/\(probe\).*\(contact\)/) },
  ]);
});

test('with several sites, a notification names its own', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.owner.post(`/orgs/${fridge.organisation.id}/sites`, { name: 'Station' });
  await fridge.feed(temp('probe', now(), 9));
  expect(standIn.outbox.pushes).toMatchObject([
    {
      title: 'High Street: Dairy fridge is too warm',
      data: { siteId: fridge.site.id, applianceId: fridge.appliance.id },
    },
  ]);
});

test('a test alert goes the way of an urgent one, but not during a snooze', async () => {
  const { owner, site, organisation, pushed, mailed } = await watchAppliance(standIn);
  expect(await owner.post(`/sites/${site.id}/test-alert`)).toEqual({ pushes: 1, mails: 1 });
  await standIn.advance();
  expect([pushed(), mailed()]).toEqual([
    ['Test alert from Pennyfrost'],
    ['Test alert from Pennyfrost'],
  ]);

  await owner.post(`/orgs/${organisation.id}/snooze`);
  expect((await owner.send('post', `/sites/${site.id}/test-alert`)).status).toBe(409);
});

test('a dead token holds nobody up, and is tried again until it works', async () => {
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe' });
  await fridge.owner.put('/me/devices', { pushToken: 'flaky' });
  const { send } = standIn.services.push;
  standIn.services.push.send = (token, ...message) =>
    token === 'flaky' && now() < START + 10 * MINUTE
      ? Promise.reject(new Error('Down'))
      : send(token, ...message);
  standIn.services.log.level = 'error';

  await fridge.feed(temp('probe', now(), 9));
  expect([fridge.pushed().length, fridge.pushed('flaky').length]).toEqual([1, 0]);
  await standIn.advance(11 * MINUTE);
  expect([fridge.pushed().length, fridge.pushed('flaky').length]).toEqual([1, 1]);
});

test('with no push sender, warnings go by e-mail too, though not door stages', async () => {
  standIn.services.push = null;
  const fridge = await watchAppliance(standIn, { tempSensorId: 'probe', doorSensorId: 'door' });
  await fridge.play(22 * MINUTE, (time, minute) => [
    temp('probe', time, 7),
    door('door', time, minute > 15),
  ]);

  expect(await fridge.openKinds()).toEqual(['door_open', 'temp_warning']);
  expect(fridge.mailed()).toEqual(['Dairy fridge is a little warm']);
});
