import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BillingError,
  type BillingPeriod,
  type BillingService,
  type Entitlement,
  type Offer,
} from '../platform/billingService';
import type { CancelTimer } from '../platform/clock';
import type { Services } from '../platform/services';
import type { RecordStore } from '../storage/recordStore';
import { PLAN_LIMITS, type PlanLimits } from './planLimits';
import { requestRatingIfAllowed } from './ratingPrompt';

export const STORE_TIMEOUT_MS = 10_000;
/** A timer cannot be set a year ahead, so a distant expiry is checked once a day. */
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;
const ENTITLEMENT_KEY = 'entitlement';

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  period: null,
  trialEndsAt: null,
  expiresAt: null,
};

const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  period: z.enum(['monthly', 'yearly']).nullable(),
  trialEndsAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
});

/** The store's requests reject with `BillingError`, and then the tier is unchanged. */
export interface Billing {
  /** Holds the entitlement in effect: an expired one is replaced by the free one. */
  store: StoreApi<Entitlement>;
  /** Reads the cached entitlement, then keeps it current in the background. */
  load(): Promise<void>;
  /** Requests the entitlement again. A failure keeps the cached entitlement. */
  refresh(): Promise<void>;
  getPlanLimits(): PlanLimits;
  getOffers(): Promise<Offer[]>;
  /** A call during another purchase joins it. */
  purchase(period: BillingPeriod): Promise<void>;
  /** Resolves to whether the store had an active purchase. */
  restore(): Promise<boolean>;
}

interface BillingOptions {
  services: Pick<
    Services,
    'appLifecycle' | 'billingService' | 'clock' | 'networkMonitor' | 'storeReview'
  >;
  records: RecordStore;
}

export function createBilling({ services, records }: BillingOptions): Billing {
  const { appLifecycle, billingService, clock, networkMonitor, storeReview } = services;
  const store = createStore(() => FREE_ENTITLEMENT);
  let cancelExpiryTimer: CancelTimer | undefined;
  let runningPurchase: Promise<void> | null = null;
  /** Increases when a refresh starts and when an entitlement is saved. */
  let revision = 0;

  function isActive({ tier, expiresAt }: Entitlement): boolean {
    return tier === 'pro' && (expiresAt === null || expiresAt > clock.getTime());
  }

  function applyEntitlement(entitlement: Entitlement): void {
    cancelExpiryTimer?.();
    store.setState(isActive(entitlement) ? entitlement : FREE_ENTITLEMENT, true);
    const { expiresAt } = store.getState();
    if (expiresAt !== null) {
      const delayMs = Math.min(expiresAt - clock.getTime(), MAX_TIMER_DELAY_MS);
      cancelExpiryTimer = clock.setTimer(() => void refresh(), delayMs);
    }
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    revision += 1;
    applyEntitlement(entitlement);
    // The record store reports a failed write, and the store still has the purchase.
    await records.writeRecords({ [ENTITLEMENT_KEY]: entitlement }).catch(() => undefined);
  }

  function getService(): BillingService {
    if (billingService === null || !networkMonitor.getStatus().isOnline) {
      throw new BillingError('unavailable');
    }
    return billingService;
  }

  async function requestWithTimeout<Result>(
    request: (service: BillingService) => Promise<Result>,
  ): Promise<Result> {
    const response = request(getService());
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.setTimer(
        () => reject(new BillingError('unavailable')),
        STORE_TIMEOUT_MS,
      );
      response.then(resolve, reject).finally(cancelTimer);
    });
  }

  async function refresh(): Promise<void> {
    applyEntitlement(store.getState());
    revision += 1;
    const revisionAtStart = revision;
    const entitlement = await requestWithTimeout(service => service.currentEntitlement()).catch(
      () => null,
    );
    // A response must not undo a purchase, a restore or a refresh that came after its request.
    if (entitlement !== null && revision === revisionAtStart) {
      await saveEntitlement(entitlement);
    }
  }

  async function runPurchase(period: BillingPeriod): Promise<void> {
    // The purchase itself has no timeout, since the user may take minutes in the system's sheet
    // and is charged whenever it ends. This request detects a slow store before that.
    await requestWithTimeout(service => service.getOffers());
    const entitlement = await getService().purchase(period);
    if (!isActive(entitlement)) {
      throw new BillingError('failed');
    }
    await saveEntitlement(entitlement);
    await requestRatingIfAllowed({ clock, records, storeReview });
  }

  return {
    store,
    refresh,

    async load() {
      const cachedEntitlement = await records.readRecord(ENTITLEMENT_KEY, entitlementSchema);
      applyEntitlement(cachedEntitlement ?? FREE_ENTITLEMENT);
      // Timers do not run while the app is suspended.
      appLifecycle.subscribe(() => appLifecycle.isForeground() && void refresh());
      networkMonitor.subscribe(() => void refresh());
      void refresh();
    },

    getPlanLimits: () => PLAN_LIMITS[isActive(store.getState()) ? 'pro' : 'free'],
    getOffers: () => requestWithTimeout(service => service.getOffers()),

    purchase(period) {
      runningPurchase ??= runPurchase(period).finally(() => {
        runningPurchase = null;
      });
      return runningPurchase;
    },

    async restore() {
      const entitlement = await requestWithTimeout(service => service.restore());
      await saveEntitlement(entitlement);
      return isActive(entitlement);
    },
  };
}
