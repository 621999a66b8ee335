import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { useFormatters } from '../../../i18n/useFormatters';
import type { FolderRow } from '../../../library/libraryRows';

/** A folder's notebook count and chevron. */
export function FolderAccessory({ row }: { row: FolderRow }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Row $gap={6}>
      <AppText variant="callout" color="textSubtle" isTabular>
        {formatNumber(row.notebookCount)}
      </AppText>
      <Icon
        name={row.isExpanded ? 'chevron-down' : 'chevron-forward'}
        size={17}
        color="textSubtle"
      />
    </Row>
  );
}
