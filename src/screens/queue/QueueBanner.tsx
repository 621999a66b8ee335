import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useWorkspace } from '../../context/RuntimeContext';
import { useShowSignIn } from '../../context/SignInContext';
import { useFormatters } from '../../i18n/useFormatters';
import { canRetryJob, isConnectionFailure } from '../../imports/queue/jobRules';
import { layout } from '../../theme/tokens';
import { useQueueCommand } from '../shared/jobs/useQueueCommand';
import { useRemainingDelay } from '../shared/jobs/useRemainingDelay';
import type { QueueSections } from './queueItems';

const ListBanner = styled(Banner)`
  margin: 0px ${layout.screenMargin}px;
`;

/** Says why jobs are waiting, or offers to retry those that failed for lack of a connection. */
export function QueueBanner({ sections }: { sections: QueueSections }): ReactElement | null {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const { queue } = useWorkspace();
  const { isOnline, isSignedIn } = useStore(queue.store, state => state.conditions);
  const pauseMs = useRemainingDelay(useStore(queue.store, state => state.rateLimitPause));
  const showSignIn = useShowSignIn();
  const runCommand = useQueueCommand();
  const count = sections.active.length;

  if (!isOnline) {
    return (
      <ListBanner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={count > 0 ? t('queue.banners.offline', { count }) : undefined}
      />
    );
  }
  if (!isSignedIn && count > 0) {
    return (
      <ListBanner
        tone="warning"
        icon="person-circle-outline"
        title={t('common.signedOut')}
        message={t('queue.banners.signedOut', { count })}
        action={{ label: t('common.signIn'), onPress: showSignIn }}
      />
    );
  }
  if (pauseMs > 0 && count > 0) {
    return (
      <ListBanner
        tone="warning"
        icon="time-outline"
        title={t('queue.errors.rateLimited.title')}
        message={t('queue.banners.rateLimited', { countdown: formatCountdown(pauseMs) })}
      />
    );
  }
  const jobIds = sections.failed
    .filter(job => isConnectionFailure(job) && canRetryJob(job))
    .map(job => job.id);
  if (jobIds.length === 0) {
    return null;
  }
  return (
    <ListBanner
      icon="cloud-done-outline"
      title={t('queue.banners.reconnectedTitle')}
      message={t('queue.banners.reconnected', { count: jobIds.length })}
      action={{
        label: t('queue.banners.retryNow'),
        onPress: () => runCommand(() => queue.retryJobs(jobIds)),
      }}
    />
  );
}
