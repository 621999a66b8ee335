import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Fill } from '../../components/layout';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsCard } from '../../components/SettingsCard';
import { Touchable } from '../../components/Touchable';

const TOPICS = ['waiting', 'folders', 'restore'] as const;

const Question = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 16px;
`;

const Answer = styled(AppText)`
  margin-top: -8px;
  padding: 0px 16px 12px;
`;

export function QuickAnswers(): ReactElement {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState<(typeof TOPICS)[number] | null>('waiting');
  return (
    <>
      <SectionHeader title={t('support.quickAnswers')} />
      <SettingsCard separatorInset={16}>
        {TOPICS.map(topic => {
          const isOpen = topic === openTopic;
          return (
            <Column key={topic}>
              <Question aria-expanded={isOpen} onPress={() => setOpenTopic(isOpen ? null : topic)}>
                <Fill>
                  <AppText variant="callout" weight="500">
                    {t(`support.${topic}Question`)}
                  </AppText>
                </Fill>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
              </Question>
              {isOpen && (
                <Answer variant="footnote" color="textSubtle">
                  {t(`support.${topic}Answer`)}
                </Answer>
              )}
            </Column>
          );
        })}
      </SettingsCard>
    </>
  );
}
