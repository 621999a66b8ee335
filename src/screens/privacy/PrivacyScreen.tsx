import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Fill } from '../../components/layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsCard } from '../../components/SettingsCard';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/tokens';

const SECTIONS = [
  {
    key: 'sent',
    items: [
      { key: 'provider', icon: 'journal-outline' },
      { key: 'pages', icon: 'link-outline' },
      { key: 'store', icon: 'card-outline' },
      { key: 'support', icon: 'chatbubble-ellipses-outline' },
    ],
  },
  {
    key: 'kept',
    items: [
      { key: 'session', icon: 'lock-closed-outline' },
      { key: 'layout', icon: 'folder-outline' },
    ],
  },
] as const;

const Introduction = styled(Column)`
  padding: 8px ${layout.screenMargin}px;
`;

const Item = styled.View`
  flex-direction: row;
  gap: 12px;
  padding: 12px 16px;
`;

export function PrivacyScreen({ navigation, route }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={t('settings.privacy.title')}
      isModal={route.params?.isModal}
      onBack={navigation.goBack}
    >
      <Introduction $gap={4}>
        <AppText variant="title">{t('settings.privacy.heading')}</AppText>
        <AppText variant="callout" color="textSubtle">
          {t('settings.privacy.introduction')}
        </AppText>
      </Introduction>
      {SECTIONS.map(section => (
        <Column key={section.key}>
          <SectionHeader title={t(`settings.privacy.${section.key}`)} />
          <SettingsCard>
            {section.items.map(({ key, icon }) => (
              <Item key={key} accessible>
                <Icon name={icon} />
                <Fill>
                  <AppText weight="500">{t(`settings.privacy.${key}Title`)}</AppText>
                  <AppText variant="footnote" color="textSubtle">
                    {t(`settings.privacy.${key}Text`)}
                  </AppText>
                </Fill>
              </Item>
            ))}
          </SettingsCard>
        </Column>
      ))}
    </ScrollScreen>
  );
}
