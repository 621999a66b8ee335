import { URL } from 'whatwg-url-minimum';

/** Parsing is slow on Hermes, and most links are already in the form that it would return. */
const NORMAL_URL_PATTERN = /^https?:\/\/[a-z\d.-]+\.[a-z]+\/[\w/.?&=#-]*$/;
const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+/;

/** Returns the absolute URL without credentials, or `null` unless it is a valid http(s) URL. */
export function resolveWebUrl(reference: string, baseUrl?: string): string | null {
  const origin = /^\/\w/.test(reference) ? ORIGIN_PATTERN.exec(baseUrl ?? '')?.[0] : '';
  const candidate = (origin ?? '') + reference;
  if (NORMAL_URL_PATTERN.test(candidate) && !candidate.includes('/.')) {
    return candidate;
  }
  const url = URL.parse(reference, baseUrl);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    return null;
  }
  if (url.username || url.password) {
    url.username = url.password = '';
  }
  return url.href;
}
