import { URL } from 'whatwg-url-minimum';
import { FORM_CONTENT_TYPE } from './batchexecute';
import type { SendRequest } from './cookieTransport';
import { createHttpStatusError } from './httpFailures';
import { ProviderError } from './providerError';
import type { AuthenticatedCall } from './providerSession';
import type { FileUpload } from './providerTypes';
import { APP_ORIGIN, LEGACY_APP_ORIGIN } from './providerUrls';

const UPLOAD_PATH = '/upload/_/';
const UPLOAD_START_URL = `${APP_ORIGIN}${UPLOAD_PATH}?authuser=0`;
const START_TIMEOUT_MS = 30_000;
const BASE_TRANSFER_TIMEOUT_MS = 120_000;
/** The slowest connection on which a transfer completes before its timeout (200 kbit/s). */
const MIN_BYTES_PER_MS = 25;
const EXPIRED_UPLOAD_STATUSES = [404, 410];

function getUploadHeaders(origin: string): Record<string, string> {
  return {
    'content-type': FORM_CONTENT_TYPE,
    origin,
    referer: `${origin}/`,
    'x-goog-authuser': '0',
  };
}

/** The response names the URL that receives the cookies and the file, so it is validated. */
function parseUploadUrl(header: string | undefined): URL {
  const url = URL.parse(header ?? '');
  if (
    url === null ||
    ![APP_ORIGIN, LEGACY_APP_ORIGIN].includes(url.origin) ||
    url.pathname !== UPLOAD_PATH ||
    url.searchParams.getAll('upload_id').length !== 1
  ) {
    throw new ProviderError('protocolChanged', 'x-goog-upload-url is not a provider upload URL');
  }
  return url;
}

async function startUpload(
  sendRequest: SendRequest,
  upload: FileUpload,
  signal?: AbortSignal,
): Promise<URL> {
  const response = await sendRequest({
    method: 'POST',
    url: UPLOAD_START_URL,
    headers: {
      ...getUploadHeaders(APP_ORIGIN),
      'x-goog-upload-protocol': 'resumable',
      'x-goog-upload-command': 'start',
      'x-goog-upload-header-content-length': String(upload.sizeBytes),
      'x-goog-upload-header-content-type': upload.mimeType,
    },
    // The body is JSON, although the content type is that of a form.
    body: {
      kind: 'text',
      text: JSON.stringify({
        PROJECT_ID: upload.notebookId,
        SOURCE_NAME: upload.fileName,
        SOURCE_ID: upload.sourceId,
      }),
    },
    timeoutMs: START_TIMEOUT_MS,
    isWrite: false,
    signal,
  });
  if (response.status === 400) {
    throw new ProviderError('formatRefused', 'Upload start returned HTTP 400');
  }
  if (response.status !== 200) {
    throw createHttpStatusError(response, UPLOAD_START_URL, false);
  }
  return parseUploadUrl(response.headers['x-goog-upload-url']);
}

async function sendFile(
  sendRequest: SendRequest,
  upload: FileUpload,
  uploadUrl: URL,
  signal?: AbortSignal,
): Promise<void> {
  const response = await sendRequest({
    method: 'POST',
    url: uploadUrl.href,
    headers: {
      ...getUploadHeaders(uploadUrl.origin),
      'x-goog-upload-command': 'upload, finalize',
      'x-goog-upload-offset': '0',
    },
    body: { kind: 'file', path: upload.path },
    timeoutMs: BASE_TRANSFER_TIMEOUT_MS + Math.ceil(upload.sizeBytes / MIN_BYTES_PER_MS),
    onUploadProgress: sentByteCount => upload.onProgress?.(sentByteCount),
    isWrite: true,
    signal,
  });
  if (response.body.startsWith('APPLICATION_ERROR')) {
    throw new ProviderError('formatRefused', 'Upload finalize returned APPLICATION_ERROR');
  }
  if (response.status !== 200 && !EXPIRED_UPLOAD_STATUSES.includes(response.status)) {
    throw createHttpStatusError(response, uploadUrl.href, true);
  }
  if (response.status !== 200 || response.headers['x-goog-upload-status'] !== 'final') {
    throw new ProviderError('serverError', 'The provider did not finalize the upload', {
      isOutcomeUnknown: true,
    });
  }
}

/** Running the call again uploads to the same `sourceId`, so it cannot add a second source. */
export function createUploadCall(
  upload: FileUpload,
  signal?: AbortSignal,
): AuthenticatedCall<void> {
  return async sendRequest => {
    const uploadUrl = await startUpload(sendRequest, upload, signal);
    await sendFile(sendRequest, upload, uploadUrl, signal);
  };
}
