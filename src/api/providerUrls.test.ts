import { isAppUrl, isYouTubeUrl, SIGN_IN_URL } from './providerUrls';

test.each([
  ['https://www.youtube.com/watch?v=x', true],
  ['https://m.YouTube.com/shorts/x', true],
  ['http://youtube.com/live/x', true],
  ['https://youtu.be/x', true],
  ['https://notyoutube.com/watch?v=x', false],
  ['https://example.com/youtube.com', false],
  ['not a URL', false],
])('isYouTubeUrl(%s) is %s', (url, expected) => {
  expect(isYouTubeUrl(url)).toBe(expected);
});

test('the sign-in URL is not an app URL, although it contains one', () => {
  expect(isAppUrl(SIGN_IN_URL)).toBe(false);
});
