export type ProviderErrorCode =
  /** Silent recovery failed, or there is no session. The user must sign in. */
  | 'signedOut'
  | 'regionBlocked'
  /** HTTP 429, status 8 or a quota detail. */
  | 'rateLimited'
  | 'notebookNotFound'
  | 'permissionDenied'
  /**
   * Status 3 or 9 on a write: a full notebook, too many notebooks, a link that cannot be imported
   * or oversized text. Only a read of the notebook or the list tells them apart.
   */
  | 'rejected'
  /** Upload start returned HTTP 400, or finalize returned `APPLICATION_ERROR`. */
  | 'formatRefused'
  /** No connection, a lost connection or a timeout. */
  | 'network'
  /** HTTP 5xx, status 13 or status 14. */
  | 'serverError'
  | 'protocolChanged'
  | 'cancelled';

/** How long a write that got no response can still commit. */
export const LATE_COMMIT_WINDOW_MS = 120_000;

export interface ProviderErrorDetails {
  /** `true` if a write may have been, or may still be, committed. Always `false` for a read. */
  isOutcomeUnknown?: boolean;
  /** `false` if the request was sent and got no response, so that it can still commit later. */
  isSettled?: boolean;
  retryAfterMs?: number | null;
}

/** `message` never contains a cookie, a token or the user's content. */
export class ProviderError extends Error {
  readonly code: ProviderErrorCode;
  readonly isOutcomeUnknown: boolean;
  readonly isSettled: boolean;
  readonly retryAfterMs: number | null;

  constructor(code: ProviderErrorCode, message: string, details: ProviderErrorDetails = {}) {
    super(message);
    this.name = 'ProviderError';
    this.code = code;
    this.isOutcomeUnknown = details.isOutcomeUnknown ?? false;
    this.isSettled = details.isSettled ?? true;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

export function hasErrorCode(error: unknown, code: ProviderErrorCode): boolean {
  return error instanceof ProviderError && error.code === code;
}
