import { sortBy, uniq } from 'es-toolkit';

import { foldText } from '../input/text';
import { listOccurrences, type Occurrence } from './occurrences';
import type { CalendarEvent, TimeWindow } from './types';

/** What the calendar shows as one event. */
export interface CalendarEntry extends Occurrence {
  /** The row from each calendar that holds it. `event` is the first. */
  events: CalendarEvent[];
  /** Empty means the whole household. */
  memberIds: string[];
}

/** Imported events with equal titles and times are one event. Untitled ones must also be about the same people. */
function getMergeKey({ key, event }: Occurrence): string {
  if (event.source_id === null) return key;
  return [event.start_at, event.end_at, event.all_day, foldText(event.title) || event.member_ids].join();
}

/** The entries that overlap `window`, by start and then by title. */
export function listEntries(events: CalendarEvent[], window: TimeWindow, timeZone: string): CalendarEntry[] {
  const entriesByKey = new Map<string, CalendarEntry>();
  const occurrences = listOccurrences(events, window, timeZone);
  for (const occurrence of sortBy(occurrences, ['start_at', ({ event }) => event.title, 'key'])) {
    const { event } = occurrence;
    const mergeKey = getMergeKey(occurrence);
    const entry = entriesByKey.get(mergeKey) ?? { ...occurrence, events: [], memberIds: event.member_ids };
    const isForEveryone = entry.memberIds.length === 0 || event.member_ids.length === 0;
    entry.events.push(event);
    entry.memberIds = isForEveryone ? [] : uniq([...entry.memberIds, ...event.member_ids]);
    entriesByKey.set(mergeKey, entry);
  }
  return [...entriesByKey.values()];
}

/** Whether an event for `eventMemberIds` concerns one of `memberIds`. An event for nobody in particular does. */
export function involvesAnyMember(eventMemberIds: string[], memberIds: string[]): boolean {
  return eventMemberIds.length === 0 || eventMemberIds.some((memberId) => memberIds.includes(memberId));
}
