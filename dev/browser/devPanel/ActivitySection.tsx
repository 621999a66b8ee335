import { useStore } from 'zustand';
import type { PreviewControls } from '../createPreviewControls';
import { Section } from './panelControls';

const SHOWN_NOTIFICATION_COUNT = 3;

export function ActivitySection({ controls }: { controls: PreviewControls }) {
  const state = useStore(controls.deviceStore);
  const progress = state.backgroundProgress;
  const values = {
    'Rating prompts': state.ratingPromptCount,
    'Last link opened': state.openedUrls.at(-1) ?? 'none',
    'Background work': progress ? `${progress.title} (${progress.percent}%)` : 'none',
    Notifications: state.shownNotifications.length,
  };
  return (
    <Section title="Asked of the system">
      {Object.entries(values).map(([label, value]) => (
        <div key={label} className="row">
          {label}
          <span title={String(value)}>{value}</span>
        </div>
      ))}
      {state.shownNotifications.slice(-SHOWN_NOTIFICATION_COUNT).map((notification, index) => (
        <button
          key={index}
          type="button"
          className="notification"
          onClick={() => controls.tapNotification(notification.url)}
        >
          <strong>{notification.title}</strong> {notification.body}
        </button>
      ))}
    </Section>
  );
}
