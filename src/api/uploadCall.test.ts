import type { HttpResponse } from '../platform/httpClient';
import { createUploadCall } from './uploadCall';

const TOKENS = { csrfToken: 'token', sessionId: '1', accountEmailHash: 'hash' };
const UPLOAD_URL = 'https://notebook.google.com/upload/_/?upload_id=1';
const runUpload = createUploadCall({
  notebookId: 'notebook',
  sourceId: 'source',
  fileName: 'a.pdf',
  mimeType: 'application/pdf',
  path: 'a.pdf',
  sizeBytes: 3,
});

function createSender(uploadUrl: string, finalResponse: Partial<HttpResponse<string>> = {}) {
  const response = { status: 200, headers: {}, setCookies: [], body: '', isTruncated: false };
  return jest
    .fn()
    .mockResolvedValueOnce({ ...response, headers: { 'x-goog-upload-url': uploadUrl } })
    .mockResolvedValueOnce({ ...response, ...finalResponse });
}

test.each([
  '',
  'https://example.com/upload/_/?upload_id=1',
  'https://accounts.google.com/upload/_/?upload_id=1',
  'http://notebook.google.com/upload/_/?upload_id=1',
  'https://notebook.google.com/other?upload_id=1',
  'https://notebook.google.com/upload/_/',
  `${UPLOAD_URL}&upload_id=2`,
])('does not send the file to "%s"', async uploadUrl => {
  const sendRequest = createSender(uploadUrl);
  await expect(runUpload(sendRequest, TOKENS)).rejects.toMatchObject({ code: 'protocolChanged' });
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test.each([
  ['HTTP 200 without the status final', { headers: { 'x-goog-upload-status': 'active' } }],
  ['an expired upload', { status: 410 }],
])('reports an unknown outcome for %s', async (_, finalResponse) => {
  await expect(runUpload(createSender(UPLOAD_URL, finalResponse), TOKENS)).rejects.toMatchObject({
    code: 'serverError',
    isOutcomeUnknown: true,
  });
});
