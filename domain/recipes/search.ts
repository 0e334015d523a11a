import { partition, sortBy } from 'es-toolkit';

import { foldText } from '../input/text';
import type { Recipe } from './types';

type SearchableRecipe = Pick<Recipe, 'id' | 'title' | 'ingredients'>;

/** Also drops apostrophes, which keyboards vary. */
function toSearchText(text: string): string {
  return foldText(text).replace(/['’]/g, '');
}

// Rows are immutable, so each version of a recipe is folded once.
const searchTextsByRecipe = new WeakMap<SearchableRecipe, { title: string; all: string }>();

function getSearchTexts(recipe: SearchableRecipe) {
  let texts = searchTextsByRecipe.get(recipe);
  if (!texts) {
    const title = toSearchText(recipe.title);
    texts = { title, all: `${title} ${toSearchText(recipe.ingredients.map(({ text }) => text).join(' '))}` };
    searchTextsByRecipe.set(recipe, texts);
  }
  return texts;
}

export function sortRecipes<Row extends SearchableRecipe>(recipes: Row[]): Row[] {
  return sortBy(recipes, [(recipe) => getSearchTexts(recipe).title, 'id']);
}

/** The recipes whose title and ingredients hold every word of `query`, with title matches first. */
export function searchRecipes<Row extends SearchableRecipe>(recipes: Row[], query: string): Row[] {
  const terms = toSearchText(query).split(/[\s,;-]+/);
  const hasAllTerms = (text: string) => terms.every((term) => text.includes(term));
  const matches = recipes.filter((recipe) => hasAllTerms(getSearchTexts(recipe).all));
  return partition(matches, (recipe) => hasAllTerms(getSearchTexts(recipe).title)).flat();
}
