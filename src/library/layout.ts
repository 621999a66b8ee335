import type { NotebookRole } from '../api/providerTypes';

export const FOLDER_TINTS = ['gray', 'green', 'blue', 'amber', 'rose', 'violet'] as const;
export type FolderTint = (typeof FOLDER_TINTS)[number];

export interface Folder {
  id: string;
  name: string;
  /** Shown for a top-level folder and all its descendants. */
  tint: FolderTint;
  parentId: string | null;
  /** Orders the folder among its siblings. It need not be an integer. */
  sortIndex: number;
  pinned: boolean;
  /** Also hides the folder's contents, whose own `archived` values do not change. */
  archived: boolean;
  createdAt: number;
  updatedAt: number;
}

/** The cached copy of a provider notebook, with its position in the library. */
export interface Notebook {
  remoteId: string;
  /** Empty for an untitled notebook. */
  title: string;
  emoji: string | null;
  role: NotebookRole;
  sourceCount: number;
  lastViewedAt: number | null;
  /** Absent from the provider's last list. It is hidden, and keeps its position. */
  isMissing: boolean;
  /** Kept while the notebook is archived, so that a restore returns it there. */
  folderId: string | null;
  sortIndex: number;
  pinned: boolean;
  archived: boolean;
}

/** Immutable. An edit replaces only the records that it changes. */
export interface Layout {
  folders: ReadonlyMap<string, Folder>;
  /** Includes missing notebooks. */
  notebooks: ReadonlyMap<string, Notebook>;
}

export interface ItemRef {
  kind: 'folder' | 'notebook';
  id: string;
}

export interface Destination {
  /** `null` is the top level. */
  folderId: string | null;
  /** The sibling that the moved items precede. Without it, they go last. */
  beforeId?: string;
}

export type SortOrder = 'name' | 'lastOpened';

export const EMPTY_LAYOUT: Layout = { folders: new Map(), notebooks: new Map() };

/** Returns the notebook, or `undefined` if it is unknown or missing at the provider. */
export function findNotebook(layout: Layout, remoteId: string | null): Notebook | undefined {
  const notebook = remoteId === null ? undefined : layout.notebooks.get(remoteId);
  return notebook?.isMissing ? undefined : notebook;
}

export function findFolder(layout: Layout, folderId: string | null): Folder | undefined {
  return folderId === null ? undefined : layout.folders.get(folderId);
}

export interface Records {
  folders: Folder[];
  notebooks: Notebook[];
}

export function findRecords(layout: Layout, items: ItemRef[]): Records {
  const listIds = (kind: ItemRef['kind']): string[] => [
    ...new Set(items.filter(item => item.kind === kind).map(item => item.id)),
  ];
  return {
    folders: listIds('folder').flatMap(id => layout.folders.get(id) ?? []),
    notebooks: listIds('notebook').flatMap(id => layout.notebooks.get(id) ?? []),
  };
}

/** Returns the distinct folders that hold `items`, with `null` for the top level. */
export function getParentIds(layout: Layout, items: ItemRef[]): Array<string | null> {
  const { folders, notebooks } = findRecords(layout, items);
  const parentIds = folders.map(folder => folder.parentId);
  return [...new Set(parentIds.concat(notebooks.map(notebook => notebook.folderId)))];
}

/** Returns the folder's ancestors from the top level down, followed by the folder itself. */
export function getFolderChain(layout: Layout, folderId: string | null): Folder[] {
  const folder = findFolder(layout, folderId);
  return folder ? [...getFolderChain(layout, folder.parentId), folder] : [];
}

export function formatFolderPath(folderNames: string[]): string {
  return folderNames.join(' › ');
}

/** Returns whether the folder or one of its ancestors is archived. */
export function isFolderInArchive(layout: Layout, folderId: string | null): boolean {
  return getFolderChain(layout, folderId).some(folder => folder.archived);
}

/** Returns the tint for a new folder, cycling through the colored ones. */
export function suggestTint(layout: Layout): FolderTint {
  const colors = FOLDER_TINTS.filter(tint => tint !== 'gray');
  return colors[layout.folders.size % colors.length] ?? 'gray';
}

/** Sorts in place. Hermes takes n log n steps even for sorted input, which is the usual case. */
export function sortBySortIndex<Item extends Folder | Notebook>(items: Item[]): Item[] {
  const isSorted = items.every(
    (item, index) => item.sortIndex >= (items[index - 1]?.sortIndex ?? -Infinity),
  );
  return isSorted ? items : items.sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns the values of `next` that `previous` lacks or holds as another object. */
export function listChangedValues<Value>(
  previous: ReadonlyMap<string, Value>,
  next: ReadonlyMap<string, Value>,
): Value[] {
  const values: Value[] = [];
  if (previous !== next) {
    next.forEach((value, id) => previous.get(id) !== value && values.push(value));
  }
  return values;
}

/** Returns `layout` with the given records added or replaced. */
export function putRecords(
  layout: Layout,
  { folders = [], notebooks = [] }: Partial<Records>,
): Layout {
  return {
    folders: putValues(layout.folders, folders, folder => folder.id),
    notebooks: putValues(layout.notebooks, notebooks, notebook => notebook.remoteId),
  };
}

function putValues<Value>(
  map: ReadonlyMap<string, Value>,
  values: Value[],
  getKey: (value: Value) => string,
): ReadonlyMap<string, Value> {
  if (values.length === 0) {
    return map;
  }
  const nextMap = new Map(map);
  values.forEach(value => nextMap.set(getKey(value), value));
  return nextMap;
}
