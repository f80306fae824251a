import { listen } from '~server/common/http';
import { clientKey, createRateLimits } from '~server/common/rateLimit';
import { createServer } from '~server/createServer';
import { createBusiness, createClient, newEmail, standInPerTest } from '~test/support';

const limited = ({ database }) => ({ rateLimits: createRateLimits(database) });

const askForCode = (url, email, from = '192.0.2.1') =>
  createClient(url).send('POST', '/auth/code', { email }, { 'X-Forwarded-For': from });

async function countAllowed(times, call) {
  const answers = await Promise.all(Array.from({ length: times }, (_, at) => call(at)));
  return answers.filter(({ status }) => status !== 429).length;
}

describe('with no trusted proxy', () => {
  const standIn = standInPerTest({ replace: limited });

  test('two servers share five codes for one address', async () => {
    const second = await listen(
      createServer({ ...standIn.services, ...limited(standIn.services) }),
      '127.0.0.1',
      0,
    );
    const urls = [standIn.url, `http://127.0.0.1:${second.port}`];
    const allowed = await countAllowed(12, (at) => askForCode(urls[at % 2], 'sam@example.com'));
    await second.close();
    expect([allowed, standIn.outbox.mail.length]).toEqual([5, 5]);

    const { body, headers } = await askForCode(standIn.url, 'SAM@example.com');
    expect(body).toEqual({
      error: 'rate_limited',
      message: 'Too many tries. Try again in 15 minutes.',
    });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await askForCode(standIn.url, 'kim@example.com')).status).toBe(204);
  });

  test('a client gets 30 codes, whatever address it claims to forward for', async () => {
    expect(
      await countAllowed(33, (at) => askForCode(standIn.url, newEmail(), `192.0.2.${at}`)),
    ).toBe(30);
  });

  test('a client gets 60 attempts to sign in', async () => {
    const guess = () =>
      createClient(standIn.url).send('POST', '/auth/verify', { email: newEmail(), code: '123456' });
    expect(await countAllowed(63, guess)).toBe(60);
  });

  test('one address is sent five invitations an hour', async () => {
    const { owner, organisation } = await createBusiness(standIn);
    const { id } = await owner.post(`/orgs/${organisation.id}/members`, {
      email: newEmail(),
      role: 'viewer',
    });
    expect(await countAllowed(6, () => owner.send('POST', `/members/${id}/resend`))).toBe(4);
  });
});

describe('behind a trusted proxy', () => {
  const standIn = standInPerTest({ replace: limited, settings: { TRUSTED_PROXIES: 'loopback' } });

  test('each client has its own allowance', async () => {
    expect(
      await countAllowed(33, (at) => askForCode(standIn.url, newEmail(), `192.0.2.${at}`)),
    ).toBe(33);
  });
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['192.0.2.1', '192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
])('%s and %s are one client: %s', (first, second, same) => {
  expect(clientKey({ ip: first }) === clientKey({ ip: second })).toBe(same);
});
