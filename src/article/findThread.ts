import type { PageNode } from './pageNode';
import type { PageDocument } from './parsePage';
import { getProseLength } from './textMeasures';

const POST_WORD_PATTERN = /post|message|comment|answer|reply/i;
const POST_NAME_PATTERN = new RegExp(
  `(?:${POST_WORD_PATTERN.source})[-_]*(?:body|content|text|container|wrapper|item)?$`,
  'i',
);
const THREAD_SCHEMA_PATTERN = /QAPage|DiscussionForumPosting/;
/** More text than this before the first post is an article, and the posts are its comments. */
const MAX_INTRODUCTION_LENGTH = 300;
const MIN_SENTENCE_LENGTH = 40;
const MIN_THREAD_SHARE = 0.6;
const MAX_SINGLE_POST_SHARE = 0.8;

export interface Thread {
  posts: PageNode[];
  /** `true` if the opening post, such as a question, has other markup than `posts`. */
  hasSeparateOpening: boolean;
}

interface PostGroup {
  /** The class, or the id without its number, that the posts share. */
  name: string;
  posts: PageNode[];
  proseLength: number;
}

/** Readability keeps one post of a forum thread. This finds all of them. */
export function findThread(page: PageDocument): Thread | null {
  const containers = page.body.querySelectorAll('div,article,section,main,li,td,table');
  const groups = listPostGroups(containers);
  const answers = groups.find(({ name }) => name === 'answer');
  // A list of frequent questions has several.
  const questionCount = containers.filter(node => /^question(?: |$)/.test(node.className)).length;
  if (answers && questionCount === 1) {
    return { posts: answers.posts, hasSeparateOpening: true };
  }
  const [group] = groups.sort((first, second) => second.proseLength - first.proseLength);
  const firstPost = group?.posts[0];
  if (!firstPost) {
    return null;
  }
  const { name, posts, proseLength } = group;
  const hasIntroduction = getSentenceLengthBefore(firstPost) > MAX_INTRODUCTION_LENGTH;
  if (hasThreadSchema(page, containers)) {
    return { posts, hasSeparateOpening: hasIntroduction || /answer|comment|reply/i.test(name) };
  }
  const isThread =
    !hasIntroduction &&
    proseLength >= getProseLength(page.body) * MIN_THREAD_SHARE &&
    posts.every(post => getProseLength(post) <= proseLength * MAX_SINGLE_POST_SHARE) &&
    !hasSeveralHeadlines(posts);
  return isThread ? { posts, hasSeparateOpening: false } : null;
}

function listPostGroups(containers: PageNode[]): PostGroup[] {
  const elementsByName = new Map<string, Set<PageNode>>();
  for (const element of containers.filter(node =>
    POST_WORD_PATTERN.test(node.className + node.id),
  )) {
    const names = [...element.className.split(/\s+/), element.id.replace(/[-_]?\d+$/, '')];
    for (const name of names.filter(candidate => POST_NAME_PATTERN.test(candidate))) {
      elementsByName.set(name, (elementsByName.get(name) ?? new Set()).add(element));
    }
  }
  return Array.from(elementsByName)
    .filter(([name, elements]) => elements.size > 1 || name === 'answer')
    .map(([name, elements]) => {
      const posts = Array.from(elements).filter(element => !hasAncestorIn(element, elements));
      return {
        name,
        posts,
        proseLength: posts.reduce((sum, post) => sum + getProseLength(post), 0),
      };
    });
}

function hasAncestorIn({ parentNode }: PageNode, elements: Set<PageNode>): boolean {
  return parentNode !== null && (elements.has(parentNode) || hasAncestorIn(parentNode, elements));
}

function hasThreadSchema(page: PageDocument, containers: PageNode[]): boolean {
  return [
    ...page.head.querySelectorAll('script').map(script => script.textContent),
    ...containers.map(container => container.getAttribute('itemtype')),
  ].some(schema => schema !== null && THREAD_SCHEMA_PATTERN.test(schema));
}

/** Blogs also use the class "post": for an article and for the teasers of other articles. */
function hasSeveralHeadlines(posts: PageNode[]): boolean {
  const countPostsWith = (tags: string): number =>
    posts.filter(post => post.querySelectorAll(tags).length > 0).length;
  return countPostsWith(countPostsWith('h1') > 0 ? 'h1,h2,h3,h4,h5,h6' : 'h2') > 1;
}

/** Sums the sentence-length text that precedes `node` in the body, outside links and headings. */
function getSentenceLengthBefore(node: PageNode): number {
  if (node.tagName === 'BODY' || !node.parentNode) {
    return 0;
  }
  let length = getSentenceLengthBefore(node.parentNode);
  for (let sibling = node.previousSibling; sibling; sibling = sibling.previousSibling) {
    length += getSentenceLength(sibling);
  }
  return length;
}

function getSentenceLength(node: PageNode): number {
  if (node.isText) {
    return node.textContent.length >= MIN_SENTENCE_LENGTH ? node.textContent.length : 0;
  }
  let length = 0;
  for (const child of /^(?:A|H\d)$/.test(node.tagName) ? [] : node.childNodes) {
    length += getSentenceLength(child);
  }
  return length;
}
