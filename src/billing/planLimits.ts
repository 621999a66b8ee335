import type { Entitlement } from '../platform/billingService';

export type Tier = Entitlement['tier'];

/** The Pro feature that an action needs. The Paywall names it. */
export type ProFeature = 'folderCount' | 'nesting' | 'files' | 'splitting' | 'batchImport';

export interface PlanLimits {
  /** Archived folders count. */
  maxFolderCount: number;
  /** A top-level folder has depth 1. */
  maxFolderDepth: number;
  canSendFiles: boolean;
  canSplit: boolean;
  canBatchImport: boolean;
  hasPrioritySupport: boolean;
}

/** What each tier allows. No other module compares tiers to allow an action. */
export const PLAN_LIMITS: Record<Tier, PlanLimits> = {
  free: {
    maxFolderCount: 5,
    maxFolderDepth: 1,
    canSendFiles: false,
    canSplit: false,
    canBatchImport: false,
    hasPrioritySupport: false,
  },
  pro: {
    maxFolderCount: Infinity,
    maxFolderDepth: 3,
    canSendFiles: true,
    canSplit: true,
    canBatchImport: true,
    hasPrioritySupport: true,
  },
};

/** Thrown by an action that the plan does not allow. Nothing was changed. */
export class ProRequiredError extends Error {
  readonly feature: ProFeature;

  constructor(feature: ProFeature) {
    super(`The current plan does not include feature "${feature}"`);
    this.name = 'ProRequiredError';
    this.feature = feature;
  }
}
