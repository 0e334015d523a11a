import type { RulesByTable } from '../sync/tableRules';

export type CalendarTables = Record<never, never>;

export const calendarRules: RulesByTable<CalendarTables> = {};
