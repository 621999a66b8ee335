import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckCircle } from '../../../components/CheckCircle';
import { EmptyState } from '../../../components/EmptyState';
import { Fill } from '../../../components/layout';
import { SheetPage } from '../../../components/overlay/SheetPage';
import { SkeletonRows } from '../../../components/Skeleton';
import { useWorkspace } from '../../../context/RuntimeContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlanLimits } from '../../../hooks/usePlanLimits';
import type { CollectionPreview } from '../../../library/collections';
import { RowButton } from '../rows/rowLayout';
import { useCommands } from '../useCommands';
import { SheetBody } from './SheetBody';

const TextColumn = styled(Fill)`
  padding: 8px 0px;
`;

interface CollectionRowProps {
  preview: CollectionPreview;
  isSelected: boolean;
  onPress: () => void;
}

function CollectionRow({ preview, isSelected, onPress }: CollectionRowProps): ReactElement {
  const { t } = useTranslation();
  const count = t('library.notebookCount', { count: preview.notebookCount });
  const detail = preview.hasFolder
    ? `${count} · ${t('libraryTransfer.collections.existingFolder')}`
    : count;
  return (
    <RowButton
      role="checkbox"
      aria-label={`${preview.folderName}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      $depth={0}
    >
      <CheckCircle isChecked={isSelected} />
      <TextColumn>
        <AppText weight="500" numberOfLines={2}>
          {preview.folderName}
        </AppText>
        <AppText variant="footnote" color="textSubtle">
          {detail}
        </AppText>
      </TextColumn>
    </RowButton>
  );
}

function CollectionsForm({ previews }: { previews: CollectionPreview[] }): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  const { maxFolderCount } = usePlanLimits();
  const [selected, setSelected] = useState(() => previews.filter(preview => preview.fitsPlan));

  function togglePreview(toggled: CollectionPreview): void {
    setSelected(previews.filter(preview => selected.includes(preview) !== (preview === toggled)));
  }

  return (
    <SheetPage
      title={t('libraryTransfer.collections.title')}
      footer={
        <Button
          label={t('libraryTransfer.collections.apply', { count: selected.length })}
          isDisabled={selected.length === 0}
          onPress={() => commands.applyCollections(selected)}
        />
      }
    >
      <SheetBody>
        <AppText variant="callout" color="textSubtle">
          {t('libraryTransfer.collections.intro')}
        </AppText>
        {Number.isFinite(maxFolderCount) && previews.some(preview => !preview.fitsPlan) && (
          <Banner title={t('libraryTransfer.collections.overLimit', { maxFolderCount })} />
        )}
      </SheetBody>
      {previews.map(preview => (
        <CollectionRow
          key={preview.collection.remoteId}
          preview={preview}
          isSelected={selected.includes(preview)}
          onPress={() => togglePreview(preview)}
        />
      ))}
    </SheetPage>
  );
}

export function CollectionsPage(): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<CollectionPreview[] | 'loading' | 'failed'>('loading');
  const shouldLoad = isOnline && result === 'loading';

  useEffect(() => {
    if (shouldLoad) {
      library.loadCollections().then(setResult, () => setResult('failed'));
    }
  }, [library, shouldLoad]);

  if (Array.isArray(result) && result.length > 0) {
    return <CollectionsForm previews={result} />;
  }
  return (
    <SheetPage title={t('libraryTransfer.collections.title')}>
      {shouldLoad && <SkeletonRows />}
      {result === 'loading' && !isOnline && (
        <EmptyState icon="cloud-offline-outline" title={t('libraryTransfer.collections.offline')} />
      )}
      {result === 'failed' && (
        <EmptyState icon="alert-circle-outline" title={t('libraryTransfer.collections.failed')}>
          <Button label={t('common.retry')} size="medium" onPress={() => setResult('loading')} />
        </EmptyState>
      )}
      {Array.isArray(result) && (
        <EmptyState
          icon="albums-outline"
          title={t('libraryTransfer.collections.empty')}
          message={t('libraryTransfer.collections.emptyMessage')}
        />
      )}
    </SheetPage>
  );
}
