import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Fill, Separator } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Tile } from '../../../components/Tile';
import type { Notebook } from '../../../library/layout';
import type { UnavailableReason } from '../../../library/pickerRows';
import { layout } from '../../../theme/tokens';
import { formatNotebookTitle } from '../formatNotebookTitle';
import { useSourceUsage } from '../useSourceUsage';
import { PickerOption } from './PickerOption';

interface PickerNotebookItemProps {
  notebook: Notebook;
  /** Empty for a notebook in no folder. */
  folderPath: string;
  isArchived: boolean;
  unavailableReason: UnavailableReason | null;
  sourceLimit: number | null;
  isSelected: boolean;
  hasSeparator: boolean;
  onSelect: (notebookRemoteId: string) => void;
  onOpen: (notebookRemoteId: string) => void;
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
`;

const TopSeparator = styled(Separator)`
  position: absolute;
  top: 0px;
  right: ${layout.screenMargin}px;
  left: ${layout.rowTextInset}px;
`;

const Usage = styled.View`
  align-items: flex-end;
  gap: 5px;
`;

const Meter = styled(ProgressBar)`
  width: 54px;
`;

const OpenButton = styled(IconButton)`
  margin: 0px 6px 0px -12px;
`;

export const PickerNotebookItem = memo(function PickerNotebookItemView({
  notebook,
  folderPath,
  isArchived,
  unavailableReason,
  sourceLimit,
  isSelected,
  hasSeparator,
  onSelect,
  onOpen,
}: PickerNotebookItemProps): ReactElement {
  const { t } = useTranslation();
  const {
    label: usage,
    fraction,
    isNearlyFull,
  } = useSourceUsage(notebook.sourceCount, sourceLimit);
  const title = formatNotebookTitle(t, notebook.title);
  const location = isArchived ? t('picker.archived') : folderPath || t('library.noFolder');
  const detail = unavailableReason ? t(`picker.unavailable.${unavailableReason}`) : location;

  return (
    <Container>
      {hasSeparator && <TopSeparator />}
      <Fill>
        <PickerOption
          accessibleName={[title, detail, usage].join(', ')}
          tile={<Tile emoji={notebook.emoji} fillColor={isSelected ? 'surface' : 'controlFill'} />}
          title={title}
          detail={detail}
          isSelected={isSelected}
          isDisabled={unavailableReason !== null}
          onPress={() => onSelect(notebook.remoteId)}
        >
          <Usage>
            <AppText
              variant="footnote"
              color={isNearlyFull ? 'warning' : 'textSubtle'}
              weight={isNearlyFull ? '600' : '400'}
              maxFontSizeMultiplier={1.3}
              isTabular
            >
              {sourceLimit === null
                ? usage
                : t('picker.usage', { used: notebook.sourceCount, limit: sourceLimit })}
            </AppText>
            {sourceLimit !== null && (
              <Meter
                fraction={fraction}
                color={isNearlyFull ? 'warningIndicator' : 'borderStrong'}
              />
            )}
          </Usage>
        </PickerOption>
      </Fill>
      {unavailableReason === 'full' && (
        <OpenButton
          icon="open-outline"
          color="accent"
          label={t('picker.openNotebook', { title })}
          onPress={() => onOpen(notebook.remoteId)}
        />
      )}
    </Container>
  );
});
