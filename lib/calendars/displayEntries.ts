import { sortBy } from 'es-toolkit';

import { listEntries, type CalendarEntry } from '../../domain/calendars/entries';
import { padWindow } from '../../domain/calendars/timeWindow';
import type { CalendarEvent, CalendarSource } from '../../domain/calendars/types';
import { addDaysToDate } from '../../domain/calendars/dates';
import type { Member } from '../../domain/households/types';
import { createAllDayTimes, getDateSpan, getLocalDate, type DateSpan } from './localDates';

/** Most households fill Home from the first, so the longer searches seldom run. */
const UPCOMING_SEARCH_DAY_COUNTS = [3, 45, 366];

export interface CalendarRows {
  events: CalendarEvent[];
  sources: CalendarSource[];
  members: Member[];
  timeZone: string;
}

export interface DisplayEntry extends CalendarEntry, DateSpan {
  /** The event's color, else its calendar's, else its first person's. */
  color: string | null;
  members: Member[];
  sources: CalendarSource[];
}

export function getSourceColor(source: Pick<CalendarSource, 'color' | 'member_ids'>, members: Member[]): string | null {
  return source.color ?? members.find(({ id }) => id === source.member_ids[0])?.color ?? null;
}

function toDisplayEntry(entry: CalendarEntry, rows: CalendarRows): DisplayEntry {
  const sources = rows.sources.filter(({ id }) => entry.events.some((event) => event.source_id === id));
  const ownColor = entry.events.find((event) => event.color !== null)?.color;
  return {
    ...entry,
    ...getDateSpan(entry),
    color: ownColor ?? getSourceColor(sources[0] ?? entry.event, rows.members),
    members: rows.members.filter(({ id }) => entry.memberIds.includes(id)),
    sources,
  };
}

/** The entries on the days of `span`, by first day. A day's all-day entries come first. */
export function listDisplayEntries(rows: CalendarRows, span: DateSpan): DisplayEntry[] {
  const { start_at: from, end_at: to } = createAllDayTimes(span);
  const entries = listEntries(rows.events, padWindow({ from, to }), rows.timeZone)
    .map((entry) => toDisplayEntry(entry, rows))
    .filter((entry) => entry.firstDate <= span.lastDate && entry.lastDate >= span.firstDate);
  return sortBy(entries, ['firstDate', (entry) => !entry.all_day]);
}

/** `key` is an occurrence's key. */
export function findDisplayEntry(rows: CalendarRows, key: string): DisplayEntry | undefined {
  const [eventId, date] = key.split('/');
  const event = rows.events.find(({ id }) => id === eventId);
  if (!event) return undefined;
  // The key's date is in the household's zone, which can be two days from the phone's.
  const startDate = date ?? getDateSpan(event).firstDate;
  const entries = listDisplayEntries(rows, {
    firstDate: addDaysToDate(startDate, -2),
    lastDate: addDaysToDate(startDate, 2),
  });
  return entries.find((entry) => (date ? entry.key === key : entry.events.includes(event)));
}

/** The next entries that are not over. One that began before today, such as a school term, is not next. */
export function listUpcomingEntries(rows: CalendarRows, now: string, count: number): DisplayEntry[] {
  const today = getLocalDate(now);
  let entries: DisplayEntry[] = [];
  for (const dayCount of UPCOMING_SEARCH_DAY_COUNTS) {
    entries = listDisplayEntries(rows, { firstDate: today, lastDate: addDaysToDate(today, dayCount) }).filter(
      (entry) => entry.firstDate >= today && (entry.all_day || entry.end_at > now),
    );
    if (entries.length >= count) break;
  }
  return entries.slice(0, count);
}
