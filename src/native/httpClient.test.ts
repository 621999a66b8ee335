import { createRandomId } from '../platform/createRandomId';
import { createHttpClient } from './httpClient';

const REQUEST = {
  method: 'POST',
  url: 'https://example.com/',
  headers: {},
  timeoutMs: 1000,
  maxResponseBytes: 1000,
};
const RESPONSE = { status: 200, headers: [], body: '', isBodyBase64: false, isTruncated: false };

function createClient(result = { response: RESPONSE }) {
  const progressListeners = new Set();
  const nativeModule = {
    sendRequest: jest.fn(async () => result),
    cancelRequest: jest.fn(),
    onUploadProgress(listener) {
      progressListeners.add(listener);
      return { remove: () => progressListeners.delete(listener) };
    },
  };
  const client = createHttpClient(nativeModule, path => `/data/${path}`, createRandomId);
  const getNativeRequest = () => nativeModule.sendRequest.mock.calls[0][0];
  return { client, nativeModule, progressListeners, getNativeRequest };
}

function receiveText(response) {
  return createClient({ response: { ...RESPONSE, ...response } }).client.requestText(REQUEST);
}

test('encodes the URL characters that iOS rejects, and no existing escape', async () => {
  const { client, getNativeRequest } = createClient();
  await client.requestText({ ...REQUEST, url: 'https://example.com/a%20b?c=1|2&d=5%' });
  expect(getNativeRequest().url).toBe('https://example.com/a%20b?c=1%7C2&d=5%25');
});

test.each([
  ['encodes brackets in a query', 'https://a.test/?b[]=c%20d', 'https://a.test/?b%5B%5D=c%20d'],
  ['keeps the brackets of an IPv6 host', 'https://[2001:db8::1]/a', 'https://[2001:db8::1]/a'],
  ['removes the fragment', 'https://a.test/b#c#d', 'https://a.test/b'],
])('%s', async (_, url, expectedUrl) => {
  const { client, getNativeRequest } = createClient();
  await client.requestText({ ...REQUEST, url });
  expect(getNativeRequest().url).toBe(expectedUrl);
});

describe('failures', () => {
  test.each([
    ['network', false, 'notSent'],
    ['timeout', false, 'notSent'],
    ['network', true, 'connectionLost'],
    ['timeout', true, 'timeout'],
    ['cancelled', false, 'cancelled'],
    ['cancelled', true, 'cancelled'],
  ])('reason %s with hasRequestStarted %s is %s', async (reason, hasRequestStarted, code) => {
    const { client } = createClient({ failure: { reason, hasRequestStarted } });
    await expect(client.requestText(REQUEST)).rejects.toMatchObject({ name: 'HttpError', code });
  });

  test('an http URL is not sent', async () => {
    const { client, nativeModule } = createClient();
    const response = client.requestText({ ...REQUEST, url: 'http://example.com/' });
    await expect(response).rejects.toMatchObject({ code: 'cleartextBlocked' });
    expect(nativeModule.sendRequest).not.toHaveBeenCalled();
  });

  test('a missing body file is a FileSystemError', async () => {
    const { client } = createClient({ failure: { reason: 'bodyFileMissing' } });
    await expect(
      client.requestText({ ...REQUEST, body: { kind: 'file', path: 'input' } }),
    ).rejects.toMatchObject({ name: 'FileSystemError', code: 'notFound' });
  });
});

describe('response headers', () => {
  const COOKIES = ['A=1,b=2; Expires=Wed, 21 Oct 2037 07:28:00 GMT; Path=/', '__Secure-B=x=='];

  test.each([
    ['joined by iOS', [COOKIES.join(', ')]],
    ['listed by Android', COOKIES],
  ])('separates Set-Cookie values %s', async (_, values) => {
    const response = await receiveText({
      headers: values.map(value => ({ name: 'Set-Cookie', value })),
    });
    expect(response.setCookies).toEqual(COOKIES);
    expect(response.headers).toEqual({});
  });

  test('joins any other repeated header under its lower-case name', async () => {
    const response = await receiveText({
      headers: [
        { name: 'Vary', value: 'Origin' },
        { name: 'vary', value: 'Cookie' },
      ],
    });
    expect(response.headers).toEqual({ vary: 'Origin, Cookie' });
  });
});

describe('bodies', () => {
  test('text that ends inside a character decodes with a replacement character', async () => {
    const body = Buffer.from('añ').subarray(0, 2).toString('base64');
    expect((await receiveText({ body, isBodyBase64: true })).body).toBe('a\uFFFD');
  });

  test('requestBytes decodes base64', async () => {
    const { client } = createClient({
      response: { ...RESPONSE, body: 'AP8=', isBodyBase64: true },
    });
    expect([...(await client.requestBytes(REQUEST)).body]).toEqual([0, 255]);
  });

  test('a file body reaches native code as an absolute path', async () => {
    const { client, getNativeRequest } = createClient();
    await client.requestText({ ...REQUEST, body: { kind: 'file', path: 'input' } });
    expect(getNativeRequest()).toMatchObject({ bodyFilePath: '/data/input', bodyText: null });
  });
});

describe('cancellation and progress', () => {
  test('a request with an aborted signal is not sent', async () => {
    const { client, nativeModule } = createClient();
    const response = client.requestText({ ...REQUEST, signal: AbortSignal.abort() });
    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
    expect(nativeModule.sendRequest).not.toHaveBeenCalled();
  });

  test('an abort cancels the native request', async () => {
    const { client, nativeModule, getNativeRequest } = createClient();
    const controller = new AbortController();
    const response = client.requestText({ ...REQUEST, signal: controller.signal });
    controller.abort();
    await response;
    expect(nativeModule.cancelRequest).toHaveBeenCalledWith(getNativeRequest().requestId);
  });

  test('a request receives only its own progress', async () => {
    const { client, progressListeners, getNativeRequest } = createClient();
    const onUploadProgress = jest.fn();
    const response = client.requestText({ ...REQUEST, onUploadProgress });
    const [emitProgress] = progressListeners;
    emitProgress({ requestId: 'other', sentByteCount: 1, totalByteCount: 9 });
    emitProgress({ requestId: getNativeRequest().requestId, sentByteCount: 2, totalByteCount: 4 });
    await response;
    expect(onUploadProgress.mock.calls).toEqual([[2, 4]]);
  });

  test('a finished request leaves no progress listener', async () => {
    const { client, progressListeners } = createClient();
    await client.requestText(REQUEST);
    expect(progressListeners.size).toBe(0);
  });
});
