import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

export const APP_HOST = 'notebook.google.com';
export const OLD_APP_HOST = 'notebooklm.google.com';
export const ACCOUNTS_HOST = 'accounts.google.com';
export const MARKETING_HOST = 'notebooklm.google';
export const SUPPORT_HOST = 'support.google.com';
export const PROVIDER_HOSTS = [APP_HOST, OLD_APP_HOST, ACCOUNTS_HOST, MARKETING_HOST, SUPPORT_HOST];

export const HOME_URL = `https://${APP_HOST}/`;
export const SIGN_IN_URL = `https://${ACCOUNTS_HOST}/ServiceLogin?continue=${encodeURIComponent(HOME_URL)}`;

export type FakeBody = string | Uint8Array;

/** Header names are lower case, here and in `FakeResponse`. */
export interface FakeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: FakeBody;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  setCookies: string[];
  body: FakeBody;
}

/** With `noResponse` the connection stays open until the client's timeout. */
export type TransportFailure = 'notSent' | 'connectionLost' | 'noResponse';
export type ExchangeResult = FakeResponse | TransportFailure;
export type Transport = (request: FakeRequest) => Promise<ExchangeResult>;

export function decodeBody(body: FakeBody) {
  return typeof body === 'string' ? body : utf8toStringLoose(body);
}

export function createResponse(
  status: number,
  body: FakeBody = '',
  headers: Record<string, string> = {},
): FakeResponse {
  return {
    status,
    headers: { 'content-type': 'text/plain; charset=utf-8', ...headers },
    setCookies: [],
    body,
  };
}

export function createHtmlResponse(html: FakeBody, status = 200) {
  return createResponse(status, html, { 'content-type': 'text/html; charset=utf-8' });
}

export function createJsonResponse(body: string, status = 200) {
  return createResponse(status, body, { 'content-type': 'application/json; charset=utf-8' });
}

export function createRedirect(location: string) {
  return createResponse(302, '', { 'content-type': 'application/binary', location });
}
