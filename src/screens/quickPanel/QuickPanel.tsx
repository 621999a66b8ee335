import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { useToast } from '../../components/overlay/Toast';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useRequestUpgrade } from '../../context/UpgradeContext';
import type { SendResult } from '../../imports/drafts/draftsTypes';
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
  const isShareErrorPending = useStore(drafts.store, state => state.isShareErrorPending);

  function getSentMessage({ keptDraftCount, skippedFileCount }: SendResult): string {
    if (keptDraftCount > 0) {
      return t('quickPanel.unsent.kept', { count: keptDraftCount });
    }
    return skippedFileCount > 0
      ? t('quickPanel.sentWithoutFiles', { count: skippedFileCount })
      : t('common.addedToQueue');
  }

  function confirmSend(result: SendResult): void {
    haptics.playEffect('notificationSuccess');
    showToast({
      message: getSentMessage(result),
      action: {
        label: t('common.view'),
        onPress() {
          drafts.closePanel();
          navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true });
        },
      },
    });
  }

  // The sheet stays mounted below the Paywall, so the draft is waiting afterwards.
  useEffect(() => {
    if (isUpgradePromptPending) {
      drafts.dismissUpgradePrompt();
      void requestUpgrade('files');
    }
  }, [isUpgradePromptPending, drafts, requestUpgrade]);

  useEffect(() => {
    if (isShareErrorPending) {
      drafts.dismissShareError();
      showToast({ message: t('quickPanel.shareRejected') });
    }
  }, [isShareErrorPending, drafts, showToast, t]);

  return (
    <BottomSheet isOpen={isOpen} onClose={drafts.closePanel}>
      <PanelPages onSent={confirmSend} onProRequired={requestUpgrade} />
    </BottomSheet>
  );
}
