import { getUtcDate } from '../../../domain/calendars/dates';
import { buildCopyNotes, parseCopyKey, type EventCopy } from '../../../domain/calendars/eventCopies';
import { normalizeTimes, type ImportedEvent } from '../../../domain/calendars/importedEvents';
import type { EventTimes } from '../../../domain/calendars/types';
import { shortenExternalId } from '../externalId';
import type { GoogleEvent } from './client';

export const HOUSEHOLD_PROPERTY = 'mudroomHousehold';
const KEY_PROPERTY = 'mudroomKey';

/** A cancelled event may have nothing but an id. */
function getTimes({ status, start, end }: GoogleEvent): EventTimes | undefined {
  const startAt = start?.dateTime ?? start?.date ?? '';
  const endAt = end?.dateTime ?? end?.date ?? startAt;
  if (status === 'cancelled' || Number.isNaN(Date.parse(startAt) + Date.parse(endAt))) return undefined;
  return normalizeTimes({ start_at: startAt, end_at: endAt, all_day: !start?.dateTime });
}

function getCopyKey(event: GoogleEvent, householdId: string): string | undefined {
  const properties = event.extendedProperties?.private;
  return properties?.[HOUSEHOLD_PROPERTY] === householdId ? properties[KEY_PROPERTY] : undefined;
}

/** Leaves out cancelled and declined events, working locations, and the household's own copies. */
export function toImportedEvents(events: GoogleEvent[], householdId: string): ImportedEvent[] {
  return events.flatMap((event) => {
    const times = getTimes(event);
    const isDeclined = event.attendees?.some(({ self, responseStatus }) => self && responseStatus === 'declined');
    const copyKey = getCopyKey(event, householdId) ?? parseCopyKey(event.description, householdId);
    if (!times || !event.id || isDeclined || copyKey || event.eventType === 'workingLocation') return [];
    return {
      external_id: shortenExternalId(event.id),
      title: event.summary,
      ...times,
      is_busy: event.transparency !== 'transparent',
      is_private: event.visibility === 'private' || event.visibility === 'confidential',
    };
  });
}

export function toExistingCopies(events: GoogleEvent[], householdId: string): (EventCopy & { id: string })[] {
  return events.flatMap((event) => {
    const times = getTimes(event);
    const key = getCopyKey(event, householdId);
    return times && key && event.id ? { id: event.id, key, title: event.summary ?? '', ...times } : [];
  });
}

export function toGoogleEvent(copy: EventCopy, householdId: string, explanation: string): GoogleEvent {
  // PATCH merges objects, so the unused field is nulled for an event that switches to or from all-day.
  const toGoogleTime = (timestamp: string) =>
    copy.all_day ? { date: getUtcDate(timestamp), dateTime: null } : { date: null, dateTime: timestamp };
  return {
    summary: copy.title,
    description: buildCopyNotes(explanation, householdId, copy.key),
    start: toGoogleTime(copy.start_at),
    end: toGoogleTime(copy.end_at),
    extendedProperties: { private: { [HOUSEHOLD_PROPERTY]: householdId, [KEY_PROPERTY]: copy.key } },
  };
}
