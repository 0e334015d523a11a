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
