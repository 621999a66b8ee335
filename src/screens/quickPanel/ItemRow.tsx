import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { Tile } from '../../components/Tile';

interface ItemSummaryProps {
  icon: IconName;
  title: string;
  detail?: string;
  hasError?: boolean;
}

/** The tile and text of a link, an attachment or an unsent draft. */
export function ItemSummary({ icon, title, detail, hasError }: ItemSummaryProps): ReactElement {
  return (
    <>
      <Tile
        icon={hasError ? 'alert-circle' : icon}
        iconColor={hasError ? 'error' : undefined}
        fillColor={hasError ? 'errorFill' : 'controlFill'}
      />
      <Fill>
        <AppText numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="footnote"
            color={hasError ? 'error' : 'textSubtle'}
            numberOfLines={hasError ? undefined : 1}
          >
            {detail}
          </AppText>
        )}
      </Fill>
    </>
  );
}

export const ItemRow = styled(Row).attrs({ $gap: 12 })`
  min-height: 52px;
  padding: 4px 2px 4px 10px;
`;
