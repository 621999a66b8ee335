import type {
  BackgroundProgress,
  BackgroundWork,
  CompletionNotification,
  Notifications,
} from '../../src/platform/background';
import type { DeepLinks } from '../../src/platform/deepLinks';
import type {
  AppLifecycle,
  Clipboard,
  ExternalApps,
  HapticEffect,
  Haptics,
  NetworkMonitor,
  NetworkStatus,
  SecureStore,
  StoreReview,
} from '../../src/platform/deviceServices';
import type { Documents } from '../../src/platform/documents';
import type { PendingShares } from '../../src/platform/pendingShares';
import type { FakeFileSystem } from './FakeFileSystem';

class FakeEventSource<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emitEvent(value: Value) {
    [...this.listeners].forEach(listener => listener(value));
  }
}

export class FakeNetworkMonitor extends FakeEventSource implements NetworkMonitor {
  private status: NetworkStatus = { isOnline: true, isWifi: true };

  getStatus = () => this.status;

  setStatus(change: Partial<NetworkStatus>) {
    this.status = { ...this.status, ...change };
    this.emitEvent();
  }
}

export class FakeAppLifecycle extends FakeEventSource implements AppLifecycle {
  private isActive = true;

  isForeground = () => this.isActive;

  setForeground(isForeground: boolean) {
    this.isActive = isForeground;
    this.emitEvent();
  }
}

export class FakeDeepLinks extends FakeEventSource<string> implements DeepLinks {
  initialUrl: string | null = null;

  async getInitialUrl() {
    return this.initialUrl;
  }
}

export class FakePendingShares extends FakeEventSource implements PendingShares {
  /** `writePendingShare` writes directly to the pending-share directory. */
  async collectShares() {}
}

export class FakeSecureStore implements SecureStore {
  secret: string | null = null;

  async readSecret() {
    return this.secret;
  }

  async writeSecret(secret: string) {
    this.secret = secret;
  }

  async clearSecret() {
    this.secret = null;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async readText() {
    return this.text;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect) {
    this.playedEffects.push(effect);
  }
}

export class FakeExternalApps implements ExternalApps {
  readonly openedUrls: string[] = [];

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSystemSettings() {}
}

export class FakeStoreReview implements StoreReview {
  requestCount = 0;

  requestReview() {
    this.requestCount += 1;
  }
}

export class FakeBackgroundWork implements BackgroundWork {
  /** `null` while no work is running. */
  progress: BackgroundProgress | null = null;

  showProgress(progress: BackgroundProgress) {
    this.progress = progress;
  }

  endWork() {
    this.progress = null;
  }
}

export class FakeNotifications extends FakeEventSource<string> implements Notifications {
  readonly shownNotifications: CompletionNotification[] = [];
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';

  subscribeToTaps = this.subscribe;

  async hasPermission() {
    return this.permission === 'granted';
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async showNotification(notification: CompletionNotification) {
    this.shownNotifications.push(notification);
  }
}

export interface FakeDocument {
  name: string;
  mimeType: string | null;
  bytes: Uint8Array;
}

export class FakeDocuments implements Documents {
  /** What the user picks next. */
  nextSelection: FakeDocument[] = [];
  readonly sharedFiles: FakeDocument[] = [];
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  async pickFiles() {
    return this.nextSelection.splice(0).map(({ name, mimeType, bytes }) => ({
      name,
      mimeType,
      sizeBytes: bytes.length,
      copyTo: (destinationPath: string) => this.fileSystem.storeFile(destinationPath, bytes),
    }));
  }

  async shareFile(path: string, mimeType: string) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    this.sharedFiles.push({ name, mimeType, bytes: this.fileSystem.getBytes(path) });
    return true;
  }
}
