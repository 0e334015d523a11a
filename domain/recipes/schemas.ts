import { z } from 'zod';

import { createLineSchema, createListSchema, createParagraphsSchema, idSchema } from '../input/schemas';
import { aisleNameSchema } from '../shopping/schemas';
import {
  isWithinIngredientsLength,
  isWithinStepsLength,
  MAX_INGREDIENTS_LENGTH,
  MAX_LINE_COUNT,
  MAX_SERVINGS,
  MAX_STEPS_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { webLinkSchema } from './links';

function describeTotalLimit(maxLength: number) {
  return { message: `must be at most ${maxLength} characters in total`, params: { code: 'recipe_text_too_long' } };
}

const ingredientSchema = z.object({
  text: createLineSchema(1000),
  aisle: aisleNameSchema.nullish(),
  heading: createLineSchema(MAX_TITLE_LENGTH).optional(),
});

const stepSchema = createParagraphsSchema(10_000).min(1, 'must not be blank');

const servingsSchema = z
  .number()
  .refine((servings) => Number.isInteger(servings) && servings >= 1 && servings <= MAX_SERVINGS, {
    message: `must be a whole number from 1 to ${MAX_SERVINGS}`,
    params: { code: 'invalid_servings' },
  });

/** The fields of the recipe editor. */
export const recipeFieldsSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH),
  source_url: webLinkSchema.nullable(),
  servings: servingsSchema.nullable(),
  ingredients: createListSchema(ingredientSchema, MAX_LINE_COUNT, 'too_many_ingredients').refine(
    isWithinIngredientsLength,
    describeTotalLimit(MAX_INGREDIENTS_LENGTH),
  ),
  steps: createListSchema(stepSchema, MAX_LINE_COUNT, 'too_many_steps').refine(
    isWithinStepsLength,
    describeTotalLimit(MAX_STEPS_LENGTH),
  ),
});

export type RecipeFields = z.output<typeof recipeFieldsSchema>;

export const newRecipeSchema = recipeFieldsSchema.partial().extend({
  title: recipeFieldsSchema.shape.title,
  imported: z.boolean().default(false),
  image_id: idSchema.nullable().default(null),
});

/** `imported` is absent, so an edit can neither dodge the quota nor spend it. */
export const recipeChangesSchema = recipeFieldsSchema
  .extend({ image_id: idSchema.nullable(), deleted_at: z.null() })
  .partial();

export const importRequestSchema = z.object({ url: webLinkSchema });
