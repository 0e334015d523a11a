import { useMemo } from 'react';

import { searchRecipes, sortRecipes } from '../domain/recipes/search';
import type { Recipe } from '../domain/recipes/types';
import { isLive } from '../domain/sync/row';
import { useRow, useRows } from './useRows';

/** The recipes that match `query`, by title, and the number that the household has in all. */
export function useRecipeSearch(query: string): { matches: Recipe[]; totalCount: number } {
  const rows = useRows('recipes');
  const recipes = useMemo(() => sortRecipes(rows.filter(isLive)), [rows]);
  const matches = useMemo(() => searchRecipes(recipes, query), [recipes, query]);
  return { matches, totalCount: recipes.length };
}

/** Undefined once the recipe is deleted. */
export function useRecipe(recipeId: string | undefined): Recipe | undefined {
  const recipe = useRow('recipes', recipeId);
  return recipe && isLive(recipe) ? recipe : undefined;
}
