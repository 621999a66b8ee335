import styled, { css } from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';

const topEdge = css`
  margin-top: 4px;
  border-top-width: 1px;
  border-top-left-radius: ${radii.card}px;
  border-top-right-radius: ${radii.card}px;
`;

const bottomEdge = css`
  margin-bottom: 4px;
  border-bottom-width: 1px;
  border-bottom-left-radius: ${radii.card}px;
  border-bottom-right-radius: ${radii.card}px;
`;

/** One list item's share of a card, so that a long card is virtualized. */
export const CardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  margin-right: ${layout.screenMargin}px;
  margin-left: ${layout.screenMargin}px;
  border-right-width: 1px;
  border-left-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
  ${({ $isFirst }) => $isFirst && topEdge}
  ${({ $isLast }) => $isLast && bottomEdge}
`;
