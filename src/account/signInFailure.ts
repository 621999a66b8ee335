import { ProviderError } from '../api/providerError';
import { isRegionBlockUrl, isSignInRefusalUrl } from '../api/providerUrls';

/** Why a sign-in attempt ended without a session. */
export type SignInFailure =
  | 'cancelled'
  | 'pageFailed'
  | 'refused'
  | 'regionBlocked'
  | 'protocolChanged'
  | 'unverified'
  | 'storageFailed';

/** Returns the failure that a navigation of the sign-in page to `url` means, if any. */
export function getNavigationFailure(url: string): SignInFailure | null {
  if (isRegionBlockUrl(url)) {
    return 'regionBlocked';
  }
  return isSignInRefusalUrl(url) ? 'refused' : null;
}

/** Google returns HTTP 403 for a user agent that it does not allow. */
export function getLoadFailure(httpStatus: number | null): SignInFailure {
  return httpStatus === 403 ? 'refused' : 'pageFailed';
}

/** Classifies a rejection of `Account.completeSignIn`. */
export function getCompletionFailure(error: unknown): SignInFailure {
  if (!(error instanceof ProviderError)) {
    return 'storageFailed';
  }
  switch (error.code) {
    case 'cancelled':
    case 'regionBlocked':
    case 'protocolChanged':
      return error.code;
    case 'signedOut':
      return 'refused';
    default:
      return 'unverified';
  }
}
