export type HttpRequestBody =
  | { kind: 'text'; text: string }
  /** Streamed from disk by native code. `path` is a `FileSystem` path. */
  | { kind: 'file'; path: string };

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: HttpRequestBody;
  /** Limit for the whole exchange, enforced natively. */
  timeoutMs: number;
  /** The download stops at this size, and the response has `isTruncated` set. */
  maxResponseBytes: number;
  /**
   * If set, a body is downloaded only when `Content-Type` is absent or starts with one of these
   * lower-case prefixes. Any other response has an empty body.
   */
  bodyContentTypes?: string[];
  signal?: AbortSignal;
  onUploadProgress?: (sentByteCount: number, totalByteCount: number) => void;
}

export interface HttpResponse<Body> {
  status: number;
  /** Lower-case names, without `set-cookie`. */
  headers: Record<string, string>;
  /** One entry per `Set-Cookie` header. */
  setCookies: string[];
  body: Body;
  isTruncated: boolean;
}

export const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export type HttpErrorCode =
  /** No request byte left the device (DNS, connect or TLS failure), so a resend is safe. */
  | 'notSent'
  /** The URL is not `https://`, and the phone allows no cleartext. */
  | 'cleartextBlocked'
  | 'timeout'
  | 'connectionLost'
  | 'cancelled';

export class HttpError extends Error {
  readonly code: HttpErrorCode;

  constructor(code: HttpErrorCode) {
    super(`HTTP exchange failed with code ${code}`);
    this.name = 'HttpError';
    this.code = code;
  }
}

/**
 * Makes exactly one exchange per call: no cookie store, no redirect, no retry and no cache.
 * Any HTTP status resolves; a transport failure rejects with `HttpError`.
 */
export interface HttpClient {
  /** Decodes the response body as UTF-8. */
  requestText(request: HttpRequest): Promise<HttpResponse<string>>;
  requestBytes(request: HttpRequest): Promise<HttpResponse<Uint8Array>>;
}
