import { utf8fromString } from '@exodus/bytes/utf8.js';
import { createAccount } from '../../src/account/createAccount';
import type { ProviderClient } from '../../src/api/providerTypes';
import { PLAN_LIMITS, type Tier } from '../../src/billing/planLimits';
import { createImportQueue } from '../../src/imports/queue/createImportQueue';
import type { Job, JobContent, JobInput } from '../../src/imports/queue/job';
import { getJobActivity } from '../../src/imports/queue/jobActivity';
import type { QueueOptions } from '../../src/imports/queue/queueOptions';
import type { Services } from '../../src/platform/services';
import { DEFAULT_CHUNK_LIMITS } from '../../src/settings/chunkLimits';
import { createAccountStorage } from '../../src/storage/accountStorage';
import { createStorage } from '../../src/storage/recordStore';
import { flushPromises } from '../fakes/FakeClock';
import { createFakeServices, signIn, type FakeServicesOptions } from '../fakes/createFakeServices';

export const ACCOUNT_ID = 'reader';
export const NOTEBOOK_ID = 'notebook-a';
export const OTHER_NOTEBOOK_ID = 'notebook-b';

export const THREE_PARAGRAPHS = 'First paragraph.\n\nSecond paragraph.\n\nThird paragraph.';
export const ONE_PARAGRAPH_LIMITS = { maxCharacterCount: 20, maxByteCount: 1_000 };

/** Each text is also its job's id. */
export function createTextInputs(texts: string[]): JobInput[] {
  return texts.map(text => ({ id: text, notebookRemoteId: NOTEBOOK_ID, kind: 'text', text }));
}

export interface DeviceOptions extends Pick<FakeServicesOptions, 'clock' | 'pages'> {
  maxSourcesPerNotebook?: number;
}

/** Returns a device whose provider has one account with two empty notebooks. */
export function createQueueDevice({
  clock,
  pages,
  maxSourcesPerNotebook = 50,
}: DeviceOptions = {}) {
  const notebooks = [NOTEBOOK_ID, OTHER_NOTEBOOK_ID].map(id => ({ id, title: id }));
  return createFakeServices({
    accounts: [{ id: ACCOUNT_ID, maxSourcesPerNotebook, notebooks }],
    clock,
    pages,
  });
}

export type LaunchOptions = Pick<QueueOptions, 'getPlanLimits' | 'getSettings'> &
  Partial<QueueOptions> & { wrapProvider?: (provider: ProviderClient) => ProviderClient };

/** Loads the real account and creates its queue, as the app does. The queue is not loaded. */
export async function createApp(
  services: Services,
  { wrapProvider = provider => provider, ...options }: LaunchOptions,
  signInIfNeeded: (account: ReturnType<typeof createAccount>) => Promise<void>,
) {
  const { records } = createStorage(services.keyValueStore, services.clock);
  const account = createAccount({ services, records });
  await account.load();
  if (account.store.getState().isFirstRun) {
    await signInIfNeeded(account);
  }
  const accountEmailHash = account.store.getState().accountEmailHash!;
  const storage = createAccountStorage(records, accountEmailHash);
  const queue = createImportQueue({
    services,
    storage,
    provider: wrapProvider(account.getProviderClient(accountEmailHash)),
    accountStore: account.store,
    getKnownSourceUrls: () => [],
    onNotebookRead() {},
    onSourceAdded() {},
    ...options,
  });
  return { account, storage, queue };
}

interface HarnessOptions extends DeviceOptions, Partial<QueueOptions> {
  tier?: Tier;
}

