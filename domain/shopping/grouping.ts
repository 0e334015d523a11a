import { sortBy } from 'es-toolkit';

import type { Language } from '../languages';
import { guessAisle } from './aisles';
import type { ShoppingItem } from './types';

interface AisleGroup {
  aisle: string;
  items: ShoppingItem[];
}

/** An item whose custom aisle was removed shows in its usual one, so removing an aisle rewrites no item. */
export function getDisplayAisle(
  { name, aisle }: { name: string; aisle: string | null },
  aisles: string[],
  language: Language,
): string {
  return aisle !== null && aisles.includes(aisle) ? aisle : guessAisle(name, language);
}

/** Groups `items` in the order of `aisles`, oldest first within each. Empty aisles are left out. */
export function groupByAisle(items: ShoppingItem[], aisles: string[], language: Language): AisleGroup[] {
  const groups = new Map(aisles.map((aisle): [string, AisleGroup] => [aisle, { aisle, items: [] }]));
  for (const item of sortBy(items, ['created_at', 'id'])) {
    groups.get(getDisplayAisle(item, aisles, language))?.items.push(item);
  }
  return [...groups.values()].filter((group) => group.items.length > 0);
}
