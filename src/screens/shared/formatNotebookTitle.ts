import type { TFunction } from 'i18next';

export function formatNotebookTitle(t: TFunction, title: string): string {
  return title.trim() || t('common.untitledNotebook');
}
