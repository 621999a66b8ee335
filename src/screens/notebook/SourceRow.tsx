import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { RemoteSource, SourceType } from '../../api/providerTypes';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { Tile } from '../../components/Tile';
import { useFormatters } from '../../i18n/useFormatters';
import { layout } from '../../theme/tokens';

const TYPE_ICONS: Record<SourceType, IconName> = {
  pending: 'document-outline',
  text: 'text-outline',
  markdown: 'document-text-outline',
  webPage: 'link-outline',
  youtube: 'play-circle-outline',
  pdf: 'document-outline',
  document: 'document-text-outline',
  slides: 'easel-outline',
  csv: 'grid-outline',
  epub: 'book-outline',
  image: 'image-outline',
  media: 'musical-notes-outline',
  driveFile: 'document-outline',
  other: 'document-outline',
};

const STATUS_STYLES = {
  preparing: { icon: 'pause-circle-outline', color: 'warning' },
  processing: { icon: 'time-outline', color: 'accent' },
  failed: { icon: 'alert-circle', color: 'error' },
} as const;

const Container = styled(Row)`
  min-height: 56px;
  padding: 8px ${layout.screenMargin}px;
`;

export const SourceRow = memo(function SourceRowView({
  source,
}: {
  source: RemoteSource;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { title, type, status, addedAt } = source;
  const details = [
    t(`notebook.sourceType.${type}`),
    ...(addedAt === null ? [] : [formatDay(addedAt)]),
  ];
  return (
    <Container accessible $gap={12}>
      <Tile icon={TYPE_ICONS[type]} />
      <Fill>
        <AppText numberOfLines={4}>{title || t('notebook.untitledSource')}</AppText>
        <AppText variant="footnote" color="textSubtle">
          {status !== 'ready' && (
            <>
              <AppText variant="footnote" weight="500" color={STATUS_STYLES[status].color}>
                {t(`notebook.sourceStatus.${status}`)}
              </AppText>
              {' · '}
            </>
          )}
          {details.join(' · ')}
        </AppText>
      </Fill>
      {status !== 'ready' && (
        <Icon name={STATUS_STYLES[status].icon} color={STATUS_STYLES[status].color} />
      )}
    </Container>
  );
});
