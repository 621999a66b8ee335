import type { Services } from '../../../src/platform/services';
import type { DeviceStore } from './deviceState';

type SystemServices = Pick<
  Services,
  'backgroundWork' | 'externalApps' | 'haptics' | 'notifications' | 'storeReview'
>;

/** Returns the services that only record their calls in `deviceStore`. No link is opened. */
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
      openSystemSettings: async () =>
        setState({ systemSettingsOpenCount: getState().systemSettingsOpenCount + 1 }),
    },
    haptics: {
      playEffect: effect => setState({ playedHaptics: [...getState().playedHaptics, effect] }),
    },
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
