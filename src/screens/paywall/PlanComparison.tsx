import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { PLAN_LIMITS, type PlanLimits } from '../../billing/planLimits';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { SettingsCard } from '../../components/SettingsCard';
import { useFormatters } from '../../i18n/useFormatters';

const FEATURES = [
  'text',
  'files',
  'splitting',
  'batchImport',
  'folders',
  'nesting',
  'support',
] as const;

/** A boolean is drawn as a check mark or a dash. */
type CellValue = boolean | string;

const TableRow = styled(Row)`
  min-height: 34px;
  padding: 4px 8px 4px 16px;
`;

const Cell = styled.View<{ $isPro: boolean }>`
  align-items: center;
  width: ${({ $isPro }) => ($isPro ? 80 : 52)}px;
`;

function ValueCell({ value, isPro }: { value: CellValue; isPro: boolean }): ReactElement {
  const color = isPro ? 'accent' : 'textSupporting';
  return (
    <Cell $isPro={isPro}>
      {typeof value === 'string' ? (
        <AppText
          variant="footnote"
          weight={isPro ? '600' : '500'}
          color={color}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {value}
        </AppText>
      ) : (
        <Icon
          name={value ? 'checkmark' : 'remove'}
          size={18}
          color={value ? color : 'borderStrong'}
        />
      )}
    </Cell>
  );
}

/** Built from `PLAN_LIMITS`, so that it lists only what the plans do. */
export function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unlimited = t('paywall.comparison.unlimited');

  function getValues(limits: PlanLimits): Record<(typeof FEATURES)[number], CellValue> {
    const { maxFolderCount, maxFolderDepth } = limits;
    return {
      text: true,
      files: limits.canSendFiles && unlimited,
      splitting: limits.canSplit,
      batchImport: limits.canBatchImport,
      folders: maxFolderCount === Infinity ? unlimited : formatNumber(maxFolderCount),
      nesting: maxFolderDepth > 1 && t('paywall.comparison.levels', { levelCount: maxFolderDepth }),
      support: limits.hasPrioritySupport,
    };
  }

  function describeValue(value: CellValue): string {
    if (typeof value === 'string') {
      return value;
    }
    return t(value ? 'paywall.comparison.included' : 'paywall.comparison.notIncluded');
  }

  const freeValues = getValues(PLAN_LIMITS.free);
  const proValues = getValues(PLAN_LIMITS.pro);
  return (
    <SettingsCard separatorInset={16}>
      <TableRow aria-hidden>
        <Fill />
        <ValueCell value={t('paywall.comparison.free')} isPro={false} />
        <ValueCell value={t('common.pro')} isPro />
      </TableRow>
      {FEATURES.map(feature => (
        <TableRow
          key={feature}
          accessible
          role="group"
          aria-label={t('paywall.comparison.rowLabel', {
            feature: t(`paywall.comparison.${feature}`),
            free: describeValue(freeValues[feature]),
            pro: describeValue(proValues[feature]),
          })}
        >
          <Fill>
            <AppText variant="callout">{t(`paywall.comparison.${feature}`)}</AppText>
          </Fill>
          <ValueCell value={freeValues[feature]} isPro={false} />
          <ValueCell value={proValues[feature]} isPro />
        </TableRow>
      ))}
    </SettingsCard>
  );
}
