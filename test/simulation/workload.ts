import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { JobInput } from '../../src/imports/queue/job';
import type { FakePages } from '../fakeProvider/fakeNetwork';
import { NOTEBOOK_ID, OTHER_NOTEBOOK_ID } from '../queue/createQueueHarness';
import type { Random } from './Random';

/** Holds one article, and exactly one paragraph of `createParagraphs`. */
export const SIMULATION_CHUNK_LIMITS = { maxCharacterCount: 2_000, maxByteCount: 1_000_000 };

/** Few titles, so that most schedules send different content under one title. */
const TITLES = ['Notes', 'Notes', 'Notes', 'Reading list', 'Lecture'];
const SHARED_VIDEO_URL = 'https://www.youtube.com/watch?v=shared00000';

export interface Capture {
  input: JobInput;
  /** What each of its sources must contain, in part order. It identifies content at the provider. */
  markers: string[];
  /** The content of a file capture. */
  bytes?: Uint8Array;
}

export interface Workload {
  captures: Capture[];
  pages: FakePages;
}

function createMarkers(id: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${id}part${index}end`);
}

function createParagraphs(markers: string[]) {
  return markers.map(marker => `${marker} ${'filler '.repeat(200)}`).join('\n\n');
}

function createArticlePage(title: string, marker: string) {
  const paragraph = `<p>${'Sleep strengthens what was learned, as the study shows. '.repeat(6)}</p>`;
  const article = `<h1>${title}</h1><p>The marker of this article is ${marker}.</p>${paragraph.repeat(3)}`;
  return {
    body: `<html><head><title>${title}</title></head><body><article>${article}</article></body></html>`,
  };
}

function createCapture(
  random: Random,
  id: string,
  pages: FakePages,
  allowsSharedLink: boolean,
): Capture {
  const notebookRemoteId = random.nextBoolean(0.85) ? NOTEBOOK_ID : OTHER_NOTEBOOK_ID;
  const title = random.pickItem(TITLES);
  const markers = createMarkers(id, random.pickItem([1, 1, 2, 3]));
  const [marker] = markers;
  const createUrlCapture = (url: string, urlMarker: string): Capture => ({
    input: { id, notebookRemoteId, kind: 'url', url },
    markers: [urlMarker],
  });
  const createFileCapture = (extension: string, fileMarkers: string[]): Capture => ({
    input: {
      id,
      notebookRemoteId,
      kind: 'file',
      path: `picked/${id}`,
      name: `${title}.${extension}`,
      mimeType: null,
    },
    markers: fileMarkers,
    bytes: utf8fromString(createParagraphs(fileMarkers)),
  });

  switch (random.pickItem(['text', 'text', 'text', 'article', 'link', 'textFile', 'wholeFile'])) {
    case 'text': {
      const text = createParagraphs(markers);
      return { input: { id, notebookRemoteId, kind: 'text', title, text }, markers };
    }
    case 'article': {
      const url = `https://articles.example/${id}`;
      pages[url] = createArticlePage(title, marker);
      return createUrlCapture(url, marker);
    }
    case 'link':
      return allowsSharedLink && random.nextBoolean(0.5)
        ? createUrlCapture(SHARED_VIDEO_URL, SHARED_VIDEO_URL)
        : createUrlCapture(`https://youtu.be/${marker}`, marker);
    case 'textFile':
      return createFileCapture('md', markers);
    default:
      return createFileCapture('csv', [marker]);
  }
}

/**
 * Returns texts, articles, links and files, of which some split into several parts. With
 * `allowsSharedLink`, several jobs can deliberately send one link.
 */
export function createWorkload(random: Random, allowsSharedLink: boolean): Workload {
  const pages: FakePages = {};
  const captures = Array.from({ length: random.nextInteger(3, 9) }, (_, index) =>
    createCapture(random, `job${index}`, pages, allowsSharedLink),
  );
  return { captures, pages };
}
