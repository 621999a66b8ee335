import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../context/RuntimeContext';
import { useFormatters } from '../../i18n/useFormatters';
import { deriveTitle } from '../../imports/drafts/deriveTitle';
import { isBlank, MAX_TITLE_LENGTH, type Draft } from '../../imports/drafts/draft';
import { countSources, getDraftSources } from '../../imports/drafts/draftSources';
import { formatLink } from '../../imports/drafts/links';
import { findNotebook } from '../../library/layout';
import { layout } from '../../theme/tokens';
import { joinDetails } from '../shared/joinDetails';
import { ItemSummary } from './ItemRow';

interface UnsentDraftRowProps {
  draft: Draft;
  onOpen: (draftId: string) => void;
  onDiscard: (draftId: string) => void;
}

const Container = styled(Row)`
  padding-right: 14px;
`;

const OpenButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 6px 0px 6px ${layout.screenMargin}px;
`;

function getLeadingItem(draft: Draft): { icon: IconName; name: string } {
  const link = isBlank(draft.linkField) ? draft.links[0] : draft.linkField;
  const [attachment] = draft.attachments;
  if (isBlank(draft.text) && link !== undefined) {
    return { icon: 'link-outline', name: formatLink(link) };
  }
  if (isBlank(draft.text) && attachment !== undefined) {
    return { icon: 'document-text-outline', name: attachment.name };
  }
  return { icon: 'text-outline', name: draft.text };
}

export function UnsentDraftRow({ draft, onOpen, onDiscard }: UnsentDraftRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { library } = useWorkspace();
  const notebook = useStore(library.store, state =>
    findNotebook(state, draft.notebookRemoteId ?? ''),
  );
  const { icon, name } = getLeadingItem(draft);
  const title =
    deriveTitle(isBlank(draft.title) ? name : draft.title, MAX_TITLE_LENGTH) ||
    t('quickPanel.unnamedFile');
  const sources = getDraftSources(draft);
  const sourceCount = countSources(sources);
  const hasError = sources.problem !== null && sources.problem !== 'copyInProgress';
  const detail = hasError
    ? t('quickPanel.unsent.needsAttention')
    : joinDetails(
        formatRelativeTime(draft.createdAt),
        sourceCount > 1 && t('common.sourceCount', { count: sourceCount }),
        notebook?.title,
      );

  return (
    <Container>
      <OpenButton aria-label={`${title}, ${detail}`} onPress={() => onOpen(draft.id)}>
        <ItemSummary icon={icon} title={title} detail={detail} hasError={hasError} />
      </OpenButton>
      <IconButton
        icon="trash-outline"
        label={t('quickPanel.discard.item', { name: title })}
        onPress={() => onDiscard(draft.id)}
      />
    </Container>
  );
}
