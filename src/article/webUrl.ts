import { URL } from 'whatwg-url-minimum';

/** Returns the absolute URL without credentials, or `null` unless it is a valid http(s) URL. */
export function resolveWebUrl(reference: string, baseUrl?: string): string | null {
  const url = URL.parse(reference, baseUrl);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    return null;
  }
  url.username = '';
  url.password = '';
  return url.href;
}
