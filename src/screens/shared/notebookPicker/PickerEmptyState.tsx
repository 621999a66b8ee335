import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/Skeleton';
import { useWorkspace } from '../../../context/RuntimeContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRefreshProblem } from '../useRefreshProblem';

/** Explains why the picker has no rows for `query`. */
export function PickerEmptyState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const isOnline = useIsOnline();
  const problem = useRefreshProblem();
  const { lastSyncedAt, refreshStatus, tree } = useStore(library.store);

  if (lastSyncedAt === null && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('picker.offlineHint')}
      />
    );
  }
  if (lastSyncedAt === null && refreshStatus === 'failed') {
    return (
      <EmptyState icon="alert-circle-outline" title={t('library.states.loadFailed')} {...problem}>
        <Button label={t('common.retry')} size="medium" onPress={library.refresh} />
      </EmptyState>
    );
  }
  if (lastSyncedAt === null) {
    return <SkeletonRows />;
  }
  if (query !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('library.states.noResults', { query })}
        message={t('picker.noResultsHint')}
      />
    );
  }
  const hasArchive = tree.archivedNotebooks.length + tree.archivedFolders.length > 0;
  return (
    <EmptyState
      icon="library-outline"
      title={t(hasArchive ? 'picker.allArchived' : 'picker.empty')}
      message={t(hasArchive ? 'picker.allArchivedHint' : 'picker.emptyHint')}
    />
  );
}
