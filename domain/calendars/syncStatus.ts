import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { RowStore } from '../sync/rowStore';
import { getFieldStamp } from '../sync/row';
import { addMs } from '../time/timestamps';
import type { CalendarProvider, CalendarSource, SyncErrorCode } from './types';

/** A device calendar syncs only while its phone runs the app, so it is given longer. */
const STALE_AFTER_MS: Record<CalendarProvider, number> = {
  device: 2 * millisecondsInDay,
  google: 2 * millisecondsInHour,
  feed: 2 * millisecondsInHour,
};

export function isSourceStale(source: CalendarSource, now: string): boolean {
  const lastFreshAt = source.last_synced_at ?? getFieldStamp(source, 'shared');
  return source.shared && addMs(lastFreshAt, STALE_AFTER_MS[source.provider]) <= now;
}

/** Keeps the calendar's events: a failed read is not an empty calendar. */
export function setSyncError(store: RowStore, sourceId: string, code: SyncErrorCode | null): void {
  const source = store.get('calendar_sources', sourceId);
  if (source && (source.shared || source.write_target) && source.last_error !== code) {
    store.put('calendar_sources', { ...source, last_error: code });
  }
}

/** Changes whenever a toggle is edited, even off and on again, which erases events that must then be read anew. */
export function getSyncSettingsKey(source: CalendarSource): string {
  const toggles = ['shared', 'busy_only', 'write_target'] as const;
  return [source.id, ...toggles.flatMap((field) => [source[field], getFieldStamp(source, field)])].join();
}
