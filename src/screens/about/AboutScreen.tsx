import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsCard, SettingsRow } from '../../components/SettingsCard';
import { useServices } from '../../context/RuntimeContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ScreenProps } from '../../navigation/routes';

const Section = styled.View`
  align-items: center;
  gap: 8px;
  padding: 20px 32px;
`;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { buildConfig, deviceInfo } = useServices();
  const { termsUrl } = buildConfig;
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen title={t('settings.about.title')} onBack={navigation.goBack}>
      <Section>
        <AppLogo size={84} />
        <AppText variant="title">{t('app.name')}</AppText>
        <AppText variant="label" color="textSubtle">
          {t('settings.about.version', { version: deviceInfo.appVersion })}
        </AppText>
        <AppText variant="callout" color="textSupporting" align="center">
          {t('settings.about.description')}
        </AppText>
      </Section>
      <SettingsCard>
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {termsUrl !== null && (
          <SettingsRow
            icon="document-text-outline"
            label={t('paywall.terms')}
            onPress={() => openUrl(termsUrl)}
          />
        )}
      </SettingsCard>
      <Section>
        <AppText variant="footnote" color="textSubtle" align="center">
          {t('app.disclaimer')}
        </AppText>
      </Section>
    </ScrollScreen>
  );
}
