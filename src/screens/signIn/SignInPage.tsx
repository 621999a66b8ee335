import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type { SignInFailure } from '../../account/signInFailure';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackHandler } from '../../components/useBackHandler';
import { useBottomOffset } from '../../components/useBottomOffset';
import { usePlatformComponents } from '../../context/PlatformComponentsContext';
import { layout } from '../../theme/tokens';
import { BrowserFrame } from './BrowserFrame';
import { useSignInPage } from './useSignInPage';

interface SignInPageProps {
  title: string;
  subtitle: string;
  onFailure: (failure: SignInFailure) => void;
}

/** Below this window height, the text around the page is hidden to leave room for its form. */
const MIN_HEIGHT_FOR_TEXT = 520;
/** The page cannot scroll out from between these texts, so they grow less than others. */
const MAX_FONT_SCALE = 1.3;

const Container = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Content = styled(Column)`
  flex: 1;
  padding: 4px ${layout.screenMargin}px 0px;
`;

const Toolbar = styled(Row)`
  justify-content: space-between;
`;

const Footer = styled(Row)`
  justify-content: center;
`;

const FooterText = styled(AppText)`
  flex-shrink: 1;
`;

const Center = styled(Fill)`
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: ${layout.screenMargin}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

function VerificationStatus(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('signIn.page.verifying'));
  return (
    <Center>
      <Spinner size="large" />
      <AppText variant="callout" color="textSubtle" align="center">
        {t('signIn.page.verifying')}
      </AppText>
    </Center>
  );
}

export function SignInPage({ title, subtitle, onFailure }: SignInPageProps): ReactElement {
  const { t } = useTranslation();
  const { WebPage } = usePlatformComponents();
  const page = useSignInPage(onFailure);
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isCompact = isKeyboardVisible || height < MIN_HEIGHT_FOR_TEXT;
  const cancelSignIn = (): void => onFailure('cancelled');
  useBackHandler(true, cancelSignIn);

  return (
    <Container behavior="padding" keyboardVerticalOffset={insets.top}>
      <Content
        $gap={14}
        style={{ paddingBottom: isKeyboardVisible ? layout.minBottomOffset : bottomOffset }}
      >
        <Toolbar>
          <AppLogo size={48} />
          <HeaderCapsule>
            <HeaderButton label={t('common.cancel')} onPress={cancelSignIn} />
          </HeaderCapsule>
        </Toolbar>
        {!isCompact && (
          <Column $gap={4}>
            <AppText role="heading" variant="largeTitle">
              {title}
            </AppText>
            <AppText variant="callout" color="textSubtle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          </Column>
        )}
        <BrowserFrame
          host={page.host}
          loadProgress={page.loadProgress}
          canReload={page.phase === 'browsing'}
          onReload={page.reloadPage}
        >
          <Fill>
            {page.phase === 'browsing' && (
              <WebPage
                key={page.webPageKey}
                accessibilityLabel={t('signIn.page.label')}
                {...page.webPageProps}
              />
            )}
            {page.phase === 'verifying' && <VerificationStatus />}
          </Fill>
        </BrowserFrame>
        {!isCompact && (
          <Footer $gap={6}>
            <Icon name="shield-checkmark-outline" size={15} color="textSubtle" />
            <FooterText
              variant="footnote"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('signIn.page.passwordNote')}
            </FooterText>
          </Footer>
        )}
      </Content>
    </Container>
  );
}
