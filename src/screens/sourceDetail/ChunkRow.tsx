import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Fill, Row, Separator } from '../../components/layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Spinner } from '../../components/Spinner';
import { useFormatters } from '../../i18n/useFormatters';
import { formatChunkTitle } from '../../imports/files/fileFormats';
import type { Chunk, Job } from '../../imports/queue/job';
import { joinDetails } from '../shared/joinDetails';
import { CardSegment } from './CardSegment';

const STATUS_ICONS = {
  notSent: { name: 'ellipse-outline', color: 'borderStrong' },
  unconfirmed: { name: 'help-circle', color: 'warningIndicator' },
  processing: { name: 'checkmark-circle-outline', color: 'accent' },
  ready: { name: 'checkmark-circle', color: 'accent' },
} as const;

const Content = styled(Row)`
  min-height: 54px;
  padding: 7px 16px;
`;

function getChunkStatus(
  { state }: Chunk,
  isUploading: boolean,
): keyof typeof STATUS_ICONS | 'sending' {
  switch (state) {
    case 'adding':
    case 'transferring':
      return isUploading ? 'sending' : 'unconfirmed';
    case 'registered':
      return isUploading ? 'sending' : 'notSent';
    case 'unconfirmed':
    case 'processing':
    case 'ready':
      return state;
    default:
      return 'notSent';
  }
}

function describePages(t: TFunction, { pageFrom, pageTo }: Chunk): string | null {
  if (pageFrom === null || pageTo === null) {
    return null;
  }
  return pageFrom === pageTo
    ? t('sourceDetail.page', { pageNumber: pageFrom })
    : t('sourceDetail.pageRange', { pageFrom, pageTo });
}

/** Names the limit that the first chunk came closer to. */
export function ChunkSectionHeader({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { chunks, chunkLimits } = job;
  const title = t('queue.chunkCount', { count: chunks.length });
  if (chunks[0] === undefined || chunkLimits === null) {
    return <SectionHeader title={title} />;
  }
  const { maxCharacterCount, maxByteCount } = chunkLimits;
  const { characterCount, byteSize } = chunks[0];
  const detail =
    (characterCount ?? 0) / maxCharacterCount >= byteSize / maxByteCount
      ? t('sourceDetail.splitAtCharacters', { limit: maxCharacterCount })
      : t('sourceDetail.splitAtSize', { size: formatBytes(maxByteCount) });
  return <SectionHeader title={title} detail={detail} />;
}

interface ChunkRowProps {
  chunk: Chunk;
  chunkCount: number;
  jobTitle: string;
  isUploading: boolean;
}

export const ChunkRow = memo(function ChunkRowContent({
  chunk,
  chunkCount,
  jobTitle,
  isUploading,
}: ChunkRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const status = getChunkStatus(chunk, isUploading);
  const statusLabel = t(`sourceDetail.chunkStatus.${status}`);
  const title = formatChunkTitle(jobTitle, chunk.index, chunkCount);
  const size = joinDetails(
    describePages(t, chunk),
    chunk.characterCount === null
      ? formatBytes(chunk.byteSize)
      : t('common.characterCount', { count: chunk.characterCount }),
  );
  return (
    <CardSegment $isFirst={chunk.index === 0} $isLast={chunk.index === chunkCount - 1}>
      {chunk.index > 0 && <Separator $inset={16} />}
      <Content $gap={12} accessible role="group" aria-label={[title, size, statusLabel].join(', ')}>
        <Fill>
          <AppText variant="callout">{title}</AppText>
          <AppText variant="footnote" color="textSubtle">
            {joinDetails(size, status !== 'ready' && statusLabel)}
          </AppText>
        </Fill>
        {status === 'sending' ? <Spinner /> : <Icon {...STATUS_ICONS[status]} size={21} />}
      </Content>
    </CardSegment>
  );
});
