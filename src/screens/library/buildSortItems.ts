import type { TFunction } from 'i18next';
import type { MenuItem } from '../../components/overlay/ContextMenu';
import type { SortOrder } from '../../library/layout';

export function buildSortItems(t: TFunction, onSort: (order: SortOrder) => void): MenuItem[] {
  return [
    { label: t('library.actions.sortByName'), icon: 'text-outline', onPress: () => onSort('name') },
    {
      label: t('library.actions.sortByLastOpened'),
      icon: 'time-outline',
      onPress: () => onSort('lastOpened'),
    },
  ];
}
