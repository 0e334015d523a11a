import type { RowStore } from '../sync/rowStore';
import { fromWallClock, toWallClock } from '../time/wallClock';
import { saveTask } from './saveTask';

/** Keeps "bins at 20:00" at 20:00 when the household's time zone changes. */
export function moveRepeatsToTimeZone(store: RowStore, oldTimeZone: string, newTimeZone: string): void {
  const moveInstant = (instant: string) => fromWallClock(toWallClock(instant, oldTimeZone), newTimeZone);
  for (const task of store.find('tasks', {})) {
    if (task.due_at === null || task.recurrence_anchor_at === null) continue;
    const schedule = { due_at: moveInstant(task.due_at), recurrence_anchor_at: moveInstant(task.recurrence_anchor_at) };
    saveTask(store, { ...task, ...schedule }, null);
  }
}
