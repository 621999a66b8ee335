import { URL } from 'whatwg-url-minimum';
import type { WebCookieStore } from '../../src/platform/deviceServices';
import { HOME_URL, SIGN_IN_URL } from './fakeHttp';
import type { FakeProvider } from './FakeProvider';

interface StoredCookie {
  name: string;
  value: string;
  /** A host, or a domain with a leading dot, which includes its subdomains. */
  scope: string;
}

export class FakeWebCookieStore implements WebCookieStore {
  cookies: StoredCookie[] = [];

  async getCookies(url: string) {
    const { hostname } = new URL(url);
    return this.cookies
      .filter(({ scope }) =>
        scope.startsWith('.') ? hostname.endsWith(scope) : hostname === scope,
      )
      .map(({ name, value }) => ({ name, value }));
  }

  async clearCookies() {
    this.cookies = [];
  }

  async getCookieHeader(url: string) {
    const cookies = await this.getCookies(url);
    return cookies.map(({ name, value }) => `${name}=${value}`).join('; ');
  }

  /** Applies the `Set-Cookie` values of a response from `url`. */
  storeCookies(url: string, setCookies: string[]) {
    for (const setCookie of setCookies) {
      const [name = '', value = ''] = setCookie.split(/[=;]/);
      const scope = /; domain=([^;]+)/i.exec(setCookie)?.[1] ?? new URL(url).hostname;
      const others = this.cookies.filter(cookie => cookie.name !== name || cookie.scope !== scope);
      this.cookies = [...others, { name, value, scope }];
    }
  }

  /** Stores the cookies that the web view has after the user signs in to `accountId`. */
  storeSession({ sessions, database }: FakeProvider, accountId: string) {
    const session = sessions.createSession(database.getAccount(accountId).id);
    this.storeCookies(SIGN_IN_URL, sessions.createAccountsCookies(session));
    this.storeCookies(HOME_URL, sessions.createAppCookies(session));
  }
}
