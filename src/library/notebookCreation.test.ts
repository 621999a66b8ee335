import type { FaultName } from '../../test/fakeProvider/faults';
import { createSignedInAccount } from '../../test/fakes/createSignedInAccount';
import { PLAN_LIMITS } from '../billing/planLimits';
import { createAccountStorage } from '../storage/accountStorage';
import { createStorage } from '../storage/recordStore';
import { createLibrary, type Library } from './createLibrary';
import { findNotebook } from './layout';
import type { NotebookCreationError } from './notebookCreation';

const LOOKUP_DURATION_MS = 5000;

/** Uses the real provider client against the fake provider. */
async function createHarness() {
  const { services, fakeProvider, account, client } = await createSignedInAccount();

  async function openLibrary() {
    const { records } = createStorage(services.keyValueStore, services.clock);
    const library = createLibrary({
      services,
      storage: createAccountStorage(records, 'first'),
      provider: client,
      accountStore: account.store,
      getPlanLimits: () => PLAN_LIMITS.free,
    });
    await library.load();
    await library.refresh();
    return library;
  }

  /** Resolves to the new notebook's id, or to the error's code. */
  async function attemptCreation(library: Library, title = 'Ideas') {
    const result = library
      .createNotebook(title)
      .catch((error: NotebookCreationError) => error.code);
    await services.clock.advanceTime(LOOKUP_DURATION_MS);
    return result;
  }

  const remoteAccount = fakeProvider.database.getAccount('first');
  return {
    services,
    remoteAccount,
    library: await openLibrary(),
    openLibrary,
    attemptCreation,
    queueFault: (fault: FaultName) =>
      fakeProvider.queueFault({ fault, operations: ['createNotebook'], delayMs: 60_000 }),
    listRemoteIds: (title = 'Ideas') =>
      remoteAccount.notebooks.filter(notebook => notebook.title === title).map(({ id }) => id),
  };
}

test('the new notebook is in the library at once', async () => {
  const { library, attemptCreation } = await createHarness();
  const remoteId = await attemptCreation(library, ' Ideas ');
  expect(findNotebook(library.store.getState(), remoteId)?.title).toBe('Ideas');
});

test.each<FaultName>([
  'dropResponseAfterCommit',
  'http500AfterCommit',
  'status3AfterCommit',
  'truncateResponseAfterCommit',
])('%s resolves to the one notebook that was created', async fault => {
  const { library, attemptCreation, queueFault, listRemoteIds } = await createHarness();
  queueFault(fault);
  const remoteId = await attemptCreation(library);
  expect(listRemoteIds()).toEqual([remoteId]);
});

test('an older notebook with the same title is not adopted', async () => {
  const { library, attemptCreation, queueFault } = await createHarness();
  queueFault('http500');
  expect(await attemptCreation(library, 'Thesis')).toBe('failed');
});

test('a retry sends nothing while the first request can still commit', async () => {
  const { services, library, attemptCreation, queueFault, listRemoteIds } = await createHarness();
  queueFault('commitLate');
  await attemptCreation(library);
  expect(await attemptCreation(library)).toBe('unconfirmed');
  await services.clock.advanceTime(60_000);
  expect(listRemoteIds()).toHaveLength(1);
});

test('a retry after a restart adopts a late commit', async () => {
  const { services, library, openLibrary, attemptCreation, queueFault, listRemoteIds } =
    await createHarness();
  queueFault('commitLate');
  await attemptCreation(library);
  await services.clock.advanceTime(60_000);
  const remoteId = await attemptCreation(await openLibrary());
  expect(listRemoteIds()).toEqual([remoteId]);
});

test('a retry sends again once a lost request can no longer commit', async () => {
  const { services, library, attemptCreation, queueFault, listRemoteIds } = await createHarness();
  queueFault('dropRequest');
  await attemptCreation(library);
  await services.clock.advanceTime(120_000);
  const remoteId = await attemptCreation(library);
  expect(listRemoteIds()).toEqual([remoteId]);
});

test.each<FaultName>(['unreachable', 'http500'])('a retry after %s sends at once', async fault => {
  const { library, attemptCreation, queueFault, listRemoteIds } = await createHarness();
  queueFault(fault);
  await attemptCreation(library);
  const remoteId = await attemptCreation(library);
  expect(listRemoteIds()).toEqual([remoteId]);
});

test('a retry while the first request is in flight creates no second notebook', async () => {
  const { library, attemptCreation, listRemoteIds } = await createHarness();
  const firstResult = library.createNotebook('Ideas');
  const remoteId = await attemptCreation(library, 'Ideas ');
  await firstResult;
  expect(listRemoteIds()).toEqual([remoteId]);
});

test('a deliberate second notebook can have the same title', async () => {
  const { library, attemptCreation, listRemoteIds } = await createHarness();
  await attemptCreation(library);
  await attemptCreation(library);
  expect(listRemoteIds()).toHaveLength(2);
});

test('an account at its notebook limit fails with limitReached', async () => {
  const { remoteAccount, openLibrary, attemptCreation } = await createHarness();
  remoteAccount.maxNotebookCount = 1;
  expect(await attemptCreation(await openLibrary())).toBe('limitReached');
});

test('a device without a connection fails with offline', async () => {
  const { services, library, attemptCreation } = await createHarness();
  services.networkMonitor.setStatus({ isOnline: false });
  expect(await attemptCreation(library)).toBe('offline');
});
