import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';

const Background = styled.View`
  flex: 1;
  align-items: center;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View`
  flex: 1;
  width: 100%;
  max-width: ${layout.maxContentWidth}px;
`;

interface ScreenProps {
  /** Replaces the top safe-area inset, for an iOS modal that starts below the status bar. */
  topInset?: number;
  children: ReactNode;
}

/** The root of every screen. It keeps content clear of the top and side insets, not the bottom. */
export function Screen({ topInset, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Background style={{ paddingTop: topInset ?? top, paddingLeft: left, paddingRight: right }}>
      <Content>{children}</Content>
    </Background>
  );
}
