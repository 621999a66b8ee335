import type { FakeDatabase } from './FakeDatabase';
import {
  ACCOUNTS_HOST,
  APP_HOST,
  createJsonResponse,
  createRedirect,
  createResponse,
  decodeBody,
  HOME_URL,
  MARKETING_HOST,
  OLD_APP_HOST,
  SIGN_IN_URL,
  SUPPORT_HOST,
  type FakeResponse,
} from './fakeHttp';
import type { Authentication, FakeSessions } from './FakeSessions';
import type { ParsedRequest } from './parseRequest';
import {
  createHomePage,
  createMessagePage,
  createSignInPage,
  DEMO_SIGN_IN_PATH,
} from './providerPages';

const SET_APP_COOKIES_PATH = '/accounts/SetOSID';
const ROTATION_REQUEST_BODY = '[000,"-0000000000000000000"]';
const ROTATION_RESPONSE_BODY = `)]}'\n\n[["identity.hfcr",600],["di",37]]`;

export interface PageContext extends ParsedRequest {
  database: FakeDatabase;
  sessions: FakeSessions;
  authentication: Authentication;
  createSignedOutPage(): FakeResponse;
}

function serveHomePage({ authentication, database, sessions, createSignedOutPage }: PageContext) {
  if (authentication.state !== 'valid') {
    return createSignedOutPage();
  }
  const { session } = authentication;
  const page = createHomePage(database.getAccount(session.accountId), sessions.getToken(session));
  return { ...page, setCookies: sessions.createResponseCookies() };
}

/** Only the app host can set its own cookies, so the sign-in redirects through it. */
function signInToDemoAccount({ url, database, sessions }: PageContext) {
  const account = database.accounts.find(({ id }) => id === url.searchParams.get('account'));
  if (!account) {
    return createResponse(404);
  }
  const session = sessions.createSession(account.id);
  const query = `account=${account.id}&session=${session.serialNumber}`;
  return {
    ...createRedirect(`https://${APP_HOST}${SET_APP_COOKIES_PATH}?${query}`),
    setCookies: sessions.createAccountsCookies(session),
  };
}

function setAppCookies({ url: { searchParams }, sessions }: PageContext) {
  const setCookies = sessions.createAppCookies({
    accountId: searchParams.get('account') ?? '',
    serialNumber: Number(searchParams.get('session')),
  });
  return { ...createRedirect(HOME_URL), setCookies };
}

function rotateCookies({ request: { headers, body }, authentication, sessions }: PageContext) {
  const isWellFormed =
    headers.origin === `https://${ACCOUNTS_HOST}` &&
    headers['content-type'] === 'application/json' &&
    decodeBody(body) === ROTATION_REQUEST_BODY;
  if (!isWellFormed) {
    return createResponse(400);
  }
  if (!('session' in authentication)) {
    return createResponse(401);
  }
  const setCookies = sessions.createRotatedCookies();
  return { ...createJsonResponse(ROTATION_RESPONSE_BODY), setCookies };
}

const PAGE_ROUTES: Record<string, (context: PageContext) => FakeResponse> = {
  [`GET ${APP_HOST}/`]: serveHomePage,
  [`GET ${APP_HOST}/login`]: ({ authentication }) =>
    createRedirect(authentication.state === 'valid' ? HOME_URL : SIGN_IN_URL),
  [`GET ${APP_HOST}${SET_APP_COOKIES_PATH}`]: setAppCookies,
  [`GET ${OLD_APP_HOST}/`]: () => createRedirect(HOME_URL),
  [`GET ${ACCOUNTS_HOST}/ServiceLogin`]: ({ database }) => createSignInPage(database.accounts),
  [`GET ${ACCOUNTS_HOST}${DEMO_SIGN_IN_PATH}`]: signInToDemoAccount,
  [`GET ${ACCOUNTS_HOST}/CookieMismatch`]: () => createRedirect(`https://${SUPPORT_HOST}/accounts`),
  [`POST ${ACCOUNTS_HOST}/RotateCookies`]: rotateCookies,
  [`GET ${SUPPORT_HOST}/accounts`]: () => createMessagePage('Clear your cookies and try again.'),
  [`GET ${MARKETING_HOST}/`]: () => createMessagePage('Not available in your region.'),
};

/** Handles every request that is neither an RPC nor an upload. */
export function servePage(context: PageContext) {
  const { request, url } = context;
  const route = PAGE_ROUTES[`${request.method} ${url.host}${url.pathname}`];
  return route ? route(context) : createResponse(404);
}
