import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Surface } from '../../../components/Surface';
import type { ItemRow } from '../../../library/libraryRows';
import { layout, radii } from '../../../theme/tokens';
import { ItemContent } from '../rows/ItemContent';
import { ROW_GAP } from '../rows/rowLayout';
import { useItemText } from '../rows/useItemText';

const Card = styled(Surface)`
  flex-direction: row;
  align-items: center;
  gap: ${ROW_GAP}px;
  margin: 0px ${layout.screenMargin}px;
  padding: 0px 14px 0px 10px;
`;

export function DraggedCard({ row }: { row: ItemRow }): ReactElement {
  const text = useItemText(row);
  return (
    <Card elevation="high" radius={radii.draggedRow}>
      <ItemContent row={row} text={text} maxLineCount={1} />
      <Icon name="reorder-two-outline" color="textSubtle" />
    </Card>
  );
}
