import { flushPromises } from '../fakes/FakeClock';
import type { NotebookSeed } from './accountData';
import { createWireClient, parseRpcFrame } from './createWireClient';
import { decodeBody, HOME_URL, SIGN_IN_URL } from './fakeHttp';
import type { FaultName } from './faults';

const OPTIONS = '[2,null,null,[1,null,null,null,null,null,null,null,null,null,[1]]]';
const ROTATION_REQUEST = {
  method: 'POST',
  url: 'https://accounts.google.com/RotateCookies',
  headers: { origin: 'https://accounts.google.com', 'content-type': 'application/json' },
  body: '[000,"-0000000000000000000"]',
};
const UPLOAD_HEADERS = { origin: 'https://notebook.google.com', referer: HOME_URL };

/** The account may have 1 notebook with 2 sources. */
async function createFixture(notebookSeed: Partial<NotebookSeed> = {}) {
  const notebooks = [{ id: 'n1', title: 'Thesis', ...notebookSeed }];
  const client = await createWireClient([
    { id: 'owner', maxNotebookCount: 1, maxSourcesPerNotebook: 2, notebooks },
    { id: 'other', notebooks: [{ id: 'n2', title: 'Private' }] },
  ]);
  const { sendRpc, sendRequest } = client;

  const listNotebooks = () => sendRpc('wXbhsf', '[null,1,null,[2]]');
  const getNotebook = (id = 'n1') =>
    sendRpc('rLM1Ne', `["${id}",null,${OPTIONS},null,0]`, `/notebook/${id}`);
  const addText = (text = 'Body') =>
    sendRpc(
      'izAoDd',
      `[[[null,["Title","${text}"],null,2,null,null,null,null,null,null,1]],"n1",${OPTIONS}]`,
      '/notebook/n1',
    );
  const registerFile = (name: string) =>
    sendRpc('o4cbdc', `[[["${name}"]],"n1",${OPTIONS}]`, '/notebook/n1');

  async function startUpload(name: string, byteCount: number) {
    const [[[[sourceId]]]] = parseRpcFrame((await registerFile(name)).body).result;
    return sendRequest({
      method: 'POST',
      url: `${HOME_URL}upload/_/?authuser=0`,
      headers: {
        ...UPLOAD_HEADERS,
        'x-goog-upload-command': 'start',
        'x-goog-upload-protocol': 'resumable',
        'x-goog-upload-header-content-length': String(byteCount),
        'x-goog-upload-header-content-type': 'text/plain',
      },
      body: JSON.stringify({ PROJECT_ID: 'n1', SOURCE_NAME: name, SOURCE_ID: sourceId }),
    });
  }

  async function uploadFile(body: string, byteCount = body.length) {
    const { headers } = await startUpload('notes.txt', byteCount);
    return sendRequest({
      method: 'POST',
      url: headers['x-goog-upload-url'],
      headers: {
        ...UPLOAD_HEADERS,
        'x-goog-upload-command': 'upload, finalize',
        'x-goog-upload-offset': '0',
      },
      body,
    });
  }

  const notebook = client.provider.database.getNotebook('n1');
  const calls = { listNotebooks, getNotebook, addText, registerFile, startUpload, uploadFile };
  return { ...client, ...calls, notebook };
}

describe('sessions', () => {
  test('the demo sign-in ends at the home page with a token', async () => {
    const { cookieStore, sendRequest, fetchToken } = await createFixture();
    await cookieStore.clearCookies();

    const redirect = await sendRequest({
      url: 'https://accounts.google.com/DemoSignIn?account=owner',
    });
    const secondRedirect = await sendRequest({ url: redirect.headers.location });

    expect(secondRedirect.headers.location).toBe(HOME_URL);
    expect(await fetchToken()).not.toBeNull();
  });

  test('a revoked session gets a landing page without a token', async () => {
    const { provider, fetchToken } = await createFixture();
    provider.revokeSessions();
    expect(await fetchToken()).toBeNull();
  });

  test.each([
    ['http400', 400],
    ['http401', 401],
    ['http403', 403],
    ['status16', 200],
  ] as const)('a revoked session can report %s and stores nothing', async (rpc, httpStatus) => {
    const { provider, addText, notebook } = await createFixture();
    provider.revokeSessions({ rpc });
    expect((await addText()).status).toBe(httpStatus);
    expect(notebook.sources).toEqual([]);
  });

  test('cookies of the accounts host are a mismatch on the app host', async () => {
    const { cookieStore, sendRequest } = await createFixture();
    const cookie = await cookieStore.getCookieHeader(SIGN_IN_URL);
    const response = await sendRequest({ url: HOME_URL, headers: { cookie } });
    expect(response.headers.location).toBe('https://accounts.google.com/CookieMismatch');
  });

  test('an expired token gets HTTP 400', async () => {
    const { provider, listNotebooks } = await createFixture();
    provider.sessions.expireTokens();
    expect((await listNotebooks()).status).toBe(400);
  });

  test('a session that needs rotation works again after it', async () => {
    const { provider, listNotebooks, sendRequest } = await createFixture();
    provider.sessions.requireRotation();
    expect((await listNotebooks()).status).toBe(401);

    await sendRequest(ROTATION_REQUEST);

    expect((await listNotebooks()).status).toBe(200);
  });
});

