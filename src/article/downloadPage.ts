import { isYouTubeUrl } from '../api/providerUrls';
import type { Clock } from '../platform/clock';
import {
  HttpError,
  REDIRECT_STATUSES,
  type HttpClient,
  type HttpResponse,
} from '../platform/httpClient';
import { ArticleError, type ArticleErrorCode } from './articleError';
import { DOWNLOAD_TIMEOUT_MS, MAX_PAGE_BYTES, MAX_REDIRECT_COUNT } from './articleLimits';
import { resolveWebUrl } from './webUrl';

export interface FetchOptions {
  httpClient: HttpClient;
  clock: Clock;
  signal?: AbortSignal;
}

/** Content that the provider imports by itself. `url` is the address after redirects. */
export interface LinkResult {
  kind: 'link';
  url: string;
}

export interface DownloadedPage {
  kind: 'page';
  url: string;
  bytes: Uint8Array;
  contentType: string;
}

type PageResponse = HttpResponse<Uint8Array>;

const HTML_TYPES = ['text/html', 'application/xhtml+xml'];
const LINK_SOURCE_TYPES = ['application/pdf', 'application/x-pdf', 'text/plain', 'text/markdown'];
const PDF_SIGNATURE = '%PDF-';
const PDF_URL_PATTERN = /^https?:\/\/[^/]+\/[^?#]*\.pdf(?:[?#]|$)/i;
const PDF_FILE_NAME_PATTERN = /\.pdf\b/i;
const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  'User-Agent': 'Mozilla/5.0 (compatible; Sheaf/1.0)',
};

/** Follows redirects to the page at `url`. It sends no cookie and keeps none. */
export async function downloadPage(
  url: string,
  options: FetchOptions,
): Promise<DownloadedPage | LinkResult> {
  const deadline = options.clock.getMonotonicTime() + DOWNLOAD_TIMEOUT_MS;
  let pageUrl = resolveWebUrl(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (pageUrl === null) {
      throw new ArticleError('noArticle', 'url or its redirect target is not an http(s) URL');
    }
    if (isYouTubeUrl(pageUrl) || PDF_URL_PATTERN.test(pageUrl)) {
      return { kind: 'link', url: pageUrl };
    }
    const response = await requestPage(pageUrl, deadline, options);
    const { location } = response.headers;
    if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) {
      return classifyResponse(pageUrl, response);
    }
    pageUrl = resolveWebUrl(location, pageUrl);
  }
  throw new ArticleError('noArticle', `Page has more than ${MAX_REDIRECT_COUNT} redirects`);
}

async function requestPage(
  url: string,
  deadline: number,
  { httpClient, clock, signal }: FetchOptions,
): Promise<PageResponse> {
  const timeoutMs = Math.round(deadline - clock.getMonotonicTime());
  if (timeoutMs <= 0) {
    throw new ArticleError('pageUnreachable', `Download exceeded ${DOWNLOAD_TIMEOUT_MS} ms`);
  }
  try {
    return await httpClient.requestBytes({
      method: 'GET',
      url: url.replace(/#.*/, ''),
      headers: REQUEST_HEADERS,
      timeoutMs,
      maxResponseBytes: MAX_PAGE_BYTES,
      bodyContentTypes: HTML_TYPES,
      signal,
    });
  } catch (error) {
    if (error instanceof HttpError) {
      throw new ArticleError(getTransportErrorCode(error), error.message);
    }
    throw error;
  }
}

function getTransportErrorCode({ code }: HttpError): ArticleErrorCode {
  if (code === 'cancelled') {
    return 'cancelled';
  }
  return code === 'cleartextBlocked' ? 'noArticle' : 'pageUnreachable';
}

function getStatusErrorCode(status: number): ArticleErrorCode {
  if (status === 404 || status === 410) {
    return 'pageNotFound';
  }
  const isServerError = status >= 500 && status < 600;
  return isServerError || status === 408 || status === 429 ? 'pageUnreachable' : 'noArticle';
}

function classifyResponse(url: string, response: PageResponse): DownloadedPage | LinkResult {
  const { status, headers, body } = response;
  if (status < 200 || status >= 300) {
    throw new ArticleError(getStatusErrorCode(status), `Page returned HTTP ${status}`);
  }
  const contentType = headers['content-type']?.toLowerCase() ?? '';
  if (
    LINK_SOURCE_TYPES.some(type => contentType.startsWith(type)) ||
    PDF_FILE_NAME_PATTERN.test(headers['content-disposition'] ?? '') ||
    String.fromCharCode(...body.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE
  ) {
    return { kind: 'link', url };
  }
  if (contentType !== '' && !HTML_TYPES.some(type => contentType.startsWith(type))) {
    throw new ArticleError('noArticle', 'Content-Type is not HTML');
  }
  if (response.isTruncated) {
    throw new ArticleError('pageTooLarge', `Page exceeds ${MAX_PAGE_BYTES} bytes`);
  }
  return { kind: 'page', url, bytes: body, contentType };
}
