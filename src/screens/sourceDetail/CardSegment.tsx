import styled from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';

/** One list item's share of a card, so that a long card is virtualized. */
export const CardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  margin: ${({ $isFirst }) => ($isFirst ? 4 : 0)}px ${layout.screenMargin}px
    ${({ $isLast }) => ($isLast ? 4 : 0)}px;
  border-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px 1px
    ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;
