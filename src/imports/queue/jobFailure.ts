import { ProviderError } from '../../api/providerError';
import { ArticleError } from '../../article/articleError';
import { isDiskFullError } from '../../platform/fileSystem';
import { FileError } from '../files/fileError';
import type { JobErrorCode } from './job';
import { MAX_RETRY_AFTER_MS } from './retryPolicy';

/** A failure that the queue detects itself. */
export class JobError extends Error {
  readonly code: JobErrorCode;

  constructor(code: JobErrorCode) {
    super(`Job failed with code ${code}`);
    this.name = 'JobError';
    this.code = code;
  }
}

export interface JobFailure {
  code: JobErrorCode;
  retryAfterMs: number | null;
  /** Unix time, from which the retry delay counts. */
  failedAt: number;
}

function getProviderErrorCode({ code }: ProviderError): JobErrorCode | null {
  switch (code) {
    case 'signedOut':
    case 'cancelled':
      return null;
    case 'permissionDenied':
      return 'notebookReadOnly';
    default:
      return code;
  }
}

function getArticleErrorCode({ code }: ArticleError): JobErrorCode | null {
  switch (code) {
    case 'cancelled':
      return null;
    case 'pageTooLarge':
      return 'webPageTooLarge';
    default:
      return code;
  }
}

/** Returns `null` for an error that only interrupts the job, such as an expired session. */
export function getJobErrorCode(error: unknown): JobErrorCode | null {
  if (error instanceof JobError || error instanceof FileError) {
    return error.code;
  }
  if (error instanceof ProviderError) {
    return getProviderErrorCode(error);
  }
  if (error instanceof ArticleError) {
    return getArticleErrorCode(error);
  }
  return isDiskFullError(error) ? 'diskFull' : 'unexpected';
}

export function getRetryAfterMs(error: unknown): number | null {
  const retryAfterMs = error instanceof ProviderError ? error.retryAfterMs : null;
  return retryAfterMs === null ? null : Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
}
