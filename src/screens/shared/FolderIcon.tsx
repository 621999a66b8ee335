import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import type { FolderTint } from '../../library/layout';
import type { ColorName } from '../../theme/colors';

const TINT_COLORS: Record<FolderTint, ColorName> = {
  gray: 'folderGray',
  green: 'folderGreen',
  blue: 'folderBlue',
  amber: 'folderAmber',
  rose: 'folderRose',
  violet: 'folderViolet',
};

interface FolderIconProps {
  tint: FolderTint;
  isOpen?: boolean;
  size?: number;
}

export function FolderIcon({ tint, isOpen = false, size = 23 }: FolderIconProps): ReactElement {
  return <Icon name={isOpen ? 'folder-open' : 'folder'} size={size} color={TINT_COLORS[tint]} />;
}
