import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/SettingsCard';
import { useRuntime } from '../../context/RuntimeContext';

const PermissionBanner = styled(Banner)`
  margin: 0px 8px 8px;
`;

export function NotificationRow(): ReactElement {
  const { t } = useTranslation();
  const { settings, services } = useRuntime();
  const { appLifecycle, externalApps, notifications } = services;
  const isEnabled = useStore(settings.store, state => state.notifiesWhenDone);
  const [hasPermission, setHasPermission] = useState(true);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    const checkPermission = (): void => {
      notifications.hasPermission().then(setHasPermission, () => undefined);
    };
    checkPermission();
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, notifications]);

  async function setEnabled(notifiesWhenDone: boolean): Promise<void> {
    if (notifiesWhenDone) {
      setHasPermission(await notifications.requestPermission().catch(() => false));
    }
    settings.updateSettings({ notifiesWhenDone });
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('settings.notify')}
        isOn={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && !hasPermission && (
        <PermissionBanner
          tone="warning"
          icon="notifications-off-outline"
          title={t('settings.notificationsOff')}
          action={{
            label: t('settings.openSystemSettings'),
            onPress: () => void externalApps.openSystemSettings(),
          }}
        />
      )}
    </>
  );
}
