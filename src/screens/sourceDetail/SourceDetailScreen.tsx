import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { useContextMenu } from '../../components/overlay/ContextMenu';
import { Screen } from '../../components/Screen';
import { ScreenHeader, useIsScrolled } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useWorkspace } from '../../context/RuntimeContext';
import type { Job } from '../../imports/queue/job';
import type { ScreenProps } from '../../navigation/routes';
import { listAllActionNames } from '../shared/jobs/jobActionNames';
import { JobActionsProvider, useJobAction } from '../shared/jobs/JobActionsProvider';
import { hasTextInput } from '../shared/jobs/jobPresentation';
import { ActionFooter } from './ActionFooter';
import { ChunkRow, ChunkSectionHeader } from './ChunkRow';
import { buildDetailItems, isPreviewedAsMarkdown, type DetailItem } from './detailItems';
import { JobSummary } from './JobSummary';
import { PreviewNotice, PreviewPage } from './PreviewCards';
import { useTextPreview } from './useTextPreview';

const styles = StyleSheet.create({ content: { paddingBottom: 12 } });

function JobDetail({ job, onBack }: { job: Job; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const openMenu = useContextMenu();
  const getJobAction = useJobAction();
  const [isScrolled, handleScroll] = useIsScrolled();
  const [isExpanded, setIsExpanded] = useState(false);
  const isMarkdown = isPreviewedAsMarkdown(job);
  const preview = useTextPreview(hasTextInput(job) ? job.inputPath : null, isMarkdown);
  const menuActions = listAllActionNames(job).map(name => getJobAction(job, name));
  const expandAction = {
    label: t(isExpanded ? 'sourceDetail.preview.showLess' : 'sourceDetail.preview.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderItem({ item }: { item: DetailItem }): ReactElement {
    switch (item.kind) {
      case 'chunkHeader':
        return <ChunkSectionHeader job={job} />;
      case 'chunk':
        return (
          <ChunkRow
            chunk={item.chunk}
            chunkCount={job.chunks.length}
            jobTitle={job.title}
            isUploading={job.state === 'uploading'}
          />
        );
      case 'previewHeader':
        return (
          <SectionHeader
            title={t('sourceDetail.preview.title')}
            action={item.isExpandable ? expandAction : undefined}
          />
        );
      case 'previewNotice':
        return <PreviewNotice job={job} name={item.name} />;
      case 'previewPage':
        return (
          <PreviewPage
            text={item.text}
            isMarkdown={isMarkdown}
            isFirst={item.isFirst}
            isLast={item.isLast}
          />
        );
    }
  }

  return (
    <>
      <ScreenHeader title={t('sourceDetail.title')} isScrolled={isScrolled} onBack={onBack}>
        <HeaderCapsule>
          <HeaderButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={anchor => openMenu(anchor, menuActions)}
          />
        </HeaderCapsule>
      </ScreenHeader>
      <FlatList
        data={buildDetailItems(job, preview, isExpanded)}
        renderItem={renderItem}
        ListHeaderComponent={<JobSummary job={job} />}
        contentContainerStyle={styles.content}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={7}
        onEndReached={isExpanded && preview.status === 'partial' ? preview.readMore : undefined}
        onScroll={handleScroll}
      />
      <ActionFooter job={job} />
    </>
  );
}

export function SourceDetailScreen({
  navigation,
  route,
}: ScreenProps<'SourceDetail'>): ReactElement {
  const { t } = useTranslation();
  const job = useStore(useWorkspace().queue.store, state => state.jobs[route.params.jobId]);
  return (
    <Screen>
      <JobActionsProvider onJobSuperseded={navigation.goBack}>
        {job === undefined ? (
          <>
            <ScreenHeader title={t('sourceDetail.title')} onBack={navigation.goBack} />
            <EmptyState
              icon="trash-outline"
              title={t('sourceDetail.missing.title')}
              message={t('sourceDetail.missing.message')}
            />
          </>
        ) : (
          <JobDetail job={job} onBack={navigation.goBack} />
        )}
      </JobActionsProvider>
    </Screen>
  );
}
