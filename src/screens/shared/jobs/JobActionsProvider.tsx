import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProRequiredError } from '../../../billing/planLimits';
import type { IconName } from '../../../components/Icon';
import { ConfirmDialog } from '../../../components/overlay/Dialog';
import { useToast } from '../../../components/overlay/Toast';
import { useRuntime, useWorkspace } from '../../../context/RuntimeContext';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { Job } from '../../../imports/queue/job';
import { NotebookPickerSheet } from '../notebookPicker/NotebookPickerSheet';
import type { JobActionName } from './jobActionNames';
import { useQueueCommand } from './useQueueCommand';

export interface JobAction {
  name: JobActionName;
  label: string;
  icon: IconName;
  isDestructive: boolean;
  onPress: () => void;
}

export type GetJobAction = (job: Job, name: JobActionName) => JobAction;

/** An action that first asks a question. It is kept after closing, for the sheet's animation. */
interface Prompt {
  name: 'delete' | 'move' | 'resend';
  job: Job;
  isOpen: boolean;
}

const ICONS: Record<JobActionName, IconName> = {
  retry: 'refresh-outline',
  cancel: 'close-circle-outline',
  delete: 'trash-outline',
  move: 'return-down-forward-outline',
  resend: 'refresh-outline',
  sendAsLink: 'link-outline',
  openNotebook: 'journal-outline',
  confirmArrival: 'checkmark',
  sendAgain: 'arrow-up',
};

const JobActionContext = createContext<GetJobAction | null>(null);

interface JobActionsProviderProps {
  /** Called after a job is deleted, or re-sent as a new job. */
  onJobSuperseded?: () => void;
  children: ReactNode;
}

/** Carries out the actions on a job, and shows their dialog and notebook picker. */
export function JobActionsProvider({
  onJobSuperseded,
  children,
}: JobActionsProviderProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useRuntime();
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const runCommand = useQueueCommand();
  const showToast = useToast();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const getJobAction = useCallback<GetJobAction>(
    (job, name) => {
      async function retryJob(): Promise<void> {
        if (job.errorCode === 'articleTooLong' && !billing.getPlanLimits().canSplit) {
          throw new ProRequiredError('splitting');
        }
        await queue.retryJobs([job.id]);
      }
      const handlers: Record<JobActionName, () => void> = {
        retry: () => runCommand(retryJob),
        cancel: () => runCommand(() => queue.cancelJobs([job.id])),
        sendAsLink: () => runCommand(() => queue.sendAsLink(job.id)),
        confirmArrival: () => runCommand(() => queue.resolveUnconfirmedJob(job.id, true)),
        sendAgain: () => runCommand(() => queue.resolveUnconfirmedJob(job.id, false)),
        openNotebook: () =>
          navigation.navigate('Notebook', { notebookRemoteId: job.notebookRemoteId }),
        delete: () => setPrompt({ name: 'delete', job, isOpen: true }),
        move: () => setPrompt({ name: 'move', job, isOpen: true }),
        resend: () => setPrompt({ name: 'resend', job, isOpen: true }),
      };
      return {
        name,
        label: t(`queue.actions.${name}`),
        icon: ICONS[name],
        isDestructive: name === 'delete',
        onPress: handlers[name],
      };
    },
    [billing, navigation, queue, runCommand, t],
  );

  async function deleteJob({ job }: Prompt): Promise<void> {
    await queue.deleteJobs([job.id]);
    onJobSuperseded?.();
  }

  async function sendToNotebook({ name, job }: Prompt, notebookRemoteId: string): Promise<void> {
    if (name === 'move') {
      await queue.moveJob(job.id, notebookRemoteId);
      return;
    }
    await queue.resendJob(job.id, notebookRemoteId);
    showToast({ message: t('common.addedToQueue') });
    onJobSuperseded?.();
  }

  const closePrompt = (): void => setPrompt(current => current && { ...current, isOpen: false });

  return (
    <JobActionContext value={getJobAction}>
      {children}
      {prompt?.name === 'delete' && (
        <ConfirmDialog
          isOpen={prompt.isOpen}
          title={t('queue.deleteDialog.title')}
          message={t('queue.deleteDialog.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onClose={closePrompt}
          onConfirm={() => runCommand(() => deleteJob(prompt))}
        />
      )}
      {prompt !== null && prompt.name !== 'delete' && (
        <NotebookPickerSheet
          isOpen={prompt.isOpen}
          title={t(prompt.name === 'move' ? 'queue.moveTitle' : 'queue.resendTitle')}
          selectedRemoteId={prompt.job.notebookRemoteId}
          onClose={closePrompt}
          onSelect={notebookRemoteId => runCommand(() => sendToNotebook(prompt, notebookRemoteId))}
        />
      )}
    </JobActionContext>
  );
}

export function useJobAction(): GetJobAction {
  return useRequiredContext(JobActionContext, 'JobActionContext');
}
