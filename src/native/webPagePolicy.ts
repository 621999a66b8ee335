import type { WebViewProps } from 'react-native-webview';
import { isAccountsUrl } from '../api/providerUrls';

const NO_LOCAL_ACCESS_PROPS = {
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  allowUniversalAccessFromFileURLs: false,
  geolocationEnabled: false,
  mediaCapturePermissionGrantType: 'deny',
} satisfies WebViewProps;

/**
 * iOS gives an incognito view an empty store of its own. Android uses the profile's store, or on an
 * older system web view the default store, and empties it on mount.
 */
const SEPARATE_COOKIE_STORE_PROPS = {
  incognito: true,
  profile: 'isolated',
  thirdPartyCookiesEnabled: false,
} satisfies WebViewProps;

/** Only sign-in uses the default cookie store, which is the one that `WebCookieStore` can read. */
export function getIsolationProps(initialUrl: string): WebViewProps {
  return isAccountsUrl(initialUrl)
    ? NO_LOCAL_ACCESS_PROPS
    : { ...NO_LOCAL_ACCESS_PROPS, ...SEPARATE_COOKIE_STORE_PROPS };
}

/** Android reports no `isTopFrame`, and asks about `http` URLs only for the top frame. */
export function isNavigationAllowed(
  { url, isTopFrame }: { url: string; isTopFrame?: boolean },
  shouldLoadUrl: (url: string) => boolean,
): boolean {
  if (/^(file|content):/i.test(url)) {
    return false;
  }
  return isTopFrame === false || shouldLoadUrl(url);
}
