import { hash } from 'node:crypto';

import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { findLatestCode } from '~dev/client';
import { createClient, signIn, standInPerTest, START } from '~test/support';

const standIn = standInPerTest();
const email = 'sam@example.com';

const post = (path, body) => createClient(standIn.url).send('POST', path, body);
const verify = async (code, address = email) =>
  (await post('/auth/verify', { email: address, code })).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const atOnce = (times, call) => Promise.all(Array.from({ length: times }, call));

async function newCode() {
  await post('/auth/code', { email });
  return findLatestCode(standIn, email);
}

test('a code works once, even when it is sent many times at once', async () => {
  const code = await newCode();
  expect((await atOnce(8, () => verify(code))).sort()).toEqual([200, ...Array(7).fill(401)]);
});

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 401],
])('after %i ms a code answers %i', async (wait, status) => {
  const code = await newCode();
  standIn.clock.jumpTo(START + wait);
  expect(await verify(code)).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong guesses sent at once, the right code answers %i', async (guesses, status) => {
  const code = await newCode();
  await atOnce(guesses, () => verify(otherThan(code)));
  expect(await verify(code)).toBe(status);
});

test('of forty guesses sent at once, only five are judged', async () => {
  const code = await newCode();
  await atOnce(40, () => verify(otherThan(code)));
  expect(await standIn.services.database.query('SELECT tries_left FROM sign_in_codes')).toEqual([
    { tries_left: 0 },
  ]);
});

test('only the newest code works, and only for its own address', async () => {
  const older = await newCode();
  let newer = older;
  while (newer === older) newer = await newCode();
  expect([
    await verify(older),
    await verify(newer, 'kim@example.com'),
    await verify(newer),
  ]).toEqual([401, 401, 200]);
});

test('an address and a code are taken as people type them', async () => {
  await post('/auth/code', { email: ' Sam@Example.com\u200b ' });
  const spaced = findLatestCode(standIn, email).replace(/^\d{3}/, ' $& ');
  expect(await verify(spaced, 'SAM@example.com')).toBe(200);
});

test.each([
  undefined,
  '',
  'sam',
  'sam@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  ['a@example.com'],
  {},
])('the address %j is refused, and nothing is sent', async (typed) => {
  const { status, body } = await post('/auth/code', { email: typed });
  expect([status, Object.keys(body.fields), standIn.outbox.mail]).toEqual([422, ['email'], []]);
});

test.each([undefined, null, '', '12345', 'abcdef', {}])(
  'the code %j is refused by name',
  async (code) => {
    const { status, body } = await post('/auth/verify', { email, code });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['code']]);
  },
);

test('replies are the same whether or not there is an account', async () => {
  await signIn(standIn, email);
  async function repliesTo(address) {
    const replies = [
      await post('/auth/verify', { email: address, code: '123456' }),
      await post('/auth/code', { email: address }),
      await post('/auth/verify', {
        email: address,
        code: otherThan(findLatestCode(standIn, address)),
      }),
    ];
    return replies.map(({ status, body }) => ({ status, body }));
  }
  expect(await repliesTo('stranger@example.com')).toEqual(await repliesTo(email));
});

test('a stored code is no use without the secret, and is swept away once it expires', async () => {
  const stored = () => standIn.services.database.query('SELECT code_hash FROM sign_in_codes');
  const code = await newCode();
  expect(await stored()).toEqual([{ code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
  expect(await stored()).not.toEqual([{ code_hash: hash('sha256', code) }]);

  standIn.services.options.tokenSecret = 'another secret of at least 32 characters';
  expect(await verify(code)).toBe(401);

  await standIn.advance(HOUR);
  expect(await stored()).toEqual([]);
});
