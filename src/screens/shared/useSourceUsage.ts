import { useTranslation } from 'react-i18next';

const NEARLY_FULL_FRACTION = 0.9;

interface SourceUsage {
  /** "31 of 50 sources", or "31 sources" while the account's limit is unknown. */
  label: string;
  fraction: number;
  isNearlyFull: boolean;
}

export function useSourceUsage(sourceCount: number, sourceLimit: number | null): SourceUsage {
  const { t } = useTranslation();
  const label =
    sourceLimit === null
      ? t('common.sourceCount', { count: sourceCount })
      : t('picker.usageInFull', { used: sourceCount, limit: sourceLimit });
  const fraction = sourceLimit ? sourceCount / sourceLimit : 0;
  return { label, fraction, isNearlyFull: fraction >= NEARLY_FULL_FRACTION };
}
