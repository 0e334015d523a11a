import type { RulesByTable } from '../sync/tableRules';

export type RecipeTables = Record<never, never>;

export const recipeRules: RulesByTable<RecipeTables> = {};