describe('RPCs', () => {
  test('the length prefix is the count of UTF-16 code units plus 2', async () => {
    const { listNotebooks } = await createFixture({ title: '論文 🌳' });
    const [, , prefix, line] = decodeBody((await listNotebooks()).body).split('\n');
    expect(Number(prefix)).toBe(line.length + 2);
  });

  test('params of another shape get status 3', async () => {
    const { sendRpc } = await createFixture();
    const response = await sendRpc('rLM1Ne', '["n1",null,[2]]', '/notebook/n1');
    expect(parseRpcFrame(response.body).status).toBe(3);
  });

  test('a notebook of another account gets status 5', async () => {
    const { getNotebook } = await createFixture();
    expect(parseRpcFrame((await getNotebook('n2')).body).status).toBe(5);
  });

  test('reading a notebook updates its last viewed time', async () => {
    const { clock, getNotebook, notebook } = await createFixture({ ageMs: 5_000 });
    await getNotebook();
    expect(notebook.lastViewedAt).toBe(clock.getTime());
  });

  test('the same add twice stores two sources', async () => {
    const { addText, notebook } = await createFixture();
    await addText('A + B');
    await addText('A + B');
    expect(notebook.sources.map(({ text }) => text)).toEqual(['A + B', 'A + B']);
  });

  test('a viewer gets status 7 for an add', async () => {
    const { addText } = await createFixture({ role: 'viewer' });
    expect(parseRpcFrame((await addText()).body).status).toBe(7);
  });

  test('a full notebook gets status 9 for text', async () => {
    const { addText } = await createFixture({ sources: [{ title: 'A' }, { title: 'B' }] });
    expect(parseRpcFrame((await addText()).body).status).toBe(9);
  });

  test('a full notebook gets status 3 for a file', async () => {
    const { registerFile } = await createFixture({ sources: [{ title: 'A' }, { title: 'B' }] });
    expect(parseRpcFrame((await registerFile('a.txt')).body).status).toBe(3);
  });

  test('a notebook above the limit gets status 3', async () => {
    const { sendRpc } = await createFixture();
    const response = await sendRpc('CCqFvf', `["Second",null,null,${OPTIONS}]`);
    expect(parseRpcFrame(response.body).status).toBe(3);
  });
});

describe('uploads', () => {
  test('a file is ready after the processing delay', async () => {
    const { clock, provider, uploadFile, notebook } = await createFixture();
    provider.processingDelayMs = 2_000;
    await uploadFile('Content');
    expect(notebook.sources).toMatchObject([{ status: 'processing', type: 'unknown' }]);

    await clock.advanceTime(2_000);

    expect(notebook.sources).toMatchObject([{ status: 'ready', type: 'text', text: 'Content' }]);
  });

  test('a refused extension gets HTTP 400 and leaves the registered row', async () => {
    const { startUpload, notebook } = await createFixture();
    expect((await startUpload('table.xlsx', 10)).status).toBe(400);
    expect(notebook.sources).toMatchObject([{ status: 'preparing' }]);
  });

  test('a body that differs from the announced size gets HTTP 400', async () => {
    const { uploadFile } = await createFixture();
    expect((await uploadFile('Content', 100)).status).toBe(400);
  });

  test('interruptUpload leaves an unfinished row', async () => {
    const { provider, uploadFile, notebook } = await createFixture();
    provider.queueFault('interruptUpload');
    await expect(uploadFile('Content')).rejects.toThrow('connectionLost');
    expect(notebook.sources).toMatchObject([{ status: 'preparing', bytes: null }]);
  });
});

describe('faults', () => {
  test.each<[FaultName, number]>([
    ['hang', 0],
    ['dropRequest', 0],
    ['http500', 0],
    ['status9', 0],
    ['regionBlock', 0],
    ['revokeSession', 0],
    ['dropResponseAfterCommit', 1],
    ['hangAfterCommit', 1],
    ['status3AfterCommit', 1],
    ['truncateResponseAfterCommit', 1],
  ])('after %s the source count is %i', async (fault, sourceCount) => {
    const { provider, addText, notebook } = await createFixture();
    provider.queueFault(fault);
    await Promise.allSettled([addText()]);
    expect(notebook.sources).toHaveLength(sourceCount);
  });

  test('a fault applies to the next add only', async () => {
    const { provider, addText, listNotebooks } = await createFixture();
    provider.queueFault('http500');
    const responses = [await listNotebooks(), await addText(), await addText()];
    expect(responses.map(({ status }) => status)).toEqual([200, 500, 200]);
  });

  test('a rule chooses the operations and the count', async () => {
    const { provider, listNotebooks } = await createFixture();
    provider.queueFault({ fault: 'http503', operations: ['listNotebooks'], count: 2 });
    const responses = [await listNotebooks(), await listNotebooks(), await listNotebooks()];
    expect(responses.map(({ status }) => status)).toEqual([503, 503, 200]);
  });

  test('decideFault sees the arguments of each request', async () => {
    const { provider, addText } = await createFixture();
    provider.decideFault = ({ args }) => (args.text === 'B' ? { fault: 'http429' } : null);
    expect([(await addText('A')).status, (await addText('B')).status]).toEqual([200, 429]);
  });

  test('commitLate stores the source delayMs after the request arrived', async () => {
    const { clock, provider, addText, notebook } = await createFixture();
    provider.getLatencyMs = () => 1_000;
    provider.queueFault({ fault: 'commitLate', delayMs: 120_000 });
    void Promise.allSettled([addText()]);
    await flushPromises();

    await clock.advanceTime(119_999);
    expect(notebook.sources).toHaveLength(0);
    await clock.advanceTime(1);
    expect(notebook.sources).toHaveLength(1);
  });

  test('failProcessing fails an accepted source 8 s later', async () => {
    const { clock, provider, addText, notebook } = await createFixture();
    provider.queueFault('failProcessing');
    expect(parseRpcFrame((await addText()).body).status).toBeNull();

    await clock.advanceTime(8_000);

    expect(notebook.sources).toMatchObject([{ status: 'failed' }]);
  });
});
