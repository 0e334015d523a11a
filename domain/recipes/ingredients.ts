import { maxBy } from 'es-toolkit';

import { LANGUAGES } from '../languages';
import { guessAisle } from '../shopping/aisles';
import { parseIngredientLine, scaleItemLine, type ItemLine } from '../shopping/itemLine';
import { getNameKey } from '../shopping/names';
import { MAX_ITEM_NAME_LENGTH } from '../shopping/schemas';
import type { ShoppingItem } from '../shopping/types';
import { isLive } from '../sync/row';
import type { RecipeFields } from './schemas';
import type { Ingredient } from './types';

const UNKNOWN_AISLE = 'Other';

/** A recipe need not be in the app's language, so the keyword table that knows the most of its names decides. */
function guessAisles(texts: string[]): string[] {
  const names = texts.map((text) => parseIngredientLine(text).name.slice(0, MAX_ITEM_NAME_LENGTH));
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

function truncateName(name: string): string {
  return name.length > MAX_ITEM_NAME_LENGTH ? `${name.slice(0, MAX_ITEM_NAME_LENGTH - 1)}…` : name;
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
    openKeys.has(getNameKey(toShoppingItem(ingredient, 1).name)) ? index : [],
  );
}
