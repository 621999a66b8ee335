import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getNotebookUrl } from '../../api/providerUrls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { useWorkspace } from '../../context/RuntimeContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { isJobActive } from '../../imports/queue/jobStates';
import type { Notebook } from '../../library/layout';
import { getUnavailableReason } from '../../library/pickerRows';

export function NotebookActions({ notebook }: { notebook: Notebook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, queue, drafts } = useWorkspace();
  const openUrl = useOpenUrl();
  const notebookRemoteId = notebook.remoteId;
  const unavailableReason = useStore(library.store, ({ limits }) =>
    getUnavailableReason(notebook, limits),
  );
  const jobs = useStore(queue.store, state => state.jobs);
  const activeJobCount = Object.values(jobs).filter(
    job => job.notebookRemoteId === notebookRemoteId && isJobActive(job),
  ).length;

  return (
    <Column $gap={8}>
      {unavailableReason ? (
        <Banner
          tone={unavailableReason === 'full' ? 'warning' : 'info'}
          icon={unavailableReason === 'full' ? 'alert-circle-outline' : 'eye-outline'}
          title={t(`notebook.${unavailableReason}.title`)}
          message={t(`notebook.${unavailableReason}.message`)}
        />
      ) : (
        <Button
          label={t('common.addSource')}
          icon="add"
          onPress={() => drafts.openPanel({ notebookRemoteId })}
        />
      )}
      <Button
        label={t('notebook.openInProvider')}
        icon="open-outline"
        variant={unavailableReason ? 'filled' : 'outlined'}
        onPress={() => openUrl(getNotebookUrl(notebookRemoteId))}
      />
      {activeJobCount > 0 && (
        <Banner
          icon="time-outline"
          title={t('notebook.queuedCount', { count: activeJobCount })}
          action={{
            label: t('common.view'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true }),
          }}
        />
      )}
    </Column>
  );
}
