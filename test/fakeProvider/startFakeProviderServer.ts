import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Transport } from './fakeHttp';
import type { FakeProvider } from './FakeProvider';
import { LOOPBACK_ADDRESS, startLoopbackServer } from './loopbackServer';

async function readMessage(message: IncomingMessage) {
  const { 'set-cookie': setCookies = [], ...headers } = message.headers;
  return { setCookies, headers: headers as Record<string, string>, body: await buffer(message) };
}

function createLoopbackTransport(port: number): Transport {
  return async ({ method, url, headers, body }) => {
    const { host, pathname, search } = new URL(url);
    const request = createRequest({
      host: LOOPBACK_ADDRESS,
      port,
      method,
      path: pathname + search,
      headers: { ...headers, host },
      agent: false,
    }).end(body);
    try {
      const [response] = await once(request, 'response');
      return { status: response.statusCode, ...(await readMessage(response)) };
    } catch {
      return 'connectionLost';
    }
  };
}

/**
 * Serves `provider` over HTTP on loopback; the `Host` header selects the provider's host.
 * `new FakeHttpClient(transport, …)` is a client for it.
 */
export async function startFakeProviderServer(provider: FakeProvider) {
  const { port, origin, stopServer } = await startLoopbackServer(async (request, response) => {
    const { headers, body } = await readMessage(request);
    const url = `https://${headers.host}${request.url}`;
    const result = await provider.handleRequest({ method: request.method!, url, headers, body });
    if (typeof result !== 'string') {
      response.writeHead(result.status, { ...result.headers, 'set-cookie': result.setCookies });
      response.end(result.body);
    } else if (result !== 'noResponse') {
      response.destroy();
    }
  });
  return { origin, stopServer, transport: createLoopbackTransport(port) };
}
