import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { SIGN_IN_URL } from '../api/providerUrls';
import { ERROR_EVENT_DELAY_MS } from './useWebPageEvents';
import { WebPage } from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.useFakeTimers();

const CHAT_URL = 'https://support.example.com/chat';

function renderPage(url = CHAT_URL) {
  const callbacks = {
    shouldLoadUrl: jest.fn(candidateUrl => candidateUrl === url),
    onLoadStart: jest.fn(),
    onLoadEnd: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(<WebPage url={url} accessibilityLabel="Page" {...callbacks} />);
  return { ...callbacks, webViewProps: screen.UNSAFE_getByType(WebView).props };
}

function emitEvents(webViewProps, handlerNames) {
  const event = { nativeEvent: { url: CHAT_URL, statusCode: 503 }, preventDefault: jest.fn() };
  handlerNames.forEach(name => webViewProps[name](event));
  act(() => jest.advanceTimersByTime(ERROR_EVENT_DELAY_MS));
}

test('the support chat has a cookie store of its own', () => {
  expect(renderPage().webViewProps).toMatchObject({ incognito: true, profile: 'isolated' });
});

test('sign-in uses the default cookie store', () => {
  const { incognito, profile } = renderPage(SIGN_IN_URL).webViewProps;
  expect([incognito, profile]).toEqual([undefined, undefined]);
});

test.each([CHAT_URL, SIGN_IN_URL])('%s has no file access and no message bridge', url => {
  const { allowFileAccess, onMessage } = renderPage(url).webViewProps;
  expect([allowFileAccess, onMessage]).toEqual([false, undefined]);
});

test.each([
  [CHAT_URL, true, true],
  ['https://other.example.com/', true, false],
  ['https://other.example.com/', undefined, false],
  ['https://other.example.com/', false, true],
  ['file:///data/manifest.json', false, false],
  ['content://app.sheaf.provider/data', false, false],
])('navigation to %s with isTopFrame %s is allowed: %s', (url, isTopFrame, expected) => {
  const { webViewProps } = renderPage();
  expect(webViewProps.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expected);
});

test('reports a successful load', () => {
  const { webViewProps, onLoadEnd } = renderPage();
  emitEvents(webViewProps, ['onLoad']);
  expect(onLoadEnd.mock.calls).toEqual([[CHAT_URL]]);
});

test.each([
  [['onError'], null],
  [['onLoad', 'onError'], null],
  [['onHttpError', 'onLoad'], 503],
  [['onContentProcessDidTerminate'], null],
])('reports the events %j only as an error', (handlerNames, httpStatus) => {
  const { webViewProps, onLoadEnd, onLoadError } = renderPage();
  emitEvents(webViewProps, handlerNames);
  expect(onLoadError.mock.calls).toEqual([[httpStatus]]);
  expect(onLoadEnd).not.toHaveBeenCalled();
});
