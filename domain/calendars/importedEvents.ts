import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sortBy, uniqBy } from 'es-toolkit';

import { DomainError } from '../errors';
import { truncateLine } from '../input/text';
import { createRow } from '../sync/row';
import { requireRow, type RowStore } from '../sync/rowStore';
import { addMs, pickEarlier } from '../time/timestamps';
import { EVENT_DEFAULTS, TIME_FIELDS } from './eventOps';
import { getSyncWindow, overlapsWindow } from './timeWindow';
import type { CalendarEvent, CalendarSource, EventTimes, TimeWindow } from './types';

const MAX_SOURCE_EVENT_COUNT = 10_000;
const MAX_IMPORTED_TITLE_LENGTH = 200;
const MIN_TIME_MS = Date.UTC(1900, 0, 1);
const MAX_TIME_MS = Date.UTC(2999, 0, 1);
const IMPORTED_FIELDS = ['title', 'is_busy', ...TIME_FIELDS] as const;

/** One occurrence as a provider gives it. The occurrences of a series may share an `external_id`. */
export interface ImportedEvent extends EventTimes {
  external_id: string;
  title?: string | null;
  is_busy: boolean;
  is_private?: boolean;
}

/** Every event of one calendar that overlaps the window. */
interface CalendarRead extends TimeWindow {
  events: ImportedEvent[];
}

type StorableEvent = ReturnType<typeof prepareImportedEvents>[number];

/** Rounds an all-day range to UTC midnights, and gives an event of no length one minute, or one day. */
export function normalizeTimes({ start_at: startAt, end_at: endAt, all_day: isAllDay }: EventTimes): EventTimes {
  const precisionMs = isAllDay ? millisecondsInDay : 1;
  const roundTime = (timestamp: string) =>
    Math.min(Math.max(Math.round(Date.parse(timestamp) / precisionMs) * precisionMs, MIN_TIME_MS), MAX_TIME_MS);
  const [startMs, endMs] = [roundTime(startAt), roundTime(endAt)];
  const minEndMs = startMs + (isAllDay ? millisecondsInDay : millisecondsInMinute);
  return {
    start_at: new Date(startMs).toISOString(),
    end_at: new Date(endMs > startMs ? endMs : minEndMs).toISOString(),
    all_day: isAllDay,
  };
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_SOURCE_EVENT_COUNT) {
    throw new DomainError(422, 'too_many_events', `A calendar holds at most ${MAX_SOURCE_EVENT_COUNT} events`);
  }
}

function assertShared(source: Pick<CalendarSource, 'shared'>): void {
  if (!source.shared) throw new DomainError(409, 'calendar_not_shared', 'The calendar is not shared');
}

function getMatchKey(event: Pick<CalendarEvent, 'external_id' | 'start_at'>): string {
  return event.start_at + event.external_id;
}

/** Reduces a read to what may be stored. The phone runs it before uploading, so withheld titles never leave it. */
export function prepareImportedEvents(read: CalendarRead, isBusyOnly: boolean) {
  const events = read.events.map((event) => ({
    external_id: event.external_id,
    title: isBusyOnly || event.is_private ? '' : truncateLine(event.title ?? '', MAX_IMPORTED_TITLE_LENGTH),
    ...normalizeTimes(event),
    is_busy: event.is_busy,
  }));
  const eventsInWindow = uniqBy(events, getMatchKey).filter((event) => overlapsWindow(event, read));
  assertEventCount(eventsInWindow.length);
  return eventsInWindow;
}

/** Pairs events with stored rows: by id and start, then by id alone, so that a moved event keeps its row. */
function matchRows(events: StorableEvent[], rows: CalendarEvent[], window: TimeWindow) {
  const rowsByKey = new Map(rows.map((row) => [getMatchKey(row), row]));
  const eventKeys = new Set(events.map(getMatchKey));
  const movedRows = rows.filter((row) => !eventKeys.has(getMatchKey(row)) && overlapsWindow(row, window));
  const movedRowsById = new Map<string | null, CalendarEvent[]>();
  for (const row of sortBy(movedRows, ['start_at'])) {
    if (!movedRowsById.has(row.external_id)) movedRowsById.set(row.external_id, []);
    movedRowsById.get(row.external_id)?.push(row);
  }
  return sortBy(events, ['start_at']).map((event) => ({
    event,
    row: rowsByKey.get(getMatchKey(event)) ?? movedRowsById.get(event.external_id)?.shift(),
  }));
}

/** Makes a shared calendar's rows in the read's window match it. Only rows that differ are written. */
export function replaceSourceEvents(
  store: RowStore,
  sourceId: string,
  read: CalendarRead,
  { now, createId }: { now: string; createId(): string },
): { event_count: number; changed_count: number } {
  const rows = store.find('events', { source_id: sourceId });
  const source = requireRow(store, 'calendar_sources', sourceId);
  assertShared(source);

  const matches = matchRows(prepareImportedEvents(read, source.busy_only), rows, read);
  const matchedRows = new Set(matches.map(({ row }) => row));
  const retainedFrom = pickEarlier(read.from, getSyncWindow(now).from);
  const staleRows = rows.filter(
    (row) => !matchedRows.has(row) && (overlapsWindow(row, read) || row.end_at <= retainedFrom),
  );
  const changes = matches.filter(({ event, row }) => IMPORTED_FIELDS.some((field) => event[field] !== row?.[field]));
  assertEventCount(rows.length - staleRows.length + changes.filter(({ row }) => !row).length);

  for (const row of staleRows) store.remove('events', row.id);
  for (const { event, row } of changes) {
    const baseRow =
      row ??
      createRow(createId(), source.household_id, now, {
        ...EVENT_DEFAULTS,
        source_id: sourceId,
        member_ids: source.member_ids,
      });
    store.put('events', { ...baseRow, ...event, updated_at: now });
  }

  const changedCount = staleRows.length + changes.length;
  const wasJustSynced = (source.last_synced_at ?? '') > addMs(now, -millisecondsInMinute);
  if (changedCount > 0 || source.last_error !== null || !wasJustSynced) {
    store.put('calendar_sources', { ...source, last_synced_at: now, last_error: null });
  }
  return { event_count: matches.length, changed_count: changedCount };
}
