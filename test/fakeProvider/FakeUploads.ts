import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { URL } from 'whatwg-url-minimum';
import type { FakeSource, FakeSourceType } from './accountData';
import { APP_HOST, createResponse, decodeBody, type FakeRequest } from './fakeHttp';
import type { RequestContext } from './rpcHandlers';

const MAX_UPLOAD_BYTES = 200_000_000;
const TYPES_BY_EXTENSION = new Map<string | undefined, FakeSourceType>([
  ['pdf', 'pdf'],
  ['txt', 'text'],
  ['md', 'markdown'],
  ['docx', 'docx'],
  ['pptx', 'pptx'],
  ['epub', 'epub'],
  ['csv', 'csv'],
  ['jpg', 'image'],
  ['jpeg', 'image'],
  ['png', 'image'],
  ['heic', 'image'],
  ['mp3', 'media'],
  ['m4a', 'media'],
  ['wav', 'media'],
  ['mp4', 'media'],
]);

interface Upload {
  accountId: string;
  source: FakeSource;
  type: FakeSourceType;
  mimeType: string;
  byteCount: number;
}

function parseStartBody(request: FakeRequest): Record<string, string | undefined> {
  try {
    return JSON.parse(decodeBody(request.body));
  } catch {
    return {};
  }
}

function hasOwnOrigin({ url, headers }: FakeRequest) {
  const { origin } = new URL(url);
  return headers.origin === origin && headers.referer === `${origin}/`;
}

function createFinalResponse(body: string) {
  return createResponse(200, body, {
    'content-type': 'text/html; charset=UTF-8',
    'x-goog-upload-status': 'final',
  });
}

/** The two requests that send the bytes of a registered file. */
export class FakeUploads {
  private readonly activeUploads = new Map<string | null, Upload>();

  startUpload({ account, database, faultName }: RequestContext, request: FakeRequest) {
    const { headers } = request;
    const body = parseStartBody(request);
    const source = account.notebooks
      .find(({ id }) => id === body.PROJECT_ID)
      ?.sources.find(({ id }) => id === body.SOURCE_ID);
    const type = TYPES_BY_EXTENSION.get(body.SOURCE_NAME?.toLowerCase().split('.').pop());
    const mimeType = headers['x-goog-upload-header-content-type'];
    const byteCount = Number(headers['x-goog-upload-header-content-length']);
    const hasValidHeaders =
      hasOwnOrigin(request) &&
      headers['x-goog-upload-protocol'] === 'resumable' &&
      byteCount <= MAX_UPLOAD_BYTES;
    if (!source || !type || !mimeType || !hasValidHeaders || faultName === 'refuseUpload') {
      return createResponse(400);
    }

    const uploadId = database.createId();
    this.activeUploads.set(uploadId, { accountId: account.id, source, type, mimeType, byteCount });
    const uploadUrl = `https://${APP_HOST}/upload/_/?upload_id=${uploadId}&upload_protocol=resumable`;
    return createResponse(200, '', {
      'x-goog-upload-chunk-granularity': '1048576',
      'x-goog-upload-control-url': uploadUrl,
      'x-goog-upload-status': 'active',
      'x-goog-upload-url': uploadUrl,
    });
  }

  /** An upload cannot be resumed: any command other than `upload, finalize` ends it. */
  finalizeUpload(context: RequestContext, request: FakeRequest) {
    const { headers, body } = request;
    const uploadId = new URL(request.url).searchParams.get('upload_id');
    const upload = this.activeUploads.get(uploadId);
    if (upload?.accountId !== context.account.id) {
      return createResponse(404);
    }
    this.activeUploads.delete(uploadId);

    const bytes = typeof body === 'string' ? utf8fromStringLoose(body) : body;
    const isValid =
      hasOwnOrigin(request) &&
      headers['x-goog-upload-command'] === 'upload, finalize' &&
      headers['x-goog-upload-offset'] === '0' &&
      bytes.length === upload.byteCount;
    if (!isValid) {
      return createResponse(400);
    }
    if (context.faultName === 'refuseUpload') {
      return createFinalResponse('APPLICATION_ERROR;The file was refused');
    }

    const { source, type, mimeType } = upload;
    source.bytes = bytes;
    source.text = type === 'text' || type === 'markdown' ? decodeBody(bytes) : null;
    const isMislabelled = type === 'markdown' && mimeType === 'application/octet-stream';
    const hasFailed = isMislabelled || context.faultName === 'failProcessing';
    context.processSource(source, { type, status: hasFailed ? 'failed' : 'ready' });
    return createFinalResponse('OK: Enqueued blob bytes to spanner queue for processing.');
  }
}
