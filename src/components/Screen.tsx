import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';

/** An iOS modal starts below the status bar, so the top inset does not apply to it. */
const IOS_MODAL_TOP_PADDING = 14;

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
  isModal?: boolean;
  children: ReactNode;
}

/** The root of every screen. It keeps content clear of the top and side insets, not the bottom. */
export function Screen({ isModal = false, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === 'ios' ? IOS_MODAL_TOP_PADDING : top;
  return (
    <Background style={{ paddingTop, paddingLeft: left, paddingRight: right }}>
      <Content>{children}</Content>
    </Background>
  );
}
