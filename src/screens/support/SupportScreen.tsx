import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomOffset } from '../../components/useBottomOffset';
import { useServices } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanLimits } from '../../hooks/usePlanLimits';
import type { ScreenProps } from '../../navigation/routes';
import { ChatPage } from './ChatPage';
import { createChatUrl } from './chatUrls';
import { QuickAnswers } from './QuickAnswers';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const { supportChatUrl } = useServices().buildConfig;
  const isOnline = useIsOnline();
  const bottomOffset = useBottomOffset();
  // Fixed when the screen opens, since a new URL would reload the conversation.
  const [hasPriority] = useState(usePlanLimits().hasPrioritySupport);
  const [hasFailed, setHasFailed] = useState(false);
  const problem = isOnline ? 'failed' : 'offline';

  useEffect(() => setHasFailed(false), [isOnline]);

  return (
    <Screen>
      <ScreenHeader title={t('support.title')} onBack={navigation.goBack} />
      {supportChatUrl !== null && isOnline && !hasFailed ? (
        <ChatPage
          url={createChatUrl(supportChatUrl, hasPriority)}
          onFailure={() => setHasFailed(true)}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomOffset }]}>
          {supportChatUrl !== null && (
            <EmptyState
              icon={isOnline ? 'chatbubble-ellipses-outline' : 'cloud-offline-outline'}
              title={t(`support.${problem}Title`)}
              message={t(`support.${problem}Message`)}
            >
              <Button
                label={t('common.tryAgain')}
                icon="refresh"
                variant="outlined"
                size="medium"
                onPress={() => setHasFailed(false)}
              />
            </EmptyState>
          )}
          <QuickAnswers />
        </ScrollView>
      )}
    </Screen>
  );
}
