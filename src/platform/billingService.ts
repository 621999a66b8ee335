export type BillingPeriod = 'monthly' | 'yearly';

/** Times are Unix milliseconds. */
export interface Entitlement {
  tier: 'free' | 'pro';
  period: BillingPeriod | null;
  trialEndsAt: number | null;
  expiresAt: number | null;
}

export interface Offer {
  period: BillingPeriod;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 once the store account has used its trial. */
  trialDayCount: number;
}

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Every method rejects with `BillingError`. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  purchase(plan: BillingPeriod): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
