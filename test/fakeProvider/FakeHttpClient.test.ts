import type { HttpRequest } from '../../src/platform/httpClient';
import { createFakeServices } from '../fakes/createFakeServices';
import { HOME_URL } from './fakeHttp';
import { FakeHttpClient } from './FakeHttpClient';
import { startFakeProviderServer } from './startFakeProviderServer';

const PAGE_URL = 'https://example.com/page';

function createRequest(fields: Partial<HttpRequest> = {}): HttpRequest {
  const limits = { timeoutMs: 30_000, maxResponseBytes: 100_000 };
  return { method: 'GET', url: HOME_URL, headers: {}, ...limits, ...fields };
}

function createServices() {
  return createFakeServices({
    accounts: [{ id: 'owner' }],
    pages: { [PAGE_URL]: { body: 'ééé' } },
  });
}

function startHangingRequest(fields?: Partial<HttpRequest>) {
  const services = createServices();
  services.fakeProvider.queueFault({ fault: 'hang', operations: 'all' });
  const errorCode = services.httpClient
    .requestText(createRequest(fields))
    .catch(({ code }) => code);
  return { ...services, errorCode };
}

async function startUpload(signal?: AbortSignal) {
  const services = createServices();
  await services.fileSystem.writeText('file', 'x'.repeat(100));
  services.httpClient.uploadDurationMs = 1_000;
  const onUploadProgress = jest.fn();
  const body = { kind: 'file', path: 'file' } as const;
  const request = createRequest({ method: 'POST', body, signal, onUploadProgress });
  void Promise.allSettled([services.httpClient.requestText(request)]);
  return { ...services, onUploadProgress };
}

test('a request without a response times out', async () => {
  const { clock, errorCode } = startHangingRequest();
  await clock.advanceTime(30_000);
  expect(await errorCode).toBe('timeout');
});

test('an abort cancels a request', async () => {
  const controller = new AbortController();
  const { errorCode } = startHangingRequest({ signal: controller.signal });
  controller.abort();
  expect(await errorCode).toBe('cancelled');
});

test('going offline drops a request in flight', async () => {
  const { networkMonitor, errorCode } = startHangingRequest();
  networkMonitor.setStatus({ isOnline: false });
  expect(await errorCode).toBe('connectionLost');
});

test('nothing is sent while offline', async () => {
  const { networkMonitor, httpClient } = createServices();
  networkMonitor.setStatus({ isOnline: false });
  await expect(httpClient.requestText(createRequest())).rejects.toMatchObject({ code: 'notSent' });
  expect(httpClient.requests).toEqual([]);
});

test('maxResponseBytes counts bytes, not characters', async () => {
  const request = createRequest({ url: PAGE_URL, maxResponseBytes: 4 });
  const response = await createServices().httpClient.requestText(request);
  expect(response).toMatchObject({ body: 'éé', isTruncated: true });
});

test('a body outside bodyContentTypes is empty', async () => {
  const request = createRequest({ url: PAGE_URL, bodyContentTypes: ['image/'] });
  const response = await createServices().httpClient.requestText(request);
  expect(response).toMatchObject({ status: 200, body: '' });
});

test('an upload reports its progress over uploadDurationMs', async () => {
  const { clock, onUploadProgress } = await startUpload();
  await clock.advanceTime(500);
  expect(onUploadProgress).toHaveBeenLastCalledWith(50, 100);
});

test('an aborted upload never reaches the provider', async () => {
  const controller = new AbortController();
  const { clock, fakeProvider } = await startUpload(controller.signal);
  await clock.advanceTime(500);
  controller.abort();
  await clock.advanceTime(500);
  expect(fakeProvider.receivedRequests).toEqual([]);
});

describe('over loopback HTTP', () => {
  let services: ReturnType<typeof createServices>;
  let server: Awaited<ReturnType<typeof startFakeProviderServer>>;
  let httpClient: FakeHttpClient;

  beforeEach(async () => {
    services = createServices();
    server = await startFakeProviderServer(services.fakeProvider);
    httpClient = new FakeHttpClient(server.transport, services);
  });
  afterEach(() => server.stopServer());

  test('a signed-in request gets the page and separate cookies', async () => {
    services.webCookieStore.storeSession(services.fakeProvider, 'owner');
    const cookie = await services.webCookieStore.getCookieHeader(HOME_URL);

    const response = await httpClient.requestText(createRequest({ headers: { cookie } }));

    expect(response.body).toContain('"oPEP7c":"owner@example.com"');
    expect(response.setCookies).toHaveLength(3);
  });

  test('a dropped response closes the socket', async () => {
    services.fakeProvider.queueFault({ fault: 'dropResponseAfterCommit', operations: 'all' });
    await expect(httpClient.requestText(createRequest())).rejects.toMatchObject({
      code: 'connectionLost',
    });
  });
});
