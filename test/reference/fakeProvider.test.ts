import type { AccountSeed, SourceSeed } from '../fakeProvider/accountData';
import { createWireClient, parseRpcFrame } from '../fakeProvider/createWireClient';
import { APP_HOST, decodeBody, OLD_APP_HOST, type FakeBody } from '../fakeProvider/fakeHttp';
import type { FaultName } from '../fakeProvider/faults';
import { readRecording } from './recordings';

const WEB_SOURCE: SourceSeed = { title: 'Page', type: 'webPage', url: 'https://example.com/' };
const UPLOAD_NOTEBOOK_ID = 'bb00c9e3-656c-4fd2-b890-2b71e1cf3814';
const REGISTERED_FILE: SourceSeed = {
  id: '28272dae-bf3a-4f8d-b3b4-f72e65220562',
  title: 'server-vcr-upload.txt',
  type: 'unknown',
  status: 'preparing',
};

/** Has the notebook and source ids that the recorded requests name. */
const RECORDED_ACCOUNT: AccountSeed = {
  id: 'recorded',
  notebooks: [
    { id: 'f66923f0-1df4-4ffe-9822-3ed63c558b1c', title: 'First', sources: [WEB_SOURCE] },
    { id: UPLOAD_NOTEBOOK_ID, title: 'Web', sources: [WEB_SOURCE] },
    { id: '4d79940d-5f20-4d77-a918-5d04d08ce789', title: 'Empty' },
    {
      id: '06f0c5bd-108f-4c8b-8911-34b2acc656de',
      title: 'Text',
      sources: [{ id: 'b1b9efdd-b2af-4974-ad97-16025c05f1d7', title: 'Note' }],
    },
  ],
  collections: [{ name: 'Without members', notebookTitles: [] }],
};

/** Replays recorded requests unchanged, except for the scrubbed cookies and token. */
async function createReplayClient() {
  const { provider, cookieStore, token, sendRequest } = await createWireClient([RECORDED_ACCOUNT]);

  async function replayRecording(name: string, editUrl = (url: string) => url) {
    const { request, response: recorded } = readRecording(name);
    // Older recordings name the previous app host, which then had the app's cookies.
    const cookieUrl = request.url.replace(OLD_APP_HOST, APP_HOST);
    const headers = { ...request.headers, cookie: await cookieStore.getCookieHeader(cookieUrl) };
    const body = request.body.replace(/&at=[^&]*/, `&at=${encodeURIComponent(token)}`);
    const actual = await sendRequest({ ...request, url: editUrl(request.url), headers, body });
    return { actual, recorded };
  }

  return { provider, replayRecording };
}

/** Returns the type of each value other than `null` by its index path, such as `0.5.8`. */
function getValueTypes(value: unknown, path: number[] = []): Record<string, string> {
  if (Array.isArray(value)) {
    return Object.assign({}, ...value.map((item, index) => getValueTypes(item, [...path, index])));
  }
  return value === null ? {} : { [path.join('.')]: typeof value };
}

function getResultTypes(body: FakeBody, rowPath: string) {
  const entries = Object.entries(getValueTypes(parseRpcFrame(body).result));
  return Object.fromEntries(entries.filter(([path]) => path.startsWith(rowPath)));
}

/** The paths, inside a row, of the values that the protocol documents. */
const SOURCE_PATHS = ['0.0', '1', '2.1', '2.2.0', '2.4', '3.1'];
const NOTEBOOK_PATHS = ['0', '2', '3', '5.0', '5.5.0', '5.8.0'];

describe.each<[name: string, rowPath: string, documentedPaths: string[]]>([
  ['list_notebooks', '0.0.1.0.', [...SOURCE_PATHS, '2.7.0']],
  ['list_notebooks_single_row', '0.0.5.', ['0', '5.0', '8.0']],
  ['get_notebook_url_source', '0.', [...NOTEBOOK_PATHS, '1.0.2.7.0', '10.1', '10.2']],
  ['get_notebook_zero_sources', '0.', NOTEBOOK_PATHS],
  ['get_notebook_text_source', '0.1.0.', SOURCE_PATHS],
  ['create_notebook', '', ['0', '2', '5.0']],
  ['add_text', '0.0.', SOURCE_PATHS],
  ['add_url', '0.0.', [...SOURCE_PATHS, '2.7.0']],
  ['upload_1_register', '0.0.', ['0.0', '1', '2.4']],
  ['rename_source', '0.', SOURCE_PATHS],
  ['list_collections', '1.0.', ['0', '2', '3']],
])('the reply to %s', (name, rowPath, documentedPaths) => {
  test('has each value where the recording has one of that type', async () => {
    const { actual, recorded } = await (await createReplayClient()).replayRecording(name);
    const recordedTypes = getResultTypes(recorded.body, rowPath);
    expect(recordedTypes).toMatchObject(getResultTypes(actual.body, rowPath));
  });

  test('has the documented values', async () => {
    const { actual } = await (await createReplayClient()).replayRecording(name);
    expect(Object.keys(getResultTypes(actual.body, rowPath))).toEqual(
      expect.arrayContaining(documentedPaths.map(path => rowPath + path)),
    );
  });
});

