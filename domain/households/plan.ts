import { overwriteFields } from '../sync/row';
import { requireRow, type RowStore } from '../sync/rowStore';
import type { Household, Plan } from './types';

export type PremiumFeature = 'recipeImports' | 'calendarSync';

export function isPremium(household: Pick<Household, 'plan' | 'plan_expires_at'>, now: string): boolean {
  return household.plan === 'premium' && (household.plan_expires_at === null || household.plan_expires_at > now);
}

/** A premium plan whose `expiresAt` is null never lapses. */
export function setPlan(
  store: RowStore,
  householdId: string,
  plan: Plan,
  expiresAt: string | null,
  now: string,
): Household {
  const isActive = isPremium({ plan, plan_expires_at: expiresAt }, now);
  const household = overwriteFields(
    requireRow(store, 'households', householdId),
    { plan: isActive ? 'premium' : 'free', plan_expires_at: expiresAt },
    now,
  );
  store.put('households', household);
  return household;
}

/** Grants premium until `expiresAt`, unless the household already has it for longer. */
export function extendPremium(store: RowStore, householdId: string, expiresAt: string, now: string): Household {
  const household = requireRow(store, 'households', householdId);
  const isCovered = household.plan === 'premium' && (household.plan_expires_at ?? expiresAt) >= expiresAt;
  return isCovered ? household : setPlan(store, householdId, 'premium', expiresAt, now);
}

/** Returns a lapsed household to the free plan. `plan_expires_at` stays, and says when premium ended. */
export function endLapsedPlan(store: RowStore, householdId: string, now: string): void {
  const household = requireRow(store, 'households', householdId);
  if (household.plan === 'premium' && !isPremium(household, now)) {
    setPlan(store, householdId, 'free', household.plan_expires_at, now);
  }
}
