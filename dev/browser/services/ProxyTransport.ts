import type { ExchangeResult, FakeRequest } from '../../../test/fakeProvider/fakeHttp';
import {
  decodeProxyHead,
  encodeProxyHead,
  PROXY_HEADER,
  PROXY_PATH,
  type ProxyResponseHead,
} from '../../proxyProtocol';

async function postToProxy({ body, ...head }: FakeRequest): Promise<ExchangeResult> {
  try {
    const response = await fetch(PROXY_PATH, {
      method: 'POST',
      headers: { [PROXY_HEADER]: encodeProxyHead(head) },
      body: new Blob([body as BlobPart]),
    });
    const result = decodeProxyHead(response.headers.get(PROXY_HEADER) ?? '') as ProxyResponseHead;
    const responseBody = new Uint8Array(await response.arrayBuffer());
    return typeof result === 'string' ? result : { ...result, body: responseBody };
  } catch {
    return 'connectionLost';
  }
}

/** Sends every request of the preview through the dev server. */
export class ProxyTransport {
  private readonly pendingExchanges = new Set<Promise<ExchangeResult>>();

  sendRequest = (request: FakeRequest): Promise<ExchangeResult> => {
    const exchange = postToProxy(request).finally(() => this.pendingExchanges.delete(exchange));
    this.pendingExchanges.add(exchange);
    return exchange;
  };

  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(this.pendingExchanges);
      // Lets the app send the request that follows a response.
      await new Promise(resolve => setTimeout(resolve));
    } while (this.pendingExchanges.size > 0);
  }
}
