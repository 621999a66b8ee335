import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ItemRow } from '../../../library/libraryRows';
import { formatNotebookTitle } from '../../shared/formatNotebookTitle';

export interface ItemText {
  title: string;
  /** "12 sources" or "4 notebooks". */
  count: string;
  detail: string | null;
  accessibilityLabel: string;
}

export function useItemText(row: ItemRow): ItemText {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  if (row.kind === 'folder') {
    const title = row.folder.name;
    const count = t('library.notebookCount', { count: row.notebookCount });
    return { title, count, detail: row.location || null, accessibilityLabel: `${title}, ${count}` };
  }

  const { notebook, location } = row;
  function getNote(): string | null {
    if (location === null) {
      return notebook.lastViewedAt === null ? null : formatRelativeTime(notebook.lastViewedAt);
    }
    if (location === '') {
      return t('library.noFolder');
    }
    return notebook.archived ? t('library.wasIn', { folder: location }) : location;
  }
  const title = formatNotebookTitle(t, notebook.title);
  const count = t('common.sourceCount', { count: notebook.sourceCount });
  const note = getNote();
  const detail = note === null ? count : `${count} · ${note}`;
  return { title, count, detail, accessibilityLabel: `${title}, ${detail}` };
}
