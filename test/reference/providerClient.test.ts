import { parseRpcResponse } from '../../src/api/batchexecute';
import { hashAccountEmail, parsePageTokens } from '../../src/api/bootstrap';
import { createProviderClient } from '../../src/api/createProviderClient';
import { createProviderSession } from '../../src/api/providerSession';
import { mergeSetCookies } from '../../src/api/sessionCookies';
import type { HttpRequest } from '../../src/platform/httpClient';
import { FakeClock } from '../fakes/FakeClock';
import { FAILURE_CASES, RPC_CASES, UPLOAD } from './providerClientCases';
import { readRecording } from './recordings';

const TOKENS = {
  csrfToken: 'SCRUBBED_CSRF',
  sessionId: 'SCRUBBED_SESSION',
  accountEmailHash: hashAccountEmail('SCRUBBED_EMAIL'),
};

/** Returns a client with a warm session whose requests get the named responses, in order. */
function createReplay(recordingNames: string[]) {
  const requests: HttpRequest[] = [];
  async function requestText(request: HttpRequest) {
    const { response } = readRecording(recordingNames[requests.length]);
    const { 'set-cookie': setCookies = [], ...headers } = response.headers;
    requests.push(request);
    return { ...response, headers, setCookies, isTruncated: false };
  }
  const clock = new FakeClock();
  const session = createProviderSession({
    httpClient: { requestText, requestBytes: jest.fn() },
    clock,
    credentials: {
      accountEmailHash: TOKENS.accountEmailHash,
      cookies: { app: {}, accounts: {} },
      rotationAttemptedAt: clock.getTime(),
    },
    tokens: TOKENS,
    onCredentialsChange: jest.fn(),
    onExpire: jest.fn(),
  });
  return { client: createProviderClient(session.runCall), requests, clock };
}

function getBodyText({ body }: HttpRequest) {
  return body?.kind === 'text' ? body.text : '';
}

/** Omits what the recordings scrub, and `hl`, which only some of them send. */
function normalizeRpc(rpcUrl: string, body: string) {
  const url = new URL(rpcUrl);
  url.searchParams.delete('hl');
  url.searchParams.set('f.sid', '');
  return { url: url.href, body: body.replace(/&at=[^&]+/, '&at=') };
}

describe.each(RPC_CASES)('%s', (recordingName, call, expectedResult) => {
  test('the client builds the recorded request', async () => {
    const { client, requests } = createReplay([recordingName]);
    await call(client);
    const { method, url, headers, body } = readRecording(recordingName).request;
    expect(requests).toMatchObject([
      { method, headers: { 'content-type': headers['content-type'] } },
    ]);
    expect(normalizeRpc(requests[0].url, getBodyText(requests[0]))).toEqual(
      normalizeRpc(url, body),
    );
  });

  test('the client parses the recorded response', async () => {
    const result = await call(createReplay([recordingName]).client);
    expect({ result }).toMatchObject({ result: expectedResult });
  });
});

test('the first listed notebook has the recorded values', async () => {
  const [notebook] = await createReplay(['list_notebooks']).client.listNotebooks();
  expect(notebook).toMatchObject({ title: 'Notebook 01', emoji: '🤖' });
  expect(Math.floor(notebook.lastViewedAt! / 1000)).toBe(1768311605);
  expect(Math.floor(notebook.createdAt! / 1000)).toBe(1768174413);
});

test('every listed source row is readable', async () => {
  const notebooks = await createReplay(['list_notebooks']).client.listNotebooks();
  expect(notebooks.flatMap(({ sources }) => sources)).toHaveLength(287);
});

test('three recorded collections have members', async () => {
  const collections = await createReplay(['list_collections']).client.listCollections();
  expect(collections.filter(({ notebookRemoteIds }) => notebookRemoteIds.length > 0)).toHaveLength(
    3,
  );
});

test.each([
  ['wait_source_1_preparing', 'pending', 'preparing'],
  ['wait_source_2_processing', 'pending', 'processing'],
  ['wait_source_failed', 'pending', 'failed'],
  ['wait_source_3_ready', 'text', 'ready'],
])('%s shows the upload as %s and %s', async (name, type, status) => {
  const { sources } = await createReplay([name]).client.getNotebook(UPLOAD.notebookId);
  expect(sources.find(({ remoteId }) => remoteId === UPLOAD.sourceId)).toMatchObject({
    type,
    status,
  });
});

test('the client builds the recorded upload requests', async () => {
  const recordingNames = ['upload_2_start', 'upload_3_finalize'];
  const { client, requests } = createReplay(recordingNames);
  await client.uploadFile(UPLOAD);
  const recordedRequests = recordingNames.map(name => readRecording(name).request);
  expect(requests).toMatchObject(
    recordedRequests.map(({ method, url, headers }) => ({
      method,
      url,
      headers: {
        ...headers,
        'content-type': expect.stringMatching(new RegExp(headers['content-type'], 'i')),
        cookie: expect.any(String),
      },
    })),
  );
  expect(JSON.parse(getBodyText(requests[0]))).toEqual(JSON.parse(recordedRequests[0].body));
});

test('the client builds the recorded rotation request', async () => {
  const { client, requests, clock } = createReplay(['rotate_cookies', 'list_notebooks_empty']);
  await clock.advanceTime(601_000);
  await client.listNotebooks();
  const { method, url, headers, body } = readRecording('rotate_cookies').request;
  expect(requests[0]).toMatchObject({
    method,
    url,
    headers: { ...headers, cookie: expect.any(String) },
    body: { text: body },
  });
});

test.each([
  ['rotate_cookies', 5],
  ['bootstrap_old_host_redirect', 3],
])('%s sets %i cookies for both hosts', (recordingName, cookieCount) => {
  const { request, response } = readRecording(recordingName);
  const setCookies = response.headers['set-cookie'] ?? [];
  const cookies = mergeSetCookies({ app: {}, accounts: {} }, request.url, setCookies);
  expect(Object.keys(cookies.app)).toHaveLength(cookieCount);
  expect(cookies.accounts).toEqual(cookies.app);
});

test('the recorded home page has the tokens', () => {
  expect(parsePageTokens(readRecording('bootstrap_signed_in').response.body)).toEqual(TOKENS);
});

test.each(FAILURE_CASES)('the responses %j fail the call', async (names, call, expectedError) => {
  const { client, requests } = createReplay(names);
  await expect(call(client)).rejects.toMatchObject(expectedError);
  expect(requests).toHaveLength(names.length);
});

test.each([
  ['error_status_3', 'RGP97b', 3],
  ['error_status_13', 'fejl7e', 13],
])('%s is a failure of RPC %s with status %i', (name, rpcId, status) => {
  expect(() => parseRpcResponse(rpcId, readRecording(name).response.body)).toThrow(
    expect.objectContaining({ status }),
  );
});
