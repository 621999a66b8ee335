import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

/** Takes the remaining space of its row or column. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0px;
`;

export const Separator = styled.View<{ $inset?: number }>`
  height: ${StyleSheet.hairlineWidth}px;
  margin-left: ${({ $inset = 0 }) => $inset}px;
  background-color: ${({ theme }) => theme.colors.separator};
`;
