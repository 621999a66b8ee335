import { useStore } from 'zustand';
import { PLAN_LIMITS, type PlanLimits } from '../billing/planLimits';
import { useRuntime } from '../context/RuntimeContext';

export function usePlanLimits(): PlanLimits {
  return useStore(useRuntime().billing.store, ({ tier }) => PLAN_LIMITS[tier]);
}
