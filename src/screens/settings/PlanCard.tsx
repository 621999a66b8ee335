import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { SettingsCard } from '../../components/SettingsCard';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../context/RuntimeContext';
import { useRequestUpgrade } from '../../context/UpgradeContext';
import { usePlanLimits } from '../../hooks/usePlanLimits';
import { usePlanSummary } from '../../hooks/usePlanSummary';

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 13px 12px 13px 14px;
`;

const TitleRow = styled(Row)`
  flex-wrap: wrap;
  row-gap: 2px;
  column-gap: 8px;
`;

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const requestUpgrade = useRequestUpgrade();
  const plan = usePlanSummary();
  const limit = usePlanLimits().maxFolderCount;
  const folderCount = useStore(useWorkspace().library.store, state => state.folders.size);
  return (
    <SettingsCard>
      <Target feedback="fill" onPress={() => requestUpgrade()}>
        <AppLogo size={44} />
        <Fill>
          <TitleRow>
            <AppText weight="600">{t(plan ? 'paywall.title' : 'settings.plan.free')}</AppText>
            {plan?.isTrial && <Badge label={t('settings.plan.trial')} />}
          </TitleRow>
          <AppText variant="footnote" color="textSubtle">
            {plan?.description ?? t('settings.plan.foldersUsed', { folderCount, limit })}
          </AppText>
        </Fill>
        <Row $gap={4}>
          {plan === null && (
            <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
              {t('settings.plan.seePro')}
            </AppText>
          )}
          <Icon name="chevron-forward" size={18} color="textSubtle" />
        </Row>
      </Target>
    </SettingsCard>
  );
}
