import { calendarRules, type CalendarTables } from '../calendars/tables';
import { cardRules, type CardTables } from '../cards/tables';
import { householdRules, type HouseholdTables } from '../households/tables';
import { recipeRules, type RecipeTables } from '../recipes/tables';
import { reminderRules, type ReminderTables } from '../reminders/tables';
import { shoppingRules, type ShoppingTables } from '../shopping/tables';
import { taskRules, type TaskTables } from '../tasks/tables';
import type { RulesByTable } from './tableRules';

/** The row type of every synced table, by table name. */
export type Tables = HouseholdTables &
  TaskTables &
  ReminderTables &
  ShoppingTables &
  CardTables &
  RecipeTables &
  CalendarTables;

export type TableName = keyof Tables;

export const rulesByTable: RulesByTable<Tables> = {
  ...householdRules,
  ...taskRules,
  ...reminderRules,
  ...shoppingRules,
  ...cardRules,
  ...recipeRules,
  ...calendarRules,
};

export const TABLE_NAMES = Object.keys(rulesByTable) as TableName[];

export function isTableName(name: string): name is TableName {
  return (TABLE_NAMES as string[]).includes(name);
}

export function getRowAudience<Table extends TableName>(table: Table, row: Tables[Table]): string {
  return rulesByTable[table].getAudience?.(row) ?? 'everyone';
}

export function getRowExpiry<Table extends TableName>(table: Table, row: Tables[Table]): string | null {
  return rulesByTable[table].getExpiry?.(row) ?? null;
}

export function assignRowVersion<Table extends TableName>(
  table: Table,
  row: Tables[Table],
  version: number,
): Tables[Table] {
  return rulesByTable[table].assignVersion?.(row, version) ?? row;
}

export function isRowExpired<Table extends TableName>(table: Table, row: Tables[Table], now: string): boolean {
  const expiry = getRowExpiry(table, row);
  return expiry !== null && expiry <= now;
}
