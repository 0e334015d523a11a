import type { SoftDeletableRow, SyncedRow } from '../sync/row';

export type CalendarProvider = 'device' | 'google' | 'feed';

export type SyncErrorCode = 'unreachable' | 'unreadable' | 'too_many_events' | 'write_refused';

export interface CalendarSource extends SyncedRow {
  /** The member who connected the calendar. */
  member_id: string;
  provider: CalendarProvider;
  /** The provider's id for the calendar. For a feed, a keyed digest of its link. */
  external_id: string;
  name: string;
  shared: boolean;
  write_target: boolean;
  busy_only: boolean;
  is_writable: boolean;
  color: string | null;
  /** Whom the calendar is about. Never empty. */
  member_ids: string[];
  /** The app installation that holds a device calendar. */
  installation_id: string | null;
  google_account_id: string | null;
  last_synced_at: string | null;
  /** Why the server's last attempt failed. */
  last_error: SyncErrorCode | null;
}

export interface GoogleAccount extends SyncedRow {
  member_id: string;
  email: string;
  can_write: boolean;
  needs_reconnect: boolean;
}

/** `end_at` is exclusive. An all-day range is a pair of UTC midnights that no time zone shifts. */
export interface EventTimes {
  start_at: string;
  end_at: string;
  all_day: boolean;
}

export interface CalendarEvent extends SoftDeletableRow, EventTimes {
  /** Null for a household event. */
  source_id: string | null;
  external_id: string | null;
  /** Empty when an imported event's title is withheld or missing. */
  title: string;
  color: string | null;
  /** Empty means the whole household. */
  member_ids: string[];
  /** False for an imported event that is marked free. */
  is_busy: boolean;
  recurrence_rule: string | null;
  /** The last date on which an occurrence may start. */
  repeat_until: string | null;
  /** The start dates of occurrences that were deleted or edited alone. */
  skipped_dates: string[];
  /** The key of the occurrence that this event was detached from. */
  replaced_occurrence: string | null;
}

/** A half-open range of instants. */
export interface TimeWindow {
  from: string;
  to: string;
}
