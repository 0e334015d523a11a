import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { iterateOccurrences } from '../tasks/recurrence';
import { getRecurrence } from '../tasks/schedule';
import { isUnfinished } from '../tasks/status';
import type { Task } from '../tasks/types';
import { addMs, pickLater } from '../time/timestamps';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  task: Task;
  remindAt: string;
  /** The due time of the occurrence that the reminder is for. */
  dueAt: string | null;
}

interface ReminderPlan {
  /** For each task whose reminder time has passed, the latest such reminder. */
  past: Reminder[];
  /** The nearest reminders still to come, earliest first. */
  upcoming: Reminder[];
}

/** When the current occurrence's snooze ends or ended. Waking the task does not change it. */
export function getSnoozeEnd(task: Task): string | null {
  return task.snoozed_until ?? task.snooze_ended_at;
}

/** The reminders of the task's current occurrence, earliest first. A snooze silences those before its end. */
export function listCurrentReminders(task: Task): Reminder[] {
  if (!isUnfinished(task)) return [];
  const snoozeEnd = getSnoozeEnd(task);
  const times = snoozeEnd === null ? [] : [snoozeEnd];
  if (task.due_at !== null && task.remind_offset_min !== null) {
    const remindAt = addMs(task.due_at, -task.remind_offset_min * millisecondsInMinute);
    if (remindAt > (snoozeEnd ?? '')) times.push(remindAt);
  }
  return times.map((remindAt) => ({ task, remindAt, dueAt: task.due_at }));
}

export function hasReminder(task: Task): boolean {
  return listCurrentReminders(task).length > 0;
}

/** Whether the task counts toward its assignee's badge. */
export function hasDueReminder(task: Task, now: string): boolean {
  return listCurrentReminders(task).some((reminder) => reminder.remindAt <= now);
}

/** Yields a task's reminders in order. A repeat that nobody ticks goes on reminding. */
function* iterateReminders(task: Task, timeZone: string, now: string): Generator<Reminder> {
  const currentReminders = listCurrentReminders(task);
  yield* currentReminders;

  const lastRemindAt = currentReminders.at(-1)?.remindAt;
  const recurrence = getRecurrence(task, timeZone);
  if (!lastRemindAt || !recurrence || task.remind_offset_min === null) return;
  const offsetMs = task.remind_offset_min * millisecondsInMinute;
  const remindAfter = pickLater(lastRemindAt, addMs(now, -millisecondsInDay));
  for (const dueAt of iterateOccurrences(recurrence, addMs(remindAfter, offsetMs))) {
    yield { task, dueAt, remindAt: addMs(dueAt, -offsetMs) };
  }
}

/** One task's last reminder up to `now`, and its first one after. */
export function findAdjacentReminders(
  task: Task,
  timeZone: string,
  now: string,
): { latest?: Reminder; next?: Reminder } {
  let latest: Reminder | undefined;
  for (const reminder of iterateReminders(task, timeZone, now)) {
    if (reminder.remindAt > now) return { latest, next: reminder };
    latest = reminder;
  }
  return { latest };
}

/** The reminders that should exist on `memberId`'s phones: those of their own tasks, and no others. */
export function planReminders(tasks: Iterable<Task>, memberId: string, timeZone: string, now: string): ReminderPlan {
  const pastByTask = new Map<string, Reminder>();
  let upcoming: Reminder[] = [];
  for (const task of tasks) {
    if (task.assignee_id !== memberId) continue;
    const cutoff = upcoming[MAX_SCHEDULED_REMINDER_COUNT - 1]?.remindAt;
    const candidates: Reminder[] = [];
    for (const reminder of iterateReminders(task, timeZone, now)) {
      if (candidates.length === MAX_SCHEDULED_REMINDER_COUNT || (cutoff && reminder.remindAt >= cutoff)) break;
      if (reminder.remindAt <= now) pastByTask.set(task.id, reminder);
      else candidates.push(reminder);
    }
    upcoming = sortBy([...upcoming, ...candidates], ['remindAt']).slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  }
  return { past: [...pastByTask.values()], upcoming };
}
