import { pino } from 'pino';

import { findLatestCode } from '~dev/client';
import { createBusiness, createClient, standInPerTest } from '~test/support';

let logged = '';
const standIn = standInPerTest({
  settings: { PUBLIC_URL: 'https://fridges.example', CORS_ORIGINS: 'https://app.fridges.example' },
  replace: () => ({ log: pino({ level: 'debug' }, { write: (line) => (logged += line) }) }),
});

const send = (method, path, body = undefined, headers = {}) =>
  createClient(standIn.url).send(method, path, body, headers);

test('answers carry security headers and are never cached', async () => {
  const { headers } = await send('GET', '/me');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
  expect(headers.has('x-powered-by')).toBe(false);
});

test.each([
  ['https://app.fridges.example', 'https://app.fridges.example'],
  ['https://app.fridges.example.other.example', null],
  ['null', null],
])('CORS answers the origin %s with %s', async (origin, allowed) => {
  const { headers } = await send('OPTIONS', '/auth/refresh', undefined, { origin });
  expect(headers.get('access-control-allow-origin')).toBe(allowed);
});

test('a body over 64 KB is refused', async () => {
  const { status, body } = await send('POST', '/auth/code', { email: 'a'.repeat(65 * 1024) });
  expect([status, body.error]).toEqual([413, 'too_large']);
});

test('no code, token or key reaches the log, even when a mail server quotes the code', async () => {
  const { owner, gateway, feedKey } = await createBusiness(standIn);
  const { email } = owner;
  await owner.put('/me/devices', { pushToken: 'secret-push-token' });
  await gateway.send('POST', `/readings?key=${feedKey}`, '{broken');

  const { mailer } = standIn.services;
  standIn.services.mailer = {
    send: (mail) =>
      mailer.send(mail).then(() => Promise.reject(new Error(`554 Spam: ${mail.text}`))),
  };
  await send('POST', '/auth/code', { email });
  const code = findLatestCode(standIn, email);
  const tokens = (await send('POST', '/auth/verify', { email, code })).body;
  await send('POST', '/auth/refresh', tokens);

  expect(logged).toContain('554 Spam');
  expect(logged).toContain('/auth/verify');
  expect(logged).not.toMatch(new RegExp(`\\D${code}\\D`));
  const secrets = [feedKey, tokens.accessToken, tokens.refreshToken, 'secret-push-token'];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});
