import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { toShoppingItem } from '../domain/recipes/ingredients';
import type { RecipeFields } from '../domain/recipes/schemas';
import type { Ingredient, Recipe } from '../domain/recipes/types';
import type { OpDraft } from '../domain/sync/protocol';
import { getLanguage } from '../lib/format/language';
import { useCommit } from './useCommit';

/** Each action resolves with whether it was stored, and offers Undo. */
export function useRecipeActions() {
  const { createId } = useServices();
  const { t } = useTranslation();
  const commit = useCommit();

  return {
    createRecipe(fields: RecipeFields) {
      const payload = { ...fields, id: createId() };
      return commit([{ table: 'recipes', op: 'insert', payload }], t('recipes.toasts.saved'));
    },

    editRecipe({ id }: Recipe, changes: Partial<RecipeFields & Pick<Recipe, 'image_id'>>) {
      return commit([{ table: 'recipes', op: 'update', payload: { ...changes, id } }], t('recipes.toasts.saved'));
    },

    deleteRecipe({ id }: Recipe) {
      return commit([{ table: 'recipes', op: 'delete', payload: { id } }], t('recipes.toasts.deleted'));
    },

    addIngredientsToList(recipe: Recipe, ingredients: Ingredient[], factor: number) {
      const drafts = ingredients.map((ingredient): OpDraft => {
        const item = toShoppingItem(ingredient, factor);
        const payload = { ...item, id: createId(), recipe_id: recipe.id, language: getLanguage() };
        return { table: 'shopping_items', op: 'insert', payload };
      });
      return commit(drafts, t('recipes.toasts.added', { count: drafts.length }));
    },
  };
}
