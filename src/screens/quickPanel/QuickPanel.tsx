import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { useToast } from '../../components/overlay/Toast';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useRequestUpgrade } from '../../context/UpgradeContext';
import { PanelPages } from './PanelPages';

/** The sheet that turns text, links and files into jobs. `drafts.openPanel` shows it. */
export function QuickPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { drafts } = useWorkspace();
  const showToast = useToast();
  const requestUpgrade = useRequestUpgrade();
  const isOpen = useStore(drafts.store, state => state.openDraftId !== null);
  const isUpgradePromptPending = useStore(drafts.store, state => state.isUpgradePromptPending);
  const rejectedShareCount = useStore(drafts.store, state => state.rejectedShareCount);

  function confirmSend(message: string): void {
    haptics.playEffect('notificationSuccess');
    showToast({
      message,
      action: {
        label: t('quickPanel.view'),
        onPress() {
          drafts.closePanel();
          navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true });
        },
      },
    });
  }

  const promptUpgrade = useEffectEvent(() => {
    drafts.dismissUpgradePrompt();
    void requestUpgrade('files');
  });
  useEffect(() => {
    if (isUpgradePromptPending) {
      promptUpgrade();
    }
  }, [isUpgradePromptPending]);

  const reportRejectedShare = useEffectEvent(() =>
    showToast({ message: t('quickPanel.shareRejected') }),
  );
  useEffect(() => {
    if (rejectedShareCount > 0) {
      reportRejectedShare();
    }
  }, [rejectedShareCount]);

  return (
    <BottomSheet isOpen={isOpen} onClose={drafts.closePanel}>
      <PanelPages onSent={confirmSend} onProRequired={requestUpgrade} />
    </BottomSheet>
  );
}
