import { addMs, pickLater } from '../time/timestamps';
import { findNextOccurrence, type Recurrence } from './recurrence';
import { parseRecurrenceRule } from './recurrenceRule';
import type { Task } from './types';

type Schedule = Pick<Task, 'due_at' | 'recurrence_rule' | 'recurrence_anchor_at'>;

/** Null for a task that does not repeat, which includes one with a rule and no date. */
export function getRecurrence(schedule: Schedule, timeZone: string): Recurrence | null {
  const rule = schedule.recurrence_rule === null ? null : parseRecurrenceRule(schedule.recurrence_rule);
  if (rule === null || schedule.due_at === null) return null;
  return { rule, anchorAt: schedule.recurrence_anchor_at ?? schedule.due_at, timeZone };
}

/** Anchors a repeat at `dueAt`, moved forward to the first chosen weekday if the rule has any. */
export function startSchedule(dueAt: string | null, ruleText: string | null, timeZone: string): Schedule {
  const schedule = { due_at: dueAt, recurrence_rule: ruleText, recurrence_anchor_at: null };
  const recurrence = getRecurrence(schedule, timeZone);
  if (!recurrence) return schedule;
  const everyPeriod = { ...recurrence, rule: { ...recurrence.rule, interval: 1 } };
  const firstDueAt = findNextOccurrence(everyPeriod, addMs(recurrence.anchorAt, -1)) ?? dueAt;
  return { ...schedule, due_at: firstDueAt, recurrence_anchor_at: firstDueAt };
}

/** The first occurrence after both the due time and `completedAt`, or null if there is none. */
export function findNextDueAt(schedule: Schedule, completedAt: string, timeZone: string): string | null {
  const recurrence = getRecurrence(schedule, timeZone);
  if (!recurrence || schedule.due_at === null) return null;
  return findNextOccurrence(recurrence, pickLater(schedule.due_at, completedAt));
}
