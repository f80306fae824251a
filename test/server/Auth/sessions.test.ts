import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { findLatestCode } from '~dev/client';
import { createClient, standInPerTest } from '~test/support';

const standIn = standInPerTest({ settings: { PUBLIC_URL: 'https://fridges.example' } });
const email = 'sam@example.com';

const post = (path, body, headers = {}) =>
  createClient(standIn.url).send('POST', path, body, headers);
const wait = (span) => standIn.clock.jumpTo(standIn.clock.now() + span);
const refresh = async ({ refreshToken }) => (await post('/auth/refresh', { refreshToken })).body;
const holding = ({ accessToken }) => createClient(standIn.url, async () => accessToken);
const isSignedIn = async (tokens) => (await holding(tokens).send('GET', '/me')).status === 200;

async function verify(headers = {}) {
  await post('/auth/code', { email });
  return post('/auth/verify', { email, code: findLatestCode(standIn, email) }, headers);
}
const start = async () => (await verify()).body;

test('an access token lasts 15 minutes, and a refresh token that is not stored replaces it', async () => {
  const first = await start();
  wait(15 * MINUTE - 1);
  expect(await isSignedIn(first)).toBe(true);
  wait(1);
  expect(await isSignedIn(first)).toBe(false);

  const second = await refresh(first);
  expect(await isSignedIn(second)).toBe(true);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  const stored = await standIn.services.database.query('SELECT * FROM refresh_tokens');
  expect(JSON.stringify(stored)).not.toContain(second.refreshToken);
});

test('a reused token ends its own session at once, and no other', async () => {
  const [stolen, otherDevice] = [await start(), await start()];
  const latest = await refresh(await refresh(stolen));

  expect(await refresh(stolen)).toMatchObject({ error: 'unauthorised' });
  expect(await isSignedIn(latest)).toBe(false);
  expect(await refresh(latest)).toMatchObject({ error: 'unauthorised' });
  expect(await isSignedIn(otherDevice)).toBe(true);
});

test('lost replies sign nobody out, however late the retry', async () => {
  const first = await start();
  await refresh(first);
  await refresh(first);
  wait(3 * DAY);
  expect(await isSignedIn(await refresh(await refresh(first)))).toBe(true);
});

test('parallel requests all succeed, and so does each of their replies', async () => {
  const first = await start();
  const replies = await Promise.all([first, first, first, first].map(refresh));
  const next = await Promise.all(replies.map(refresh));
  expect(await Promise.all(next.map(isSignedIn))).toEqual([true, true, true, true]);
  wait(HOUR);
  expect(await isSignedIn(await refresh(next[2]))).toBe(true);
});

test('two holders of one token are found out when they part ways', async () => {
  const shared = await start();
  const [mine, theirs] = [await refresh(shared), await refresh(shared)];
  const theirNext = await refresh(theirs);
  wait(MINUTE + 1);
  expect(await refresh(mine)).toMatchObject({ error: 'unauthorised' });
  expect(await isSignedIn(theirNext)).toBe(false);
});

test('a session ends after 90 days unused', async () => {
  const [used, unused] = [await start(), await start()];
  wait(90 * DAY - 1);
  const renewed = await refresh(used);
  await standIn.advance(1);
  expect(await refresh(unused)).toMatchObject({ error: 'unauthorised' });
  expect((await holding(renewed).get('/me/devices')).devices).toHaveLength(1);
});

test("signing out ends the session and that device's pushes", async () => {
  const [phone, tablet] = [await start(), await start()];
  await holding(tablet).put('/me/devices', { pushToken: 'tablet' });
  await holding(phone).put('/me/devices', { pushToken: 'phone' });

  expect((await post('/auth/sign-out', { refreshToken: phone.refreshToken })).status).toBe(204);
  await post('/auth/sign-out', { refreshToken: 'made up', pushToken: 'tablet' });

  expect([await isSignedIn(phone), await isSignedIn(await refresh(phone))]).toEqual([false, false]);
  expect(await standIn.services.database.query('SELECT push_token FROM devices')).toEqual([
    { push_token: 'tablet' },
  ]);
});

test('a browser gets its refresh token only as a cookie, which is no use to another site', async () => {
  const asBrowser = { 'X-Refresh-Transport': 'cookie' };
  const { body, headers } = await verify(asBrowser);
  const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
  expect(Object.keys(body)).toEqual(['accessToken']);
  expect(attributes).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']),
  );

  expect((await post('/auth/refresh', {}, { cookie })).status).toBe(401);
  const renewed = await post('/auth/refresh', {}, { ...asBrowser, cookie });
  expect(Object.keys(renewed.body)).toEqual(['accessToken']);

  const ended = await post('/auth/sign-out', {}, { ...asBrowser, cookie });
  expect(ended.headers.get('set-cookie')).toMatch(/^pennyfrost_refresh=;.*1970/);
  expect(await isSignedIn(renewed.body)).toBe(false);
});
