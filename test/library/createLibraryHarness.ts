import { createStore } from 'zustand/vanilla';
import type { RemoteCollection, RemoteNotebook } from '../../src/api/providerTypes';
import { PLAN_LIMITS, type Tier } from '../../src/billing/planLimits';
import { createLibrary } from '../../src/library/createLibrary';
import { createAccountStorage } from '../../src/storage/accountStorage';
import { createStorage } from '../../src/storage/recordStore';
import { FakeClock } from '../fakes/FakeClock';
import { FakeAppLifecycle, FakeDocuments, FakeNetworkMonitor } from '../fakes/fakeDeviceServices';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { buildRemoteNotebook } from './buildLayout';

/** Answers without the wire protocol, and can hold a list's response. */
class FakeNotebookProvider {
  notebooks: RemoteNotebook[] = [];
  collections: RemoteCollection[] = [];
  listCallCount = 0;
  shouldFail = false;
  private responseGate: Promise<void> = Promise.resolve();

  /** Lists that are requested from now on respond when the returned function is called. */
  holdResponses() {
    let releaseResponses = () => {};
    this.responseGate = new Promise(resolve => (releaseResponses = resolve));
    return releaseResponses;
  }

  async listNotebooks() {
    const { notebooks } = this;
    this.listCallCount += 1;
    await this.responseGate;
    if (this.shouldFail) {
      throw new Error('listNotebooks failed because shouldFail is true');
    }
    return notebooks;
  }

  async createNotebook(title: string) {
    const notebook = buildRemoteNotebook(title);
    this.notebooks = [notebook, ...this.notebooks];
    return notebook;
  }

  async getLimits() {
    return { maxNotebookCount: 100, maxSourcesPerNotebook: 50 };
  }

  async listCollections() {
    return this.collections;
  }
}

/** One device and account. Each `openLibrary` call is a launch of the app. */
export function createLibraryHarness(notebookIds: string[] = []) {
  const fileSystem = new FakeFileSystem();
  let idCount = 0;
  const services = {
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    createId: () => `folder-${++idCount}`,
    documents: new FakeDocuments(fileSystem),
    fileSystem,
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(),
  };
  const provider = new FakeNotebookProvider();
  provider.notebooks = notebookIds.map(id => buildRemoteNotebook(id));
  const accountStore = createStore(() => ({ status: 'signedIn' }));
  const plan = { tier: 'pro' as Tier };

  function createUnloadedLibrary() {
    const { records } = createStorage(services.keyValueStore, services.clock);
    return createLibrary({
      services,
      storage: createAccountStorage(records, 'account'),
      provider,
      accountStore,
      getPlanLimits: () => PLAN_LIMITS[plan.tier],
    });
  }

  async function openLibrary() {
    const library = createUnloadedLibrary();
    await library.load();
    return library;
  }

  return { services, provider, accountStore, plan, createUnloadedLibrary, openLibrary };
}

/** Returns a harness with a library that has refreshed once. */
export async function openRefreshedLibrary(notebookIds: string[] = []) {
  const harness = createLibraryHarness(notebookIds);
  const library = await harness.openLibrary();
  await library.refresh();
  await library.save();
  const addFolder = (name: string, parentId: string | null = null) =>
    library.createFolder({ name, tint: 'gray' }, parentId);
  return { ...harness, library, addFolder, getState: library.store.getState };
}
