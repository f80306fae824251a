import { MINUTE } from '@pennyfrost/domain/time';

import { createAuthenticator } from '~dev/authenticator';
import { createClient, signIn, standInPerTest, START } from '~test/support';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const standIn = standInPerTest({
  settings: {
    APPLE_APP_IDS: 'ABCDE12345.app.pennyfrost',
    ANDROID_PACKAGE: 'app.pennyfrost',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});

let nobody, sam, phone, added;
beforeEach(async () => {
  nobody = createClient(standIn.url);
  sam = await signIn(standIn, 'sam@example.com');
  phone = createAuthenticator(standIn.publicUrl);
  added = await sam.post('/me/passkeys', phone.create(await sam.post('/me/passkey-options')));
});

const newOptions = () => nobody.post('/auth/passkey-options');
const statusOf = async (passkey, email = undefined) =>
  (await nobody.send('POST', '/auth/verify', { email, passkey })).status;

test('a passkey signs its owner in, once for each challenge', async () => {
  const passkey = phone.get(await newOptions());
  const { accessToken } = await nobody.post('/auth/verify', { email: 'Sam@Example.com', passkey });
  const me = await createClient(standIn.url, async () => accessToken).get('/me');

  expect(me.user.email).toBe('sam@example.com');
  expect(await statusOf(passkey)).toBe(401);
  expect(await sam.get('/me/passkeys')).toEqual({
    passkeys: [{ ...added, lastUsedAt: '2027-01-07T09:00:00.000Z' }],
  });
});

test.each([
  ['the Android app', { origin: ANDROID_ORIGIN }, 200],
  ['another site', { origin: 'https://other.example' }, 401],
  ['a device that did not check who holds it', { verified: false }, 401],
])('an assertion from %s', async (_name, how, status) => {
  expect(await statusOf(phone.get(await newOptions(), how))).toBe(status);
});

test("a passkey does not sign in as anyone else's address", async () => {
  const kim = await signIn(standIn);
  expect(await statusOf(phone.get(await newOptions()), kim.email)).toBe(401);
});

test("another key's signature is refused", async () => {
  const options = await newOptions();
  const { response } = createAuthenticator(standIn.publicUrl).get(options);
  expect(await statusOf({ ...phone.get(options), response })).toBe(401);
});

test('a challenge lasts five minutes', async () => {
  const options = await newOptions();
  standIn.clock.jumpTo(START + 5 * MINUTE);
  expect(await statusOf(phone.get(options))).toBe(401);
});

test.each(['text', {}, { id: '\0' }])('%j is not a passkey', async (passkey) => {
  expect(await statusOf(passkey)).toBe(401);
});

test("nobody can use another person's challenge, or claim their passkey", async () => {
  const kim = await signIn(standIn);
  const borrowed = createAuthenticator(standIn.publicUrl).create(
    await sam.post('/me/passkey-options'),
  );
  const claimed = phone.create(await kim.post('/me/passkey-options'));
  expect((await kim.send('POST', '/me/passkeys', borrowed)).status).toBe(422);
  expect((await kim.send('POST', '/me/passkeys', claimed)).status).toBe(409);
  expect(await kim.get('/me/passkeys')).toEqual({ passkeys: [] });
});

test('a removed passkey stops working', async () => {
  await sam.delete(`/me/passkeys/${added.id}`);
  expect(await statusOf(phone.get(await newOptions()))).toBe(401);
});

test('the association files name the phone apps', async () => {
  expect(await nobody.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.app.pennyfrost'] },
  });
  expect(await nobody.get('/.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'app.pennyfrost',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
