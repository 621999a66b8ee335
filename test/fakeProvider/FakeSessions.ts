import { ACCOUNTS_HOST } from './fakeHttp';

/** Every cookie value and token starts with it, so that a test can search for a leak. */
export const SECRET_PREFIX = 'FAKESECRET';

const SHARED_COOKIE_NAMES = ['SID', 'HSID', 'SSID', 'APISID', 'SAPISID', '__Secure-1PSID'];
const APP_COOKIE_NAMES = ['OSID', '__Secure-OSID'];
const ACCOUNTS_COOKIE_NAMES = ['LSID', '__Host-1PLSID', '__Host-GAPS'];
const ROTATING_COOKIE_NAMES = ['__Secure-1PSIDTS', '__Secure-3PSIDTS'];
const RESPONSE_COOKIE_NAMES = ['SIDCC', '__Secure-1PSIDCC', '__Secure-3PSIDCC'];

const HOST_ATTRIBUTES = 'expires=Fri, 01-Jan-2100 00:00:00 GMT; path=/; Secure; HttpOnly';
const DOMAIN_ATTRIBUTES = `${HOST_ATTRIBUTES}; domain=.google.com`;

export interface FakeSession {
  accountId: string;
  serialNumber: number;
}

export type Authentication =
  | { state: 'valid' | 'rotationRequired'; session: FakeSession }
  | { state: 'signedOut' | 'cookieMismatch' };

function formatCookies(names: string[], value: string | number, attributes: string) {
  return names.map(name => `${name}=${SECRET_PREFIX}.${value}; ${attributes}`);
}

function parseCookieHeader(header = '') {
  const pairs = header.split(/;\s*/).map(pair => pair.split('='));
  return new Map(pairs.map(([name, value]) => [name, value]));
}

function formatSession({ accountId, serialNumber }: FakeSession) {
  return `${accountId}.${serialNumber}`;
}

/** A session is encoded in its cookies, so that it outlives a restart of the dev server. */
export class FakeSessions {
  private sessionCount = 0;
  private lastRevokedSerialNumber = 0;
  private tokenGeneration = 0;
  private rotationCount = 0;
  private minimumRotationNumber = 0;
  private responseCount = 0;

  createSession(accountId: string): FakeSession {
    this.sessionCount += 1;
    return { accountId, serialNumber: this.sessionCount };
  }

  revokeSessions() {
    this.lastRevokedSerialNumber = this.sessionCount;
  }

  /** RPCs return HTTP 400 until the client bootstraps again. */
  expireTokens() {
    this.tokenGeneration += 1;
  }

  /** The app host treats the client as signed out until it rotates its cookies. */
  requireRotation() {
    this.minimumRotationNumber = this.rotationCount + 1;
  }

  getToken(session: FakeSession) {
    return `${SECRET_PREFIX}-${formatSession(session)}-${this.tokenGeneration}:1800000000000`;
  }

  createAccountsCookies(session: FakeSession) {
    return [
      ...formatCookies(SHARED_COOKIE_NAMES, formatSession(session), DOMAIN_ATTRIBUTES),
      ...formatCookies(ACCOUNTS_COOKIE_NAMES, formatSession(session), HOST_ATTRIBUTES),
      ...this.createRotatedCookies(),
    ];
  }

  createAppCookies(session: FakeSession) {
    return formatCookies(APP_COOKIE_NAMES, formatSession(session), HOST_ATTRIBUTES);
  }

  createRotatedCookies() {
    this.rotationCount += 1;
    return [
      ...formatCookies(ROTATING_COOKIE_NAMES, this.rotationCount, DOMAIN_ATTRIBUTES),
      ...this.createResponseCookies(),
    ];
  }

  createResponseCookies() {
    this.responseCount += 1;
    return formatCookies(RESPONSE_COOKIE_NAMES, this.responseCount, DOMAIN_ATTRIBUTES);
  }

  authenticate(host: string, cookieHeader: string | undefined): Authentication {
    const cookies = parseCookieHeader(cookieHeader);
    const [ownNames, foreignNames] =
      host === ACCOUNTS_HOST
        ? [ACCOUNTS_COOKIE_NAMES, APP_COOKIE_NAMES]
        : [APP_COOKIE_NAMES, ACCOUNTS_COOKIE_NAMES];
    if (foreignNames.some(name => cookies.has(name))) {
      return { state: 'cookieMismatch' };
    }

    const sid = cookies.get('SID');
    const [, accountId, serialText] = sid?.split('.') ?? [];
    const serialNumber = Number(serialText);
    const isValid = serialNumber > this.lastRevokedSerialNumber && cookies.get(ownNames[0]) === sid;
    if (!accountId || !isValid) {
      return { state: 'signedOut' };
    }

    // A session from an earlier run of the server must be revocable too.
    this.sessionCount = Math.max(this.sessionCount, serialNumber);
    const rotationNumber = Number(cookies.get('__Secure-1PSIDTS')?.split('.')[1] ?? 0);
    const state = rotationNumber < this.minimumRotationNumber ? 'rotationRequired' : 'valid';
    return { state, session: { accountId, serialNumber } };
  }
}
