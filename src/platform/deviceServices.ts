export type Unsubscribe = () => void;

/** One secret in the hardware-backed keychain. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

/** The cookie store of the embedded web view. */
export interface WebCookieStore {
  /** Returns the cookies that the web view would send to `url`, including HttpOnly ones. */
  getCookies(url: string): Promise<Array<{ name: string; value: string }>>;
  clearCookies(): Promise<void>;
}

export interface NetworkStatus {
  isOnline: boolean;
  /** Wi-Fi or Ethernet. */
  isWifi: boolean;
}

export interface NetworkMonitor {
  getStatus(): NetworkStatus;
  subscribe(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
}

export type HapticEffect = 'impactLight' | 'impactMedium' | 'selection' | 'notificationSuccess';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** Opens things outside the app. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface StoreReview {
  requestReview(): void;
}

export interface DeviceInfo {
  appVersion: string;
  totalMemoryBytes: number;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguageTags(): string[];
}
