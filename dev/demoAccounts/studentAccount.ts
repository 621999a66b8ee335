import type { AccountSeed, NotebookSeed } from '../../test/fakeProvider/accountData';
import { createSampleSource, createSampleSources, DAY_MS, HOUR_MS } from './createSampleSources';

type NotebookRow = [emoji: string, title: string, sourceCount: number, ageInDays: number, string];

/** The last column lists the topics of the notebook's sources. */
// prettier-ignore
const NOTEBOOK_ROWS: NotebookRow[] = [
  ['📊', 'Bayesian statistics', 22, 0.2, 'Priors, MCMC, Hierarchical models, Model checking'],
  ['🎯', 'Defense prep', 9, 0.4, 'Committee feedback, Limitations, Contributions'],
  ['🌳', 'Tree canopy and cooling', 31, 1, 'Street trees, Evapotranspiration, Park cooling, Shade'],
  ['🛰️', 'Remote sensing methods', 17, 1.1, 'Thermal bands, Cloud masking, Vegetation indices'],
  ['🎙️', 'Resident interviews', 11, 2, 'Riverside, Old Town, Coding scheme'],
  ['📍', 'Sensor transects', 7, 3, 'Calibration, Night transects, Sensor placement'],
  ['🧠', 'Sleep and memory', 12, 5, 'Slow-wave sleep, Naps, Memory replay'],
  ['🏘️', 'Housing policy briefs', 50, 7, 'Zoning, Rent control, Retrofits, Vacancy, Social housing'],
  ['🗺️', 'GIS lab', 10, 12, 'Projections, Raster algebra, Spatial joins'],
  ['💬', 'Spanish B2 reading', 8, 23, 'El subjuntivo, Cuentos cortos, Prensa'],
  ['✍️', 'Academic writing', 14, 30, 'Abstracts, Peer review, Argument structure'],
  ['🚲', 'Cycling and street design', 6, 39, 'Protected lanes, Junctions, Traffic calming'],
  ['🍞', 'Fermentation science', 5, 44, 'Sourdough, Lactic acid bacteria, Koji'],
];

const NEARLY_FULL_NOTEBOOK: NotebookSeed = {
  emoji: '🌡️',
  title: 'Urban heat islands',
  ageMs: 2 * HOUR_MS,
  sources: [
    createSampleSource('webPage', 'Why cities stay hot at night', DAY_MS),
    createSampleSource('pdf', 'Surface albedo meta-analysis.pdf', 4 * DAY_MS),
    createSampleSource('text', 'Advisor feedback on chapter 2', 6 * DAY_MS),
    createSampleSource('webPage', 'Mapping heat with volunteers', 7 * DAY_MS),
    ...createSampleSources(
      ['Cool roofs', 'Heat waves', 'Street canyons', 'Paving'],
      44,
      8 * DAY_MS,
    ),
  ],
};

const VIEW_ONLY_NOTEBOOK: NotebookSeed = {
  emoji: '📚',
  title: 'Climate seminar readings',
  role: 'viewer',
  ageMs: 16 * DAY_MS,
  sources: createSampleSources(['Adaptation', 'Carbon budgets', 'Attribution'], 19, 16 * DAY_MS),
};

function createNotebook([emoji, title, sourceCount, ageInDays, topics]: NotebookRow): NotebookSeed {
  const ageMs = Math.round(ageInDays * DAY_MS);
  const sources = createSampleSources(topics.split(', '), sourceCount, ageMs);
  return { emoji, title, ageMs, sources };
}

export const STUDENT_ACCOUNT: AccountSeed = {
  id: 'student',
  label: 'Student account',
  description: '15 notebooks for a thesis and courses',
  notebooks: [NEARLY_FULL_NOTEBOOK, ...NOTEBOOK_ROWS.map(createNotebook), VIEW_ONLY_NOTEBOOK],
  collections: [
    {
      name: 'Thesis',
      notebookTitles: [
        'Urban heat islands',
        'Tree canopy and cooling',
        'Defense prep',
        'Resident interviews',
        'Sensor transects',
      ],
    },
    {
      name: 'Coursework',
      notebookTitles: ['Bayesian statistics', 'GIS lab', 'Climate seminar readings'],
    },
    { name: 'Personal', notebookTitles: ['Spanish B2 reading', 'Fermentation science'] },
  ],
};
