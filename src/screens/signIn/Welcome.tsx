import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout';
import { Surface } from '../../components/Surface';
import { useBottomOffset } from '../../components/useBottomOffset';
import { radii } from '../../theme/tokens';

interface WelcomeProps {
  /** Shown above the buttons. On a short screen, the view scrolls to it. */
  banner: ReactElement | null;
  /** Buttons. */
  children: ReactNode;
}

const FEATURES = [
  { key: 'organize', icon: 'folder-outline' },
  { key: 'send', icon: 'share-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** Below this height, relative to the text size, a banner replaces the feature list. */
const MIN_HEIGHT_FOR_BANNER_AND_FEATURES = 780;

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 24 } });

/** Keeps the introduction in one position, whichever banner and buttons are below it. */
const TopSpacer = styled.View`
  flex-grow: 100;
  min-height: 16px;
  max-height: 60px;
`;

const Introduction = styled(Column)`
  flex-grow: 1;
  padding-bottom: 24px;
`;

const IconCircle = styled(Surface)`
  align-items: center;
  justify-content: center;
  width: 48px;
  height: 48px;
`;

const Disclaimer = styled(AppText)`
  padding: 4px 0px;
`;

function FeatureList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column $gap={16}>
      {FEATURES.map(({ key, icon }) => (
        <Row key={key} $gap={16}>
          <IconCircle radius={radii.pill}>
            <Icon name={icon} size={22} color="textPrimary" />
          </IconCircle>
          <Fill>
            <Column $gap={2}>
              <AppText weight="600">{t(`signIn.welcome.${key}.title`)}</AppText>
              <AppText variant="footnote" color="textSubtle">
                {t(`signIn.welcome.${key}.message`)}
              </AppText>
            </Column>
          </Fill>
        </Row>
      ))}
    </Column>
  );
}

export function Welcome({ banner, children }: WelcomeProps): ReactElement {
  const { t } = useTranslation();
  const bottomOffset = useBottomOffset();
  const { height, fontScale } = useWindowDimensions();
  const hasFeatureList =
    banner === null || height / fontScale >= MIN_HEIGHT_FOR_BANNER_AND_FEATURES;
  const scrollViewRef = useRef<ScrollView>(null);

  function revealBanner(): void {
    if (banner !== null) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomOffset }]}
      onContentSizeChange={revealBanner}
    >
      <TopSpacer />
      <Introduction $gap={26}>
        <AppLogo size={84} />
        <Column $gap={10}>
          <AppText role="heading" variant="display">
            {t('signIn.welcome.title')}
          </AppText>
          <AppText color="textSubtle">{t('signIn.welcome.subtitle')}</AppText>
        </Column>
        {hasFeatureList && <FeatureList />}
      </Introduction>
      <Column $gap={12}>
        {banner}
        {children}
        <Disclaimer variant="footnote" color="textSubtle" align="center">
          {t('app.disclaimer')}
        </Disclaimer>
      </Column>
    </ScrollView>
  );
}
