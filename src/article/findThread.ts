import type { PageNode } from './pageNode';
import type { PageDocument } from './parsePage';
import { getProseLength } from './textMeasures';

const POST_CLASS_PATTERN =
  /(?:post|message|comment|answer|reply)[-_]*(?:body|content|text|container|wrapper|item)?$/i;
const THREAD_SCHEMA_PATTERN = /QAPage|DiscussionForumPosting/;
const MIN_SENTENCE_LENGTH = 40;
/** More text than this before the first post is an article, and the posts are its comments. */
const MAX_INTRODUCTION_LENGTH = 300;
const MIN_THREAD_SHARE = 0.6;
const MAX_SINGLE_POST_SHARE = 0.8;

export interface Thread {
  posts: PageNode[];
  /** `true` if the opening post, such as a question, has other markup than `posts`. */
  hasSeparateOpening: boolean;
}

/** Readability keeps one post of a forum thread. This finds all of them by their shared class. */
export function findThread(page: PageDocument): Thread | null {
  const [group] = listPostGroups(page.body).sort((first, second) => second.length - first.length);
  if (!group) {
    return null;
  }
  const { className, posts, postLengths, length } = group;
  const introductionLength = getSentenceLengthBefore(posts[0]);
  if (/answer/i.test(className) || hasThreadSchema(page)) {
    return { posts, hasSeparateOpening: introductionLength > 0 };
  }
  const isThread =
    introductionLength <= MAX_INTRODUCTION_LENGTH &&
    length >= getProseLength(page.body) * MIN_THREAD_SHARE &&
    postLengths.every(postLength => postLength <= length * MAX_SINGLE_POST_SHARE) &&
    // Several headlines mean several articles.
    posts.filter(post => post.querySelectorAll('h1,h2').length > 0).length <= 1;
  return isThread ? { posts, hasSeparateOpening: false } : null;
}

interface PostGroup {
  className: string;
  posts: PageNode[];
  postLengths: number[];
  length: number;
}

function listPostGroups(body: PageNode): PostGroup[] {
  const elementsByClass = new Map<string, Set<PageNode>>();
  for (const element of body.querySelectorAll('div,article,section,li,td,table')) {
    if (/post|message|comment|answer|reply/i.test(element.className)) {
      for (const name of element.className
        .split(/\s+/)
        .filter(item => POST_CLASS_PATTERN.test(item))) {
        elementsByClass.set(name, (elementsByClass.get(name) ?? new Set()).add(element));
      }
    }
  }
  return Array.from(elementsByClass)
    .filter(([, elements]) => elements.size > 1)
    .map(([className, elements]) => {
      const posts = Array.from(elements).filter(element => !hasAncestorIn(element, elements));
      const postLengths = posts.map(getProseLength);
      return { className, posts, postLengths, length: postLengths.reduce((a, b) => a + b, 0) };
    });
}

function hasAncestorIn({ parentNode }: PageNode, elements: Set<PageNode>): boolean {
  return parentNode !== null && (elements.has(parentNode) || hasAncestorIn(parentNode, elements));
}

function hasThreadSchema(page: PageDocument): boolean {
  return page
    .querySelectorAll('script,div,article,main,section')
    .some(node =>
      THREAD_SCHEMA_PATTERN.test(
        node.tagName === 'SCRIPT' ? node.textContent : (node.getAttribute('itemtype') ?? ''),
      ),
    );
}

/** Sums the sentence-length text that precedes `start` in the body, outside links and headings. */
function getSentenceLengthBefore(start: PageNode | undefined): number {
  let length = 0;
  for (let node = start ?? null; node && node.tagName !== 'BODY'; node = node.parentNode) {
    for (let sibling = node.previousSibling; sibling; sibling = sibling.previousSibling) {
      length += getSentenceLength(sibling);
    }
  }
  return length;
}

function getSentenceLength(node: PageNode): number {
  if (node.tagName === '') {
    return node.textContent.length >= MIN_SENTENCE_LENGTH ? node.textContent.length : 0;
  }
  return /^(?:A|H\d)$/.test(node.tagName)
    ? 0
    : node.childNodes.reduce((length, child) => length + getSentenceLength(child), 0);
}
