import { MINUTE } from '@pennyfrost/domain/time';

import { deviceName } from '~server/common/deviceName';
import { createBusiness, signIn, standInPerTest } from '~test/support';

const standIn = standInPerTest();

let business;
beforeEach(async () => void (business = await createBusiness(standIn)));

const register = (person, pushToken) => person.put('/me/devices', { pushToken });
const sendTestAlert = () => business.owner.post(`/sites/${business.site.id}/test-alert`);

async function delivered() {
  await standIn.advance();
  return standIn.outbox.pushes
    .splice(0)
    .map(({ token }) => token)
    .sort();
}

test("an alert reaches each of a person's devices, until one is signed out from another", async () => {
  const onTablet = await signIn(standIn, business.owner.email);
  await register(business.owner, 'phone');
  await register(onTablet, 'tablet');
  await sendTestAlert();
  expect(await delivered()).toEqual(['phone', 'tablet']);

  const { devices } = await business.owner.get('/me/devices');
  expect(devices).toMatchObject([
    { current: true, receivesPush: true },
    { current: false, receivesPush: true },
  ]);
  await business.owner.delete(`/me/devices/${devices[1].id}`);
  await sendTestAlert();
  expect(await delivered()).toEqual(['phone']);
  expect((await onTablet.send('GET', '/me')).status).toBe(401);
});

test("a shared tablet's token follows whoever signed in last, and drops what was waiting", async () => {
  await register(business.owner, 'tablet');
  await sendTestAlert();
  await register(await signIn(standIn), 'tablet');
  expect(await delivered()).toEqual([]);

  await register(business.owner, 'tablet');
  await sendTestAlert();
  expect(await delivered()).toEqual(['tablet']);
});

test('a removed member is not sent even what was already waiting', async () => {
  const viewer = await business.addMember('viewer');
  await register(viewer, 'theirs');
  await register(business.owner, 'mine');
  standIn.outbox.mail.length = 0;
  await sendTestAlert();
  await business.owner.delete(`/members/${(await viewer.get('/me')).memberships[0].id}`);

  expect(await delivered()).toEqual(['mine']);
  expect(standIn.outbox.mail.map(({ to }) => to)).not.toContain(viewer.email);
});

test("a membership holds the member's latest push token", async () => {
  const held = async () =>
    (await standIn.services.database.models.Membership.findAll()).map(({ pushToken }) => pushToken);
  await register(business.owner, 'phone');
  await standIn.advance(MINUTE);
  await register(business.owner, 'tablet');
  await business.owner.post('/orgs', { name: 'Deli', siteName: 'Market' });
  expect(await held()).toEqual(['tablet', 'tablet']);

  await register(await signIn(standIn), 'tablet');
  expect(await held()).toEqual(['phone', 'phone']);
});

test('a person keeps at most 20 push tokens', async () => {
  for (let at = 0; at < 22; at++) await register(business.owner, `token-${at}`);
  const { members } = await business.owner.get(`/orgs/${business.organisation.id}/members`);
  expect(members[0].pushDevices).toBe(20);
});

test.each([undefined, ' ', 7, 'a\0b'])('the push token %j is refused', async (pushToken) => {
  expect((await business.owner.send('PUT', '/me/devices', { pushToken })).status).toBe(422);
});

test.each([
  ['Safari on iPhone', 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1'],
  ['Edge on Windows', 'Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0'],
  ['Chrome on Android', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0 Safari/537.36'],
  ['iPhone or iPad', 'Pennyfrost/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Android', 'okhttp/4.12.0'],
  ['Unknown device', undefined],
])('a device is named %s', (name, agent) => {
  expect(deviceName({ headers: { 'user-agent': agent } })).toBe(name);
});
