import { z } from 'zod';
import { ProRequiredError, type PlanLimits, type ProFeature } from '../billing/planLimits';
import { hasValidAncestors, isValidFolderName, normalizeFolderName } from './folderRules';
import {
  EMPTY_LAYOUT,
  findFolder,
  findNotebook,
  FOLDER_TINTS,
  getFolderChain,
  putRecords,
  sortBySortIndex,
  type Folder,
  type Layout,
  type Notebook,
} from './layout';

const FORMAT_NAME = 'sheaf-layout';
const FORMAT_VERSION = 1;
export const MAX_LAYOUT_FILE_BYTES = 10_000_000;
const MAX_FOLDER_COUNT = 5_000;
const MAX_NOTEBOOK_COUNT = 20_000;
const MAX_ID_LENGTH = 100;

export type LayoutFileErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'notLayout'
  | 'newerVersion'
  | 'invalidField'
  | 'invalidFolderTree';

export class LayoutFileError extends Error {
  readonly code: LayoutFileErrorCode;
  /** The path of the value at fault, such as `folders.2.name`, if there is one. */
  readonly fieldPath: string;

  constructor(code: LayoutFileErrorCode, fieldPath = '') {
    super(`Layout file was rejected with code ${code} and fieldPath "${fieldPath}"`);
    this.name = 'LayoutFileError';
    this.code = code;
    this.fieldPath = fieldPath;
  }
}

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });
const contentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  folders: z.array(
    z.object({
      id: idSchema,
      name: z.string().refine(isValidFolderName),
      tint: z.enum(FOLDER_TINTS),
      parentId: idSchema.nullable(),
      pinned: z.boolean(),
      archived: z.boolean(),
    }),
  ),
  notebooks: z.array(
    z.object({
      remoteId: idSchema,
      folderId: idSchema.nullable(),
      pinned: z.boolean(),
      archived: z.boolean(),
    }),
  ),
});

/** A validated file. Siblings are in array order. */
export type LayoutFile = z.infer<typeof contentSchema>;

export interface LayoutFilePreview {
  folderCount: number;
  notebookCount: number;
  /** Notebooks of the file that this account's list does not have. */
  unknownNotebookCount: number;
  /** Current folders that the file does not have, which the import removes. */
  removedFolderCount: number;
  requiredFeature: ProFeature | null;
}

export function serializeLayout(layout: Layout): string {
  const folders = sortBySortIndex([...layout.folders.values()]).map(
    ({ id, name, tint, parentId, pinned, archived }) => {
      return { id, name, tint, parentId, pinned, archived };
    },
  );
  // The title is for a person who reads the file; an import ignores it.
  const notebooks = sortBySortIndex([...layout.notebooks.values()]).map(
    ({ remoteId, title, folderId, pinned, archived }) => {
      return { remoteId, title, folderId, pinned, archived };
    },
  );
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, folders, notebooks };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function buildFolderLayout(file: LayoutFile, getCreatedAt: (id: string) => number): Layout {
  const folders = file.folders.map((folder, sortIndex): Folder => {
    const createdAt = getCreatedAt(folder.id);
    const name = normalizeFolderName(folder.name);
    return { ...folder, name, sortIndex, createdAt, updatedAt: createdAt };
  });
  return putRecords(EMPTY_LAYOUT, { folders });
}

function findDuplicateIndex(ids: string[]): number {
  const seenIds = new Set<string>();
  return ids.findIndex(id => seenIds.size === seenIds.add(id).size);
}

function validateReferences(file: LayoutFile): void {
  const layout = buildFolderLayout(file, () => 0);
  const invalidIndexes = {
    'folders.#.id': findDuplicateIndex(file.folders.map(folder => folder.id)),
    'notebooks.#.remoteId': findDuplicateIndex(file.notebooks.map(notebook => notebook.remoteId)),
    'notebooks.#.folderId': file.notebooks.findIndex(
      ({ folderId }) => folderId !== null && !layout.folders.has(folderId),
    ),
  };
  for (const [pathPattern, index] of Object.entries(invalidIndexes)) {
    if (index !== -1) {
      throw new LayoutFileError('invalidField', pathPattern.replace('#', String(index)));
    }
  }
  if (![...layout.folders.values()].every(folder => hasValidAncestors(layout, folder))) {
    throw new LayoutFileError('invalidFolderTree');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A file of another kind is not a damaged layout.
    throw new LayoutFileError(text.includes(FORMAT_NAME) ? 'invalidJson' : 'notLayout');
  }
}

