import { z } from 'zod';

import { findServingCount, formatIngredientLines, parseIngredientLines, parseStepLines } from './lines';
import { recipeFieldsSchema } from './schemas';
import type { Recipe } from './types';

/** The editor's fields as typed. Lists hold one entry a line, so that a whole recipe can be pasted. */
type RecipeFormValues = Record<keyof z.input<typeof recipeFieldsSchema>, string>;

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]/;

export const recipeFormSchema = z.preprocess(
  (values: RecipeFormValues) => ({
    title: values.title,
    source_url: values.source_url.trim() || null,
    servings: values.servings.trim() ? findServingCount(values.servings) : null,
    ingredients: parseIngredientLines(values.ingredients.split(LINE_BREAK_PATTERN)),
    steps: parseStepLines(values.steps.split(LINE_BREAK_PATTERN)),
  }),
  recipeFieldsSchema,
);

export function toFormValues(recipe: Partial<Recipe>): RecipeFormValues {
  return {
    title: recipe.title ?? '',
    source_url: recipe.source_url ?? '',
    servings: String(recipe.servings ?? ''),
    ingredients: formatIngredientLines(recipe.ingredients ?? []).join('\n'),
    steps: (recipe.steps ?? []).join('\n\n'),
  };
}