/** Returns a started queue of a signed-in account, over the real client and the fake provider. */
export async function createQueueHarness(options: HarnessOptions = {}) {
  const services = createQueueDevice(options);
  const { clock, fakeProvider, fileSystem } = services;
  const plan = { tier: options.tier ?? 'pro' };
  const settings = { chunkLimits: DEFAULT_CHUNK_LIMITS, holdsLargeFilesForWifi: false };
  const launchOptions = {
    getPlanLimits: () => PLAN_LIMITS[plan.tier],
    getSettings: () => settings,
    ...options,
  };
  const launchApp = () =>
    createApp(services, launchOptions, account => signIn(services, account, ACCOUNT_ID));

  async function startQueue() {
    await harness.queue.load();
    await harness.queue.removeOrphanFiles();
    harness.queue.start();
    await flushPromises();
  }

  /** Queues one job, runs the queue until it waits for time, and returns the job's id. */
  async function sendContent(content: JobContent, fields: Partial<JobInput> = {}) {
    const input = { id: services.createId(), notebookRemoteId: NOTEBOOK_ID, ...content, ...fields };
    await harness.queue.enqueueJobs([input as JobInput]);
    await flushPromises();
    return input.id;
  }

  /** Queues the texts as one batch. Resolves when all are done, and rejects if one fails. */
  function sendBatch(texts: string[]) {
    return new Promise<void>((resolve, reject) => {
      let doneCount = 0;
      harness.queue.subscribeToFinishedJobs(({ id, errorCode }) => {
        if (errorCode !== null) {
          reject(new Error(`Job "${id}" failed with code ${errorCode}`));
        } else if (++doneCount === texts.length) {
          resolve();
        }
      });
      harness.queue.enqueueJobs(createTextInputs(texts)).catch(reject);
    });
  }

  async function createFileContent(name: string, content: string | Uint8Array) {
    const path = `picked/${services.createId()}`;
    await fileSystem.storeFile(
      path,
      typeof content === 'string' ? utf8fromString(content) : content,
    );
    return { kind: 'file', path, name, mimeType: null } as const;
  }

  const harness = {
    ...(await launchApp()),
    services,
    clock,
    fakeProvider,
    plan,
    settings,
    startQueue,
    sendBatch,
    createFileContent,
    sendText: (text = 'Notes', fields?: Partial<JobInput>) =>
      sendContent({ kind: 'text', text }, fields),
    sendUrl: (url: string, fields?: Partial<JobInput>) => sendContent({ kind: 'url', url }, fields),
    sendFile: async (name: string, content: string | Uint8Array, fields?: Partial<JobInput>) =>
      sendContent(await createFileContent(name, content), fields),
    getJob: (jobId: string) => harness.queue.store.getState().jobs[jobId]!,
    getActivity: (jobId: string) =>
      getJobActivity(harness.getJob(jobId), harness.queue.store.getState().conditions),
    getSources: (notebookId = NOTEBOOK_ID) => fakeProvider.database.getNotebook(notebookId).sources,
    getTexts: (notebookId = NOTEBOOK_ID) => harness.getSources(notebookId).map(({ text }) => text),
    listJobFiles: () => [...fileSystem.files.keys()].filter(path => path.includes('/jobs/')),
    /** Stores `count` copies of a done job. They appear at the next launch. */
    async storeHistory(doneJob: Job, count: number) {
      const jobs = Array.from({ length: count }, (_, index) => ({
        ...doneJob,
        id: `old-${index}`,
        url: `https://history.example/${index}`,
      }));
      await harness.storage.records.writeRecords(
        Object.fromEntries(jobs.map(job => [`jobs/${job.id}`, job])),
      );
    },
    async setOnline(isOnline: boolean) {
      services.networkMonitor.setStatus({ isOnline });
      await flushPromises();
    },
    /** Unix time passes, while monotonic time and timers stop. */
    sleepDevice(durationMs: number) {
      clock.startTime += durationMs;
    },
    async signInAgain() {
      await signIn(services, harness.account, ACCOUNT_ID);
      await flushPromises();
    },
    /** Replaces the app with one that has not loaded. A stopped queue stores nothing more. */
    async relaunchApp() {
      harness.queue.stop();
      await flushPromises();
      Object.assign(harness, await launchApp());
    },
    async restartApp() {
      await harness.relaunchApp();
      await startQueue();
    },
  };
  await startQueue();
  return harness;
}

export type QueueHarness = Awaited<ReturnType<typeof createQueueHarness>>;
