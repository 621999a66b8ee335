import type { AccountStore } from '../../account/createAccount';
import type { ProviderClient, RemoteNotebook, RemoteSource } from '../../api/providerTypes';
import type { PlanLimits } from '../../billing/planLimits';
import type { Services } from '../../platform/services';
import type { ChunkLimits } from '../../settings/chunkLimits';
import type { AccountStorage } from '../../storage/accountStorage';

export interface QueueOptions {
  services: Pick<
    Services,
    | 'appLifecycle'
    | 'clock'
    | 'createId'
    | 'deviceInfo'
    | 'fileSystem'
    | 'httpClient'
    | 'networkMonitor'
  >;
  storage: AccountStorage;
  provider: ProviderClient;
  accountStore: AccountStore;
  getPlanLimits(): PlanLimits;
  getSettings(): { chunkLimits: ChunkLimits; holdsLargeFilesForWifi: boolean };
  /** The links that the notebook is known to contain, for the duplicate lookup. */
  getKnownSourceUrls(notebookId: string): readonly string[];
  onNotebookRead(notebook: RemoteNotebook): void;
  onSourceAdded(notebookId: string, source: RemoteSource): void;
  /** The default is 4. */
  maxConcurrentAdds?: number;
}
