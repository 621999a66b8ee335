import { createStore } from 'zustand/vanilla';
import type { AccountState } from '../../src/account/createAccount';
import type { ProviderClient } from '../../src/api/providerTypes';
import { PLAN_LIMITS, type Tier } from '../../src/billing/planLimits';
import { createDrafts } from '../../src/imports/drafts/createDrafts';
import { listUnsentDrafts } from '../../src/imports/drafts/draft';
import type { DraftEdit } from '../../src/imports/drafts/draftsTypes';
import { createImportQueue } from '../../src/imports/queue/createImportQueue';
import { DEFAULT_CHUNK_LIMITS } from '../../src/settings/chunkLimits';
import { createAccountStorage } from '../../src/storage/accountStorage';
import { createStorage } from '../../src/storage/recordStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import type { FakeDocument } from '../fakes/fakeDeviceServices';
import { writePendingShare, type ShareContent } from '../fakes/writePendingShare';

export const NOTEBOOK_ID = 'notebook-1';

export function createDocument(name: string, mimeType: string | null = null): FakeDocument {
  return { name, mimeType, bytes: new TextEncoder().encode(`Content of ${name}`) };
}

export interface HarnessOptions {
  services?: FakeServices;
  tier?: Tier;
  account?: Partial<AccountState>;
}

/** One process of the app. Its queue stores jobs and is never started. */
export function createDraftsHarness(options: HarnessOptions = {}) {
  const { services = createFakeServices({ accounts: [] }), tier = 'pro' } = options;
  const plan = { tier };
  const usedNotebookIds: string[] = [];
  // After `kill`, storage calls never settle, as in a process that has ended.
  let remainingCallCount = Infinity;

  function bindToProcess<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, name) =>
        (...parameters: unknown[]) =>
          remainingCallCount-- > 0
            ? Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters)
            : new Promise(() => undefined),
    });
  }

  const accountStore = createStore<AccountState>(() => ({
    status: 'signedIn',
    accountEmailHash: 'first',
    signedInAt: 0,
    isFirstRun: false,
    ...options.account,
  }));
  const { records } = createStorage(bindToProcess(services.keyValueStore), services.clock);
  const sharedOptions = {
    services: { ...services, fileSystem: bindToProcess(services.fileSystem) },
    storage: createAccountStorage(records, accountStore.getState().accountEmailHash!),
    accountStore,
    getPlanLimits: () => PLAN_LIMITS[plan.tier],
  };
  const queue = createImportQueue({
    ...sharedOptions,
    provider: {} as ProviderClient,
    getSettings: () => ({ chunkLimits: DEFAULT_CHUNK_LIMITS, holdsLargeFilesForWifi: false }),
    getKnownSourceUrls: () => [],
    onNotebookRead: () => undefined,
    onSourceAdded: () => undefined,
  });
  const library = { recordNotebookUse: (id: string) => usedNotebookIds.push(id) };
  const drafts = createDrafts({ ...sharedOptions, queue, library });

  const harness = {
    services,
    plan,
    accountStore,
    drafts,
    queue,
    usedNotebookIds,

    async launch() {
      await queue.load();
      await drafts.load();
      await queue.removeOrphanFiles();
      await drafts.removeOrphanFiles();
      drafts.startShareIntake();
      await flushPromises();
    },

    /** Ends the process after `callCount` more storage calls. */
    kill(callCount = 0) {
      remainingCallCount = callCount;
    },

    isKilled: () => remainingCallCount < 0,

    async restart(nextOptions: HarnessOptions = {}) {
      await flushPromises();
      harness.kill();
      drafts.stop();
      return launchDrafts({ services, tier: plan.tier, ...nextOptions });
    },

    getOpenDraft() {
      const state = drafts.store.getState();
      return state.drafts[state.openDraftId ?? '']!;
    },

    listDrafts: () => listUnsentDrafts(drafts.store.getState().drafts),

    listJobs: () => Object.values(queue.store.getState().jobs),

    listFiles: (pathPart: string) =>
      [...services.fileSystem.files.keys()].filter(path => path.includes(pathPart)),

    /** Opens a new draft, applies `edit`, attaches `documents` and returns the draft's id. */
    async composeDraft(edit: DraftEdit, documents: FakeDocument[] = []) {
      drafts.openEmptyDraft();
      const { id } = harness.getOpenDraft();
      drafts.editDraft(id, edit);
      services.documents.nextSelection = [...documents];
      await drafts.attachFiles(id, await services.documents.pickFiles());
      return id;
    },

    async shareContent(content: ShareContent) {
      await writePendingShare(services, content);
      await flushPromises();
    },

    sendOpenDraft: () => drafts.sendDraft(harness.getOpenDraft().id, NOTEBOOK_ID),
  };
  return harness;
}

export async function launchDrafts(options: HarnessOptions = {}): Promise<DraftsHarness> {
  const harness = createDraftsHarness(options);
  await harness.launch();
  return harness;
}

export type DraftsHarness = ReturnType<typeof createDraftsHarness>;
