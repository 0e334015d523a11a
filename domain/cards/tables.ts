import type { RulesByTable } from '../sync/tableRules';

export type CardTables = Record<never, never>;

export const cardRules: RulesByTable<CardTables> = {};
