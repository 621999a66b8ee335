import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill, Row } from '../layout';
import { Touchable } from '../Touchable';
import { useBottomOffset } from '../useBottomOffset';
import { SheetContext } from './BottomSheet';
import { useOverlayBack, useOverlayFocus } from './Overlay';

interface SheetPageProps {
  title: string;
  /** Shows a back button, for a page that replaced another in the same sheet. */
  onBack?: () => void;
  /**
   * Fills the screen and renders `children` without a scroll view, for a `BottomSheetFlatList`.
   * Otherwise the sheet is as high as its content, which scrolls if it does not fit.
   */
  isFullHeight?: boolean;
  /** Stays visible below the content, also with the keyboard open. */
  footer?: ReactNode;
  /** Has no side margins of its own. */
  children: ReactNode;
}

/** In a lower window, the keyboard leaves room only for one field and the footer. */
const MIN_WINDOW_HEIGHT_FOR_TITLE = 480;

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin: 8px 0px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.borderStrong};
  opacity: 0.4;
`;

const TitleRow = styled(Row)`
  padding: 4px ${layout.screenMargin}px 12px;
`;

const RoundButton = styled(Touchable).attrs({ hitSlop: 6 })`
  align-items: center;
  justify-content: center;
  width: 36px;
  height: 36px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.controlFill};
`;

const Footer = styled.View<{ $isEmpty: boolean }>`
  gap: 8px;
  padding: ${({ $isEmpty }) => ($isEmpty ? 0 : 12)}px ${layout.screenMargin}px 0px;
`;

export function SheetPage({
  title,
  onBack,
  isFullHeight = false,
  footer,
  children,
}: SheetPageProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useContext(SheetContext);
  const setHeight = sheet?.setHeight;
  const bottomOffset = useBottomOffset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const windowHeight = useWindowDimensions().height;
  const isTitleHidden = isKeyboardVisible && windowHeight < MIN_WINDOW_HEIGHT_FOR_TITLE;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const titleRef = useOverlayFocus<Text>();
  useOverlayBack(onBack);

  useEffect(() => {
    if (isFullHeight) {
      setHeight?.('100%');
    } else if (contentHeight > 0) {
      setHeight?.(Math.ceil(headerHeight + contentHeight + footerHeight));
    }
  }, [isFullHeight, headerHeight, contentHeight, footerHeight, setHeight]);

  return (
    <Fill role="dialog" aria-modal aria-label={title}>
      <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
        <Handle />
        {!isTitleHidden && (
          <TitleRow $gap={12}>
            {onBack && (
              <RoundButton aria-label={t('common.back')} onPress={onBack}>
                <Icon name="chevron-back" color="textPrimary" />
              </RoundButton>
            )}
            <Fill>
              <AppText ref={titleRef} role="heading" variant="headline" numberOfLines={2}>
                {title}
              </AppText>
            </Fill>
            <RoundButton aria-label={t('common.close')} onPress={sheet?.closeSheet}>
              <Icon name="close" color="textPrimary" />
            </RoundButton>
          </TitleRow>
        )}
      </View>
      {isFullHeight ? (
        <Fill>{children}</Fill>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
            {children}
          </View>
        </BottomSheetScrollView>
      )}
      {(footer !== undefined || !isFullHeight) && (
        <Footer
          $isEmpty={footer === undefined}
          style={{ paddingBottom: isKeyboardVisible ? layout.minBottomOffset : bottomOffset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      )}
    </Fill>
  );
}
