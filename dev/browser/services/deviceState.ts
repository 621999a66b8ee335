import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackgroundProgress, CompletionNotification } from '../../../src/platform/background';
import type { FakeBillingService } from '../../FakeBillingService';

const DEVICE_STATE_KEY = 'device';

export type StoreOutcome = Parameters<FakeBillingService['setOutcome']>[0];

/** The conditions of the simulated phone, which the dev panel and tests set. */
export interface DeviceConditions {
  isOnline: boolean;
  isWifi: boolean;
  isForeground: boolean;
  isDiskFull: boolean;
  notificationPermission: 'undetermined' | 'granted' | 'denied';
  storeOutcome: StoreOutcome;
  clockOffsetMs: number;
}

/** What the app asked the system to do. */
export interface DeviceActivity {
  shownNotifications: CompletionNotification[];
  backgroundProgress: BackgroundProgress | null;
  openedUrls: string[];
  ratingPromptCount: number;
}

export type DeviceState = DeviceConditions & DeviceActivity;
export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_STATE: DeviceState = {
  isOnline: true,
  isWifi: true,
  isForeground: true,
  isDiskFull: false,
  notificationPermission: 'undetermined',
  storeOutcome: 'success',
  clockOffsetMs: 0,
  shownNotifications: [],
  backgroundProgress: null,
  openedUrls: [],
  ratingPromptCount: 0,
};

/** The state survives a reload, except for what a launch of the app resets. */
export function createDeviceStore(): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    ...INITIAL_STATE,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
    isForeground: true,
    backgroundProgress: null,
  }));
  store.subscribe(state => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
  return store;
}
