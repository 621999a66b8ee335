import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { PROVIDER_HOME_URL } from '../../api/providerUrls';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { LibraryFilter } from '../../library/libraryRows';
import { useRefreshProblem } from '../shared/useRefreshProblem';
import { useConnection } from './useConnection';
import { useLibraryState } from './useLibraryState';
import { useViewStore } from './viewStore';

const Note = styled(AppText)`
  align-self: center;
  max-width: 280px;
  padding: 20px 0px;
`;

interface ListFooterProps extends LibraryFilter {
  hasRows: boolean;
  onRefresh: () => void;
}

function NoResults({ query, isArchive }: LibraryFilter): ReactElement {
  const { t } = useTranslation();
  const view = useViewStore();
  return (
    <EmptyState
      icon="search-outline"
      title={t('library.states.noResults', { query })}
      message={t(`library.states.${isArchive ? 'noArchiveResultsMessage' : 'noResultsMessage'}`)}
    >
      <Button
        label={t('library.states.clearSearch')}
        variant="outlined"
        size="medium"
        onPress={() => view.setState({ query: '' })}
      />
    </EmptyState>
  );
}

function ArchiveFooter({ hasRows }: { hasRows: boolean }): ReactElement {
  const { t } = useTranslation();
  return hasRows ? (
    <Note variant="footnote" color="textSubtle" align="center">
      {t('library.archiveNote')}
    </Note>
  ) : (
    <EmptyState
      icon="archive-outline"
      title={t('library.states.archiveEmpty')}
      message={t('library.states.archiveEmptyMessage')}
    />
  );
}

/** Shown until the first refresh succeeds. */
function UncachedList({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const problem = useRefreshProblem();
  const hasFailed = useLibraryState(state => state.refreshStatus === 'failed');
  if (connection === 'ready' && hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('library.states.loadFailed')}
        message={t('library.states.loadFailedMessage')}
        {...problem}
      >
        <Button
          label={t('common.retry')}
          icon="refresh-outline"
          size="medium"
          onPress={onRefresh}
        />
      </EmptyState>
    );
  }
  const details = {
    ready: undefined,
    offline: t('library.states.loadsOnReconnect'),
    signedOut: t('library.states.loadsOnSignIn'),
  };
  return (
    <>
      <SectionHeader title={t('library.sections.notebooks')} detail={details[connection]} />
      <SkeletonRows isStatic={connection !== 'ready'} />
    </>
  );
}

function NoNotebooks({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isRefreshing = useLibraryState(state => state.refreshStatus === 'refreshing');
  const message = (
    <AppText color="textSupporting" align="center">
      <Trans i18nKey="library.states.empty" components={{ strong: <AppText weight="600" /> }} />
    </AppText>
  );
  return (
    <EmptyState icon="library-outline" message={message}>
      <Button
        label={t('library.states.openProvider')}
        icon="open-outline"
        size="medium"
        onPress={() => openUrl(PROVIDER_HOME_URL)}
      />
      <Button
        label={t('library.actions.refresh')}
        icon="refresh-outline"
        variant="text"
        size="medium"
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}

function AllArchived(): ReactElement {
  const { t } = useTranslation();
  const view = useViewStore();
  return (
    <EmptyState
      icon="archive-outline"
      title={t('library.states.allArchived')}
      message={t('library.states.allArchivedMessage')}
    >
      <Button
        label={t('library.states.showArchive')}
        variant="outlined"
        size="medium"
        onPress={() => view.setState({ isArchive: true })}
      />
    </EmptyState>
  );
}

/** The loading, empty and failed states, which follow whatever rows there are. */
export function ListFooter(props: ListFooterProps): ReactElement | null {
  const { query, isArchive, hasRows, onRefresh } = props;
  const hasCache = useLibraryState(state => state.lastSyncedAt !== null);
  const hasNotebooks = useLibraryState(state => state.tree.totalNotebookCount > 0);

  if (query !== '') {
    return hasRows ? null : <NoResults query={query} isArchive={isArchive} />;
  }
  if (isArchive) {
    return <ArchiveFooter hasRows={hasRows} />;
  }
  if (!hasCache) {
    return <UncachedList onRefresh={onRefresh} />;
  }
  if (!hasNotebooks) {
    return <NoNotebooks onRefresh={onRefresh} />;
  }
  return hasRows ? null : <AllArchived />;
}
