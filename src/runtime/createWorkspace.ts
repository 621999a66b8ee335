import type { Account } from '../account/createAccount';
import type { ProviderClient } from '../api/providerTypes';
import type { Billing } from '../billing/createBilling';
import { createDrafts } from '../imports/drafts/createDrafts';
import type { Drafts } from '../imports/drafts/draftsTypes';
import { createImportQueue } from '../imports/queue/createImportQueue';
import type { ImportQueue } from '../imports/queue/importQueue';
import { createLibrary, type Library } from '../library/createLibrary';
import type { Services } from '../platform/services';
import type { Settings } from '../settings/createSettings';
import { createAccountStorage } from '../storage/accountStorage';
import type { RecordStore } from '../storage/recordStore';

/** Everything that belongs to one account. */
export interface Workspace {
  accountEmailHash: string;
  provider: ProviderClient;
  library: Library;
  queue: ImportQueue;
  drafts: Drafts;
  /** Reads the stored data, without a network request. Rejects if storage cannot be read. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
}

interface WorkspaceOptions {
  accountEmailHash: string;
  services: Services;
  records: RecordStore;
  account: Account;
  billing: Billing;
  settings: Settings;
}

export function createWorkspace(options: WorkspaceOptions): Workspace {
  const { accountEmailHash, services, records, account, billing, settings } = options;
  const provider = account.getProviderClient(accountEmailHash);
  const sharedOptions = {
    services,
    storage: createAccountStorage(records, accountEmailHash),
    accountStore: account.store,
    getPlanLimits: billing.getPlanLimits,
  };
  const library = createLibrary({ ...sharedOptions, provider });
  const queue = createImportQueue({
    ...sharedOptions,
    provider,
    getSettings: settings.store.getState,
    getKnownSourceUrls: library.getSourceUrls,
    onNotebookRead: library.applyRemoteNotebook,
    onSourceAdded: library.countAddedSource,
  });
  const drafts = createDrafts({ ...sharedOptions, queue, library });
  let unsubscribeFromSettings: (() => void) | undefined;

  return {
    accountEmailHash,
    provider,
    library,
    queue,
    drafts,

    async load() {
      await library.load();
      await queue.load();
      await drafts.load();
      // A file that cannot be removed is tried again at the next launch.
      await Promise.all([queue.removeOrphanFiles(), drafts.removeOrphanFiles()]).catch(
        () => undefined,
      );
    },

    start() {
      unsubscribeFromSettings = settings.store.subscribe(queue.refreshConditions);
      library.start();
      queue.start();
      drafts.startShareIntake();
    },

    stop() {
      unsubscribeFromSettings?.();
      drafts.stop();
      queue.stop();
      library.stop();
    },
  };
}
