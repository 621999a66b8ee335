import { sortBySortIndex, type Folder, type Layout, type Notebook } from './layout';

/** Below this gap, repeated halving would soon exhaust floating-point precision. */
const MIN_SORT_INDEX_GAP = 1e-6;

type Item = Folder | Notebook;

export function getItemId(item: Item): string {
  return 'remoteId' in item ? item.remoteId : item.id;
}

function listSorted<Value extends Item>(
  items: ReadonlyMap<string, Value>,
  isIncluded: (item: Value) => boolean,
): Value[] {
  const matches: Value[] = [];
  items.forEach(item => {
    if (isIncluded(item)) {
      matches.push(item);
    }
  });
  return sortBySortIndex(matches);
}

/** Includes archived folders. */
export function listChildFolders(layout: Layout, parentId: string | null): Folder[] {
  return listSorted(layout.folders, folder => folder.parentId === parentId);
}

/** Includes archived and missing notebooks. */
export function listChildNotebooks(layout: Layout, folderId: string | null): Notebook[] {
  return listSorted(layout.notebooks, notebook => notebook.folderId === folderId);
}

export function renumberItems<Value extends Item>(items: Value[]): Value[] {
  return items.map((item, sortIndex) => ({ ...item, sortIndex }));
}

/**
 * Returns the records that change when `items` are inserted among the sorted `siblings`, before
 * `beforeId` or else last. These are `items` alone, unless the gap there is too small.
 */
export function insertItems<Value extends Item>(
  siblings: Value[],
  items: Value[],
  beforeId?: string,
): Value[] {
  const insertedIds = new Set(items.map(getItemId));
  const others = siblings.filter(sibling => !insertedIds.has(getItemId(sibling)));
  const beforeIndex = others.findIndex(sibling => getItemId(sibling) === beforeId);
  const index = beforeIndex === -1 ? others.length : beforeIndex;

  const gapCount = items.length + 1;
  const start = others[index - 1]?.sortIndex ?? (others[index]?.sortIndex ?? 0) - gapCount;
  const end = others[index]?.sortIndex ?? start + gapCount;
  const gap = (end - start) / gapCount;
  if (gap < MIN_SORT_INDEX_GAP) {
    return renumberItems([...others.slice(0, index), ...items, ...others.slice(index)]);
  }
  return items.map((item, offset) => ({ ...item, sortIndex: start + gap * (offset + 1) }));
}
