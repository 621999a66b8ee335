import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/overlay/Toast';
import { useServices } from '../context/RuntimeContext';

/** Returns a function that opens a URL outside the app, and shows a toast if no app can. */
export function useOpenUrl(): (url: string) => void {
  const { externalApps } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    url => {
      externalApps.openUrl(url).catch(() => showToast({ message: t('app.linkFailed') }));
    },
    [externalApps, showToast, t],
  );
}
