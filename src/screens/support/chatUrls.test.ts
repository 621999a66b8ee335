import { classifyChatLink, createChatUrl } from './chatUrls';

const CHAT_URL = 'https://chat.example.com/sheaf?widget=1';

test.each([
  [true, `${CHAT_URL}&priority=1`],
  [false, CHAT_URL],
])('with hasPriority %s the chat URL is %s', (hasPriority, expectedUrl) => {
  expect(createChatUrl(CHAT_URL, hasPriority)).toBe(expectedUrl);
});

test.each([
  ['https://chat.example.com/thread/2', 'chat'],
  ['https://chat.example.com.example.org/', 'external'],
  ['http://chat.example.com/', 'external'],
  ['mailto:support@example.com', 'external'],
  ['file:///etc/hosts', 'blocked'],
  ['about:blank', 'blocked'],
])('the link %s is classified as %s', (linkUrl, expectedDestination) => {
  expect(classifyChatLink(linkUrl, CHAT_URL)).toBe(expectedDestination);
});
