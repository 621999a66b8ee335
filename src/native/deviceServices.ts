import CookieManager from '@preeternal/react-native-cookie-manager';
import SystemClipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking } from 'react-native';
import { getTotalMemorySync, getVersion } from 'react-native-device-info';
import { trigger as triggerHapticEffect } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { requestReview } from 'react-native-store-review';
import type { DeepLinks } from '../platform/deepLinks';
import type {
  AppLifecycle,
  Clipboard,
  DeviceInfo,
  ExternalApps,
  Haptics,
  StoreReview,
  WebCookieStore,
} from '../platform/deviceServices';
import { parseCookieHeader } from './cookieHeader';

export const appLifecycle: AppLifecycle = {
  // iOS is `inactive` but still on screen under a system dialog.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  readText: () => SystemClipboard.getString(),
};

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const externalApps: ExternalApps = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

export const haptics: Haptics = {
  playEffect: effect => triggerHapticEffect(effect),
};

export const storeReview: StoreReview = { requestReview };

export const webCookieStore: WebCookieStore = {
  async getCookies(url) {
    // On iOS, `getAsArray` also returns expired cookies and those of other paths and parent hosts.
    const header = await CookieManager.getCookieHeader(url, { iosCookieStore: 'webKit' });
    return parseCookieHeader(header);
  },
  async clearCookies() {
    await CookieManager.clearAllStores();
  },
};

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    totalMemoryBytes: getTotalMemorySync(),
    getPreferredLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
