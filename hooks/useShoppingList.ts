import { useMemo } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { listAisles } from '../domain/shopping/aisleOrder';
import { listSuggestions, rankNames } from '../domain/shopping/suggestions';
import type { ShoppingItem } from '../domain/shopping/types';
import { isLive } from '../domain/sync/row';
import { useDeferredRows, useRow, useRows } from './useRows';

/** The open and ticked items, in no particular order. */
export function useShoppingItems(): ShoppingItem[] {
  const rows = useRows('shopping_items');
  return useMemo(() => rows.filter(isLive), [rows]);
}

export function useShoppingProgress(): { doneCount: number; totalCount: number } {
  const items = useDeferredRows('shopping_items').filter(isLive);
  return { doneCount: items.filter((item) => item.done).length, totalCount: items.length };
}

export function useAisles(): string[] {
  const order = useRow('aisle_orders', useHouseholdSession().householdId);
  return useMemo(() => listAisles(order), [order]);
}

export function useSuggestions(typedName: string): string[] {
  const names = useDeferredRows('shopping_names');
  const items = useDeferredRows('shopping_items');
  const rankedNames = useMemo(() => rankNames(names), [names]);
  return useMemo(() => listSuggestions(rankedNames, items, typedName), [rankedNames, items, typedName]);
}
