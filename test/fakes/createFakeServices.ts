import { DEMO_ACCOUNTS } from '../../dev/demoAccounts/demoAccounts';
import { FakeBillingService } from '../../dev/FakeBillingService';
import type { Services } from '../../src/platform/services';
import type { AccountSeed } from '../fakeProvider/accountData';
import { createFakeHttpClient } from '../fakeProvider/FakeHttpClient';
import type { FakePages } from '../fakeProvider/fakeNetwork';
import { FakeProvider } from '../fakeProvider/FakeProvider';
import { FakeWebCookieStore } from '../fakeProvider/FakeWebCookieStore';
import { FakeClock } from './FakeClock';
import {
  FakeAppLifecycle,
  FakeBackgroundWork,
  FakeClipboard,
  FakeDeepLinks,
  FakeDocuments,
  FakeExternalApps,
  FakeHaptics,
  FakeNetworkMonitor,
  FakeNotifications,
  FakePendingShares,
  FakeSecureStore,
  FakeStoreReview,
} from './fakeDeviceServices';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStore } from './FakeKeyValueStore';

export interface FakeServicesOptions {
  /** Default: the demo accounts `student`, `large` and `empty`. */
  accounts?: AccountSeed[];
  pages?: FakePages;
  clock?: FakeClock;
  fileSystem?: FakeFileSystem;
  keyValueStore?: FakeKeyValueStore;
  buildConfig?: Services['buildConfig'];
  deviceInfo?: Services['deviceInfo'];
}

/**
 * Returns one device: every service as an in-memory fake, and the provider that it reaches.
 * A second runtime over the same result is a restart of the app.
 */
export function createFakeServices({
  accounts = DEMO_ACCOUNTS,
  pages,
  clock = new FakeClock(),
  fileSystem = new FakeFileSystem(),
  keyValueStore = new FakeKeyValueStore(),
  buildConfig = { supportChatUrl: null, termsUrl: null },
  deviceInfo = {
    appVersion: '1.0.0',
    totalMemoryBytes: 6_000_000_000,
    getPreferredLanguageTags: () => ['en-US'],
  },
}: FakeServicesOptions = {}) {
  const fakeProvider = new FakeProvider({ clock, accounts });
  const networkMonitor = new FakeNetworkMonitor();
  let idCount = 0;
  const services = {
    appLifecycle: new FakeAppLifecycle(),
    backgroundWork: new FakeBackgroundWork(),
    billingService: new FakeBillingService({ clock, keyValueStore: new FakeKeyValueStore() }),
    buildConfig,
    clipboard: new FakeClipboard(),
    clock,
    createId: () => `id-${++idCount}`,
    deepLinks: new FakeDeepLinks(),
    deviceInfo,
    documents: new FakeDocuments(fileSystem),
    externalApps: new FakeExternalApps(),
    fileSystem,
    haptics: new FakeHaptics(),
    httpClient: createFakeHttpClient({
      provider: fakeProvider,
      pages,
      clock,
      fileSystem,
      networkMonitor,
    }),
    keyValueStore,
    networkMonitor,
    notifications: new FakeNotifications(),
    pendingShares: new FakePendingShares(),
    secureStore: new FakeSecureStore(),
    storeReview: new FakeStoreReview(),
    webCookieStore: new FakeWebCookieStore(),
  } satisfies Services;
  return { ...services, fakeProvider };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Signs a loaded `account` in as the Sign-in screen does, without the web view. */
export async function signIn(
  services: Pick<FakeServices, 'fakeProvider' | 'webCookieStore'>,
  account: { completeSignIn(): Promise<unknown> },
  accountId = 'student',
) {
  services.webCookieStore.storeSession(services.fakeProvider, accountId);
  await account.completeSignIn();
}
