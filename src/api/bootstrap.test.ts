import { fetchPageTokens, hashAccountEmail, parsePageTokens } from './bootstrap';
import type { SendRequest } from './cookieTransport';

const HOME_URL = 'https://notebook.google.com/';
const ACCOUNTS_URL = 'https://accounts.google.com/ServiceLogin';
const ABUSE_CHECK_URL = 'https://www.google.com/sorry/index?continue=x';
const PAGE = String.raw`WIZ_global_data = {"FdrFJe":"-1","SNlM0e":"a\u003db:1","oPEP7c":"A@example.com"}`;

/** A string is the body of a 200 response, and a number is a status. */
function createSender(routes: Record<string, string | number | { location: string }>) {
  return jest.fn<ReturnType<SendRequest>, Parameters<SendRequest>>(async ({ url }) => {
    const route = routes[url];
    const response = { status: 200, headers: {}, setCookies: [], body: '', isTruncated: false };
    if (typeof route === 'object') {
      return { ...response, status: 302, headers: route };
    }
    return typeof route === 'string'
      ? { ...response, body: route }
      : { ...response, status: route };
  });
}

test('parsePageTokens decodes JSON escapes and hashes the lower-case address', () => {
  expect(parsePageTokens(PAGE)).toEqual({
    csrfToken: 'a=b:1',
    sessionId: '-1',
    accountEmailHash: hashAccountEmail('a@example.com'),
  });
});

test('follows a redirect through the accounts host back to the app', async () => {
  const sendRequest = createSender({
    [HOME_URL]: { location: ACCOUNTS_URL },
    [ACCOUNTS_URL]: { location: `${HOME_URL}accounts/SetOSID` },
    [`${HOME_URL}accounts/SetOSID`]: { location: '/?pli=1' },
    [`${HOME_URL}?pli=1`]: PAGE,
  });
  await expect(fetchPageTokens(sendRequest)).resolves.toMatchObject({ csrfToken: 'a=b:1' });
});

test('does not request a redirect target outside the provider', async () => {
  const sendRequest = createSender({ [HOME_URL]: { location: 'https://example.com/' } });
  await expect(fetchPageTokens(sendRequest)).rejects.toMatchObject({ code: 'protocolChanged' });
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test.each([
  ['a sign-in page that has tokens', PAGE, 'signedOut'],
  ['a redirect to an identity provider', { location: 'https://sso.example.com/' }, 'signedOut'],
  ['a redirect loop', { location: HOME_URL }, 'signedOut'],
  ['a refused request', 400, 'signedOut'],
  ['a redirect to the abuse check', { location: ABUSE_CHECK_URL }, 'regionBlocked'],
  ['an outage', 503, 'serverError'],
  ['a rate limit', 429, 'rateLimited'],
])('classifies %s at the accounts host', async (_, accountsRoute, code) => {
  const sendRequest = createSender({
    [HOME_URL]: { location: ACCOUNTS_URL },
    [ACCOUNTS_URL]: accountsRoute,
  });
  await expect(fetchPageTokens(sendRequest)).rejects.toMatchObject({ code });
});

test.each([
  ['HTTP 401', 401, 'signedOut'],
  ['HTTP 403', 403, 'regionBlocked'],
  ['a redirect to the abuse check', { location: ABUSE_CHECK_URL }, 'regionBlocked'],
  ['a redirect to itself', { location: HOME_URL }, 'protocolChanged'],
])('classifies %s at the app host', async (_, homeRoute, code) => {
  await expect(fetchPageTokens(createSender({ [HOME_URL]: homeRoute }))).rejects.toMatchObject({
    code,
  });
});

test('a page without tokens is a protocol change if /login returns to the app', async () => {
  const sendRequest = createSender({ [HOME_URL]: '<p>', [`${HOME_URL}login`]: { location: '/' } });
  await expect(fetchPageTokens(sendRequest)).rejects.toMatchObject({ code: 'protocolChanged' });
});
