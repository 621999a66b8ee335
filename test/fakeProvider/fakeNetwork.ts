import { URL } from 'whatwg-url-minimum';
import {
  createHtmlResponse,
  PROVIDER_HOSTS,
  type FakeBody,
  type FakeRequest,
  type Transport,
} from './fakeHttp';
import type { FakeProvider } from './FakeProvider';

export interface FakePage {
  status?: number;
  /** Lower-case names. `content-type` defaults to HTML in UTF-8. */
  headers?: Record<string, string>;
  body: FakeBody;
}

/** Pages by absolute URL. A key without a query also matches that URL with any query. */
export type FakePages = Record<string, FakePage>;

function servePage(pages: FakePages, request: FakeRequest) {
  const { origin, pathname, search } = new URL(request.url);
  const page = pages[origin + pathname + search] ?? pages[origin + pathname];
  if (page) {
    const response = createHtmlResponse(page.body, page.status);
    return { ...response, headers: { ...response.headers, ...page.headers } };
  }
  const isKnownHost = Object.keys(pages).some(url => url.startsWith(`${origin}/`));
  return isKnownHost ? createHtmlResponse('<h1>Not found</h1>', 404) : 'notSent';
}

/** Routes by host to `provider` or `pages`, and opens no socket. Other hosts are unreachable. */
export function createFakeNetwork(provider: FakeProvider, pages: FakePages = {}): Transport {
  return async request => {
    const url = URL.parse(request.url);
    if (!url) {
      return 'notSent';
    }
    const isProviderUrl = url.protocol === 'https:' && PROVIDER_HOSTS.includes(url.host);
    return isProviderUrl ? provider.handleRequest(request) : servePage(pages, request);
  };
}
