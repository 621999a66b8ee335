import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import type { DragHint } from '../viewStore';

const ICONS: Record<DragHint['kind'], IconName> = {
  start: 'reorder-two-outline',
  startFolder: 'reorder-two-outline',
  reorder: 'swap-vertical-outline',
  intoFolder: 'return-down-forward-outline',
  outOfFolder: 'return-up-back-outline',
  tooDeep: 'alert-circle-outline',
};

const Content = styled(Row)`
  flex-shrink: 1;
  padding: 4px 16px;
`;

const Message = styled(AppText)`
  flex-shrink: 1;
`;

/** A component and not an interpolated value, so that a name is never parsed as markup. */
function FolderName({ name }: { name: string }): ReactElement {
  return (
    <AppText variant="callout" weight="700" maxFontSizeMultiplier={1.3}>
      {name}
    </AppText>
  );
}

export function DragHintBar({ hint }: { hint: DragHint }): ReactElement {
  const { t } = useTranslation();
  const isRefused = hint.kind === 'tooDeep';
  return (
    <BottomBar>
      <Content $gap={8}>
        <Icon name={ICONS[hint.kind]} color={isRefused ? 'warning' : 'accent'} />
        <Message variant="callout" weight="500" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {'folderName' in hint ? (
            <Trans
              i18nKey={`library.drag.${hint.kind}`}
              components={{ name: <FolderName name={hint.folderName} /> }}
            />
          ) : (
            t(hint.kind === 'tooDeep' ? 'library.rules.tooDeep' : `library.drag.${hint.kind}`)
          )}
        </Message>
      </Content>
    </BottomBar>
  );
}
