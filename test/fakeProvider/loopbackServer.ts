import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on loopback only. Port 0 selects a free port. */
export async function startLoopbackServer(listener: RequestListener, requestedPort = 0) {
  const server = createServer(listener).listen(requestedPort, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    origin: `http://${LOOPBACK_ADDRESS}:${port}`,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
