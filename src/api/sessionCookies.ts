import { URL } from 'whatwg-url-minimum';
import { ACCOUNTS_ORIGIN, APP_ORIGIN, LEGACY_APP_ORIGIN } from './providerUrls';

/** Cookie values by name. */
export type CookieSet = Record<string, string>;

/** These cookies grant access to the whole Google account. Never log them. */
export interface SessionCookies {
  app: CookieSet;
  accounts: CookieSet;
}

type CookieScope = keyof SessionCookies;

interface ResponseCookie {
  name: string;
  /** `null` if the header deletes the cookie. */
  value: string | null;
  domain: string | null;
}

const SHARED_DOMAIN = 'google.com';
const SCOPE_BY_ORIGIN: Record<string, CookieScope> = {
  [APP_ORIGIN]: 'app',
  [ACCOUNTS_ORIGIN]: 'accounts',
};
/** A deletion has `Max-Age` <= 0 or a date in the 1900s, so the device's clock is not needed. */
const DELETION_PATTERN = /;\s*(max-age=(0+|-\d+)\s*(;|$)|expires=[^;]*\b19\d\d\b)/i;
const DOMAIN_PATTERN = /;\s*domain=\.?([^;\s]+)/i;
const NAME_VALUE_PATTERN = /^\s*([^=;\s]+)=([^;]*)/;

export function hasRequiredCookies(cookies: SessionCookies): boolean {
  return cookies.app.SID !== undefined && cookies.app.OSID !== undefined;
}

/** Returns the `Cookie` header for `url`, or `null` if its origin is not the provider's. */
export function getCookieHeader(cookies: SessionCookies, url: string): string | null {
  const { origin } = new URL(url);
  const scope = SCOPE_BY_ORIGIN[origin === LEGACY_APP_ORIGIN ? APP_ORIGIN : origin];
  if (scope === undefined) {
    return null;
  }
  return Object.entries(cookies[scope])
    .map(([name, value]) => `${name}=${value}`)
    .join('; ');
}

function parseSetCookie(header: string): ResponseCookie | null {
  const [, name, value] = NAME_VALUE_PATTERN.exec(header) ?? [];
  if (name === undefined || value === undefined) {
    return null;
  }
  return {
    name,
    value: DELETION_PATTERN.test(header) ? null : value.trim(),
    domain: DOMAIN_PATTERN.exec(header)?.[1]?.toLowerCase() ?? null,
  };
}

function getAffectedScopes(cookie: ResponseCookie, responseUrl: URL): CookieScope[] {
  if (cookie.domain === SHARED_DOMAIN) {
    return ['app', 'accounts'];
  }
  const scope = SCOPE_BY_ORIGIN[responseUrl.origin];
  const isForOwnHost = cookie.domain === null || cookie.domain === responseUrl.hostname;
  return scope !== undefined && isForOwnHost ? [scope] : [];
}

/** Applies the `Set-Cookie` headers of a response from `url`. The last value of a name wins. */
export function mergeSetCookies(
  cookies: SessionCookies,
  url: string,
  setCookieHeaders: string[],
): SessionCookies {
  const responseUrl = new URL(url);
  const mergedCookies = { app: { ...cookies.app }, accounts: { ...cookies.accounts } };
  for (const cookie of setCookieHeaders.map(parseSetCookie)) {
    if (cookie === null) {
      continue;
    }
    for (const scope of getAffectedScopes(cookie, responseUrl)) {
      if (cookie.value === null) {
        delete mergedCookies[scope][cookie.name];
      } else {
        mergedCookies[scope][cookie.name] = cookie.value;
      }
    }
  }
  return mergedCookies;
}
