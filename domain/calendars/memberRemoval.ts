import { without } from 'es-toolkit';

import { overwriteFields } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import { eraseSource, saveSource } from './sourceOps';

/**
 * Erases a member's calendars, their events and their Google accounts. For a demotion to child, where
 * the member stays in other people's events.
 */
export function eraseOwnCalendars(store: RowStore, memberId: string): void {
  for (const source of store.find('calendar_sources', { member_id: memberId })) eraseSource(store, source.id);
  for (const { id } of store.find('google_accounts', { member_id: memberId })) store.remove('google_accounts', id);
}

/** Erases a member's own calendars, and drops the member from every other calendar and event. */
export function removeMemberCalendars(store: RowStore, memberId: string, now: string): void {
  eraseOwnCalendars(store, memberId);
  for (const source of store.find('calendar_sources', {})) {
    if (!source.member_ids.includes(memberId)) continue;
    saveSource(store, overwriteFields(source, { member_ids: without(source.member_ids, memberId) }, now));
  }
  for (const event of store.find('events', {})) {
    if (!event.member_ids.includes(memberId)) continue;
    store.put('events', overwriteFields(event, { member_ids: without(event.member_ids, memberId) }, now));
  }
}

/** For a restored database, whose dump may predate a member's decision to stop sharing. */
export function stopAllCalendarSharing(store: RowStore, now: string): void {
  // Private sources are stamped too, so that a replayed op from before the restore cannot share them.
  for (const source of store.find('calendar_sources', {})) {
    saveSource(store, overwriteFields(source, { shared: false }, now));
  }
}
