import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { PushData } from '~server/common/push';

interface ReceivedPush extends PushData {
  token: string;
  title: string;
  receivedAt: number;
}

/** `hangAfterDelivery` records the push as delivered but never sends the HTTP response. */
type FailureMode = 'reject' | 'hang' | 'hangAfterDelivery';

/** A fake push provider, which servers call through `pushSender.mjs`. */
export async function startPushServer() {
  const attempts: ReceivedPush[] = [];
  const pushes: ReceivedPush[] = [];
  const failureModesByToken = new Map<string, FailureMode>();

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (!body) return;
    const push: ReceivedPush = { ...JSON.parse(body), receivedAt: Date.now() };
    const failureMode = failureModesByToken.get(push.token);
    attempts.push(push);
    if (!failureMode || failureMode === 'hangAfterDelivery') pushes.push(push);
    if (!failureMode) response.end();
    if (failureMode === 'reject') response.writeHead(500).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    attempts,
    pushes,
    failureModesByToken,
    stop: () => server.close().closeAllConnections(),
  };
}
