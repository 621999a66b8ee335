import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';
import { AppText } from './AppText';
import { HeaderButton, HeaderCapsule } from './HeaderButton';
import { Fill, Row } from './layout';

/** In a narrower window, a large title would wrap beside its buttons. */
const MIN_LARGE_TITLE_WINDOW_WIDTH = 360;

interface ScreenHeaderProps {
  title?: string;
  /** Makes this the header of a pushed screen: a back button and a centered title. */
  onBack?: () => void;
  /** Shows the hairline. See `useIsScrolled`. */
  isScrolled?: boolean;
  /** A `HeaderCapsule`. */
  children?: ReactNode;
}

const Bar = styled(Row)<{ $isScrolled: boolean }>`
  z-index: 1;
  min-height: 60px;
  padding: 4px ${layout.screenMargin}px 8px;
  border-bottom-width: ${StyleSheet.hairlineWidth}px;
  border-bottom-color: ${({ theme, $isScrolled }) =>
    $isScrolled ? theme.colors.separator : 'transparent'};
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Balances the back button, so that the title is centered. */
const ButtonSpacer = styled.View`
  width: 48px;
`;

export function ScreenHeader({
  title,
  onBack,
  isScrolled = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const tabVariant =
    useWindowDimensions().width < MIN_LARGE_TITLE_WINDOW_WIDTH ? 'title' : 'largeTitle';
  return (
    <Bar $gap={12} $isScrolled={isScrolled}>
      {onBack && (
        <HeaderCapsule>
          <HeaderButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        </HeaderCapsule>
      )}
      <Fill>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onBack ? 'headline' : tabVariant}
            align={onBack && 'center'}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </Fill>
      {children ?? (onBack && <ButtonSpacer />)}
    </Bar>
  );
}

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns whether a list has left its top, and the `onScroll` handler for that list. */
export function useIsScrolled(): [boolean, ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback<ScrollHandler>(
    event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    [],
  );
  return [isScrolled, handleScroll];
}
