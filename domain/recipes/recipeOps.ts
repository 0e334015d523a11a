import { parseInput } from '../errors';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createRow, mergeFields } from '../sync/row';
import { assertIdUnused, requireRow } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { assignAisles } from './ingredients';
import { consumeImport } from './quota';
import { newRecipeSchema, recipeChangesSchema } from './schemas';

export function insertRecipe(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  assertAdult(actor, 'create recipes');
  const fields = parseInput(newRecipeSchema, payload);
  // Before the quota, so that a repeated save of the month's last import is a 409 rather than a 402.
  assertIdUnused(store, 'recipes', payload.id);
  if (fields.imported) consumeImport(context);
  store.put(
    'recipes',
    createRow(payload.id, household.id, stamp, {
      title: fields.title,
      source_url: fields.source_url ?? null,
      servings: fields.servings ?? null,
      ingredients: assignAisles(fields.ingredients ?? []),
      steps: fields.steps ?? [],
      imported: fields.imported,
      image_id: fields.image_id,
      deleted_at: null,
    }),
  );
}

export function updateRecipe(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  assertAdult(actor, 'edit recipes');
  const recipe = requireRow(store, 'recipes', payload.id);
  const { ingredients, ...otherChanges } = parseInput(recipeChangesSchema, payload);
  const changes = { ...otherChanges, ingredients: ingredients && assignAisles(ingredients, recipe.ingredients) };
  store.put('recipes', mergeFields(recipe, changes, stamp));
}

export function deleteRecipe(payload: OpPayload, { store, actor, stamp, now }: OpContext): void {
  assertAdult(actor, 'delete recipes');
  store.put('recipes', mergeFields(requireRow(store, 'recipes', payload.id), { deleted_at: now }, stamp));
}
