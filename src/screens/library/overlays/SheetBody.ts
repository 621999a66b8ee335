import styled from 'styled-components/native';
import { layout } from '../../../theme/tokens';

export const SheetBody = styled.View`
  gap: 12px;
  padding: 0px ${layout.screenMargin}px 8px;
`;
