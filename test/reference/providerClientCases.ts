import type { ProviderClient } from '../../src/api/providerTypes';

type Call = (client: ProviderClient) => Promise<unknown>;

const ADD_NOTEBOOK_ID = 'f66923f0-1df4-4ffe-9822-3ed63c558b1c';
const EDIT_NOTEBOOK_ID = '06f0c5bd-108f-4c8b-8911-34b2acc656de';
const EMPTY_NOTEBOOK_ID = '4d79940d-5f20-4d77-a918-5d04d08ce789';
const RENAMED_SOURCE_ID = 'b1b9efdd-b2af-4974-ad97-16025c05f1d7';
const DELETED_SOURCE_ID = 'ff503bfa-5e39-4281-a1d8-2a66c7b86724';
const ADDED_TEXT = 'This is a test source created by VCR recording.';
const ADDED_URL = 'https://en.wikipedia.org/wiki/Artificial_intelligence';
const LIMITS = { maxNotebookCount: 500, maxSourcesPerNotebook: 300 };
const TEXT_SOURCE = {
  remoteId: '467b7f67-1b66-45fb-8cc7-6c04723f152d',
  title: 'VCR Test Source',
  type: 'text',
  status: 'ready',
};
const RECOVERY_RECORDINGS = ['rotate_cookies', 'bootstrap_signed_in'];

export const UPLOAD = {
  notebookId: 'bb00c9e3-656c-4fd2-b890-2b71e1cf3814',
  sourceId: '28272dae-bf3a-4f8d-b3b4-f72e65220562',
  fileName: 'server-vcr-upload.txt',
  mimeType: 'text/plain',
  path: 'input',
  sizeBytes: 192,
};

const listNotebooks: Call = client => client.listNotebooks();
const addText: Call = client => client.addText(ADD_NOTEBOOK_ID, TEXT_SOURCE.title, ADDED_TEXT);
const addLink: Call = client => client.addLink(ADD_NOTEBOOK_ID, ADDED_URL);
const registerFile: Call = client => client.registerFile(UPLOAD.notebookId, UPLOAD.fileName);
const uploadFile: Call = client => client.uploadFile(UPLOAD);

/** The expected values are those of the recordings' README. */
export const RPC_CASES: Array<[recordingName: string, Call, expectedResult: unknown]> = [
  [
    'list_notebooks',
    listNotebooks,
    [42, 8, 2, 11, 1, 39, 3, 138, 2, 30, 10, 1].map((sourceCount, index) => ({
      sourceCount,
      role: index === 3 ? 'viewer' : 'owner',
    })),
  ],
  [
    'list_notebooks_single_row',
    listNotebooks,
    [{ remoteId: '6b9229e9-973d-4ac6-91b7-4628a0a53c60', emoji: '🏝️', sourceCount: 0 }],
  ],
  ['list_notebooks_empty', listNotebooks, []],
  [
    'create_notebook',
    client => client.createNotebook('VCR Test Notebook'),
    { remoteId: 'afefc562-f8d1-41ec-a5d5-c197efdf52e1', role: 'owner', createdAt: null },
  ],
  [
    'get_notebook_zero_sources',
    client => client.getNotebook(EMPTY_NOTEBOOK_ID),
    { remoteId: EMPTY_NOTEBOOK_ID, emoji: null, sourceCount: 0, limits: LIMITS },
  ],
  [
    'get_notebook_text_source',
    client => client.getNotebook(EDIT_NOTEBOOK_ID),
    { sources: [{ remoteId: RENAMED_SOURCE_ID, type: 'text', url: null }], limits: LIMITS },
  ],
  [
    'get_notebook_url_source',
    client => client.getNotebook(UPLOAD.notebookId),
    { sources: [{ type: 'webPage', url: 'https://en.wikipedia.org/wiki/NotebookLM' }] },
  ],
  [
    'get_notebook_mixed_sources',
    client => client.getNotebook(UPLOAD.notebookId),
    {
      sources: [
        { type: 'webPage', status: 'ready' },
        ...Array(3).fill({ type: 'pending', status: 'preparing' }),
        ...Array(6).fill({ type: 'text', status: 'ready' }),
      ],
    },
  ],
  ['add_text', addText, TEXT_SOURCE],
  ['add_text_original_framing', addText, TEXT_SOURCE],
  [
    'add_url',
    addLink,
    { remoteId: '20d66b0b-787f-480e-a9c1-6823f7a12d8e', type: 'webPage', url: ADDED_URL },
  ],
  ['upload_1_register', registerFile, { remoteId: UPLOAD.sourceId, status: 'preparing' }],
  [
    'rename_source',
    client => client.renameSource(EDIT_NOTEBOOK_ID, RENAMED_SOURCE_ID, 'VCR Test Renamed Source'),
    undefined,
  ],
  ['delete_source', client => client.deleteSource(EDIT_NOTEBOOK_ID, DELETED_SOURCE_ID), undefined],
  ['get_user_settings', client => client.getLimits(), LIMITS],
  [
    'list_collections',
    client => client.listCollections(),
    [
      { remoteId: '1905c400-6d60-44aa-996b-ff3a7ebfb1f3', name: 'VCR Test Add JSON' },
      ...Array(9).fill({}),
    ],
  ],
];

export const FAILURE_CASES: Array<[recordingNames: string[], Call, expectedError: object]> = [
  [['error_http_429'], listNotebooks, { code: 'rateLimited', retryAfterMs: 1000 }],
  [['error_http_500'], listNotebooks, { code: 'serverError' }],
  [['error_status_3_notebook_full'], registerFile, { code: 'rejected' }],
  [
    ['error_status_5_not_found'],
    client => client.getNotebook(EMPTY_NOTEBOOK_ID),
    { code: 'notebookNotFound' },
  ],
  [['error_status_7_permission_denied'], addText, { code: 'permissionDenied' }],
  [['error_status_8_rate_limit'], addText, { code: 'rateLimited', isOutcomeUnknown: false }],
  [['error_status_9_source_rejected'], addLink, { code: 'rejected', isOutcomeUnknown: true }],
  [['error_upload_start_400'], uploadFile, { code: 'formatRefused' }],
  [['upload_2_start', 'error_upload_finalize_rejected'], uploadFile, { code: 'formatRefused' }],
  [
    ['error_http_400', ...RECOVERY_RECORDINGS, 'error_http_400'],
    listNotebooks,
    { code: 'protocolChanged' },
  ],
  [
    ['error_http_401_er_frame', ...RECOVERY_RECORDINGS, 'error_status_16_unauthenticated'],
    listNotebooks,
    { code: 'signedOut' },
  ],
  [
    [
      'error_http_400',
      'rotate_cookies',
      'error_bootstrap_signed_out',
      'error_login_redirect',
      'error_sign_in_page',
    ],
    listNotebooks,
    { code: 'signedOut' },
  ],
  [
    ['error_http_400', 'rotate_cookies', 'error_region_redirect'],
    listNotebooks,
    { code: 'regionBlocked' },
  ],
];
