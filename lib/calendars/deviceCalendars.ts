import type { ImportedEvent } from '../../domain/calendars/importedEvents';
import type { EventTimes, TimeWindow } from '../../domain/calendars/types';
import type { PermissionStatus } from '../reminders/notifications';

export interface DeviceEventDetails extends EventTimes {
  title: string;
  notes: string;
}

export interface DeviceEvent extends ImportedEvent, DeviceEventDetails {
  title: string;
  update(details: DeviceEventDetails): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceCalendar {
  id: string;
  name: string;
  /** The account that holds it, such as iCloud. */
  accountName: string;
  isWritable: boolean;
  /** The occurrences that overlap `window`, without cancelled and declined ones. */
  listEvents(window: TimeWindow): Promise<DeviceEvent[]>;
  createEvent(details: DeviceEventDetails): Promise<void>;
}

/** The phone's own calendars. */
export interface DeviceCalendars {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The calendars whose events can be read. Needs the permission. */
  listCalendars(): Promise<DeviceCalendar[]>;
}
