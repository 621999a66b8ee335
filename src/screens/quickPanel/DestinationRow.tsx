import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Fill } from '../../components/layout';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../theme/tokens';
import { formatNotebookTitle } from '../shared/formatNotebookTitle';
import { useSourceUsage } from '../shared/useSourceUsage';
import type { Destination } from './useDraftForm';

interface DestinationRowProps {
  destination: Destination | null;
  onPress: () => void;
}

const Card = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 62px;
  padding: 8px 14px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.separator};
`;

export function DestinationRow({ destination, onPress }: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const { label: usage } = useSourceUsage(
    destination?.notebook.sourceCount ?? 0,
    destination?.sourceLimit ?? null,
  );
  const title = destination
    ? formatNotebookTitle(t, destination.notebook.title)
    : t('picker.title');

  function getDetail({ reason, unavailableReason }: Destination): string {
    if (unavailableReason !== null) {
      return t(`picker.unavailable.${unavailableReason}`);
    }
    return reason === 'chosen' ? usage : t(`quickPanel.reason.${reason}`, { usage });
  }

  const detail = destination && getDetail(destination);
  return (
    <Column $gap={8}>
      <AppText aria-hidden variant="label" color="textSupporting">
        {t('quickPanel.sendTo')}
      </AppText>
      <Card
        aria-label={t('quickPanel.sendToNotebook', {
          notebook: detail === null ? title : `${title}, ${detail}`,
        })}
        feedback="fill"
        onPress={onPress}
      >
        <Tile emoji={destination?.notebook.emoji} fillColor="controlFill" />
        <Fill>
          <AppText numberOfLines={1}>{title}</AppText>
          {detail !== null && (
            <AppText
              variant="footnote"
              color={destination?.unavailableReason ? 'error' : 'textSubtle'}
              numberOfLines={2}
            >
              {detail}
            </AppText>
          )}
        </Fill>
        <Icon name="chevron-forward" size={18} color="textSubtle" />
      </Card>
    </Column>
  );
}
