import { millisecondsInMinute } from 'date-fns/constants';
import { isSubset, partition, sortBy } from 'es-toolkit';

import { addMs, pickEarlier, pickLater } from '../time/timestamps';
import { addDaysToDate, getDateInZone, getInstantInZone } from './dates';
import { involvesAnyMember } from './entries';
import { listOccurrences } from './occurrences';
import { getSyncWindow } from './timeWindow';
import type { CalendarEvent, CalendarSource, EventTimes, TimeWindow } from './types';

export const DAY_START_TIME = '07:00';
export const DAY_END_TIME = '21:00';
const MAX_SLOT_COUNT = 5;
const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

export interface SlotSearch {
  memberIds: string[];
  durationMin: number;
  /** Inclusive dates in the household's zone. */
  firstDate: string;
  lastDate: string;
}

interface SearchEnvironment {
  events: CalendarEvent[];
  sources: CalendarSource[];
  timeZone: string;
  now: string;
}

function roundUpToQuarterHour(timestamp: string): string {
  return new Date(Math.ceil(Date.parse(timestamp) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();
}

function listSlots(busyTimes: EventTimes[], window: TimeWindow, durationMs: number, timeZone: string): EventTimes[] {
  const slots: EventTimes[] = [];
  const sortedBusyTimes = sortBy(busyTimes, ['start_at']);
  let busyIndex = 0;
  let date = getDateInZone(window.from, timeZone);
  let earliestStart = window.from;

  while (slots.length < MAX_SLOT_COUNT && earliestStart < window.to) {
    earliestStart = pickLater(earliestStart, getInstantInZone(date, DAY_START_TIME, timeZone));
    const dayEnd = pickEarlier(getInstantInZone(date, DAY_END_TIME, timeZone), window.to);
    while (slots.length < MAX_SLOT_COUNT) {
      const startAt = roundUpToQuarterHour(earliestStart);
      const endAt = addMs(startAt, durationMs);
      if (endAt > dayEnd) break;
      const busyTime = sortedBusyTimes[busyIndex];
      if (busyTime && busyTime.start_at < endAt) {
        earliestStart = pickLater(earliestStart, busyTime.end_at);
        busyIndex += 1;
      } else {
        slots.push({ start_at: startAt, end_at: endAt, all_day: false });
        earliestStart = endAt;
      }
    }
    date = addDaysToDate(date, 1);
  }
  return slots;
}

function listBusyOccurrences(events: CalendarEvent[], window: TimeWindow, timeZone: string) {
  return listOccurrences(
    events.filter((event) => event.is_busy && !event.all_day),
    window,
    timeZone,
  );
}

/** The events of `memberIds` that overlap `slot`. */
export function listConflictingEvents(
  slot: EventTimes,
  memberIds: string[],
  { events, timeZone }: Pick<SearchEnvironment, 'events' | 'timeZone'>,
): CalendarEvent[] {
  const memberEvents = events.filter((event) => event.member_ids.some((id) => memberIds.includes(id)));
  return listBusyOccurrences(memberEvents, { from: slot.start_at, to: slot.end_at }, timeZone).map(
    ({ event }) => event,
  );
}

/**
 * The first slots in which the members are all free. Members whom no shared calendar is about are ignored, but an event
 * for all of the members always blocks, so that a slot which was just booked is not offered again.
 */
export function findFreeSlots(search: SlotSearch, { events, sources, timeZone, now }: SearchEnvironment) {
  const [checkedMemberIds, ignoredMemberIds] = partition(search.memberIds, (memberId) =>
    sources.some((source) => source.shared && source.member_ids.includes(memberId)),
  );
  const window = {
    from: pickLater(now, getInstantInZone(search.firstDate, DAY_START_TIME, timeZone)),
    // Connected calendars are unknown past the sync window, not free.
    to: pickEarlier(getSyncWindow(now).to, getInstantInZone(search.lastDate, DAY_END_TIME, timeZone)),
  };
  const isForAllMembers = (event: CalendarEvent) => isSubset(event.member_ids, search.memberIds);
  const checkedEvents = events.filter(
    (event) => involvesAnyMember(event.member_ids, checkedMemberIds) || isForAllMembers(event),
  );
  const busyTimes = listBusyOccurrences(checkedEvents, window, timeZone);
  return { slots: listSlots(busyTimes, window, search.durationMin * millisecondsInMinute, timeZone), ignoredMemberIds };
}
