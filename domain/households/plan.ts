import type { Household } from './types';

export function isPremium(household: Household, now: string): boolean {
  return household.plan === 'premium' && (household.plan_expires_at === null || household.plan_expires_at > now);
}