test('the settings reply has the recorded limits, and the tier that newer replies add', async () => {
  const { replayRecording } = await createReplayClient();
  const { actual, recorded } = await replayRecording('get_user_settings');
  expect(getResultTypes(actual.body, '0.1.')).toEqual({
    ...getResultTypes(recorded.body, '0.1.'),
    '0.1.4': 'number',
  });
});

test('the delete reply is the recorded one', async () => {
  const { actual, recorded } = await (await createReplayClient()).replayRecording('delete_source');
  expect(parseRpcFrame(actual.body)).toEqual(parseRpcFrame(recorded.body));
});

test('rotation has the recorded body and sets the recorded cookies', async () => {
  const { actual, recorded } = await (await createReplayClient()).replayRecording('rotate_cookies');
  const getName = (setCookie: string) => setCookie.split('=')[0];
  expect(actual.body).toBe(recorded.body);
  expect(actual.setCookies.map(getName)).toEqual(recorded.headers['set-cookie'].map(getName));
});

test('the old host redirects as recorded', async () => {
  const { replayRecording } = await createReplayClient();
  const { actual, recorded } = await replayRecording('bootstrap_old_host_redirect');
  expect([actual.status, actual.headers.location]).toEqual([302, recorded.headers.location]);
});

test('the home page has only keys that the recorded page has', async () => {
  const { replayRecording } = await createReplayClient();
  const { actual, recorded } = await replayRecording('bootstrap_signed_in');
  const getKeys = (html: FakeBody) =>
    Object.keys(JSON.parse(/WIZ_global_data = (\{.*?\});/.exec(decodeBody(html))![1]));
  expect(getKeys(recorded.body)).toEqual(expect.arrayContaining(getKeys(actual.body)));
});

test('the recorded upload sequence stores the file', async () => {
  const { provider, replayRecording } = await createReplayClient();
  const source = provider.database.addSource(UPLOAD_NOTEBOOK_ID, REGISTERED_FILE);

  const start = await replayRecording('upload_2_start');
  const uploadId = new URL(start.actual.headers['x-goog-upload-url']).searchParams.get('upload_id');
  const finalize = await replayRecording('upload_3_finalize', url =>
    url.replace('SCRUBBED_UPLOAD_ID', uploadId!),
  );

  expect(start.recorded.headers).toMatchObject({
    'x-goog-upload-status': start.actual.headers['x-goog-upload-status'],
    'x-goog-upload-chunk-granularity': start.actual.headers['x-goog-upload-chunk-granularity'],
  });
  expect(finalize.recorded).toMatchObject({
    headers: finalize.actual.headers,
    body: finalize.actual.body,
  });
  expect(source.text).toBe(readRecording('upload_3_finalize').request.body);
});

test.each<[string, FaultName]>([
  ['error_status_3_notebook_full', 'status3'],
  ['error_status_5_not_found', 'status5'],
  ['error_status_7_permission_denied', 'status7'],
  ['error_status_8_rate_limit', 'status8'],
  ['error_status_9_source_rejected', 'status9'],
  ['error_status_13', 'status13'],
  ['error_status_16_unauthenticated', 'status16'],
  ['error_http_401_er_frame', 'http401'],
])('the frame of %s is that of the fault %s', async (name, fault) => {
  const { provider, replayRecording } = await createReplayClient();
  provider.queueFault({ fault, operations: 'all' });
  const { actual, recorded } = await replayRecording(name);
  const getFrame = (body: FakeBody) => JSON.parse(decodeBody(body).split('\n')[3])[0];
  expect([actual.status, getFrame(actual.body)]).toEqual([
    recorded.status,
    getFrame(recorded.body),
  ]);
});
