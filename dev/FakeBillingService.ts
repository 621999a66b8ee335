import { FREE_ENTITLEMENT } from '../src/billing/createBilling';
import {
  BillingError,
  type BillingErrorCode,
  type BillingPeriod,
  type BillingService,
  type Entitlement,
  type Offer,
} from '../src/platform/billingService';
import { waitForDelay, type Clock } from '../src/platform/clock';
import type { KeyValueStore } from '../src/platform/keyValueStore';

/** `cancelled` applies to a purchase, `failed` also to a restore, and the others to every call. */
export type BillingOutcome = 'success' | 'slow' | BillingErrorCode;

interface StoreAccount {
  entitlement: Entitlement;
  hasUsedTrial: boolean;
  /** `false` after a reinstall, until a restore or a purchase. */
  isKnownToApp: boolean;
}

const ACCOUNT_KEY = 'fakeStoreAccount';
const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_DELAY_MS = 60_000;
const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };
const NEW_ACCOUNT: StoreAccount = {
  entitlement: FREE_ENTITLEMENT,
  hasUsedTrial: false,
  isKnownToApp: true,
};

/** A store that charges nothing and never renews. */
export class FakeBillingService implements BillingService {
  purchaseCount = 0;
  private outcome: BillingOutcome = 'success';
  private readonly clock: Clock;
  private readonly keyValueStore: KeyValueStore;

  /** `keyValueStore` must not be the app's, so that purchases survive a reinstall. */
  constructor({ clock, keyValueStore }: { clock: Clock; keyValueStore: KeyValueStore }) {
    this.clock = clock;
    this.keyValueStore = keyValueStore;
  }

  setOutcome(outcome: BillingOutcome): void {
    this.outcome = outcome;
  }

  /** The app sees the change at its next `billing.refresh()`. */
  async setPlan(period: BillingPeriod | null, expiresAt?: number): Promise<void> {
    const entitlement: Entitlement =
      period === null
        ? FREE_ENTITLEMENT
        : {
            tier: 'pro',
            period,
            trialEndsAt: null,
            expiresAt: expiresAt ?? this.getTimeAfter(PERIOD_DAY_COUNTS[period]),
          };
    await this.updateAccount({ entitlement, isKnownToApp: true });
  }

  async simulateReinstall(): Promise<void> {
    await this.updateAccount({ isKnownToApp: false });
  }

  async getOffers(): Promise<Offer[]> {
    await this.applyOutcome([]);
    const trialDayCount = (await this.readAccount()).hasUsedTrial ? 0 : TRIAL_DAY_COUNT;
    return [
      { period: 'yearly', price: 39.99, currencyCode: 'USD', trialDayCount },
      { period: 'monthly', price: 4.99, currencyCode: 'USD', trialDayCount },
    ];
  }

  async purchase(plan: BillingPeriod): Promise<Entitlement> {
    await this.applyOutcome(['cancelled', 'failed']);
    const { hasUsedTrial } = await this.readAccount();
    const trialEndsAt = hasUsedTrial ? null : this.getTimeAfter(TRIAL_DAY_COUNT);
    const expiresAt = trialEndsAt ?? this.getTimeAfter(PERIOD_DAY_COUNTS[plan]);
    const entitlement: Entitlement = { tier: 'pro', period: plan, trialEndsAt, expiresAt };
    await this.updateAccount({ entitlement, hasUsedTrial: true, isKnownToApp: true });
    this.purchaseCount += 1;
    return entitlement;
  }

  async restore(): Promise<Entitlement> {
    await this.applyOutcome(['failed']);
    await this.updateAccount({ isKnownToApp: true });
    return (await this.readAccount()).entitlement;
  }

  async currentEntitlement(): Promise<Entitlement> {
    await this.applyOutcome([]);
    const { entitlement, isKnownToApp } = await this.readAccount();
    return isKnownToApp ? entitlement : FREE_ENTITLEMENT;
  }

  private async applyOutcome(otherErrorCodes: BillingErrorCode[]): Promise<void> {
    const { outcome } = this;
    if (outcome === 'slow') {
      await waitForDelay(this.clock, SLOW_DELAY_MS);
    } else if (outcome !== 'success' && ['unavailable', ...otherErrorCodes].includes(outcome)) {
      throw new BillingError(outcome);
    }
  }

  private getTimeAfter(dayCount: number): number {
    return this.clock.getTime() + dayCount * DAY_MS;
  }

  private async readAccount(): Promise<StoreAccount> {
    const json = (await this.keyValueStore.getMany([ACCOUNT_KEY]))[ACCOUNT_KEY];
    return json ? JSON.parse(json) : NEW_ACCOUNT;
  }

  private async updateAccount(change: Partial<StoreAccount>): Promise<void> {
    const account = { ...(await this.readAccount()), ...change };
    await this.keyValueStore.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
  }
}
