import { URL } from 'whatwg-url-minimum';

export const APP_ORIGIN = 'https://notebook.google.com';
/** The provider's previous host. It can still appear in an upload URL. */
export const LEGACY_APP_ORIGIN = 'https://notebooklm.google.com';
export const ACCOUNTS_ORIGIN = 'https://accounts.google.com';

export const PROVIDER_HOME_URL = `${APP_ORIGIN}/`;
export const SIGN_IN_URL = `${ACCOUNTS_ORIGIN}/ServiceLogin?continue=${encodeURIComponent(PROVIDER_HOME_URL)}`;

const MARKETING_HOSTS = ['notebook.google', 'notebooklm.google'];

export function getNotebookUrl(remoteId: string): string {
  return `${APP_ORIGIN}/notebook/${encodeURIComponent(remoteId)}`;
}

export function isYouTubeUrl(url: string): boolean {
  const hostname = URL.parse(url)?.hostname ?? '';
  return hostname === 'youtu.be' || hostname === 'youtube.com' || hostname.endsWith('.youtube.com');
}

/** Compares the origin, because the sign-in URL contains the app's URL in its query. */
export function isAppUrl(url: string): boolean {
  return URL.parse(url)?.origin === APP_ORIGIN;
}

export function isAccountsUrl(url: string): boolean {
  return URL.parse(url)?.origin === ACCOUNTS_ORIGIN;
}

/** The app redirects to a marketing site when it blocks a region or a network. */
export function isRegionBlockUrl(url: string): boolean {
  return MARKETING_HOSTS.includes(URL.parse(url)?.hostname ?? '');
}

/** Google's CAPTCHA for "unusual traffic" from a network. Only a web view can pass it. */
export function isAbuseCheckUrl(url: string): boolean {
  return url.startsWith('https://www.google.com/sorry/');
}

export function isCookieMismatchUrl(url: string): boolean {
  return isAccountsUrl(url) && new URL(url).pathname === '/CookieMismatch';
}

/** Google's "This browser or app may not be secure" page. */
export function isSignInRefusalUrl(url: string): boolean {
  return isAccountsUrl(url) && /\/(rejected|deniedsigninrejected)$/.test(new URL(url).pathname);
}
