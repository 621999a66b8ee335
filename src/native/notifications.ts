import { Platform } from 'react-native';
import notifyKit, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Notifications } from '../platform/background';
import { createNotificationTaps } from './notificationTaps';

const CHANNEL_ID = 'results';
const SMALL_ICON_RESOURCE = 'ic_sheaf';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android the library parses the title and body as HTML, and they can hold a source's title. */
function formatNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export function createNotifications(): Notifications {
  const taps = createNotificationTaps();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      taps.reportTap(detail.notification);
    }
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifyKit.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifyKit.requestPermission()),
    async showNotification({ channelName, title, body, url }) {
      const text = formatNotificationText(body);
      await notifyKit.createChannel({ id: CHANNEL_ID, name: channelName });
      await notifyKit.displayNotification({
        title: formatNotificationText(title),
        body: text,
        data: { url },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON_RESOURCE,
          style: { type: AndroidStyle.BIGTEXT, text },
        },
      });
    },
    subscribeToTaps(listener) {
      void notifyKit.getInitialNotification().then(tap => taps.reportTap(tap?.notification));
      return taps.subscribe(listener);
    },
  };
}
