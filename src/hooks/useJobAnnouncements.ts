import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useWorkspace } from '../context/RuntimeContext';

/** Makes the screen reader speak each job's result, on any screen. */
export function useJobAnnouncements(): void {
  const { queue } = useWorkspace();
  const { t } = useTranslation();
  useEffect(
    () =>
      queue.subscribeToFinishedJobs(({ state, title }) => {
        const key = state === 'done' ? 'background.jobDone' : 'background.jobFailed';
        AccessibilityInfo.announceForAccessibility(t(key, { title }));
      }),
    [queue, t],
  );
}
