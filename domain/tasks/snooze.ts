import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { set } from 'date-fns/set';

import type { RowStore } from '../sync/rowStore';
import { addMs } from '../time/timestamps';
import { fromWallClock, toWallClock, type WallClock } from '../time/wallClock';
import type { Task } from './types';

interface SnoozeOption {
  kind: 'hour' | 'tonight' | 'tomorrow';
  until: string;
}

/** `timeZone` is the phone's: "tonight" is the evening where the person is. */
export function listSnoozeOptions(now: string, timeZone: string): SnoozeOption[] {
  const today = toWallClock(now, timeZone);
  const getInstant = (day: WallClock, hours: number, minutes = 0) =>
    fromWallClock(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }), timeZone);

  const options: SnoozeOption[] = [{ kind: 'hour', until: addMs(now, millisecondsInHour) }];
  if (now <= getInstant(today, 18, 30)) options.push({ kind: 'tonight', until: getInstant(today, 19) });
  options.push({ kind: 'tomorrow', until: getInstant(addDays(today, 1), 9) });
  return options;
}

/** Screens use this rather than `status`, because a snooze also ends while the phone is offline. */
export function isSnoozed(task: Task, now: string): boolean {
  return task.snoozed_until !== null && task.snoozed_until > now;
}

/** Reopens tasks whose snooze has ended. It sets no field stamp, so it outranks no edit. */
export function wakeSnoozedTasks(store: RowStore, now: string): void {
  for (const task of store.find('tasks', { status: 'snoozed' })) {
    if (isSnoozed(task, now)) continue;
    store.put('tasks', { ...task, status: 'open', snoozed_until: null, snooze_ended_at: task.snoozed_until });
  }
}
