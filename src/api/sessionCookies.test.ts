import fc from 'fast-check';
import { getCookieHeader, mergeSetCookies } from './sessionCookies';

const APP_URL = 'https://notebook.google.com/';
const COOKIES = { app: { SID: 's', OSID: 'o' }, accounts: { SID: 's', LSID: 'l' } };

describe('getCookieHeader', () => {
  test.each([
    [APP_URL, 'SID=s; OSID=o'],
    ['https://accounts.google.com/RotateCookies', 'SID=s; LSID=l'],
  ])('returns only the set of %s', (url, header) => {
    expect(getCookieHeader(COOKIES, url)).toBe(header);
  });

  test.each([
    'http://notebook.google.com/',
    'https://notebook.google.com:8443/',
    'https://notebook.google.com.example.com/',
    'https://notebook.google.com@example.com/',
    'https://example.com/?continue=https://notebook.google.com/',
    'https://support.google.com/',
  ])('returns nothing for %s', url => {
    expect(getCookieHeader(COOKIES, url)).toBeNull();
  });
});

describe('mergeSetCookies', () => {
  test('writes the last value of a .google.com cookie to both sets', () => {
    const valueArbitrary = fc.stringMatching(/^[\w=/+:.-]{1,40}$/);
    fc.assert(
      fc.property(fc.array(valueArbitrary, { minLength: 1 }), values => {
        const headers = values.map(
          value => `SIDCC=${value}; expires=Wed, 15-Jul-2026 13:50:24 GMT; Domain=.google.com`,
        );
        expect(mergeSetCookies(COOKIES, APP_URL, headers)).toEqual({
          app: { ...COOKIES.app, SIDCC: values.at(-1) },
          accounts: { ...COOKIES.accounts, SIDCC: values.at(-1) },
        });
      }),
      { seed: 6, numRuns: 100 },
    );
  });

  test.each(['OSID=new; Secure', 'OSID=new; Domain=notebook.google.com'])(
    'keeps "%s" in the set of its host',
    header => {
      expect(mergeSetCookies(COOKIES, APP_URL, [header])).toEqual({
        ...COOKIES,
        app: { SID: 's', OSID: 'new' },
      });
    },
  );

  test.each(['OSID=EXPIRED; expires=Mon, 01-Jan-1990 00:00:00 GMT', 'OSID=; Max-Age=0'])(
    'deletes the cookie for "%s"',
    header => {
      expect(mergeSetCookies(COOKIES, APP_URL, [header]).app).toEqual({ SID: 's' });
    },
  );

  test.each([
    [APP_URL, 'LSID=new; Domain=accounts.google.com'],
    [APP_URL, 'no pair'],
    ['https://notebooklm.google.com/', 'OSID=new'],
  ])('ignores a response from %s with "%s"', (url, header) => {
    expect(mergeSetCookies(COOKIES, url, [header])).toEqual(COOKIES);
  });
});
