import { millisecondsInDay } from 'date-fns/constants';

import { isLive } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import { iterateOccurrences } from '../tasks/recurrence';
import { parseRecurrenceRule } from '../tasks/recurrenceRule';
import { addMs } from '../time/timestamps';
import { fromWallClock, toWallClock } from '../time/wallClock';
import { getDateInZone, getUtcDate } from './dates';
import { overlapsWindow } from './timeWindow';
import type { CalendarEvent, EventTimes, TimeWindow } from './types';

/** Bounds the expansion of a series whose occurrences each last for years. */
const MAX_LOOKBACK_MS = 366 * millisecondsInDay;

export interface Occurrence extends EventTimes {
  /** The event's id, followed by `/` and the start date for an occurrence of a series. */
  key: string;
  event: CalendarEvent;
}

type Series = EventTimes & Pick<CalendarEvent, 'recurrence_rule' | 'repeat_until'>;

export function getDurationMs(times: EventTimes): number {
  return Date.parse(times.end_at) - Date.parse(times.start_at);
}

/** The same kind and length as `times`, from `startAt`. */
export function moveTimes(times: EventTimes, startAt: string): EventTimes {
  return { start_at: startAt, end_at: addMs(startAt, getDurationMs(times)), all_day: times.all_day };
}

/** The date that identifies an occurrence within its series. */
export function getStartDate(times: EventTimes, timeZone: string): string {
  return times.all_day ? getUtcDate(times.start_at) : getDateInZone(times.start_at, timeZone);
}

/** Yields the times of a series that start after `after`, skipped dates included. */
export function* iterateSeries(series: Series, after: string, timeZone: string) {
  const rule = parseRecurrenceRule(series.recurrence_rule ?? '');
  if (!rule) return;
  const recurrence = { rule, anchorAt: series.start_at, timeZone: series.all_day ? 'UTC' : timeZone };
  for (const startAt of iterateOccurrences(recurrence, after)) {
    const times = moveTimes(series, startAt);
    const date = getStartDate(times, timeZone);
    if (series.repeat_until !== null && date > series.repeat_until) return;
    yield { times, date };
  }
}

function expandEvent(event: CalendarEvent, window: TimeWindow, timeZone: string): Occurrence[] {
  if (event.recurrence_rule === null) {
    return [{ key: event.id, event, start_at: event.start_at, end_at: event.end_at, all_day: event.all_day }];
  }
  const occurrences: Occurrence[] = [];
  const after = addMs(window.from, -Math.min(getDurationMs(event), MAX_LOOKBACK_MS));
  for (const { times, date } of iterateSeries(event, after, timeZone)) {
    if (times.start_at >= window.to) break;
    if (!event.skipped_dates.includes(date)) occurrences.push({ key: `${event.id}/${date}`, event, ...times });
  }
  return occurrences;
}

/** The occurrences that overlap `window`, unordered. Repeats keep their wall-clock time in `timeZone`. */
export function listOccurrences(events: CalendarEvent[], window: TimeWindow, timeZone: string): Occurrence[] {
  return events
    .filter((event) => isLive(event) && (event.recurrence_rule !== null || overlapsWindow(event, window)))
    .flatMap((event) => expandEvent(event, window, timeZone));
}

/** Keeps the wall-clock time of repeating events when the household's time zone changes. */
export function moveSeriesToTimeZone(store: RowStore, previousTimeZone: string, timeZone: string): void {
  for (const event of store.find('events', {})) {
    if (event.recurrence_rule === null || event.all_day) continue;
    const startAt = fromWallClock(toWallClock(event.start_at, previousTimeZone), timeZone);
    store.put('events', { ...event, ...moveTimes(event, startAt) });
  }
}
