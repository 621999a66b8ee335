import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/Touchable';
import { layout, radii } from '../../../theme/tokens';

/** The width of a row's tile or icon. */
export const SLOT_WIDTH = 36;
export const ROW_GAP = 12;
/** The distance from the screen's edge to a row's fill. */
export const FILL_INSET = 8;
export const LONG_PRESS_DELAY_MS = 260;

export const IconSlot = styled.View`
  align-items: center;
  width: ${SLOT_WIDTH}px;
`;

/** Its content starts at the screen margin, plus one indent for each level of `$depth`. */
export const RowButton = styled(Touchable).attrs({ feedback: 'fill' as const })<{
  $depth: number;
  $isHighlighted?: boolean;
}>`
  flex-direction: row;
  align-items: center;
  gap: ${ROW_GAP}px;
  min-height: ${layout.minTargetSize}px;
  margin: 0px ${FILL_INSET}px 0px ${({ $depth }) => FILL_INSET + $depth * layout.indentWidth}px;
  padding: 0px ${layout.screenMargin - FILL_INSET}px;
  border-radius: ${radii.selection}px;
  background-color: ${({ theme, $isHighlighted }) =>
    $isHighlighted ? theme.colors.accentFill : 'transparent'};
`;

const Guide = styled.View<{ $level: number }>`
  position: absolute;
  top: 0px;
  bottom: 0px;
  left: ${({ $level }) => layout.screenMargin + SLOT_WIDTH / 2 + $level * layout.indentWidth - 1}px;
  width: 1px;
  background-color: ${({ theme }) => theme.colors.separator};
`;

/** A vertical line below the icon of each ancestor. */
export function IndentGuides({ depth }: { depth: number }): ReactElement {
  return (
    <>
      {Array.from({ length: depth }, (_, level) => (
        <Guide key={level} $level={level} />
      ))}
    </>
  );
}
