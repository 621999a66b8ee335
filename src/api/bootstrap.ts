import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { HttpResponse } from '../platform/httpClient';
import type { SendRequest } from './cookieTransport';
import { createHttpStatusError, getBlockingRedirectError, getRedirectUrl } from './httpFailures';
import { ProviderError } from './providerError';
import { APP_ORIGIN, isAccountsUrl, isAppUrl, PROVIDER_HOME_URL } from './providerUrls';

/** The values of the provider's home page that RPCs need. */
export interface PageTokens {
  csrfToken: string;
  sessionId: string;
  accountEmailHash: string;
}

const LOGIN_URL = `${APP_ORIGIN}/login`;
const PAGE_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 10;
/** At the accounts host, any other status is an outage and says nothing about the session. */
const SIGN_IN_PAGE_STATUSES = [200, 400, 401, 403];

/** Returns the SHA-256 digest of the lower-case address, in hexadecimal. */
export function hashAccountEmail(email: string): string {
  return bytesToHex(sha256(utf8ToBytes(email.toLowerCase())));
}

/** Returns the non-empty string at `key` in the page's `WIZ_global_data` object. */
function readPageValue(html: string, key: string): string | null {
  const literal = new RegExp(`"${key}"\\s*:\\s*("(?:[^"\\\\]|\\\\.)+")`).exec(html)?.[1];
  try {
    return literal === undefined ? null : JSON.parse(literal);
  } catch {
    throw new ProviderError('protocolChanged', `Page value ${key} is not a JSON string`);
  }
}

/** Returns `null` if `html` lacks one of the values, as on the signed-out landing page. */
export function parsePageTokens(html: string): PageTokens | null {
  const csrfToken = readPageValue(html, 'SNlM0e');
  const sessionId = readPageValue(html, 'FdrFJe');
  const email = readPageValue(html, 'oPEP7c');
  if (csrfToken === null || sessionId === null || email === null) {
    return null;
  }
  return { csrfToken, sessionId, accountEmailHash: hashAccountEmail(email) };
}

/** Follows redirects between the app host and the accounts host, and contacts no other. */
async function followRedirects(
  sendRequest: SendRequest,
  startUrl: string,
): Promise<{ url: string; response: HttpResponse<string> }> {
  let url = startUrl;
  let hasVisitedAccountsHost = false;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendRequest({
      method: 'GET',
      url,
      headers: {},
      timeoutMs: PAGE_TIMEOUT_MS,
      isWrite: false,
    });
    const redirectUrl = getRedirectUrl(response, url);
    if (redirectUrl === null) {
      return { url, response };
    }
    if (!isAppUrl(redirectUrl) && !isAccountsUrl(redirectUrl)) {
      // The accounts host redirects a signed-out company account to its identity provider.
      const code = isAccountsUrl(url) ? 'signedOut' : 'protocolChanged';
      throw (
        getBlockingRedirectError(redirectUrl) ??
        new ProviderError(code, 'The page redirected to a host outside the provider')
      );
    }
    url = redirectUrl;
    hasVisitedAccountsHost ||= isAccountsUrl(url);
  }
  // The two hosts redirect to each other while they disagree about the cookies.
  throw new ProviderError(
    hasVisitedAccountsHost ? 'signedOut' : 'protocolChanged',
    `The page redirected over ${MAX_REDIRECT_COUNT} times`,
  );
}

async function fetchTokensAt(
  sendRequest: SendRequest,
  startUrl: string,
): Promise<PageTokens | null> {
  const { url, response } = await followRedirects(sendRequest, startUrl);
  const { status } = response;
  // The sign-in page has tokens of its own, so the host is checked before the body is read.
  if (isAccountsUrl(url) ? SIGN_IN_PAGE_STATUSES.includes(status) : status === 401) {
    throw new ProviderError('signedOut', 'The page requires sign-in');
  }
  // The home page is served without a session too, so HTTP 403 refuses the network, not the cookies.
  if (status === 403) {
    throw new ProviderError('regionBlocked', 'The page returned HTTP 403');
  }
  if (status !== 200) {
    throw createHttpStatusError(response, url, false);
  }
  return parsePageTokens(response.body);
}

/** Loads the home page. Rejects with `signedOut` if the cookies are not a valid session. */
export async function fetchPageTokens(sendRequest: SendRequest): Promise<PageTokens> {
  // A page without tokens is ambiguous; `/login` ends at the accounts host only when signed out.
  const tokens =
    (await fetchTokensAt(sendRequest, PROVIDER_HOME_URL)) ??
    (await fetchTokensAt(sendRequest, LOGIN_URL));
  if (tokens === null) {
    throw new ProviderError('protocolChanged', 'The signed-in page has no tokens');
  }
  return tokens;
}
