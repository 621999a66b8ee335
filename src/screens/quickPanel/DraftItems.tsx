import type { TFunction } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineAction } from '../../components/InlineAction';
import { Row, Separator } from '../../components/layout';
import { useFormatters } from '../../i18n/useFormatters';
import type { Attachment } from '../../imports/drafts/draft';
import { formatLink } from '../../imports/drafts/links';
import { resolveFileFormat } from '../../imports/files/fileFormats';
import { radii } from '../../theme/tokens';
import { ItemRow, ItemSummary } from './ItemRow';

const COLLAPSED_ROW_COUNT = 3;
const ROW_TEXT_INSET = 58;

const Card = styled.View`
  padding: 2px 0px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.separator};
`;

const TitleRow = styled(Row).attrs({ $gap: 8 })`
  flex-wrap: wrap;
  justify-content: space-between;
`;

interface ItemListProps<Item> {
  title: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  onRemoveAll: () => void;
}

function ItemList<Item>({
  title,
  items,
  getKey,
  renderItem,
  onRemoveAll,
}: ItemListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // "Show 1 more" would take as much room as the row itself.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems = isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items;
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      {items.length > 1 && (
        <TitleRow>
          <AppText role="heading" variant="label" color="textSupporting">
            {title}
          </AppText>
          <InlineAction label={t('quickPanel.removeAll')} onPress={onRemoveAll} />
        </TitleRow>
      )}
      <Card>
        {visibleItems.map((item, index) => (
          <View key={getKey(item)}>
            {index > 0 && <Separator $inset={ROW_TEXT_INSET} />}
            <ItemRow>{renderItem(item)}</ItemRow>
          </View>
        ))}
        {isCollapsed && (
          <>
            <Separator />
            <Button
              label={t('quickPanel.showMore', { count: items.length - COLLAPSED_ROW_COUNT })}
              variant="text"
              size="medium"
              color="accent"
              onPress={() => setIsExpanded(true)}
            />
          </>
        )}
      </Card>
    </View>
  );
}

interface LinkListProps {
  links: string[];
  onChange: (links: string[]) => void;
}

export function LinkList({ links, onChange }: LinkListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemList
      title={t('quickPanel.linkCount', { count: links.length })}
      items={links}
      getKey={link => link}
      onRemoveAll={() => onChange([])}
      renderItem={link => (
        <>
          <ItemSummary icon="link-outline" title={formatLink(link)} />
          <IconButton
            icon="close"
            label={t('quickPanel.removeItem', { name: formatLink(link) })}
            onPress={() => onChange(links.filter(otherLink => otherLink !== link))}
          />
        </>
      )}
    />
  );
}

function getAttachmentError({ status, name, mimeType }: Attachment, t: TFunction): string | null {
  if (status === 'ready' || status === 'copying') {
    return null;
  }
  const file = resolveFileFormat(name, mimeType);
  return !file.isSupported && file.alternative !== null
    ? t(`quickPanel.attachment.saveAs.${file.alternative}`)
    : t(`quickPanel.attachment.${status}`);
}

interface AttachmentListProps {
  attachments: Attachment[];
  onRemove: (attachmentIds: string[]) => void;
}

export function AttachmentList({ attachments, onRemove }: AttachmentListProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const items = attachments.map(attachment => ({
    ...attachment,
    error: getAttachmentError(attachment, t),
  }));

  function renderItem({ id, name, status, sizeBytes, error }: (typeof items)[number]): ReactNode {
    const title = name || t('quickPanel.unnamedFile');
    const size = sizeBytes === null ? undefined : formatBytes(sizeBytes);
    return (
      <>
        <ItemSummary
          icon="document-text-outline"
          title={title}
          detail={error ?? (status === 'copying' ? t('quickPanel.attachment.copying') : size)}
          hasError={error !== null}
        />
        <IconButton
          icon="close"
          label={t('quickPanel.removeItem', { name: title })}
          onPress={() => onRemove([id])}
        />
      </>
    );
  }

  return (
    <ItemList
      title={t('quickPanel.fileCount', { count: attachments.length })}
      // Failures come first, so that a collapsed list shows them.
      items={[...items.filter(item => item.error), ...items.filter(item => !item.error)]}
      getKey={item => item.id}
      renderItem={renderItem}
      onRemoveAll={() => onRemove(attachments.map(({ id }) => id))}
    />
  );
}
