import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy to `targetUrl` that can drop and reject connections on demand. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isDisconnected = false;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isDisconnected) return void clientSocket.resetAndDestroy();
    const upstreamSocket = connect({
      host: hostname,
      port: Number(port || defaultPort),
      noDelay: true,
    });
    sockets.add(clientSocket);
    pipeline(clientSocket, upstreamSocket, clientSocket, () => {
      sockets.delete(clientSocket);
      upstreamSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  function disconnectClients() {
    isDisconnected = true;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: url.href,
    disconnectClients,
    acceptClients() {
      isDisconnected = false;
    },
    close() {
      disconnectClients();
      server.close();
    },
  };
}
