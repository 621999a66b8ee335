import { FakeHttpClient } from '../../test/fakeProvider/FakeHttpClient';
import type { FaultName } from '../../test/fakeProvider/faults';
import { startFakeProviderServer } from '../../test/fakeProvider/startFakeProviderServer';
import { createFakeServices, signIn } from '../../test/fakes/createFakeServices';
import {
  createSignedInAccount,
  loadAccount,
  NOTEBOOK_ID,
  TWO_ACCOUNTS,
} from '../../test/fakes/createSignedInAccount';
import { flushPromises } from '../../test/fakes/FakeClock';
import type { FileSystem } from '../platform/fileSystem';
import type { ProviderClient } from './providerTypes';

const FILE_TEXT = '# Notes';

async function registerTextFile(client: ProviderClient, fileSystem: FileSystem, fileName: string) {
  await fileSystem.writeText('input', FILE_TEXT);
  const { remoteId } = await client.registerFile(NOTEBOOK_ID, fileName);
  return {
    notebookId: NOTEBOOK_ID,
    sourceId: remoteId,
    fileName,
    mimeType: 'text/markdown',
    path: 'input',
    sizeBytes: FILE_TEXT.length,
  };
}

describe('calls', () => {
  test('lists the notebooks', async () => {
    const { client } = await createSignedInAccount();
    expect(await client.listNotebooks()).toMatchObject([
      { remoteId: NOTEBOOK_ID, title: 'Thesis', emoji: '🎓', role: 'owner', sourceCount: 0 },
    ]);
  });

  test('creates a notebook', async () => {
    const { client, fakeProvider } = await createSignedInAccount();
    const { remoteId } = await client.createNotebook('Ideas');
    expect(fakeProvider.database.getNotebook('Ideas').id).toBe(remoteId);
  });

  test('reads the limits', async () => {
    const { client } = await createSignedInAccount();
    expect(await client.getLimits()).toEqual({ maxNotebookCount: 100, maxSourcesPerNotebook: 50 });
  });

  test('lists the collections', async () => {
    const { client } = await createSignedInAccount();
    expect(await client.listCollections()).toMatchObject([
      { name: 'Research', notebookRemoteIds: [NOTEBOOK_ID] },
    ]);
  });

  test.each([
    ['https://example.com/a?b=c&d', 'webPage'],
    ['https://youtu.be/abcdefghijk', 'youtube'],
  ])('adds %s as a %s source', async (url, type) => {
    const { client } = await createSignedInAccount();
    expect(await client.addLink(NOTEBOOK_ID, url)).toMatchObject({ url, type });
  });

  test('renames a source', async () => {
    const { client, notebook } = await createSignedInAccount();
    const { remoteId } = await client.addText(NOTEBOOK_ID, 'Old', 'Text');
    await client.renameSource(NOTEBOOK_ID, remoteId, 'New (part 1/2)');
    expect(notebook.sources).toMatchObject([{ title: 'New (part 1/2)' }]);
  });

  test('can delete a source twice', async () => {
    const { client, notebook } = await createSignedInAccount();
    const { remoteId } = await client.addText(NOTEBOOK_ID, 'Title', 'Text');
    await client.deleteSource(NOTEBOOK_ID, remoteId);
    await client.deleteSource(NOTEBOOK_ID, remoteId);
    expect(notebook.sources).toEqual([]);
  });

  test('reports a deleted notebook', async () => {
    const { client, fakeProvider } = await createSignedInAccount();
    fakeProvider.database.deleteNotebook(NOTEBOOK_ID);
    await expect(client.getNotebook(NOTEBOOK_ID)).rejects.toMatchObject({
      code: 'notebookNotFound',
    });
  });

  test('signs in, adds text and uploads a file over loopback HTTP', async () => {
    const services = createFakeServices({ accounts: TWO_ACCOUNTS });
    const { transport, stopServer } = await startFakeProviderServer(services.fakeProvider);
    try {
      const httpClient = new FakeHttpClient(transport, services);
      const { account, getClient } = await loadAccount({ ...services, httpClient });
      await signIn(services, account, 'first');
      const client = getClient();
      await client.addText(NOTEBOOK_ID, '題名 "1" & 2', 'Line 1\n100% 🌳');
      await client.uploadFile(await registerTextFile(client, services.fileSystem, 'メモ.md'));
    } finally {
      await stopServer();
    }
    expect(services.fakeProvider.database.getNotebook(NOTEBOOK_ID).sources).toMatchObject([
      { title: '題名 "1" & 2', text: 'Line 1\n100% 🌳', status: 'ready' },
      { title: 'メモ.md', text: FILE_TEXT, status: 'ready' },
    ]);
  });
});

