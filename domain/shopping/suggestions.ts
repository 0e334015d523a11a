import { orderBy } from 'es-toolkit';

import { foldText } from '../input/text';
import { isLive } from '../sync/row';
import type { ShoppingItem, ShoppingName } from './types';

const SUGGESTION_COUNT = 5;

export function isOpenItem(item: ShoppingItem): boolean {
  return isLive(item) && !item.done;
}

/** The names that are not open on the list, most often added first, and then most recently. */
export function rankAbsentNames(names: ShoppingName[], items: ShoppingItem[]): string[] {
  const openKeys = new Set(items.filter(isOpenItem).map((item) => item.match_key));
  const absentNames = names.filter(({ name_key, add_count }) => add_count > 0 && !openKeys.has(name_key));
  return orderBy(absentNames, ['add_count', 'updated_at', 'name_key'], ['desc', 'desc', 'asc']).map(({ name }) => name);
}

/** The first five of `rankedNames` that have a word starting with `typedName`. */
export function listSuggestions(rankedNames: string[], typedName: string): string[] {
  const toSearchText = (text: string) => ` ${foldText(text).replace(/['’-]/g, ' ')}`;
  const query = toSearchText(typedName);
  const suggestions: string[] = [];
  for (const name of rankedNames) {
    if (suggestions.length === SUGGESTION_COUNT) break;
    if (toSearchText(name).includes(query)) suggestions.push(name);
  }
  return suggestions;
}
