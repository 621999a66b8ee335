import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row, Separator } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Surface } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useFormatters } from '../../i18n/useFormatters';
import type { Job, JobErrorCode } from '../../imports/queue/job';
import { isJobActive } from '../../imports/queue/jobStates';
import { PROVIDER_SOURCE_LIMITS } from '../../settings/chunkLimits';
import { layout, radii } from '../../theme/tokens';
import { getFailureTone } from '../shared/jobs/jobPresentation';
import { useJobStatus } from '../shared/jobs/useJobStatus';
import { useNotebookTitle } from '../shared/jobs/useNotebookTitle';
import { joinDetails } from '../shared/joinDetails';
import { listJobSteps } from './jobSteps';
import { StatusSteps } from './StatusSteps';

const Container = styled(Column)`
  padding: 6px ${layout.screenMargin}px 4px;
`;

const StatusSection = styled(Column)`
  padding: 12px 16px;
`;

const LinkRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding: 8px 16px;
  border-radius: ${radii.card}px;
`;

function getTypeLabel(t: TFunction, job: Job): string {
  if (job.kind === 'url') {
    return t(job.isLinkSource ? 'sourceDetail.types.link' : 'notebook.sourceType.webPage');
  }
  if (job.extension === 'txt') {
    return t('notebook.sourceType.text');
  }
  return job.extension === 'md' ? t('notebook.sourceType.markdown') : job.extension.toUpperCase();
}

function getDestinationKey(job: Job) {
  if (job.state === 'done') {
    return 'sourceDetail.sentTo';
  }
  return isJobActive(job) ? 'sourceDetail.sendingTo' : 'sourceDetail.intendedFor';
}

/** The title is a component, so that `Trans` does not parse it as markup. */
function NotebookTitle({ job }: { job: Job }): ReactElement {
  return (
    <AppText variant="footnote" weight="600">
      {useNotebookTitle(job.notebookRemoteId)}
    </AppText>
  );
}

function FailureBanner({ errorCode }: { errorCode: JobErrorCode }): ReactElement {
  const { t } = useTranslation();
  const maxSize = useFormatters().formatBytes(PROVIDER_SOURCE_LIMITS.maxByteCount);
  return (
    <Banner
      tone={getFailureTone(errorCode)}
      title={t(`queue.errors.${errorCode}.title`)}
      message={t(`queue.errors.${errorCode}.advice`, { maxSize })}
    />
  );
}

function CurrentStatus({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { activity, label, color, percent } = useJobStatus(job);
  return (
    <StatusSection $gap={8}>
      <Row $gap={12}>
        <Fill>
          <AppText variant="label" color={color} isTabular>
            {label}
          </AppText>
          {activity.kind === 'waitingForRetry' && job.errorCode !== null && (
            <AppText variant="footnote" color="textSubtle">
              {t(`queue.errors.${job.errorCode}.title`)}
            </AppText>
          )}
        </Fill>
        {percent !== null && (
          <AppText variant="label" color={color} isTabular>
            {formatPercent(percent)}
          </AppText>
        )}
      </Row>
      {percent !== null && <ProgressBar fraction={percent / 100} />}
    </StatusSection>
  );
}

function LinkCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Surface>
      <LinkRow
        role="link"
        aria-label={t('sourceDetail.openLink', { url })}
        onPress={() => openUrl(url)}
      >
        <Icon name="link-outline" />
        <Fill>
          <AppText variant="footnote" color="textSupporting" numberOfLines={2}>
            {url}
          </AppText>
        </Fill>
        <Icon name="open-outline" size={18} color="textSubtle" />
      </LinkRow>
    </Surface>
  );
}

export function JobSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isFailed = job.state === 'failed';
  return (
    <Container $gap={14}>
      <Column $gap={2}>
        <AppText role="heading" variant="title" numberOfLines={4}>
          {job.title}
        </AppText>
        <AppText variant="footnote" color="textSubtle">
          {joinDetails(getTypeLabel(t, job), job.sizeBytes > 0 && formatBytes(job.sizeBytes))}
          {' · '}
          <Trans
            i18nKey={getDestinationKey(job)}
            components={{ notebook: <NotebookTitle job={job} /> }}
          />
        </AppText>
      </Column>
      {isFailed && <FailureBanner errorCode={job.errorCode ?? 'unexpected'} />}
      <Surface>
        <StatusSteps steps={listJobSteps(job)} />
        {!isFailed && job.state !== 'done' && (
          <>
            <Separator />
            <CurrentStatus job={job} />
          </>
        )}
      </Surface>
      {job.url !== null && <LinkCard url={job.url} />}
    </Container>
  );
}
