import type { RulesByTable } from '../sync/tableRules';

export type ShoppingTables = Record<never, never>;

export const shoppingRules: RulesByTable<ShoppingTables> = {};
