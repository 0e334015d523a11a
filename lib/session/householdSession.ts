import type { OpDraft } from '../../domain/sync/protocol';
import type { ApiClient } from '../api/apiClient';
import { DeviceCalendarSync } from '../calendars/deviceCalendarSync';
import { affectsReminders, ReminderScheduler } from '../reminders/reminderScheduler';
import { sendNewReminders } from '../reminders/sendNewReminders';
import { reportError } from '../reportError';
import type { Services } from '../services';
import { getHouseholdKeyPrefix } from '../storage';
import type { CommittedAction } from '../sync/replica';
import { SyncClient } from '../sync/syncClient';
import { SyncLoop } from '../sync/syncLoop';

interface HouseholdSessionOptions {
  services: Services;
  api: ApiClient;
  userId: string;
  householdId: string;
  memberId: string;
  onMemberChange(): void;
}

/** One member's open household on this phone: its rows, its sync loop and its reminders. */
export class HouseholdSession {
  readonly householdId: string;
  readonly memberId: string;
  readonly calendarSync: DeviceCalendarSync;
  private readonly services: Services;
  private readonly reminders: ReminderScheduler;
  private readonly loop: SyncLoop;
  private isClosed = false;

  private constructor(
    { services, api, householdId, memberId }: HouseholdSessionOptions,
    readonly client: SyncClient,
    /** Storage keys under this prefix are erased on sign-out and on leaving the household. */
    readonly keyPrefix: string,
  ) {
    this.services = services;
    this.householdId = householdId;
    this.memberId = memberId;
    this.calendarSync = new DeviceCalendarSync({ services, api, client, householdId, memberId });
    this.reminders = new ReminderScheduler({
      notifications: services.notifications,
      storage: services.storage,
      keyPrefix,
      memberId,
      getRows: client.replica.rows.getValue,
      getNow: () => new Date().toISOString(),
    });
    this.loop = new SyncLoop(client, () => this.reminders.reconcileIfStale().catch(reportError));
  }

  static async open(options: HouseholdSessionOptions): Promise<HouseholdSession> {
    const { storage, createId, getDeviceTimeMs, pushGateway } = options.services;
    const keyPrefix = getHouseholdKeyPrefix(options.userId, options.householdId);
    const client = await SyncClient.open({
      ...options,
      storage,
      keyPrefix,
      createId,
      getDeviceTimeMs,
    });
    pushGateway?.register(options.memberId).catch(reportError);
    return new HouseholdSession(options, client, keyPrefix);
  }

  /** Stores one user action and shows it at once. The sync loop sends it when it can. */
  async commit(drafts: OpDraft[]): Promise<CommittedAction> {
    const { replica } = this.client;
    const before = replica.rows.getValue();
    const action = await replica.commit(drafts);
    const after = replica.rows.getValue();
    if (affectsReminders(before, after)) {
      const { pushGateway } = this.services;
      this.refreshReminders()
        .then(() => pushGateway && sendNewReminders(pushGateway, before, after, new Date().toISOString()))
        .catch(reportError);
    }
    return action;
  }

  refreshReminders(): Promise<void> {
    return this.reminders.reconcile().catch(reportError);
  }

  /** Starts continuous sync, or makes it retry at once. */
  resumeSync(): void {
    if (!this.isClosed) this.loop.restart();
  }

  pauseSync(): void {
    this.loop.stop();
  }

  /** One bounded round of sync, for when the system wakes the app in the background. */
  async syncOnce(): Promise<void> {
    const wasRunning = this.loop.isRunning;
    this.loop.stop();
    try {
      await this.client.flush();
      await this.client.pull();
      await this.reminders.reconcile();
      // Sending the new cursor back tells the server that its reminders are scheduled.
      await this.client.pull();
    } finally {
      await this.refreshReminders();
      if (wasRunning) this.resumeSync();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.loop.stop();
    await this.client.replica.close();
    await this.reminders.close().catch(reportError);
  }
}
