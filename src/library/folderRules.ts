import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { PLAN_LIMITS, ProRequiredError, type PlanLimits } from '../billing/planLimits';
import { findFolder, getFolderChain, type Folder, type Layout } from './layout';

const MAX_FOLDER_NAME_LENGTH = 60;
/** No plan allows more. A top-level folder has depth 1. */
export const MAX_FOLDER_DEPTH = PLAN_LIMITS.pro.maxFolderDepth;
/** One grapheme can hold any number of combining marks; the longest emoji has 15 code units. */
const MAX_FOLDER_NAME_CODE_UNITS = MAX_FOLDER_NAME_LENGTH * 16;
const CONTROL_PATTERN = /\p{Cc}+/gu;
const INVISIBLE_TEXT_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;

export type FolderRuleCode = 'invalidName' | 'folderNotFound' | 'cycle' | 'tooDeep';

/** Thrown by an edit that no plan allows. Nothing was changed. */
export class FolderRuleError extends Error {
  readonly code: FolderRuleCode;

  constructor(code: FolderRuleCode) {
    super(`The edit violates folder rule "${code}"`);
    this.name = 'FolderRuleError';
    this.code = code;
  }
}

/** Trims `name`, and replaces each run of control characters, such as a line break, with a space. */
export function normalizeFolderName(name: string): string {
  return name.replace(CONTROL_PATTERN, ' ').trim();
}

export function isValidFolderName(name: string): boolean {
  const text = normalizeFolderName(name);
  if (INVISIBLE_TEXT_PATTERN.test(text) || text.length > MAX_FOLDER_NAME_CODE_UNITS) {
    return false;
  }
  return text.length <= MAX_FOLDER_NAME_LENGTH || countGraphemes(text) <= MAX_FOLDER_NAME_LENGTH;
}

export function truncateFolderName(name: string): string {
  const graphemes = [...splitGraphemes(normalizeFolderName(name))];
  return graphemes.slice(0, MAX_FOLDER_NAME_LENGTH).join('').trim();
}

/** Returns the normalized name, or throws `FolderRuleError`. */
export function parseFolderName(name: string): string {
  if (!isValidFolderName(name)) {
    throw new FolderRuleError('invalidName');
  }
  return normalizeFolderName(name);
}

export function requireFolder(layout: Layout, folderId: string): Folder {
  const folder = layout.folders.get(folderId);
  if (!folder) {
    throw new FolderRuleError('folderNotFound');
  }
  return folder;
}

/** Returns the number of folder levels in the subtree, including its root and archived folders. */
function getSubtreeHeight(layout: Layout, folderId: string): number {
  let height = 1;
  layout.folders.forEach(folder => {
    let ancestor: Folder | undefined = folder;
    for (let level = 1; ancestor; level += 1) {
      if (ancestor.id === folderId) {
        height = Math.max(height, level);
      }
      ancestor = findFolder(layout, ancestor.parentId);
    }
  });
  return height;
}

/** Returns a function that names the rule, if any, that forbids moving `folderIds` to a parent. */
export function createMoveValidator(
  layout: Layout,
  folderIds: string[],
): (parentId: string | null) => 'cycle' | 'tooDeep' | null {
  const movedIds = new Set(folderIds);
  const height = Math.max(0, ...folderIds.map(folderId => getSubtreeHeight(layout, folderId)));
  return parentId => {
    const chain = getFolderChain(layout, parentId);
    if (chain.some(folder => movedIds.has(folder.id))) {
      return 'cycle';
    }
    return chain.length + height > MAX_FOLDER_DEPTH ? 'tooDeep' : null;
  };
}

/** Returns whether the folder's ancestors all exist and reach the top level within the limit. */
export function hasValidAncestors(layout: Layout, folder: Folder): boolean {
  let ancestor: Folder | undefined = folder;
  for (let depth = 1; ancestor && depth <= MAX_FOLDER_DEPTH; depth += 1) {
    if (ancestor.parentId === null) {
      return true;
    }
    ancestor = layout.folders.get(ancestor.parentId);
  }
  return false;
}

/** Throws `ProRequiredError` unless the plan allows adding a subfolder to `parentId`. */
export function assertPlanAllowsParent(
  layout: Layout,
  parentId: string | null,
  limits: PlanLimits,
): void {
  if (getFolderChain(layout, parentId).length >= limits.maxFolderDepth) {
    throw new ProRequiredError('nesting');
  }
}

/** Throws unless a new folder can be created in `parentId`. */
export function assertCanCreateFolder(
  layout: Layout,
  parentId: string | null,
  limits: PlanLimits,
): void {
  if (parentId !== null) {
    requireFolder(layout, parentId);
  }
  if (getFolderChain(layout, parentId).length >= MAX_FOLDER_DEPTH) {
    throw new FolderRuleError('tooDeep');
  }
  assertPlanAllowsParent(layout, parentId, limits);
  if (layout.folders.size >= limits.maxFolderCount) {
    throw new ProRequiredError('folderCount');
  }
}