describe('uploads', () => {
  test('reports the bytes that were sent', async () => {
    const { client, services } = await createSignedInAccount();
    const upload = await registerTextFile(client, services.fileSystem, 'notes.md');
    const onProgress = jest.fn();
    await client.uploadFile({ ...upload, onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(FILE_TEXT.length);
  });

  test('treats HTTP 400 at the start as a refused format, without recovery', async () => {
    const { client, services, getOperations } = await createSignedInAccount();
    const upload = await registerTextFile(client, services.fileSystem, 'table.xlsx');
    await expect(client.uploadFile(upload)).rejects.toMatchObject({ code: 'formatRefused' });
    expect(getOperations()).toEqual(['registerFile', 'startUpload']);
  });

  test.each([
    ['refuseUpload', 'finalizeUpload', 'formatRefused', false],
    ['interruptUpload', 'finalizeUpload', 'network', true],
    ['dropRequest', 'startUpload', 'network', false],
  ] as const)('classifies %s on %s', async (fault, operation, code, isOutcomeUnknown) => {
    const { client, services, fakeProvider } = await createSignedInAccount();
    const upload = await registerTextFile(client, services.fileSystem, 'notes.md');
    fakeProvider.queueFault({ fault, operations: [operation] });
    await expect(client.uploadFile(upload)).rejects.toMatchObject({ code, isOutcomeUnknown });
  });

  test.each(['http401', 'http403', 'signInRedirect'] as const)(
    'recovers from %s and fills the registered source',
    async fault => {
      const { client, services, fakeProvider, notebook } = await createSignedInAccount();
      const upload = await registerTextFile(client, services.fileSystem, 'notes.md');
      fakeProvider.queueFault({ fault, operations: ['finalizeUpload'] });
      await client.uploadFile(upload);
      expect(notebook.sources).toMatchObject([{ id: upload.sourceId, text: FILE_TEXT }]);
    },
  );
});

describe('failures', () => {
  test.each<[FaultName, code: string, isOutcomeUnknown: boolean, isSettled: boolean]>([
    ['unreachable', 'network', false, true],
    ['dropRequest', 'network', true, false],
    ['dropResponseAfterCommit', 'network', true, false],
    ['http429', 'rateLimited', false, true],
    ['status8', 'rateLimited', false, true],
    ['http500', 'serverError', true, true],
    ['status13', 'serverError', true, true],
    ['status14', 'serverError', true, true],
    ['status3', 'rejected', true, true],
    ['status9', 'rejected', true, true],
    ['status5', 'notebookNotFound', false, true],
    ['status7', 'permissionDenied', false, true],
    ['regionBlock', 'regionBlocked', false, true],
    ['protocolChange', 'protocolChanged', true, true],
    ['unexpectedShape', 'protocolChanged', true, true],
  ])('an add that meets %s fails once, as %s', async (fault, code, isOutcomeUnknown, isSettled) => {
    const { client, account, fakeProvider, getOperations } = await createSignedInAccount();
    fakeProvider.queueFault(fault);
    await expect(client.addText(NOTEBOOK_ID, 'Title', 'Text')).rejects.toMatchObject({
      code,
      isOutcomeUnknown,
      isSettled,
    });
    expect(getOperations()).toEqual(['addText']);
    expect(account.store.getState().status).toBe('signedIn');
  });

  test.each<[FaultName, code: string]>([
    ['dropRequest', 'network'],
    ['http500', 'serverError'],
    ['status3', 'protocolChanged'],
    ['status5', 'protocolChanged'],
    ['unexpectedShape', 'protocolChanged'],
  ])('a list that meets %s fails as %s, with a known outcome', async (fault, code) => {
    const { client, fakeProvider } = await createSignedInAccount();
    fakeProvider.queueFault({ fault, operations: ['listNotebooks'] });
    await expect(client.listNotebooks()).rejects.toMatchObject({
      code,
      isOutcomeUnknown: false,
      isSettled: true,
    });
  });

  test('an add without a response times out after 120 s', async () => {
    const { client, services, fakeProvider } = await createSignedInAccount();
    fakeProvider.queueFault('hang');
    const onError = jest.fn();
    client.addText(NOTEBOOK_ID, 'Title', 'Text').catch(onError);
    await services.clock.advanceTime(119_999);
    expect(onError).not.toHaveBeenCalled();
    await services.clock.advanceTime(1);
    expect(onError.mock.calls).toMatchObject([[{ code: 'network', isSettled: false }]]);
  });

  test('an add that is cancelled in flight can still commit', async () => {
    const { client, fakeProvider } = await createSignedInAccount();
    fakeProvider.queueFault('hang');
    const controller = new AbortController();
    const result = client.addText(NOTEBOOK_ID, 'Title', 'Text', { signal: controller.signal });
    await flushPromises();
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled', isSettled: false });
  });

  test('an add that was already cancelled is not sent', async () => {
    const { client, getOperations } = await createSignedInAccount();
    await expect(
      client.addText(NOTEBOOK_ID, 'Title', 'Text', { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ code: 'cancelled', isOutcomeUnknown: false });
    expect(getOperations()).toEqual([]);
  });
});
