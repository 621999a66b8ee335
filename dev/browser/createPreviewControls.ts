import type { BillingPeriod } from '../../src/platform/billingService';
import { writePendingShare, type ShareContent } from '../../test/fakes/writePendingShare';
import type { BrowserDevice } from './services/createBrowserDevice';

export async function postProviderCommand(command: string, body: unknown = {}): Promise<void> {
  await fetch(`/dev/provider/${command}`, { method: 'POST', body: JSON.stringify(body) });
}

/** The actions of the dev panel. End-to-end tests call them through `window.sheafPreview`. */
export function createPreviewControls(device: BrowserDevice) {
  const { services, deviceStore, transport, notificationTaps } = device;

  /** After this the app must be reloaded, since it still holds its data in memory. */
  async function removeAppData(): Promise<void> {
    await services.billingService.simulateReinstall();
    deviceStore.setState({ notificationPermission: 'undetermined' });
    await services.fileSystem.removeAllFiles();
    await services.keyValueStore.removeMany(await services.keyValueStore.getAllKeys());
  }

  return {
    services,
    deviceStore,
    removeAppData,

    async removeAllData(): Promise<void> {
      await postProviderCommand('reset');
      await removeAppData();
      localStorage.clear();
    },

    /** Changes the plan at the store, as a user does outside the app, and returns to the app. */
    async setPlan(period: BillingPeriod | null, expiresAt?: number): Promise<void> {
      await services.billingService.setPlan(period, expiresAt);
      deviceStore.setState({ isForeground: false });
      deviceStore.setState({ isForeground: true });
    },

    /** Moves the provider's clock and the phone's. Requests in flight end first. */
    async advanceTime(durationMs: number): Promise<void> {
      await postProviderCommand('advance-time', { durationMs });
      await transport.waitUntilIdle();
      services.clock.advanceTime(durationMs);
      deviceStore.setState({ clockOffsetMs: services.clock.offsetMs });
    },

    shareContent: (content: ShareContent) => writePendingShare(services, content),
    openDeepLink: (url: string) => services.deepLinks.emitEvent(url),
    tapNotification: (url: string) => notificationTaps.emitEvent(url),
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    sheafPreview: PreviewControls;
  }
}
