import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { FakeAccount, FakeNotebook, FakeSource } from './accountData';
import { createJsonResponse } from './fakeHttp';

export const RPC_STATUS = {
  invalidArgument: 3,
  notFound: 5,
  permissionDenied: 7,
  resourceExhausted: 8,
  failedPrecondition: 9,
  internal: 13,
  unavailable: 14,
  unauthenticated: 16,
};

const ROLE_CODES = { owner: 1, editor: 2, viewer: 3 };
const SOURCE_STATUS_CODES = { processing: 1, ready: 2, failed: 3, preparing: 5 };
const SOURCE_TYPE_CODES = {
  unknown: 0,
  pdf: 3,
  text: 4,
  webPage: 5,
  pptx: 6,
  markdown: 8,
  youtube: 9,
  media: 10,
  docx: 11,
  image: 13,
  csv: 16,
  epub: 17,
};
const QUOTA_DETAIL_TYPE =
  'type.googleapis.com/google.internal.labs.tailwind.orchestration.v1.UserDisplayableError';
const CHARACTERS_PER_WORD = 6;

/** The length prefix counts UTF-16 code units, plus 2. */
function encodeLine(frames: unknown[]) {
  const line = JSON.stringify(frames);
  return `${line.length + 2}\n${line}\n`;
}

function createFrameResponse(frame: unknown[], httpStatus = 200) {
  const body = `)]}'\n\n${encodeLine([frame, ['di', 35], ['af.httprm', 34, '1000', 5]])}`;
  const endFrame = ['e', 4, null, null, utf8fromString(body).length];
  return createJsonResponse(body + encodeLine([endFrame]), httpStatus);
}

export function createResultResponse(rpcId: string, result: unknown) {
  const frame = ['wrb.fr', rpcId, JSON.stringify(result), null, null, null, 'generic'];
  return createFrameResponse(frame);
}

export function createStatusResponse(rpcId: string, status: number) {
  const error =
    status === RPC_STATUS.resourceExhausted
      ? [status, null, [[QUOTA_DETAIL_TYPE, [null, [[1]]]]]]
      : [status];
  return createFrameResponse(['wrb.fr', rpcId, null, null, null, error, 'generic']);
}

export function createErrorFrameResponse(httpStatus: number, status: number) {
  const frame = ['er', null, null, null, null, httpStatus, null, null, null, status];
  return createFrameResponse(frame, httpStatus);
}

function encodeTime(time: number) {
  return [Math.floor(time / 1000), (Math.floor(time) % 1000) * 1_000_000];
}

export function encodeLimits({ maxNotebookCount, maxSourcesPerNotebook }: FakeAccount) {
  const [plan, tier] = maxSourcesPerNotebook > 50 ? [6, 2] : [1, 1];
  return [plan, maxNotebookCount, maxSourcesPerNotebook, 500_000, tier];
}

export function encodeSource({ id, title, type, status, url, addedAt, text }: FakeSource) {
  const time = encodeTime(addedAt);
  const metadata: unknown[] = [null, null, time, null, SOURCE_TYPE_CODES[type]];
  if (status === 'ready') {
    metadata[1] = Math.ceil((text ?? title).length / CHARACTERS_PER_WORD);
    metadata[3] = [id, time];
    metadata[6] = 1;
  }
  if (url !== null && type === 'youtube') {
    metadata[5] = [url, url.slice(-11)];
  } else if (url !== null) {
    metadata[7] = [url];
  }
  return [[id], title, metadata, [null, SOURCE_STATUS_CODES[status]]];
}

export function encodeRegisteredFile({ id, title }: FakeSource) {
  return [[id], title, [null, null, null, null, SOURCE_TYPE_CODES.unknown]];
}

export function encodeCreatedNotebook({ id, title }: FakeNotebook) {
  return [title, null, id, null, null, [ROLE_CODES.owner, false, true, null, null, null, 1]];
}

export function encodeNotebook(notebook: FakeNotebook, account: FakeAccount) {
  const { id, title, emoji, role, sources } = notebook;
  const sortedSources = [...sources].sort(
    (first, second) => Number(first.title > second.title) - Number(first.title < second.title),
  );
  const sourceRows = sources.length === 0 ? null : sortedSources.map(encodeSource);
  const [lastViewed, created] = [notebook.lastViewedAt, notebook.createdAt].map(encodeTime);
  const isShared = role !== 'owner';
  const metadata = [ROLE_CODES[role], isShared, true, null, null, lastViewed, 1, false, created];
  const trailingFields = [null, null, null, [true, true, true], encodeLimits(account)];
  return [title, sourceRows, id, emoji ?? '', null, metadata, ...trailingFields];
}
