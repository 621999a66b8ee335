import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Fill, Row } from '../../components/layout';
import { SheetPage } from '../../components/overlay/SheetPage';
import { TextField } from '../../components/TextField';
import { useWorkspace } from '../../context/RuntimeContext';
import { usePlanLimits } from '../../hooks/usePlanLimits';
import {
  isDraftEmpty,
  listUnsentDrafts,
  MAX_LINK_FIELD_LENGTH,
  type Draft,
} from '../../imports/drafts/draft';
import { canUseTitle, countSources } from '../../imports/drafts/draftSources';
import { layout } from '../../theme/tokens';
import { DestinationRow } from './DestinationRow';
import { DiscardDialog } from './DiscardDialog';
import { AttachmentList, LinkList } from './DraftItems';
import { DraftNotices } from './DraftNotices';
import { DraftTextField } from './DraftTextField';
import { useDraftForm } from './useDraftForm';
import { useDuplicates } from './useDuplicates';
import type { SendCallbacks } from './usePanelError';

interface DraftPageProps extends SendCallbacks {
  draft: Draft;
  onChooseNotebook: () => void;
  onShowUnsent: () => void;
}

const Content = styled(Column).attrs({ $gap: 8 })`
  padding: 0px ${layout.screenMargin}px;
`;

const ActionRow = styled(Row)`
  min-height: ${layout.minTargetSize}px;
`;

const Chips = styled(Fill)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
  padding: 4px 0px;
`;

const UnsentButton = styled(Button)`
  align-self: flex-start;
  margin: 2px 0px 4px;
`;

const SendButton = styled(Button)<{ $hasGap: boolean }>`
  margin-top: ${({ $hasGap }) => ($hasGap ? 8 : 0)}px;
`;

export function DraftPage({
  draft,
  onChooseNotebook,
  onShowUnsent,
  ...callbacks
}: DraftPageProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const { canSendFiles } = usePlanLimits();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const form = useDraftForm(draft, callbacks);
  const duplicates = useDuplicates(draft, form.destination?.notebook.remoteId ?? null);
  const otherDraftCount = useStore(
    drafts.store,
    state => listUnsentDrafts(state.drafts).filter(({ id }) => id !== draft.id).length,
  );
  // Fixed at mount, so that the fields do not move while a link is typed.
  const [didOpenWithLink] = useState(draft.linkField !== '');
  const [isDiscarding, setIsDiscarding] = useState(false);

  const destinationRow = (
    <DestinationRow destination={form.destination} onPress={onChooseNotebook} />
  );
  // The keyboard leaves room for one fixed control, and the notebook then scrolls with the fields.
  const footer = (
    <>
      {form.errorMessage !== null && <Banner tone="error" title={form.errorMessage} />}
      {!isKeyboardVisible && destinationRow}
      <SendButton
        label={t('quickPanel.send')}
        icon="arrow-up"
        isDisabled={!form.canSend}
        isLoading={form.isSending}
        onPress={form.sendDraft}
        $hasGap={!isKeyboardVisible}
      />
    </>
  );

  return (
    <SheetPage title={t('common.addSource')} footer={footer}>
      <Content>
        {/* The sheet grows upward, so a notice at the top does not move the fields. */}
        <DraftNotices duplicates={duplicates} sourceCount={countSources(form.sources)} />
        {otherDraftCount > 0 && (
          <UnsentButton
            label={t('quickPanel.unsent.more', { count: otherDraftCount })}
            icon="file-tray-full-outline"
            variant="outlined"
            size="small"
            onPress={onShowUnsent}
          >
            <Icon name="chevron-forward" size={14} color="textSubtle" />
          </UnsentButton>
        )}
        <LinkList links={draft.links} onChange={links => form.editDraft({ links })} />
        <AttachmentList
          attachments={draft.attachments}
          onRemove={ids => ids.forEach(id => drafts.removeAttachment(draft.id, id))}
        />
        <DraftTextField
          draft={draft}
          canUseTitle={canUseTitle(form.sources)}
          isCompact={didOpenWithLink || draft.links.length + draft.attachments.length > 0}
          onEdit={form.editDraft}
        />
        <TextField
          label={t('quickPanel.link')}
          isLabelHidden
          icon="link-outline"
          placeholder={t('quickPanel.linkPlaceholder')}
          value={draft.linkField}
          error={form.linkErrorMessage}
          maxLength={MAX_LINK_FIELD_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="send"
          onChangeText={linkField => {
            form.setIsEditingLink(true);
            form.editDraft({ linkField });
          }}
          onBlur={() => form.setIsEditingLink(false)}
          onSubmitEditing={form.destination === null ? onChooseNotebook : form.sendDraft}
        />
        <ActionRow>
          <Chips>
            <Button
              label={t('quickPanel.paste')}
              icon="clipboard-outline"
              variant="tonal"
              size="small"
              onPress={form.pasteClipboard}
            />
            <Button
              label={t('quickPanel.attachFile')}
              aria-label={t(canSendFiles ? 'quickPanel.attachFile' : 'quickPanel.attachFilePro')}
              icon="attach-outline"
              variant="tonal"
              size="small"
              onPress={form.attachFiles}
            >
              {!canSendFiles && <Badge label={t('common.pro')} fillColor="surface" />}
            </Button>
          </Chips>
          {!isDraftEmpty(draft) && (
            <IconButton
              icon="trash-outline"
              label={t('quickPanel.discard.action')}
              onPress={() => setIsDiscarding(true)}
            />
          )}
        </ActionRow>
        {isKeyboardVisible && destinationRow}
      </Content>
      <DiscardDialog
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={() => {
          drafts.openEmptyDraft();
          void drafts.discardDraft(draft.id);
        }}
      />
    </SheetPage>
  );
}