function exceedsLength(value: unknown, maxLength: number): boolean {
  return Array.isArray(value) && value.length > maxLength;
}

/** Throws `LayoutFileError`. */
export function parseLayoutFile(text: string): LayoutFile {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new LayoutFileError('notLayout');
  }
  const { version, folders, notebooks } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new LayoutFileError('newerVersion');
  }
  // Counted first, so that a huge list is refused without validating each entry.
  if (exceedsLength(folders, MAX_FOLDER_COUNT) || exceedsLength(notebooks, MAX_NOTEBOOK_COUNT)) {
    throw new LayoutFileError('tooLarge');
  }
  const content = contentSchema.safeParse(json);
  if (!content.success) {
    throw new LayoutFileError('invalidField', content.error.issues[0]?.path.join('.'));
  }
  validateReferences(content.data);
  return content.data;
}

function getRequiredFeature(folderLayout: Layout, limits: PlanLimits): ProFeature | null {
  if (folderLayout.folders.size > limits.maxFolderCount) {
    return 'folderCount';
  }
  const isTooDeep = (id: string): boolean =>
    getFolderChain(folderLayout, id).length > limits.maxFolderDepth;
  return [...folderLayout.folders.keys()].some(isTooDeep) ? 'nesting' : null;
}

export function previewLayoutFile(
  layout: Layout,
  file: LayoutFile,
  limits: PlanLimits,
): LayoutFilePreview {
  const folderLayout = buildFolderLayout(file, () => 0);
  const notebookCount = file.notebooks.filter(item => findNotebook(layout, item.remoteId)).length;
  return {
    folderCount: file.folders.length,
    notebookCount,
    unknownNotebookCount: file.notebooks.length - notebookCount,
    removedFolderCount: [...layout.folders.keys()].filter(id => !folderLayout.folders.has(id))
      .length,
    requiredFeature: getRequiredFeature(folderLayout, limits),
  };
}

/** Adds a missing notebook for each unknown one, which holds its position until it is listed. */
export function addUnknownNotebooks(layout: Layout, file: LayoutFile): Layout {
  const notebooks = file.notebooks
    .filter(({ remoteId }) => !layout.notebooks.has(remoteId))
    .map(({ remoteId }, sortIndex): Notebook => ({
      remoteId,
      title: '',
      emoji: null,
      role: 'owner',
      sourceCount: 0,
      lastViewedAt: null,
      isMissing: true,
      folderId: null,
      sortIndex,
      pinned: false,
      archived: false,
    }));
  return putRecords(layout, { notebooks });
}

/**
 * Replaces the folders with the file's. A notebook that the file lacks stays in its folder if the
 * file has that folder, and otherwise moves to the top level.
 */
export function applyLayoutFile(
  layout: Layout,
  file: LayoutFile,
  { limits, createdAt }: { limits: PlanLimits; createdAt: number },
): Layout {
  const folderLayout = buildFolderLayout(
    file,
    id => layout.folders.get(id)?.createdAt ?? createdAt,
  );
  const requiredFeature = getRequiredFeature(folderLayout, limits);
  if (requiredFeature) {
    throw new ProRequiredError(requiredFeature);
  }
  const listedIds = new Set(file.notebooks.map(entry => entry.remoteId));
  const listedNotebooks = file.notebooks.flatMap((entry, sortIndex) => {
    const notebook = layout.notebooks.get(entry.remoteId);
    return notebook ? { ...notebook, ...entry, sortIndex } : [];
  });
  const unlistedNotebooks = sortBySortIndex([...layout.notebooks.values()])
    .filter(notebook => !listedIds.has(notebook.remoteId))
    .map((notebook, index, { length }) => ({
      ...notebook,
      folderId: findFolder(folderLayout, notebook.folderId)?.id ?? null,
      sortIndex: index - length,
    }));
  return putRecords(folderLayout, { notebooks: listedNotebooks.concat(unlistedNotebooks) });
}
