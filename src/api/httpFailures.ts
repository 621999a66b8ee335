import { URL } from 'whatwg-url-minimum';
import { HttpError, REDIRECT_STATUSES, type HttpResponse } from '../platform/httpClient';
import { ProviderError } from './providerError';
import { isAbuseCheckUrl, isCookieMismatchUrl, isRegionBlockUrl } from './providerUrls';

/**
 * The provider refused the request's credentials, so nothing was committed and the request can be
 * repeated after recovery. `code` is the result if the repeated request is refused too.
 */
export class CredentialsRefusedError extends ProviderError {}

/** A gateway stopped waiting for the backend, which may still commit. */
const GATEWAY_FAILURE_STATUSES = [502, 504];

/** Returns the absolute target of a redirect, or `null` if `response` is not one. */
export function getRedirectUrl(response: HttpResponse<string>, requestUrl: string): string | null {
  const { location } = response.headers;
  if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) {
    return null;
  }
  return URL.parse(location, requestUrl)?.href ?? null;
}

/** Returns the error that a redirect to `url` means for any request, if there is one. */
export function getBlockingRedirectError(url: string): ProviderError | null {
  if (isRegionBlockUrl(url) || isAbuseCheckUrl(url)) {
    return new ProviderError('regionBlocked', 'The provider blocks this region or network');
  }
  if (isCookieMismatchUrl(url)) {
    return new ProviderError('signedOut', 'The provider redirected to /CookieMismatch');
  }
  return null;
}

/** `Retry-After` is a number of seconds, or a date that is relative to the `Date` header. */
function getRetryAfterMs({ headers }: HttpResponse<string>): number | null {
  const value = headers['retry-after']?.trim() ?? '';
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.date ?? '');
  return delayMs >= 0 ? delayMs : null;
}

/** Returns the error for a response whose status is not 200. */
export function createHttpStatusError(
  response: HttpResponse<string>,
  requestUrl: string,
  isWrite: boolean,
): ProviderError {
  const { status } = response;
  const message = `The provider returned HTTP ${status}`;
  const redirectUrl = getRedirectUrl(response, requestUrl);
  if (redirectUrl !== null) {
    return (
      getBlockingRedirectError(redirectUrl) ??
      new CredentialsRefusedError('protocolChanged', message)
    );
  }
  switch (status) {
    case 400:
      return new CredentialsRefusedError('protocolChanged', message);
    case 401:
      return new CredentialsRefusedError('signedOut', message);
    case 403:
      return new CredentialsRefusedError('permissionDenied', message);
    case 413:
      return new ProviderError('rejected', message);
    case 429:
      return new ProviderError('rateLimited', message, { retryAfterMs: getRetryAfterMs(response) });
    default:
      return new ProviderError(
        status >= 500 || status === 408 ? 'serverError' : 'protocolChanged',
        message,
        {
          isOutcomeUnknown: isWrite,
          isSettled: !(isWrite && GATEWAY_FAILURE_STATUSES.includes(status)),
          retryAfterMs: getRetryAfterMs(response),
        },
      );
  }
}

/** Returns the error for a request that got no response. */
export function createTransportError(cause: unknown, isWrite: boolean): ProviderError {
  const code = cause instanceof HttpError ? cause.code : 'unknown';
  const canStillCommit = isWrite && code !== 'notSent';
  return new ProviderError(
    code === 'cancelled' ? 'cancelled' : 'network',
    `The request to the provider failed with code ${code}`,
    { isOutcomeUnknown: canStillCommit, isSettled: !canStillCommit },
  );
}
