import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useFormatters } from '../i18n/useFormatters';

export interface PlanSummary {
  isTrial: boolean;
  /** "Yearly · Trial ends Jan 18". */
  description: string;
}

/** Describes the Pro plan in effect. Returns `null` on the free plan. */
export function usePlanSummary(): PlanSummary | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { billing, services } = useRuntime();
  const { tier, period, trialEndsAt, expiresAt } = useStore(billing.store);
  if (tier === 'free') {
    return null;
  }
  const periodName = period === null ? t('common.pro') : t(`paywall.period.${period}`);
  const isTrial = trialEndsAt !== null && trialEndsAt > services.clock.getTime();
  const endsAt = isTrial ? trialEndsAt : expiresAt;
  const key = isTrial ? 'paywall.trialEnds' : 'paywall.activeUntil';
  return {
    isTrial,
    description:
      endsAt === null ? periodName : t(key, { period: periodName, date: formatDate(endsAt) }),
  };
}
