import type { Services } from '../../../src/platform/services';
import type { DeviceStore } from './deviceState';

type SystemServices = Pick<
  Services,
  'backgroundWork' | 'externalApps' | 'haptics' | 'notifications' | 'storeReview'
>;

/** Returns services without an effect. `deviceStore` records the calls that the dev panel shows. */
export function createSystemServices(
  { getState, setState }: DeviceStore,
  subscribeToTaps: Services['notifications']['subscribeToTaps'],
): SystemServices {
  const hasPermission = async (): Promise<boolean> =>
    getState().notificationPermission === 'granted';
  return {
    backgroundWork: {
      showProgress: backgroundProgress => setState({ backgroundProgress }),
      endWork: () => setState({ backgroundProgress: null }),
    },
    externalApps: {
      openUrl: async url => setState({ openedUrls: [...getState().openedUrls, url] }),
      openSystemSettings: async () => undefined,
    },
    haptics: { playEffect: () => undefined },
    notifications: {
      hasPermission,
      subscribeToTaps,
      requestPermission() {
        if (getState().notificationPermission === 'undetermined') {
          setState({ notificationPermission: 'granted' });
        }
        return hasPermission();
      },
      showNotification: async notification =>
        setState({ shownNotifications: [...getState().shownNotifications, notification] }),
    },
    storeReview: {
      requestReview: () => setState({ ratingPromptCount: getState().ratingPromptCount + 1 }),
    },
  };
}
