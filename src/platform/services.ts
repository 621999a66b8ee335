import type { BackgroundWork, Notifications } from './background';
import type { BillingService } from './billingService';
import type { Clock } from './clock';
import type { DeepLinks } from './deepLinks';
import type {
  AppLifecycle,
  Clipboard,
  DeviceInfo,
  ExternalApps,
  Haptics,
  NetworkMonitor,
  SecureStore,
  StoreReview,
  WebCookieStore,
} from './deviceServices';
import type { Documents } from './documents';
import type { FileSystem } from './fileSystem';
import type { HttpClient } from './httpClient';
import type { KeyValueStore } from './keyValueStore';
import type { PendingShares } from './pendingShares';

export interface BuildConfig {
  supportChatUrl: string | null;
  termsUrl: string | null;
}

/** Everything that an entry point passes in. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundWork: BackgroundWork;
  /** `null` in a build without a store. */
  billingService: BillingService | null;
  buildConfig: BuildConfig;
  clipboard: Clipboard;
  clock: Clock;
  createId: () => string;
  deepLinks: DeepLinks;
  deviceInfo: DeviceInfo;
  documents: Documents;
  externalApps: ExternalApps;
  fileSystem: FileSystem;
  haptics: Haptics;
  httpClient: HttpClient;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  pendingShares: PendingShares;
  secureStore: SecureStore;
  storeReview: StoreReview;
  webCookieStore: WebCookieStore;
}
