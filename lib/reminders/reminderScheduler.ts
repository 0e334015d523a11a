import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import { isSameMinute } from 'date-fns/isSameMinute';
import { differenceBy, isEqual, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { isOccurrenceOpen } from '../../domain/reminders/occurrence';
import { getSnoozeEnd, planReminders } from '../../domain/reminders/planReminders';
import { addMs } from '../../domain/time/timestamps';
import { parseStoredJson, type KeyValueStorage } from '../storage';
import type { TableSnapshot } from '../sync/tableSnapshot';
import type { LocalNotification, Notifications } from './notifications';
import { buildNoticeNotification, buildReminderNotification, REMINDER_ID_PREFIX } from './reminderNotification';

interface ReminderSchedulerOptions {
  notifications: Notifications;
  storage: KeyValueStorage;
  keyPrefix: string;
  memberId: string;
  getRows(): TableSnapshot;
  getNow(): string;
}

/** The reminders that have been given to the system, so that none rings twice. */
const issuedSchema = z.array(z.object({ id: z.string(), at: z.string() }));

// Reminders that rang and then left the plan are remembered, because Undo can bring their task back.
const MAX_RUNG_HISTORY_COUNT = 200;

const SOURCE_TABLES = ['tasks', 'members', 'households', 'inbox_notices'] as const;

export function affectsReminders(before: TableSnapshot, after: TableSnapshot): boolean {
  return SOURCE_TABLES.some((table) => before.getTable(table) !== after.getTable(table));
}

/** Whether the occurrence was finished, moved, handed over or snoozed after the notification rang. */
function isOutdated({ occurrence, at }: LocalNotification, rows: TableSnapshot, memberId: string): boolean {
  if (!occurrence) return false;
  const task = rows.get('tasks', occurrence.taskId);
  return !task || !isOccurrenceOpen(task, occurrence.dueAt, memberId) || (getSnoozeEnd(task) ?? at) > at;
}

/** Makes the phone's local notifications match the signed-in member's own tasks. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  private readonly storageKey: string;
  /** The input of the latest run, if that run finished. */
  private lastRun: { rows: TableSnapshot; now: string } | undefined;
  private isClosed = false;

  constructor(private readonly options: ReminderSchedulerOptions) {
    this.storageKey = `${options.keyPrefix}reminders`;
  }

  reconcile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { notifications, memberId, getRows, getNow } = this.options;
      const rows = getRows();
      this.lastRun = undefined;
      const member = rows.get('members', memberId);
      const household = member && rows.get('households', member.household_id);
      if (this.isClosed || !member || !household) return;

      const permission = await notifications.getPermission();
      if (member.push_enabled && permission === 'undetermined') return;
      const canRing = member.push_enabled && permission === 'granted';
      const now = getNow();
      const plan = planReminders(rows.getTable('tasks').values(), memberId, household.time_zone, now);
      const past = [
        ...plan.past.map((reminder) => buildReminderNotification(reminder, now)),
        ...rows.find('inbox_notices', { recipient_id: memberId }).map(buildNoticeNotification),
      ];
      const upcoming = canRing ? plan.upcoming.map((reminder) => buildReminderNotification(reminder, now)) : [];

      // A reminder that was scheduled moments before its time has rung early, and must not be scheduled again.
      const presented = await notifications.listPresented();
      const unrung = differenceBy(upcoming, presented, ({ id }) => id);
      // A past reminder can still be scheduled, because Android may deliver an alarm late.
      await this.replaceScheduled(unrung, canRing ? past : []);
      await this.dismiss(presented.filter((notification) => isOutdated(notification, rows, memberId)));
      const late = await this.recordIssued(past, upcoming, now);
      for (const notification of canRing ? late : []) await notifications.schedule(notification);
      this.lastRun = { rows, now };
    });
  }

  /** Skips the run if the last one was in the same minute and `SOURCE_TABLES` are unchanged. */
  async reconcileIfStale(): Promise<void> {
    const { getRows, getNow } = this.options;
    const { lastRun } = this;
    const isFresh = lastRun && isSameMinute(lastRun.now, getNow()) && !affectsReminders(lastRun.rows, getRows());
    if (!isFresh) await this.reconcile();
  }

  /** Cancels and dismisses every reminder, and schedules no more. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.runExclusive(async () => {
      await this.replaceScheduled([], []);
      await this.dismiss(await this.options.notifications.listPresented());
    });
  }

  private async dismiss(presented: LocalNotification[]): Promise<void> {
    for (const { id } of presented) await this.options.notifications.dismiss(id);
  }

  private async replaceScheduled(upcoming: LocalNotification[], retained: LocalNotification[]): Promise<void> {
    const { notifications } = this.options;
    const expectedIds = new Set([...upcoming, ...retained].map(({ id }) => id));
    const scheduled = new Map(
      (await notifications.listScheduled()).map((notification) => [notification.id, notification]),
    );
    for (const id of scheduled.keys()) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) await notifications.cancel(id);
    }
    for (const notification of upcoming) {
      if (!isEqual(scheduled.get(notification.id), notification)) await notifications.schedule(notification);
    }
  }

  /** Returns the past reminders that this phone had not learned of in time. */
  private async recordIssued(
    past: LocalNotification[],
    upcoming: LocalNotification[],
    now: string,
  ): Promise<LocalNotification[]> {
    const storedText = await this.options.storage.getItem(this.storageKey);
    const stored = parseStoredJson(issuedSchema, storedText);
    // A phone that has just signed in does not ring for the whole backlog.
    const previous = stored ?? past.filter(({ at }) => at < addMs(now, -millisecondsInDay));
    const rungHistory = sortBy(
      previous.filter(({ at }) => at <= now),
      ['at'],
    ).slice(-MAX_RUNG_HISTORY_COUNT);
    const issued = uniqBy([...rungHistory, ...past, ...upcoming], ({ id }) => id).map(({ id, at }) => ({ id, at }));

    const issuedText = JSON.stringify(issued);
    if (issuedText !== storedText) await this.options.storage.setItem(this.storageKey, issuedText);
    const previousIds = new Set(previous.map(({ id }) => id));
    return past.filter(({ id }) => !previousIds.has(id));
  }
}
