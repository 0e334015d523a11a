import { orderBy } from 'es-toolkit';

import { foldText } from '../input/text';
import { isLive } from '../sync/row';
import { listMatchingKeys } from './nameMatching';
import type { ShoppingItem, ShoppingName } from './types';

const SUGGESTION_COUNT = 5;

/** Most often added first, and then most recently. */
export function rankNames(names: ShoppingName[]): ShoppingName[] {
  const addedNames = names.filter(({ add_count }) => add_count > 0);
  return orderBy(addedNames, ['add_count', 'updated_at', 'name_key'], ['desc', 'desc', 'asc']);
}

function toSearchText(text: string): string {
  return ` ${foldText(text).replace(/['’-]/g, ' ')}`;
}

/**
 * The first five of `rankedNames` that are not on the list and have a word starting with `typedName`.
 * A ticked item was just bought, so it is offered only to someone who starts typing it.
 */
export function listSuggestions(rankedNames: ShoppingName[], items: ShoppingItem[], typedName: string): string[] {
  const listedItems = items.filter((item) => isLive(item) && !(item.done && typedName));
  const listedKeys = new Set(listedItems.map((item) => item.match_key));
  const isListed = (name: string) => listMatchingKeys(name).some((key) => listedKeys.has(key));
  const query = toSearchText(typedName);
  const suggestions: string[] = [];
  for (const { name } of rankedNames) {
    if (suggestions.length === SUGGESTION_COUNT) break;
    if (toSearchText(name).includes(query) && !isListed(name)) suggestions.push(name);
  }
  return suggestions;
}
