import type { AccountSeed, NotebookSeed } from '../../test/fakeProvider/accountData';
import { createSampleSources, HOUR_MS } from './createSampleSources';

// prettier-ignore
const SUBJECTS: Array<[emoji: string, name: string]> = [
  ['🌊', 'Ocean currents'], ['🔋', 'Battery chemistry'], ['🏛️', 'Roman history'],
  ['🧬', 'Gene editing'], ['📈', 'Labor economics'], ['🎼', 'Music theory'],
  ['🪐', 'Exoplanets'], ['⚖️', 'Contract law'], ['🌾', 'Soil health'],
  ['🤖', 'Machine learning'], ['☕', 'Café culture'], ['🗾', '日本の都市計画'],
  ['🦠', 'Epidemiology'], ['🚆', 'Rail networks'], ['🎨', 'Color science'],
  ['🔐', 'Cryptography'], ['🐝', 'Pollinators'], ['🏔️', 'Glaciers'],
  ['🗣️', 'Linguistics'], ['💧', 'Water policy'], ['🀄', '中国文学'],
  ['🧭', 'Product strategy'], ['🏗️', 'Timber buildings'], ['🩺', 'Primary care'],
  ['🎬', 'Documentary film'],
];

// prettier-ignore
const PURPOSES = [
  'overview', 'reading list', 'lecture notes', 'interviews', 'datasets', 'methods', 'open questions',
  'grant proposal', 'case studies', 'glossary', 'exam review', 'conference talks', 'history',
  'policy', 'field notes', 'book draft', 'podcast research', 'workshop', 'news', 'key papers',
];

const NOTEBOOKS: NotebookSeed[] = PURPOSES.flatMap((purpose, purposeIndex) =>
  SUBJECTS.map(([emoji, subject], subjectIndex) => {
    const index = purposeIndex * SUBJECTS.length + subjectIndex;
    const ageMs = (1 + index * 17) * HOUR_MS;
    const sources = createSampleSources([subject], (index * 7 + 3) % 12, ageMs);
    return { emoji, title: `${subject}: ${purpose}`, ageMs, sources };
  }),
);

export const LARGE_ACCOUNT: AccountSeed = {
  id: 'large',
  label: 'Large account',
  description: `${NOTEBOOKS.length} notebooks, at the account’s limit`,
  maxNotebookCount: 500,
  maxSourcesPerNotebook: 300,
  notebooks: NOTEBOOKS,
  collections: SUBJECTS.slice(0, 8).map(([, subject]) => ({
    name: subject,
    notebookTitles: PURPOSES.map(purpose => `${subject}: ${purpose}`),
  })),
};
