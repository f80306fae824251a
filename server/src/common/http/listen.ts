import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SECOND } from '@pennyfrost/domain/time';

export interface Listener {
  port: number;
  /** Takes no more connections, and resolves once the requests under way are answered. */
  close(): Promise<void>;
}

const TIMEOUTS = {
  // Longer than proxies keep theirs, so that one never reuses a connection that is closing.
  keepAliveTimeout: 75 * SECOND,
  headersTimeout: 20 * SECOND,
  requestTimeout: 60 * SECOND,
};

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer(TIMEOUTS, app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A busy client would otherwise keep its connection, and so the server, open for ever.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      await once(server.close(), 'close');
      clearInterval(sweep);
    },
  };
}
