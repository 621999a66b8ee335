import type { FakeRequest, FakeResponse, TransportFailure } from '../test/fakeProvider/fakeHttp';

/**
 * A browser cannot set `Cookie` or read `Set-Cookie`, so the preview posts each request to this
 * path. The body travels unchanged, and everything else as JSON in `PROXY_HEADER`.
 */
export const PROXY_PATH = '/dev/proxy';
export const PROXY_HEADER = 'x-proxy-message';

export type ProxyRequestHead = Omit<FakeRequest, 'body'>;
export type ProxyResponseHead = Omit<FakeResponse, 'body'> | TransportFailure;

export function encodeProxyHead(head: ProxyRequestHead | ProxyResponseHead): string {
  return encodeURIComponent(JSON.stringify(head));
}

export function decodeProxyHead(headerValue: string): unknown {
  return JSON.parse(decodeURIComponent(headerValue));
}
