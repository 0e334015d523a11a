import { maxBy } from 'es-toolkit';

import { foldText, truncateLine } from '../input/text';
import { LANGUAGES } from '../languages';
import { guessAisle } from '../shopping/aisles';
import { parseIngredientLine, scaleItemLine, type ItemLine } from '../shopping/itemLine';
import { listMatchingKeys } from '../shopping/nameMatching';
import { getNameKey } from '../shopping/names';
import { MAX_ITEM_NAME_LENGTH } from '../shopping/schemas';
import type { ShoppingItem } from '../shopping/types';
import { isLive } from '../sync/row';
import type { RecipeFields } from './schemas';
import type { Ingredient } from './types';

const UNKNOWN_AISLE = 'Other';
const KEPT_END_LENGTH = 24;
const ELLIPSIS = '… ';
/** A longer run without a space, as in Japanese, is not treated as one word. */
const LAST_WORD = /[,;:]? \S{0,30}$/;
const TAP_WATER =
  /^(?:(?:cold|warm|hot|boiling|iced?|tap) )?water$|^eau(?: (?:froide|tiede|chaude|bouillante))?$|^(?:(?:kaltes|warmes|heisses|kochendes) )?wasser$/;

/** A recipe need not be in the app's language, so the keyword table that knows the most of its names decides. */
function guessAisles(texts: string[]): string[] {
  const names = texts.map((text) => parseIngredientLine(text).name);
  const guesses = LANGUAGES.map((language) => names.map((name) => guessAisle(name, language)));
  return maxBy(guesses, (aisles) => aisles.filter((aisle) => aisle !== UNKNOWN_AISLE).length) ?? [];
}

/** Fills in each missing aisle: from the same line in `earlierIngredients`, or else from the keyword table. */
export function assignAisles(lines: RecipeFields['ingredients'], earlierIngredients: Ingredient[] = []): Ingredient[] {
  const earlierAisles = new Map(earlierIngredients.map(({ text, aisle }) => [text, aisle]));
  const guessedAisles = lines.every(({ aisle }) => aisle) ? [] : guessAisles(lines.map(({ text }) => text));
  return lines.map((line, index) => ({
    ...line,
    aisle: line.aisle ?? earlierAisles.get(line.text) ?? guessedAisles[index] ?? UNKNOWN_AISLE,
  }));
}

/** Cuts at a word, and keeps the last words too, because items with equal names merge. */
function truncateName(name: string): string {
  if (name.length <= MAX_ITEM_NAME_LENGTH) return name;
  const suffix = (ELLIPSIS + name.slice(-KEPT_END_LENGTH).replace(/^\S* ?/, '')).trim();
  const maxLength = MAX_ITEM_NAME_LENGTH - suffix.length;
  return truncateLine(name.slice(0, maxLength + 1).replace(LAST_WORD, ''), maxLength) + suffix;
}

/** What to buy for an ingredient at `factor` times its amount. An unknown aisle is left to the list's own rules. */
export function toShoppingItem({ text, aisle }: Ingredient, factor: number): ItemLine & { aisle?: string } {
  const { name, quantity } = parseIngredientLine(scaleItemLine(text, factor));
  return { name: truncateName(name), quantity, aisle: aisle === UNKNOWN_AISLE ? undefined : aisle };
}

/** The indexes of the ingredients that would merge with an open item. */
export function listIndexesOnList(ingredients: Ingredient[], items: ShoppingItem[]): number[] {
  const openKeys = new Set(items.filter((item) => isLive(item) && !item.done).map(({ name }) => getNameKey(name)));
  return ingredients.flatMap((ingredient, index) =>
    listMatchingKeys(toShoppingItem(ingredient, 1).name).some((key) => openKeys.has(key)) ? index : [],
  );
}

/** The indexes of all ingredients but tap water. */
export function listIndexesToBuy(ingredients: Ingredient[]): number[] {
  return ingredients.flatMap(({ text }, index) =>
    TAP_WATER.test(foldText(parseIngredientLine(text).name)) ? [] : index,
  );
}
