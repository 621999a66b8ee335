import { URL } from 'whatwg-url-minimum';

const EXTERNAL_PROTOCOLS = ['https:', 'http:', 'mailto:', 'tel:'];

/** The priority flag is the only thing that the app tells the chat. */
export function createChatUrl(supportChatUrl: string, hasPriority: boolean): string {
  const url = new URL(supportChatUrl);
  if (hasPriority) {
    url.searchParams.set('priority', '1');
  }
  return url.href;
}

/** Decides whether a navigation stays in the chat, opens in another app or is dropped. */
export function classifyChatLink(
  linkUrl: string,
  chatUrl: string,
): 'chat' | 'external' | 'blocked' {
  const link = URL.parse(linkUrl);
  if (link === null || !EXTERNAL_PROTOCOLS.includes(link.protocol)) {
    return 'blocked';
  }
  return link.origin === new URL(chatUrl).origin ? 'chat' : 'external';
}
