import { createContext } from 'react';
import type { ProFeature } from '../billing/planLimits';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** Opens the Paywall. Resolves when it closes, to whether the user now has Pro. */
export type RequestUpgrade = (feature?: ProFeature) => Promise<boolean>;

export const UpgradeContext = createContext<RequestUpgrade | null>(null);

export function useRequestUpgrade(): RequestUpgrade {
  return useRequiredContext(UpgradeContext, 'UpgradeContext');
}
