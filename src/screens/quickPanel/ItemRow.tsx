import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { layout, radii } from '../../theme/tokens';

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

const RoundTarget = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${layout.minTargetSize}px;
  height: ${layout.minTargetSize}px;
  border-radius: ${radii.pill}px;
`;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  return (
    <RoundTarget aria-label={label} onPress={onPress}>
      <Icon name={icon} color="textSubtle" />
    </RoundTarget>
  );
}

export const ItemRow = styled(Row).attrs({ $gap: 12 })`
  min-height: 52px;
  padding: 4px 2px 4px 10px;
`;
