import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { admitFeedRequest, MAX_FEED_BYTES } from '~server/common/guards/feedShare';

async function createDisconnectedExchange() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = sendRequest({
    host: '127.0.0.1',
    port: server.address().port,
    method: 'POST',
    headers: { 'content-length': MAX_FEED_BYTES },
  });
  client.on('error', () => undefined).flushHeaders();
  const [request, response] = await once(server, 'request');
  client.destroy();
  await once(response, 'close');
  server.close();
  return { request, response };
}

test('a client that disconnects before admission does not use up the site limit', async () => {
  const services = {};
  const { request, response } = await createDisconnectedExchange();

  for (let attempt = 0; attempt < 5; attempt++) {
    expect(() => admitFeedRequest(services, 'site', request, response)).not.toThrow();
    await setImmediate();
  }
});
