import { orderBy, partition } from 'es-toolkit';

import { groupByAisle } from '../../domain/shopping/grouping';
import type { ShoppingItem } from '../../domain/shopping/types';
import { getLanguage } from '../../lib/format/language';

/** An item's entry holds its id alone. Each row reads its own item, so a change renders that row only. */
export type ListEntry = { key: string } & (
  | { type: 'progress' }
  | { type: 'aisle'; aisle: string; count: number }
  | { type: 'done'; count: number }
  | { type: 'item'; itemId: string }
);

/** The key names the section, or the list would scroll to follow a ticked row down to Done. */
function buildItemEntries(sectionKey: string, items: ShoppingItem[]): ListEntry[] {
  return items.map(({ id }) => ({ key: `${sectionKey}/${id}`, type: 'item', itemId: id }));
}

export function buildListEntries(items: ShoppingItem[], aisles: string[]): ListEntry[] {
  if (items.length === 0) return [];
  const [doneItems, openItems] = partition(items, (item) => item.done);
  const entries: ListEntry[] = [{ key: 'progress', type: 'progress' }];
  for (const { aisle, items: aisleItems } of groupByAisle(openItems, aisles, getLanguage())) {
    const key = `aisle/${aisle}`;
    entries.push({ key, type: 'aisle', aisle, count: aisleItems.length }, ...buildItemEntries(key, aisleItems));
  }
  if (doneItems.length > 0) {
    const latestFirst = orderBy(doneItems, ['updated_at', 'id'], ['desc', 'asc']);
    entries.push({ key: 'done', type: 'done', count: doneItems.length }, ...buildItemEntries('done', latestFirst));
  }
  return entries;
}
