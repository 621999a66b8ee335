export type ArticleErrorCode =
  /** A bot check, a login wall, a refusal, a script-only page, or content that is not a page. */
  | 'noArticle'
  /** HTTP 404 or 410. */
  | 'pageNotFound'
  /** The page exceeds a size, nesting or time limit of `articleLimits.ts`. */
  | 'pageTooLarge'
  /** No connection, a download timeout, or HTTP 408, 429 or 5xx. */
  | 'pageUnreachable'
  | 'cancelled';

/** `message` never contains the URL or the page's content. */
export class ArticleError extends Error {
  readonly code: ArticleErrorCode;

  constructor(code: ArticleErrorCode, message: string) {
    super(message);
    this.name = 'ArticleError';
    this.code = code;
  }
}
