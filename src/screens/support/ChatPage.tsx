import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Spinner } from '../../components/Spinner';
import { useBottomOffset } from '../../components/useBottomOffset';
import { usePlatformComponents } from '../../context/PlatformComponentsContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { layout, radii } from '../../theme/tokens';
import { classifyChatLink } from './chatUrls';

const styles = StyleSheet.create({ fill: { flex: 1 } });

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
  margin: 0px ${layout.screenMargin}px;
  border-radius: ${radii.dialog}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const LoadingCover = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 12px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface ChatPageProps {
  url: string;
  onFailure: () => void;
}

export function ChatPage({ url, onFailure }: ChatPageProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { WebPage } = usePlatformComponents();
  const openUrl = useOpenUrl();
  const bottomOffset = useBottomOffset();
  const [phase, setPhase] = useState<'clearingCookies' | 'loading' | 'loaded'>('clearingCookies');
  const reportFailure = useEffectEvent(onFailure);

  // An older Android web view shares the sign-in page's cookie store, so it is emptied first.
  useEffect(() => {
    account.clearWebCookies().then(
      () => setPhase('loading'),
      () => reportFailure(),
    );
  }, [account]);

  function shouldLoadUrl(linkUrl: string): boolean {
    const destination = classifyChatLink(linkUrl, url);
    if (destination === 'external') {
      openUrl(linkUrl);
    }
    return destination === 'chat';
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <Frame style={{ marginBottom: bottomOffset }}>
        {phase !== 'clearingCookies' && (
          <WebPage
            url={url}
            accessibilityLabel={t('support.title')}
            shouldLoadUrl={shouldLoadUrl}
            onLoadStart={() => undefined}
            onLoadEnd={() => setPhase('loaded')}
            onLoadError={onFailure}
          />
        )}
        {phase !== 'loaded' && (
          <LoadingCover>
            <Spinner />
            <AppText variant="callout" color="textSubtle">
              {t('support.connecting')}
            </AppText>
          </LoadingCover>
        )}
      </Frame>
    </KeyboardAvoidingView>
  );
}
