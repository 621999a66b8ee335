import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { useContextMenu } from '../../components/overlay/ContextMenu';
import { ConfirmDialog } from '../../components/overlay/Dialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader, useIsScrolled } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useTabBarPadding } from '../../components/useBottomOffset';
import { useWorkspace } from '../../context/RuntimeContext';
import { useFormatters } from '../../i18n/useFormatters';
import { canRetryJob } from '../../imports/queue/jobRules';
import { JobActionsProvider } from '../shared/jobs/JobActionsProvider';
import { useQueueCommand } from '../shared/jobs/useQueueCommand';
import { JobRow } from './JobRow';
import { QueueBanner } from './QueueBanner';
import { buildQueueItems, groupJobs, type QueueItem } from './queueItems';
import { useImportFiles } from './useImportFiles';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

function EmptyQueue(): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('queue.empty.title')}
      message={t('queue.empty.message')}
    >
      <Button
        label={t('common.addSource')}
        icon="add"
        size="medium"
        onPress={() => drafts.openPanel()}
      />
    </EmptyState>
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { queue } = useWorkspace();
  const isLoaded = useStore(queue.store, state => state.isLoaded);
  const jobs = useStore(queue.store, state => state.jobs);
  const sections = useMemo(() => groupJobs(Object.values(jobs)), [jobs]);
  const items = useMemo(() => buildQueueItems(sections), [sections]);
  const [openDialog, setOpenDialog] = useState<'clear' | 'cancelAll' | null>(null);
  const [isScrolled, handleScroll] = useIsScrolled();
  const paddingBottom = useTabBarPadding();
  const importFiles = useImportFiles();
  const openMenu = useContextMenu();
  const runCommand = useQueueCommand();
  const listRef = useRef<FlatList<QueueItem>>(null);
  useScrollToTop(listRef);

  function openHeaderMenu(anchor: View | null): void {
    const failedJobIds = sections.failed.filter(canRetryJob).map(job => job.id);
    openMenu(anchor, [
      {
        label: t('queue.retryAllFailed'),
        icon: 'refresh-outline',
        isDisabled: failedJobIds.length === 0,
        onPress: () => runCommand(() => queue.retryJobs(failedJobIds)),
      },
      {
        label: t('queue.cancelAll'),
        icon: 'close-circle-outline',
        isDestructive: true,
        isDisabled: sections.active.length === 0,
        onPress: () => setOpenDialog('cancelAll'),
      },
    ]);
  }

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.kind === 'job') {
      return <JobRow job={item.job} hasSeparator={item.hasSeparator} />;
    }
    const title = t(`queue.sections.${item.sectionName}`);
    return item.sectionName === 'finished' ? (
      <SectionHeader
        title={title}
        action={{ label: t('queue.clear'), onPress: () => setOpenDialog('clear') }}
      />
    ) : (
      <SectionHeader title={title} detail={formatNumber(sections[item.sectionName].length)} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} isScrolled={isScrolled}>
        <HeaderCapsule>
          <HeaderButton
            icon="documents-outline"
            label={t('queue.importFiles')}
            onPress={importFiles}
          />
          <HeaderButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={openHeaderMenu}
          />
        </HeaderCapsule>
      </ScreenHeader>
      <JobActionsProvider>
        <FlatList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={<QueueBanner sections={sections} />}
          ListEmptyComponent={isLoaded ? EmptyQueue : SkeletonRows}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          initialNumToRender={14}
          windowSize={7}
          onScroll={handleScroll}
        />
      </JobActionsProvider>
      <ConfirmDialog
        isOpen={openDialog === 'clear'}
        title={t('queue.clearDialog.title')}
        message={t('queue.clearDialog.message')}
        confirmLabel={t('queue.clear')}
        isDestructive
        onClose={() => setOpenDialog(null)}
        onConfirm={() => runCommand(() => queue.clearHistory())}
      />
      <ConfirmDialog
        isOpen={openDialog === 'cancelAll'}
        title={t('queue.cancelAllDialog.title')}
        message={t('queue.cancelAllDialog.message')}
        confirmLabel={t('queue.cancelAll')}
        cancelLabel={t('queue.cancelAllDialog.dismiss')}
        isDestructive
        onClose={() => setOpenDialog(null)}
        onConfirm={() => runCommand(() => queue.cancelJobs(sections.active.map(job => job.id)))}
      />
    </Screen>
  );
}
