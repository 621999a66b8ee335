import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { decodeProxyHead, encodeProxyHead, PROXY_HEADER, PROXY_PATH } from '../proxyProtocol';
import { SAMPLE_PAGES } from '../samplePages/samplePages';
import { DemoBackend } from './DemoBackend';
import { startPreviewServer } from './startPreviewServer';

let backend: DemoBackend;
let preview: Awaited<ReturnType<typeof startPreviewServer>>;

beforeEach(async () => {
  backend = new DemoBackend();
  preview = await startPreviewServer(backend, (_, response) => response.end());
});
afterEach(() => preview.stopServer());

async function callRoute(method: string, path: string, headers = {}, body = '') {
  const request = createRequest(preview.origin + path, { method, headers, agent: false }).end(body);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

function callProxy(url: string, headers: Record<string, string> = { origin: preview.origin }) {
  const head = encodeProxyHead({ method: 'GET', url, headers: {} });
  return callRoute('POST', PROXY_PATH, { [PROXY_HEADER]: head, ...headers });
}

test('the server listens on loopback only', () => {
  expect(preview.server.address()).toMatchObject({ address: '127.0.0.1' });
});

describe('proxy', () => {
  test('routes a provider host to the fake', async () => {
    const response = await callProxy('https://accounts.google.com/ServiceLogin');
    expect(response.body).toContain('This is a demo sign-in page');
  });

  test('routes a sample host to its page', async () => {
    const [[url, page]] = Object.entries(SAMPLE_PAGES);
    expect((await callProxy(url)).body).toBe(page.body);
  });

  test('reports any other host as unreachable, even one that is listening', async () => {
    const response = await callProxy(`${preview.origin}/dev/provider/state`);
    expect(decodeProxyHead(response.headers[PROXY_HEADER])).toBe('notSent');
  });

  test('refuses a request without an origin', async () => {
    expect((await callProxy('https://notebook.google.com/', {})).status).toBe(403);
  });

  test('refuses another origin', async () => {
    const headers = { origin: 'https://other.test' };
    expect((await callProxy('https://notebook.google.com/', headers)).status).toBe(403);
  });

  test('refuses another host name, even with its matching origin', async () => {
    const host = `other.test:${preview.port}`;
    const headers = { host, origin: `http://${host}` };
    expect((await callProxy('https://notebook.google.com/', headers)).status).toBe(403);
  });
});

describe('provider routes', () => {
  const FAULT_JSON = '{"fault":"dropResponseAfterCommit"}';

  test('the state lists the notebooks of each demo account', async () => {
    const { accounts } = JSON.parse((await callRoute('GET', '/dev/provider/state')).body);
    expect(accounts.map(({ id, notebooks }) => [id, notebooks.length])).toEqual([
      ['student', 15],
      ['large', 500],
      ['empty', 0],
    ]);
  });

  test('a command-line client can queue a fault', async () => {
    await callRoute('POST', '/dev/provider/fault', {}, FAULT_JSON);
    expect(backend.provider.getState().queuedFaults).toEqual([JSON.parse(FAULT_JSON)]);
  });

  test('a page of another origin cannot queue a fault', async () => {
    await callRoute('POST', '/dev/provider/fault', { origin: 'https://other.test' }, FAULT_JSON);
    expect(backend.provider.getState().queuedFaults).toEqual([]);
  });

  test('an unknown fault gets HTTP 400 with the known names', async () => {
    const response = await callRoute('POST', '/dev/provider/fault', {}, '{"fault":"unknown"}');
    expect(response).toMatchObject({ status: 400, body: expect.stringContaining('http401') });
  });

  test('a reset restores the demo data', async () => {
    backend.provider.database.deleteNotebook('Defense prep');
    await callRoute('POST', '/dev/provider/reset');
    expect(backend.provider.database.getNotebook('Defense prep').sources).toHaveLength(9);
  });
});
