import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/layout';
import { Tile } from '../../../components/Tile';
import type { ItemRow } from '../../../library/libraryRows';
import { FolderIcon } from '../../shared/FolderIcon';
import { IconSlot } from './rowLayout';
import type { ItemText } from './useItemText';

const TextColumn = styled(Fill)<{ $isTall: boolean }>`
  justify-content: center;
  min-height: ${({ $isTall }) => ($isTall ? 54 : 42)}px;
  padding: 6px 0px;
`;

interface ItemContentProps {
  row: ItemRow;
  text: ItemText;
  maxLineCount?: number;
}

/** The icon and text of a folder or notebook, for a horizontal container. */
export function ItemContent({ row, text, maxLineCount = 2 }: ItemContentProps): ReactElement {
  const folderWeight = row.depth === 0 ? '600' : '500';
  return (
    <>
      {row.kind === 'folder' ? (
        <IconSlot>
          <FolderIcon tint={row.tint} isOpen={row.isExpanded} />
        </IconSlot>
      ) : (
        <Tile emoji={row.notebook.emoji} />
      )}
      <TextColumn $isTall={text.detail !== null}>
        <AppText weight={row.kind === 'folder' ? folderWeight : '400'} numberOfLines={maxLineCount}>
          {text.title}
        </AppText>
        {text.detail !== null && (
          <AppText variant="footnote" color="textSubtle" numberOfLines={maxLineCount}>
            {text.detail}
          </AppText>
        )}
      </TextColumn>
    </>
  );
}
