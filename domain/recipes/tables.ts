import { getDeletedRowExpiry } from '../sync/row';
import type { RulesByTable } from '../sync/tableRules';
import { deleteRecipe, insertRecipe, updateRecipe } from './recipeOps';
import type { ImportQuota, Recipe } from './types';

export interface RecipeTables {
  recipes: Recipe;
  import_quotas: ImportQuota;
}

export const recipeRules: RulesByTable<RecipeTables> = {
  recipes: {
    insert: insertRecipe,
    update: updateRecipe,
    delete: deleteRecipe,
    listPrefetchQueries: ({ payload }) => (payload.imported ? [{ table: 'import_quotas', criteria: {} }] : []),
    getExpiry: getDeletedRowExpiry,
  },
  import_quotas: {},
};
