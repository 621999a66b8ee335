import type { TFunction } from 'i18next';
import { findFolder, getParentIds, type ItemRef, type Layout } from '../../library/layout';

/** Names the folder that holds `items` in `layout`, unless they are in several. */
export function getRestoredMessage(t: TFunction, layout: Layout, items: ItemRef[]): string {
  const [parentId = null, ...otherIds] = getParentIds(layout, items);
  const folder = findFolder(layout, parentId)?.name ?? t('library.title');
  return otherIds.length > 0
    ? t('library.toasts.restoredSeveral')
    : t('library.toasts.restored', { folder });
}
