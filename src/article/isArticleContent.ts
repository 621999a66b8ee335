import type { PageNode } from './pageNode';
import { getProseLength } from './textMeasures';

const MIN_ARTICLE_LENGTH = 140;
/** A longer text that mentions these phrases is an article about them. */
const MAX_INTERSTITIAL_LENGTH = 800;
const MAX_LOGIN_FORM_LENGTH = 500;
/** Western text in an undeclared legacy encoding loses only its accents and quotation marks. */
const MAX_UNDECODED_SHARE = 0.002;
const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/g;
const INTERSTITIAL_PATTERN = new RegExp(
  [
    '(?:enable|turn on|requires?|activa\\w*|habilita\\w*) (?:your )?(?:javascript|js|cookies)\\b',
    'javascript (?:is|must be|seems to be) (?:disabled|required|enabled|not available)',
    'javascript ?を有効|[启啟]用 ?javascript',
    "(?:you are|you['’]re|are you) (?:not )?(?:a )?(?:human|robot|bot)\\b",
    'checking (?:your browser|if the site connection)|unusual traffic|(?:complete|solve) the captcha',
    '(?:sign|log) ?in to (?:continue|view|read|see|access)|must be (?:signed|logged) in',
    'subscribe to (?:continue|keep) reading',
  ].join('|'),
  'i',
);

/** Tells an article from a bot check, a login wall, a script-only page and undecodable bytes. */
export function isArticleContent(content: PageNode, hasPasswordField: boolean): boolean {
  const text = content.textContent;
  if (countMatches(text, /[\0\ufffd]/g) > text.length * MAX_UNDECODED_SHARE) {
    return false;
  }
  const proseLength = getProseLength(content);
  if (proseLength > MAX_INTERSTITIAL_LENGTH) {
    return true;
  }
  // A CJK character says about as much as two Latin letters.
  const isLongEnough = proseLength + countMatches(text, CJK_PATTERN) >= MIN_ARTICLE_LENGTH;
  const isLoginForm = hasPasswordField && proseLength <= MAX_LOGIN_FORM_LENGTH;
  return isLongEnough && !isLoginForm && !INTERSTITIAL_PATTERN.test(text);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
