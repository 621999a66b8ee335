import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccount, type Account } from '../account/createAccount';
import { createBilling, type Billing } from '../billing/createBilling';
import { createI18n } from '../i18n/createI18n';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { Services } from '../platform/services';
import { createSettings, type Settings } from '../settings/createSettings';
import { resolveLanguageTag } from '../settings/resolveLanguageTag';
import { migrateStorage, StorageVersionError } from '../storage/migrations';
import { createStorage, type Storage } from '../storage/recordStore';
import { createWorkspace, type Workspace } from './createWorkspace';
import { reportQueueActivity } from './reportQueueActivity';

export interface RuntimeState {
  status: 'loading' | 'ready' | 'readFailure' | 'newerFormat';
  /** The last account's workspace, also after sign-out. `null` before the first sign-in. */
  workspace: Workspace | null;
}

/** The app without its UI. An entry point creates one, outside React. */
export interface Runtime {
  store: StoreApi<RuntimeState>;
  services: Services;
  storage: Storage;
  account: Account;
  billing: Billing;
  settings: Settings;
  i18n: I18n;
  /** Loads whatever has not loaded yet, and resolves when `status` shows the result. */
  load(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore<RuntimeState>(() => ({ status: 'loading', workspace: null }));
  const storage = createStorage(services.keyValueStore, services.clock);
  const { records } = storage;
  const account = createAccount({ services, records });
  const billing = createBilling({ services, records });
  const settings = createSettings(records);
  const i18n = createI18n(getLanguageTag());
  const runSerially = createSerialExecutor();
  let isDeviceDataLoaded = false;
  let stopWorkspace: (() => void) | undefined;

  function getLanguageTag(): string {
    const preferredTags = services.deviceInfo.getPreferredLanguageTags();
    return resolveLanguageTag(settings.store.getState().language, preferredTags);
  }

  function updateLanguage(): void {
    const languageTag = getLanguageTag();
    if (languageTag !== i18n.language) {
      void i18n.changeLanguage(languageTag);
    }
  }

  async function loadDeviceData(): Promise<void> {
    await migrateStorage(services.keyValueStore);
    await settings.load();
    await account.load();
    await billing.load();
    isDeviceDataLoaded = true;
  }

  async function loadWorkspace(accountEmailHash: string): Promise<void> {
    const workspace = createWorkspace({
      accountEmailHash,
      services,
      records,
      account,
      billing,
      settings,
    });
    await workspace.load();
    const stopReporting = reportQueueActivity({ services, queue: workspace.queue, settings, i18n });
    stopWorkspace = () => {
      stopReporting();
      workspace.stop();
    };
    workspace.start();
    store.setState({ workspace });
  }

  function load(): Promise<void> {
    return runSerially(async () => {
      try {
        if (!isDeviceDataLoaded) {
          await loadDeviceData();
        }
        const { accountEmailHash } = account.store.getState();
        if (accountEmailHash !== null && store.getState().workspace === null) {
          await loadWorkspace(accountEmailHash);
        }
        store.setState({ status: 'ready' });
      } catch (error) {
        const status = error instanceof StorageVersionError ? 'newerFormat' : 'readFailure';
        store.setState({ status });
      }
    });
  }

  account.store.subscribe((state, previousState) => {
    if (isDeviceDataLoaded && state.accountEmailHash !== previousState.accountEmailHash) {
      // At once, so that the new account never sees a frame of the previous one's data.
      stopWorkspace?.();
      store.setState({ status: 'loading', workspace: null });
      void load();
    }
  });
  settings.store.subscribe(updateLanguage);
  // Android changes the system language without restarting the process.
  services.appLifecycle.subscribe(updateLanguage);
  void load();

  return { store, services, storage, account, billing, settings, i18n, load };
}
