import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Fill, Row, Separator } from '../../components/layout';
import { useContextMenu } from '../../components/overlay/ContextMenu';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { SwipeableRow, type SwipeAction } from '../../components/SwipeableRow';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/RuntimeContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Job } from '../../imports/queue/job';
import type { JobActivity } from '../../imports/queue/jobActivity';
import { canCancelJob } from '../../imports/queue/jobRules';
import { isJobActive } from '../../imports/queue/jobStates';
import { layout, typography } from '../../theme/tokens';
import { listAllActionNames, listMainActionNames } from '../shared/jobs/jobActionNames';
import { useJobAction } from '../shared/jobs/JobActionsProvider';
import { getJobIcon, isNotebookFailure } from '../shared/jobs/jobPresentation';
import { useJobStatus, type JobStatus } from '../shared/jobs/useJobStatus';
import { useNotebookTitle } from '../shared/jobs/useNotebookTitle';

/** An activity without an icon shows its percentage or a spinner. */
const STATUS_ICONS: Partial<Record<JobActivity['kind'], IconName>> = {
  queued: 'time-outline',
  waitingForRetry: 'time-outline',
  waitingForNetwork: 'pause-circle-outline',
  waitingForSignIn: 'pause-circle-outline',
  waitingForWifi: 'pause-circle-outline',
  failed: 'alert-circle',
  cancelled: 'close-circle-outline',
  done: 'checkmark-circle',
};

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  padding: 11px ${layout.screenMargin}px;
`;

const TitleLine = styled(Row)`
  align-items: flex-start;
  margin-bottom: 1px;
`;

/** One line high, so that the row keeps its height when the indicator changes. */
const IndicatorSlot = styled.View`
  justify-content: center;
`;

const Bar = styled(ProgressBar)`
  margin-top: 8px;
`;

const Chips = styled(Row)`
  flex-wrap: wrap;
  margin-top: -7px;
  padding: 4px ${layout.screenMargin}px 11px ${layout.rowTextInset}px;
`;

const Hairline = styled(Separator)`
  margin-right: ${layout.screenMargin}px;
`;

function StatusIndicator({ activity, color, percent }: JobStatus): ReactElement {
  const { formatPercent } = useFormatters();
  const icon = STATUS_ICONS[activity.kind];
  if (icon !== undefined) {
    const iconColor = color === 'warning' ? 'warningIndicator' : color;
    return <Icon name={icon} size={21} color={activity.kind === 'done' ? 'accent' : iconColor} />;
  }
  return percent === null ? (
    <Spinner />
  ) : (
    <AppText variant="callout" weight="600" color="accent" isTabular>
      {formatPercent(percent)}
    </AppText>
  );
}

function ActionChips({ job }: { job: Job }): ReactElement {
  const getJobAction = useJobAction();
  return (
    <Chips $gap={8}>
      {listMainActionNames(job).map((name, index) => {
        const { label, icon, onPress } = getJobAction(job, name);
        return (
          <Button
            key={name}
            label={label}
            size="small"
            icon={index === 0 ? icon : undefined}
            variant={name === 'cancel' ? 'text' : 'outlined'}
            color={name === 'cancel' ? 'textSubtle' : undefined}
            onPress={onPress}
          />
        );
      })}
    </Chips>
  );
}

function useSwipeActions(job: Job): SwipeAction[] {
  const { t } = useTranslation();
  const getJobAction = useJobAction();
  const cancelAction: SwipeAction = { ...getJobAction(job, 'cancel'), tone: 'neutral' };
  const deleteAction: SwipeAction = {
    ...getJobAction(job, 'delete'),
    label: t('common.delete'),
    tone: 'error',
  };
  return [
    ...(canCancelJob(job) ? [cancelAction] : []),
    ...(isJobActive(job) ? [] : [deleteAction]),
  ];
}

interface JobRowProps {
  job: Job;
  hasSeparator: boolean;
}

export const JobRow = memo(function JobRowContent({
  job,
  hasSeparator,
}: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatTimeOrDay } = useFormatters();
  const { haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const openMenu = useContextMenu();
  const anchorRef = useRef<View>(null);
  const getJobAction = useJobAction();
  const swipeActions = useSwipeActions(job);
  const status = useJobStatus(job);
  const notebookTitle = useNotebookTitle(job.notebookRemoteId);

  const menuActions = listAllActionNames(job).map(name => getJobAction(job, name));
  const isDone = job.state === 'done';
  const isFailed = job.state === 'failed';
  const doneLabel =
    job.chunks.length > 1
      ? t('queue.chunkCount', { count: job.chunks.length })
      : isDone && formatTimeOrDay(job.finishedAt ?? job.createdAt);
  const showsNotebook = !isFailed || isNotebookFailure(job.errorCode);
  const lineCount = fontScale > 1.3 ? 3 : 1;
  const accessibleName = [
    job.title,
    status.label,
    status.percent !== null && formatPercent(status.percent),
    isDone && doneLabel,
    notebookTitle,
  ];

  return (
    <>
      {hasSeparator && <Hairline $inset={layout.rowTextInset} />}
      <SwipeableRow actions={swipeActions} onOpen={() => haptics.playEffect('impactLight')}>
        <Summary
          ref={anchorRef}
          feedback="fill"
          aria-label={accessibleName.filter(Boolean).join(', ')}
          accessibilityActions={menuActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            menuActions.find(action => action.name === nativeEvent.actionName)?.onPress()
          }
          onPress={() => navigation.navigate('SourceDetail', { jobId: job.id })}
          onLongPress={() => {
            haptics.playEffect('impactMedium');
            openMenu(anchorRef.current, menuActions);
          }}
        >
          <Tile icon={getJobIcon(job)} />
          <Fill>
            <TitleLine $gap={12}>
              <Fill>
                <AppText numberOfLines={lineCount}>{job.title}</AppText>
              </Fill>
              <IndicatorSlot style={{ height: typography.body.lineHeight * fontScale }}>
                <StatusIndicator {...status} />
              </IndicatorSlot>
            </TitleLine>
            <AppText
              variant="footnote"
              color="textSubtle"
              numberOfLines={isFailed || job.state === 'cancelled' ? undefined : lineCount}
            >
              <AppText
                variant="footnote"
                color={status.color}
                weight={status.color === 'textSubtle' ? '400' : '500'}
                isTabular={status.activity.kind === 'waitingForRetry'}
              >
                {isDone ? doneLabel : status.label}
              </AppText>
              {showsNotebook && ` · ${notebookTitle}`}
            </AppText>
            {status.percent !== null && <Bar fraction={status.percent / 100} />}
          </Fill>
        </Summary>
        {isFailed && <ActionChips job={job} />}
      </SwipeableRow>
    </>
  );
});
