import { isPremium } from '../domain/households/plan';
import { useHousehold } from './useHousehold';
import { useNow } from './useNow';

/** Turns false at the plan's expiry, even offline. */
export function useHasPremium(): boolean {
  return isPremium(useHousehold(), useNow());
}
