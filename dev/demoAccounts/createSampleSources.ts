import type { FakeSourceType, SourceSeed } from '../../test/fakeProvider/accountData';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const SOURCE_TEMPLATES: Array<[FakeSourceType, (topic: string) => string]> = [
  ['pdf', topic => `${topic}, a systematic review.pdf`],
  ['webPage', topic => `${topic} explained`],
  ['text', topic => `Reading notes: ${topic}`],
  ['youtube', topic => `${topic} (recorded lecture)`],
  ['markdown', topic => `${topic} summary.md`],
  ['webPage', topic => `${topic}: what the evidence says`],
  ['pptx', topic => `${topic} seminar slides.pptx`],
  ['docx', topic => `${topic} draft.docx`],
  ['text', topic => `${topic}: open questions`],
  ['pdf', topic => `${topic} case studies.pdf`],
  ['media', topic => `${topic} discussion.m4a`],
];

function createSampleUrl(type: FakeSourceType, title: string): string | null {
  const slug = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  if (type === 'youtube') {
    return `https://www.youtube.com/watch?v=${slug.padEnd(11, '0').slice(0, 11)}`;
  }
  return type === 'webPage' ? `https://example.org/${slug}` : null;
}

export function createSampleSource(type: FakeSourceType, title: string, ageMs: number): SourceSeed {
  return { type, title, ageMs, url: createSampleUrl(type, title) };
}

/** Returns `count` sources about `topics`, one a day, the newest `ageMs` old. */
export function createSampleSources(topics: string[], count: number, ageMs: number): SourceSeed[] {
  return Array.from({ length: count }, (_, index) => {
    const [type, formatTitle] = SOURCE_TEMPLATES[index % SOURCE_TEMPLATES.length]!;
    const title = formatTitle(topics[index % topics.length]!);
    return createSampleSource(type, title, ageMs + index * DAY_MS);
  });
}
