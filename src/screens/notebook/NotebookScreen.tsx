import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { Column, Separator } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useBottomOffset } from '../../components/useBottomOffset';
import { useWorkspace } from '../../context/RuntimeContext';
import type { Notebook } from '../../library/layout';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/tokens';
import { formatNotebookTitle } from '../shared/formatNotebookTitle';
import { NotebookActions } from './NotebookActions';
import { NotebookSummary } from './NotebookSummary';
import { SourceRow } from './SourceRow';
import { SourcesPlaceholder } from './SourcesPlaceholder';
import { useNotebookMenu } from './useNotebookMenu';
import { useNotebookSources } from './useNotebookSources';

/** The header shows the title once the list has scrolled this far. */
const TITLE_BOTTOM_OFFSET = 56;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const Overview = styled(Column)`
  padding: 6px ${layout.screenMargin}px 8px;
`;

const SourceSeparator = styled(Separator).attrs({ $inset: layout.rowTextInset })`
  margin-right: ${layout.screenMargin}px;
`;

function UnavailableNotebook({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="journal-outline"
          title={t('notebook.problem.unavailable.title')}
          message={t('notebook.problem.unavailable.message')}
        >
          <Button label={t('notebook.backToLibrary')} size="medium" onPress={onBack} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

function NotebookDetail({
  notebook,
  onBack,
}: {
  notebook: Notebook;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomOffset = useBottomOffset();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { sources, problem, refresh } = useNotebookSources(notebook.remoteId);
  const openMenu = useNotebookMenu(notebook, refreshVisibly);

  async function refreshVisibly(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  if (problem === 'unavailable') {
    return <UnavailableNotebook onBack={onBack} />;
  }

  const listHeader = (
    <>
      <Overview $gap={18}>
        <NotebookSummary notebook={notebook} />
        <NotebookActions notebook={notebook} />
        {sources !== null && problem === 'offline' && (
          <Banner tone="warning" icon="cloud-offline-outline" title={t('common.offline')} />
        )}
        {sources !== null && problem !== null && problem !== 'offline' && (
          <Banner
            tone="error"
            title={t(
              problem === 'failed'
                ? 'library.banners.refreshFailed'
                : `notebook.problem.${problem}.title`,
            )}
            action={{ label: t('common.retry'), onPress: refreshVisibly }}
          />
        )}
      </Overview>
      <SectionHeader
        title={t('notebook.sources')}
        detail={sources?.length ? t('notebook.newestFirst') : undefined}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={isScrolled ? formatNotebookTitle(t, notebook.title) : undefined}
        isScrolled={isScrolled}
        onBack={onBack}
      >
        <HeaderCapsule>
          <HeaderButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
        </HeaderCapsule>
      </ScreenHeader>
      <FlatList
        data={sources}
        keyExtractor={source => source.remoteId}
        renderItem={({ item }) => <SourceRow source={item} />}
        ItemSeparatorComponent={SourceSeparator}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <SourcesPlaceholder isLoaded={sources !== null} problem={problem} onRetry={refresh} />
        }
        contentContainerStyle={[styles.content, { paddingBottom: bottomOffset }]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.textSubtle}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={refreshVisibly}
          />
        }
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_BOTTOM_OFFSET)}
      />
    </Screen>
  );
}

export function NotebookScreen({ navigation, route }: ScreenProps<'Notebook'>): ReactElement {
  const { notebookRemoteId } = route.params;
  const { library } = useWorkspace();
  // A notebook that is missing from the list can still exist, so reading it decides.
  const notebook = useStore(library.store, state => state.notebooks.get(notebookRemoteId));
  return notebook ? (
    <NotebookDetail key={notebookRemoteId} notebook={notebook} onBack={navigation.goBack} />
  ) : (
    <UnavailableNotebook onBack={navigation.goBack} />
  );
}
