import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/overlay/Dialog';
import { SettingsCard, SettingsRow } from '../../components/SettingsCard';
import { useRuntime } from '../../context/RuntimeContext';
import { useShowSignIn } from '../../context/SignInContext';
import { useFormatters } from '../../i18n/useFormatters';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useRuntime();
  const showSignIn = useShowSignIn();
  const signedInAt = useStore(account.store, state => state.signedInAt);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsCard>
        <SettingsRow
          icon="person-circle-outline"
          label={t('settings.googleAccount')}
          value={
            signedInAt === null
              ? t('settings.signedOut')
              : t('settings.signedInOn', { date: formatDate(signedInAt) })
          }
        />
        {signedInAt === null ? (
          <SettingsRow icon="log-in-outline" label={t('common.signIn')} onPress={showSignIn} />
        ) : (
          <SettingsRow
            icon="log-out-outline"
            label={t('settings.signOut')}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </SettingsCard>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        // The session ends even if a write fails, and the record store reports that failure.
        onConfirm={() => account.signOut().catch(() => undefined)}
      />
    </>
  );
}
