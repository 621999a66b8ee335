import { useTranslation } from 'react-i18next';

/** Returns "31 of 50 sources", or "31 sources" while the account's limit is unknown. */
export function useSourceUsage(sourceCount: number, sourceLimit: number | null): string {
  const { t } = useTranslation();
  return sourceLimit === null
    ? t('common.sourceCount', { count: sourceCount })
    : t('picker.usageInFull', { used: sourceCount, limit: sourceLimit });
}
