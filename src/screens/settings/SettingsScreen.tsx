import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsCard, SettingsRow, SwitchRow } from '../../components/SettingsCard';
import { useRuntime } from '../../context/RuntimeContext';
import { usePlanLimits } from '../../hooks/usePlanLimits';
import { useFormatters } from '../../i18n/useFormatters';
import { WIFI_HOLD_BYTE_COUNT } from '../../imports/queue/jobActivity';
import { APPEARANCES, LANGUAGES, type Language } from '../../settings/createSettings';
import { AccountCard } from './AccountCard';
import { ChoiceRow } from './ChoiceRow';
import { DefaultNotebookRow } from './DefaultNotebookRow';
import { NotificationRow } from './NotificationRow';
import { PlanCard } from './PlanCard';
import { SplitLimitRow } from './SplitLimitRow';

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ja: '日本語',
  zh: '简体中文',
};

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const { settings, services } = useRuntime();
  const { appearance, language, holdsLargeFilesForWifi } = useStore(settings.store);
  const { hasPrioritySupport } = usePlanLimits();
  return (
    <ScrollScreen title={t('settings.title')}>
      <PlanCard />

      <SectionHeader title={t('settings.importing')} />
      <SettingsCard>
        <DefaultNotebookRow />
        <SplitLimitRow />
        <SwitchRow
          icon="wifi-outline"
          label={t('settings.holdForWifi', { size: formatBytes(WIFI_HOLD_BYTE_COUNT) })}
          isOn={holdsLargeFilesForWifi}
          onChange={isOn => settings.updateSettings({ holdsLargeFilesForWifi: isOn })}
        />
        <NotificationRow />
      </SettingsCard>

      <SectionHeader title={t('settings.general')} />
      <SettingsCard>
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.appearance.title')}
          choices={APPEARANCES.map(value => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={appearance}
          onChange={value => settings.updateSettings({ appearance: value })}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language.title')}
          choices={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={value => settings.updateSettings({ language: value })}
        />
        <SettingsRow
          icon="chatbubble-ellipses-outline"
          label={t('support.title')}
          value={hasPrioritySupport ? t('settings.priority') : undefined}
          onPress={() => navigation.navigate('Support')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="information-circle-outline"
          label={t('settings.about.title')}
          value={t('settings.about.version', { version: services.deviceInfo.appVersion })}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsCard>

      <SectionHeader title={t('settings.account')} />
      <AccountCard />
    </ScrollScreen>
  );
}
