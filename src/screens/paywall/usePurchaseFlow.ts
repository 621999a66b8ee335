import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { BillingError, type BillingPeriod, type Offer } from '../../platform/billingService';

export type PurchaseProblem =
  'unavailable' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';
export type PurchaseResult = 'purchased' | 'restored';

interface PurchaseFlow {
  /** `null` while loading, and empty if the store is unavailable. */
  offers: Offer[] | null;
  runningAction: 'purchase' | 'restore' | null;
  /** The result of the last purchase or restore, if it did not succeed. */
  problem: PurchaseProblem | null;
  loadOffers: () => void;
  purchasePlan: (period: BillingPeriod) => void;
  restorePurchase: () => void;
}

function getProblem(error: unknown, failure: PurchaseProblem): PurchaseProblem | null {
  const code = error instanceof BillingError ? error.code : 'failed';
  return { cancelled: null, unavailable: 'unavailable' as const, failed: failure }[code];
}

export function usePurchaseFlow(onSuccess: (result: PurchaseResult) => void): PurchaseFlow {
  const { billing } = useRuntime();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [runningAction, setRunningAction] = useState<PurchaseFlow['runningAction']>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  const loadOffers = useCallback(async () => {
    setOffers(null);
    setProblem(null);
    setOffers(await billing.getOffers().catch(() => []));
  }, [billing]);

  useEffect(() => void loadOffers(), [loadOffers]);

  async function runAction(
    action: 'purchase' | 'restore',
    request: () => Promise<void>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(action);
    setProblem(null);
    try {
      await request();
    } catch (error) {
      setProblem(getProblem(error, `${action}Failed`));
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return {
    offers,
    runningAction,
    problem,
    loadOffers,
    purchasePlan: period =>
      runAction('purchase', async () => {
        await billing.purchase(period);
        onSuccess('purchased');
      }),
    restorePurchase: () =>
      runAction('restore', async () => {
        if (await billing.restore()) {
          onSuccess('restored');
        } else {
          setProblem('nothingToRestore');
        }
      }),
  };
}
