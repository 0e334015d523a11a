import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import { debounce } from 'es-toolkit';

import { parseCopyKey } from '../../domain/calendars/eventCopies';
import { prepareImportedEvents } from '../../domain/calendars/importedEvents';
import { getSyncSettingsKey } from '../../domain/calendars/syncStatus';
import { getSyncWindow, padWindow } from '../../domain/calendars/timeWindow';
import type { CalendarSource, SyncErrorCode } from '../../domain/calendars/types';
import { DomainError } from '../../domain/errors';
import { isPremium } from '../../domain/households/plan';
import { NetworkError, type ApiClient } from '../api/apiClient';
import { Observable } from '../observable';
import { reportError } from '../reportError';
import type { Services } from '../services';
import type { SyncClient } from '../sync/syncClient';
import type { DeviceCalendar } from './deviceCalendars';
import { writeDeviceCopies } from './writeDeviceCopies';

const INSTALLATION_ID_KEY = 'installationId';
const RESYNC_INTERVAL_MS = 15 * millisecondsInMinute;
const UPLOAD_TIMEOUT_MS = millisecondsInMinute;
const WRITE_DELAY_MS = 500;
const COPIED_TABLES = ['events', 'calendar_sources', 'households'] as const;

type Toggle = 'shared' | 'write_target';

interface DeviceCalendarSyncOptions {
  services: Pick<Services, 'deviceCalendars' | 'storage' | 'createId'>;
  api: ApiClient;
  client: SyncClient;
  householdId: string;
  memberId: string;
}

/** Uploads this installation's shared calendars, and writes household events to its write targets. */
export class DeviceCalendarSync {
  /** For each toggle, the sources whose last run failed, by id. */
  readonly errors = new Observable<Record<Toggle, Partial<Record<string, SyncErrorCode>>>>({
    shared: {},
    write_target: {},
  });

  // Writing has its own mutex, so that it never waits for the network.
  private readonly mutexes = { shared: new Mutex(), write_target: new Mutex(), installationId: new Mutex() };
  private isRunning = false;

  constructor(private readonly options: DeviceCalendarSyncOptions) {}

  /** Calendar ids are local to a phone, so a source names the installation that holds it. */
  getInstallationId(): Promise<string> {
    const { storage, createId } = this.options.services;
    return this.mutexes.installationId.runExclusive(async () => {
      const storedId = await storage.getItem(INSTALLATION_ID_KEY);
      const installationId = storedId ?? createId();
      if (!storedId) await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    });
  }

  /** Syncs now, every 15 minutes, and after each change that calls for it. Returns a function that stops it. */
  start(): () => void {
    const { replica, connection } = this.options.client;
    const scheduleWrite = debounce(() => void this.writeCopies(), WRITE_DELAY_MS);
    let previousRows = replica.rows.getValue();
    let previousSettingsKey = this.getSettingsKey();

    const handleChange = () => {
      const [rows, settingsKey] = [replica.rows.getValue(), this.getSettingsKey()];
      if (COPIED_TABLES.some((table) => rows.getTable(table) !== previousRows.getTable(table))) scheduleWrite();
      if (settingsKey !== previousSettingsKey) void this.uploadCalendars();
      [previousRows, previousSettingsKey] = [rows, settingsKey];
    };
    const unsubscribers = [
      replica.rows.subscribe(handleChange),
      replica.pendingCount.subscribe(handleChange),
      connection.subscribe(() => connection.getValue() === 'online' && void this.uploadCalendars()),
    ];
    const timer = setInterval(this.syncNow, RESYNC_INTERVAL_MS);
    this.isRunning = true;
    void this.syncNow();

    return () => {
      this.isRunning = false;
      clearInterval(timer);
      scheduleWrite.cancel();
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  /** Never rejects. */
  readonly syncNow = async (): Promise<void> => {
    await Promise.all([this.uploadCalendars(), this.writeCopies()]);
  };

  /** A shared source counts only once the server has all of its ops, since it would refuse an earlier upload. */
  private listSources(toggle: Toggle): CalendarSource[] {
    const { client, memberId } = this.options;
    const hasPendingOp = ({ id }: CalendarSource) => client.replica.listPendingOps().some((op) => op.payload.id === id);
    return client.replica.rows
      .getValue()
      .find('calendar_sources', { member_id: memberId, provider: 'device', [toggle]: true })
      .filter((source) => toggle === 'write_target' || !hasPendingOp(source));
  }

  private getSettingsKey(): string {
    return this.listSources('shared').map(getSyncSettingsKey).sort().join();
  }

  private uploadCalendars(): Promise<void> {
    const { api, householdId } = this.options;
    return this.runForSources('shared', 'unreadable', async (calendar, sourceId) => {
      const window = getSyncWindow(new Date().toISOString());
      const deviceEvents = await calendar.listEvents(padWindow(window));
      // Sharing may have been turned off or narrowed during the read.
      const source = this.listSources('shared').find(({ id }) => id === sourceId);
      if (!source || !this.isRunning) return;
      const ownEvents = deviceEvents.filter((event) => !parseCopyKey(event.notes, householdId));
      const events = prepareImportedEvents({ ...window, events: ownEvents }, source.busy_only);
      const body = { ...window, events, installation_id: source.installation_id };
      await api.request('PUT', `/calendar-sources/${sourceId}/events`, { body, timeoutMs: UPLOAD_TIMEOUT_MS });
    });
  }

  private writeCopies(): Promise<void> {
    const { client, householdId } = this.options;
    return this.runForSources('write_target', 'write_refused', async (calendar) => {
      const rows = client.replica.rows.getValue();
      const household = rows.get('households', householdId);
      const now = new Date().toISOString();
      if (household && isPremium(household, now))
        await writeDeviceCopies(calendar, household, rows.find('events', {}), now);
    });
  }

  /** Skips a source whose calendar is not on the phone: a missing calendar is not an empty one. */
  private runForSources(
    toggle: Toggle,
    deviceErrorCode: SyncErrorCode,
    run: (calendar: DeviceCalendar, sourceId: string) => Promise<void>,
  ): Promise<void> {
    const { deviceCalendars } = this.options.services;
    const runAll = async () => {
      if (!this.isRunning || this.listSources(toggle).length === 0) return;
      if ((await deviceCalendars.getPermission()) !== 'granted') return;
      const installationId = await this.getInstallationId();
      const errors: Record<string, SyncErrorCode> = {};
      for (const calendar of await deviceCalendars.listCalendars()) {
        const source = this.listSources(toggle).find(
          (candidate) => candidate.installation_id === installationId && candidate.external_id === calendar.id,
        );
        if (!source) continue;
        await run(calendar, source.id).catch((error: unknown) => {
          if (error instanceof DomainError && error.code === 'too_many_events') errors[source.id] = error.code;
          else if (!(error instanceof NetworkError || error instanceof DomainError))
            errors[source.id] = deviceErrorCode;
        });
      }
      this.errors.setValue({ ...this.errors.getValue(), [toggle]: errors });
    };
    return this.mutexes[toggle].runExclusive(runAll).catch(reportError);
  }
}
