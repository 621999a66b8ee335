import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Column, Fill, Row } from '../../components/layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Tile } from '../../components/Tile';
import type { Job } from '../../imports/queue/job';
import { getJobIcon } from '../shared/jobs/jobPresentation';
import { CardSegment } from './CardSegment';
import type { PreviewNoticeName } from './detailItems';
import { MarkdownText } from './MarkdownText';

/** Each paragraph has a bottom margin, which completes the bottom padding. */
const PageSegment = styled(CardSegment)`
  padding: ${({ $isFirst }) => ($isFirst ? 14 : 0)}px 16px ${({ $isLast }) => ($isLast ? 4 : 0)}px;
`;

const PlainText = styled(AppText)`
  margin-bottom: 10px;
`;

const NoticeCard = styled(CardSegment)`
  padding: 14px 16px;
`;

interface PreviewPageProps {
  text: string;
  isMarkdown: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const PreviewPage = memo(function PreviewPageContent({
  text,
  isMarkdown,
  isFirst,
  isLast,
}: PreviewPageProps): ReactElement {
  return (
    <PageSegment $isFirst={isFirst} $isLast={isLast}>
      {isMarkdown ? (
        <MarkdownText text={text} />
      ) : (
        <PlainText selectable variant="callout" color="textSupporting">
          {text.trimEnd()}
        </PlainText>
      )}
    </PageSegment>
  );
});

const NOTICE_KEYS = {
  link: ['sourceDetail.preview.link', 'sourceDetail.preview.linkMessage'],
  pdf: ['sourceDetail.preview.unsupported', 'sourceDetail.preview.pdf'],
  unchanged: ['sourceDetail.preview.unsupported', 'sourceDetail.preview.unchanged'],
  failed: ['sourceDetail.preview.failed', null],
} as const;

/** Replaces the text while it loads or if there is none. */
export function PreviewNotice({ job, name }: { job: Job; name: PreviewNoticeName }): ReactElement {
  const { t } = useTranslation();
  if (name === 'loading') {
    return (
      <NoticeCard $isFirst $isLast>
        <Skeleton>
          <Column $gap={10}>
            <SkeletonBlock $width="55%" $height={14} />
            <SkeletonBlock $height={10} />
            <SkeletonBlock $width="80%" $height={10} />
          </Column>
        </Skeleton>
      </NoticeCard>
    );
  }
  const [titleKey, messageKey] = NOTICE_KEYS[name];
  return (
    <NoticeCard $isFirst $isLast>
      <Row $gap={12}>
        <Tile icon={getJobIcon(job)} fillColor="controlFill" />
        <Fill>
          <AppText variant="callout">{t(titleKey)}</AppText>
          {messageKey !== null && (
            <AppText variant="footnote" color="textSubtle">
              {t(messageKey)}
            </AppText>
          )}
        </Fill>
      </Row>
    </NoticeCard>
  );
}
