import type { WebCookieStore } from '../platform/deviceServices';
import type { HttpClient } from '../platform/httpClient';
import { fetchPageTokens, type PageTokens } from './bootstrap';
import { createCookieTransport } from './cookieTransport';
import type { CallOptions } from './providerTypes';
import { ACCOUNTS_ORIGIN, PROVIDER_HOME_URL } from './providerUrls';
import { hasRequiredCookies, type CookieSet, type SessionCookies } from './sessionCookies';

export interface VerifiedSignIn {
  cookies: SessionCookies;
  tokens: PageTokens;
}

export interface SignInOptions extends CallOptions {
  /** Called when the session's cookies have been read. The web view must then be unmounted. */
  onCookiesRead?: () => void;
}

async function readCookieSet(webCookieStore: WebCookieStore, url: string): Promise<CookieSet> {
  const cookies = await webCookieStore.getCookies(url);
  return Object.fromEntries(cookies.map(({ name, value }) => [name, value]));
}

/**
 * Loads the home page with the web view's cookies, since their presence does not prove a sign-in.
 * Resolves to `null` if the web view has no session cookies yet.
 */
export async function verifySignIn(
  webCookieStore: WebCookieStore,
  httpClient: HttpClient,
  { signal, onCookiesRead }: SignInOptions = {},
): Promise<VerifiedSignIn | null> {
  let cookies: SessionCookies = {
    app: await readCookieSet(webCookieStore, PROVIDER_HOME_URL),
    accounts: await readCookieSet(webCookieStore, `${ACCOUNTS_ORIGIN}/`),
  };
  if (!hasRequiredCookies(cookies)) {
    return null;
  }
  onCookiesRead?.();
  const sendRequest = createCookieTransport(httpClient, {
    getCookies: () => cookies,
    setCookies: mergedCookies => {
      cookies = mergedCookies;
    },
  });
  const tokens = await fetchPageTokens(request => sendRequest({ ...request, signal }));
  return { cookies, tokens };
}
