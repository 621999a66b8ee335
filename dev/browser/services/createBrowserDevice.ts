import { version as appVersion } from '../../../package.json';
import type { Services } from '../../../src/platform/services';
import { FakeHttpClient } from '../../../test/fakeProvider/FakeHttpClient';
import { FakeWebCookieStore } from '../../../test/fakeProvider/FakeWebCookieStore';
import {
  FakeAppLifecycle,
  FakeDeepLinks,
  FakeNetworkMonitor,
  FakePendingShares,
} from '../../../test/fakes/fakeDeviceServices';
import { AdjustableClock } from '../../AdjustableClock';
import { FakeBillingService } from '../../FakeBillingService';
import { DEMO_SUPPORT_CHAT_URL } from '../../supportChatPage';
import { createBrowserDocuments } from './browserDocuments';
import { BrowserFileSystem } from './BrowserFileSystem';
import {
  APP_KEY_PREFIX,
  browserSecureStore,
  createBrowserKeyValueStore,
  STORE_KEY_PREFIX,
} from './browserStorage';
import { createSystemServices } from './createSystemServices';
import { createDeviceStore, type DeviceState } from './deviceState';
import { ProxyTransport } from './ProxyTransport';

const TOTAL_MEMORY_BYTES = 6_000_000_000;
const UPLOAD_DURATION_MS = 1_000;

/** Returns the preview's services, and the handles that the dev panel and tests control. */
export async function createBrowserDevice() {
  const deviceStore = createDeviceStore();
  const clock = new AdjustableClock(deviceStore.getState().clockOffsetMs);
  const fileSystem = await BrowserFileSystem.loadFiles();
  const networkMonitor = new FakeNetworkMonitor();
  const transport = new ProxyTransport();
  // A tap on a notification delivers a deep link.
  const notificationTaps = new FakeDeepLinks();

  const services = {
    ...createSystemServices(deviceStore, notificationTaps.subscribe),
    appLifecycle: new FakeAppLifecycle(),
    billingService: new FakeBillingService({
      clock,
      keyValueStore: createBrowserKeyValueStore(STORE_KEY_PREFIX),
    }),
    buildConfig: { supportChatUrl: DEMO_SUPPORT_CHAT_URL, termsUrl: 'https://example.com/terms' },
    // A browser rejects the read when the user denies access.
    clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
    clock,
    createId: () => crypto.randomUUID(),
    deepLinks: new FakeDeepLinks(),
    deviceInfo: {
      appVersion,
      totalMemoryBytes: TOTAL_MEMORY_BYTES,
      getPreferredLanguageTags: () => [...navigator.languages],
    },
    documents: createBrowserDocuments(fileSystem),
    fileSystem,
    httpClient: new FakeHttpClient(transport.sendRequest, { clock, fileSystem, networkMonitor }),
    keyValueStore: createBrowserKeyValueStore(APP_KEY_PREFIX),
    networkMonitor,
    pendingShares: new FakePendingShares(),
    secureStore: browserSecureStore,
    webCookieStore: new FakeWebCookieStore(),
  } satisfies Services;
  services.httpClient.uploadDurationMs = UPLOAD_DURATION_MS;

  function applyConditions(state: DeviceState): void {
    const isOnline = state.isOnline && navigator.onLine;
    const status = networkMonitor.getStatus();
    if (status.isOnline !== isOnline || status.isWifi !== state.isWifi) {
      networkMonitor.setStatus({ isOnline, isWifi: state.isWifi });
    }
    if (services.appLifecycle.isForeground() !== state.isForeground) {
      services.appLifecycle.setForeground(state.isForeground);
    }
    fileSystem.isDiskFull = state.isDiskFull;
    services.billingService.setOutcome(state.storeOutcome);
    const connectionType = state.isWifi ? 'wifi' : 'cellular';
    document.documentElement.dataset.network = isOnline ? connectionType : 'offline';
  }

  applyConditions(deviceStore.getState());
  deviceStore.subscribe(applyConditions);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => applyConditions(deviceStore.getState()));
  }
  document.addEventListener('visibilitychange', () =>
    deviceStore.setState({ isForeground: !document.hidden }),
  );

  return { services, deviceStore, transport, notificationTaps };
}

export type BrowserDevice = Awaited<ReturnType<typeof createBrowserDevice>>;
