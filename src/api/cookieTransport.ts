import type { HttpClient, HttpRequest, HttpResponse } from '../platform/httpClient';
import { createTransportError } from './httpFailures';
import { ProviderError } from './providerError';
import { getCookieHeader, mergeSetCookies, type SessionCookies } from './sessionCookies';

export interface ProviderRequest extends Omit<HttpRequest, 'maxResponseBytes'> {
  /** `true` if the request changes data at the provider. */
  isWrite: boolean;
}

/** Makes one exchange. Resolves with any HTTP status, and rejects with `ProviderError`. */
export type SendRequest = (request: ProviderRequest) => Promise<HttpResponse<string>>;

export interface CookieJar {
  getCookies(): SessionCookies;
  setCookies(cookies: SessionCookies): void;
}

/** A notebook list takes about 1.4 kB per notebook. */
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

/** Sends each request with its host's cookies, and merges the response's cookies into the jar. */
export function createCookieTransport(httpClient: HttpClient, cookieJar: CookieJar): SendRequest {
  return async ({ isWrite, ...request }) => {
    if (request.signal?.aborted) {
      throw new ProviderError('cancelled', 'signal was aborted before the request was sent');
    }
    const cookie = getCookieHeader(cookieJar.getCookies(), request.url);
    if (cookie === null) {
      throw new ProviderError('protocolChanged', 'request.url does not have a provider origin');
    }
    let response: HttpResponse<string>;
    try {
      response = await httpClient.requestText({
        ...request,
        headers: { ...request.headers, cookie },
        maxResponseBytes: MAX_RESPONSE_BYTES,
      });
    } catch (error) {
      throw createTransportError(error, isWrite);
    }
    if (response.setCookies.length > 0) {
      cookieJar.setCookies(
        mergeSetCookies(cookieJar.getCookies(), request.url, response.setCookies),
      );
    }
    return response;
  };
}
