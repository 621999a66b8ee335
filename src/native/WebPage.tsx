import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../context/PlatformComponentsContext';
import { useWebPageEvents } from './useWebPageEvents';
import { getIsolationProps, isNavigationAllowed } from './webPagePolicy';

/** The library hands any other URL to another app without asking `shouldLoadUrl`. */
const ALL_ORIGINS = ['*'];

export function WebPage(props: WebPageProps): ReactElement {
  const { url, accessibilityLabel, shouldLoadUrl, onLoadStart, onLoadProgress } = props;
  const { handleLoad, handleError } = useWebPageEvents(props);

  return (
    <WebView
      {...getIsolationProps(url)}
      source={{ uri: url }}
      aria-label={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      // A link to a new window then navigates this view, and passes through `shouldLoadUrl`.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onShouldStartLoadWithRequest={request => isNavigationAllowed(request, shouldLoadUrl)}
      onLoadStart={({ nativeEvent }) => onLoadStart(nativeEvent.url)}
      onLoadProgress={({ nativeEvent }) => onLoadProgress?.(nativeEvent.progress)}
      onLoad={({ nativeEvent }) => handleLoad(nativeEvent.url)}
      onError={event => {
        // Suppresses the library's own error page.
        event.preventDefault();
        handleError(event.nativeEvent.url, null);
      }}
      onHttpError={({ nativeEvent }) => handleError(nativeEvent.url, nativeEvent.statusCode)}
      onContentProcessDidTerminate={() => handleError(url, null)}
      onRenderProcessGone={() => handleError(url, null)}
    />
  );
}
