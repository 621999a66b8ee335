import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { FileSystemError } from '../platform/fileSystem';
import {
  HttpError,
  type HttpClient,
  type HttpErrorCode,
  type HttpRequest,
  type HttpResponse,
} from '../platform/httpClient';
import type {
  NativeHttpFailure,
  NativeHttpRequest,
  NativeHttpResponse,
  Spec,
} from './specs/NativeHttpClient';

/** A comma also follows the weekday of an `Expires` date, but no `name=` follows that comma. */
const COOKIE_SEPARATOR = /, (?=[^\s;,=]+=)/;
/** A serialized URL can contain these characters, which RFC 3986 allows in no path or query. */
const UNSAFE_URL_CHARACTERS = /[[\\\]^`{|}]|%(?![\da-f]{2})/gi;
const URL_PARTS_PATTERN = /^(https:\/\/[^/?#]*)([^#]*).*/i;

/**
 * Given one invalid character, `NSURL` fails before iOS 17, and since then also encodes each
 * existing escape a second time. The fragment is never sent, and an IPv6 host keeps its brackets.
 */
function formatStrictUrl(url: string): string {
  return url.replace(
    URL_PARTS_PATTERN,
    (_, origin: string, pathAndQuery: string) =>
      origin + pathAndQuery.replace(UNSAFE_URL_CHARACTERS, encodeURIComponent),
  );
}

function getErrorCode({ reason, hasRequestStarted }: NativeHttpFailure): HttpErrorCode {
  if (reason === 'cancelled') {
    return 'cancelled';
  }
  if (!hasRequestStarted) {
    return 'notSent';
  }
  return reason === 'timeout' ? 'timeout' : 'connectionLost';
}

function buildResponse<Body>(response: NativeHttpResponse, body: Body): HttpResponse<Body> {
  const headers = new Map<string, string>();
  const setCookies: string[] = [];
  for (const header of response.headers) {
    const name = header.name.toLowerCase();
    if (name === 'set-cookie') {
      setCookies.push(...header.value.split(COOKIE_SEPARATOR));
    } else {
      headers.set(name, headers.has(name) ? `${headers.get(name)}, ${header.value}` : header.value);
    }
  }
  const { status, isTruncated } = response;
  return { status, headers: Object.fromEntries(headers), setCookies, body, isTruncated };
}

export function createHttpClient(
  nativeModule: Spec,
  resolvePath: (path: string) => string,
  createId: () => string,
): HttpClient {
  function buildNativeRequest(request: HttpRequest, prefersTextBody: boolean): NativeHttpRequest {
    return {
      requestId: createId(),
      method: request.method,
      url: formatStrictUrl(request.url),
      headers: request.headers,
      bodyText: request.body?.kind === 'text' ? request.body.text : null,
      bodyFilePath: request.body?.kind === 'file' ? resolvePath(request.body.path) : null,
      timeoutMs: request.timeoutMs,
      maxResponseBytes: request.maxResponseBytes,
      bodyContentTypes: request.bodyContentTypes ?? [],
      prefersTextBody,
    };
  }

  async function sendRequest(
    request: HttpRequest,
    prefersTextBody: boolean,
  ): Promise<NativeHttpResponse> {
    const { body, signal, onUploadProgress } = request;
    if (signal?.aborted) {
      throw new HttpError('cancelled');
    }
    // Debug builds, and iOS on the local network, would otherwise allow cleartext.
    if (!/^https:/i.test(request.url)) {
      throw new HttpError('cleartextBlocked');
    }
    const nativeRequest = buildNativeRequest(request, prefersTextBody);
    const cancelRequest = () => nativeModule.cancelRequest(nativeRequest.requestId);
    const progressSubscription = nativeModule.onUploadProgress(event => {
      if (event.requestId === nativeRequest.requestId) {
        onUploadProgress?.(event.sentByteCount, event.totalByteCount);
      }
    });
    signal?.addEventListener('abort', cancelRequest);
    try {
      const { response, failure } = await nativeModule.sendRequest(nativeRequest);
      if (response) {
        return response;
      }
      if (failure?.reason === 'bodyFileMissing' && body?.kind === 'file') {
        throw new FileSystemError('notFound', body.path);
      }
      throw new HttpError(failure ? getErrorCode(failure) : 'connectionLost');
    } finally {
      progressSubscription.remove();
      signal?.removeEventListener('abort', cancelRequest);
    }
  }

  return {
    async requestText(request) {
      const response = await sendRequest(request, true);
      const { body, isBodyBase64 } = response;
      return buildResponse(response, isBodyBase64 ? utf8toStringLoose(fromBase64(body)) : body);
    },
    async requestBytes(request) {
      const response = await sendRequest(request, false);
      return buildResponse(response, fromBase64(response.body));
    },
  };
}
