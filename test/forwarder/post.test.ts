import { json } from 'node:stream/consumers';

import { createPoster } from '~forwarder/post';
import { listen } from '~server/common/http';

const log = { warn: jest.fn() };
const RECEIPT = JSON.stringify({ accepted: 1, duplicates: 0, rejected: [] });
const messages = [...'abcde'].map((topic) => ({ topic }));

async function postTo(answer) {
  const server = await listen(
    async (request, response) => {
      const [status, body] = answer(await json(request), request);
      response.writeHead(status).end(body);
    },
    '127.0.0.1',
    0,
  );
  const settings = { SERVER_URL: `http://127.0.0.1:${server.port}/`, FEED_KEY: 'secret' };
  await createPoster(settings, new AbortController().signal, log)(messages).finally(server.close);
}

test("posts with the site's key", async () => {
  const answer = jest.fn(() => [200, RECEIPT]);
  await postTo(answer);

  const [[body, { url, headers }]] = answer.mock.calls;
  expect([body, url, headers.authorization]).toEqual([messages, '/feeds/mqtt', 'Bearer secret']);
});

test.each([
  ['a Wi-Fi sign-in page', 200, '<html>', 'not as Pennyfrost does'],
  ['a revoked key', 401, '{"message":"That feed key is revoked."}', 'revoked'],
  ['a proxy with no server behind it', 502, '', '502'],
])('%s does not count as delivery', async (_name, status, body, reason) => {
  await expect(postTo(() => [status, body])).rejects.toThrow(reason);
});

test('splits a post that a proxy finds too large, keeping its order', async () => {
  const taken = [];
  await postTo((body) => {
    if (body.length > 2 || body.some(({ topic }) => topic === 'd')) return [413, ''];
    taken.push(...body.map(({ topic }) => topic));
    return [200, RECEIPT];
  });
  expect(taken).toEqual(['a', 'b', 'c', 'e']);
});
