import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Fill, Row, Separator } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Surface } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { layout, radii } from '../../theme/tokens';

interface BrowserFrameProps {
  host: string;
  /** 0 to 1, or `null` when no page is loading. */
  loadProgress: number | null;
  canReload: boolean;
  onReload: () => void;
  children: ReactNode;
}

const Frame = styled(Surface)`
  flex: 1;
  overflow: hidden;
`;

/** The left padding balances the reload button, so that the host is centered. */
const Address = styled(Row)`
  flex: 1;
  justify-content: center;
  min-width: 0px;
  padding-left: ${layout.minTargetSize}px;
`;

const Host = styled(AppText)`
  flex-shrink: 1;
`;

const ReloadButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${layout.minTargetSize}px;
  height: ${layout.minTargetSize}px;
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

const LoadIndicator = styled(ProgressBar)`
  position: absolute;
  top: 0px;
  right: 0px;
  left: 0px;
  height: 3px;
`;

/** Shows which host receives what the user types. */
export function BrowserFrame({
  host,
  loadProgress,
  canReload,
  onReload,
  children,
}: BrowserFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame radius={radii.draggedRow}>
      <Row>
        <Address $gap={5}>
          <Icon name="lock-closed" size={13} color="accent" />
          {/* The end of a host identifies its owner, so the start is truncated. */}
          <Host variant="label" numberOfLines={1} ellipsizeMode="head" maxFontSizeMultiplier={1.3}>
            {host}
          </Host>
        </Address>
        <ReloadButton aria-label={t('signIn.page.reload')} disabled={!canReload} onPress={onReload}>
          <Icon name="refresh-outline" size={17} color="textSubtle" />
        </ReloadButton>
      </Row>
      <Separator />
      <Fill>
        {children}
        {loadProgress !== null && <LoadIndicator fraction={loadProgress} />}
      </Fill>
    </Frame>
  );
}
