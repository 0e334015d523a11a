import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { difference, pick, without } from 'es-toolkit';

import { pickChangedFields } from '../sync/changedFields';
import type { OpDraft } from '../sync/protocol';
import { isLive } from '../sync/row';
import { formatRecurrenceRule, parseRecurrenceRule, WEEKDAYS, type Weekday } from '../tasks/recurrenceRule';
import { addMs } from '../time/timestamps';
import { fromWallClock, toWallClock } from '../time/wallClock';
import { addDaysToDate, getUtcDate } from './dates';
import { TIME_FIELDS } from './eventOps';
import { getStartDate, iterateSeries, moveTimes, type Occurrence } from './occurrences';
import { eventFieldsSchema, type EventFields } from './schemas';
import type { CalendarEvent, EventTimes } from './types';

/** Which occurrences of a series an edit or a deletion covers. An event that does not repeat takes 'all'. */
export type SeriesScope = 'one' | 'following' | 'all';

interface EditEnvironment {
  /** Every event of the household. */
  events: CalendarEvent[];
  timeZone: string;
  createId(): string;
}

export function getOccurrenceFields(occurrence: Occurrence): EventFields {
  return { ...pick(occurrence.event, eventFieldsSchema.keyof().options), ...pick(occurrence, TIME_FIELDS) };
}

/** False for a series that ends before its first occurrence. */
function hasOccurrence(fields: EventFields, timeZone: string): boolean {
  return fields.recurrence_rule === null || !iterateSeries(fields, addMs(fields.start_at, -1), timeZone).next().done;
}

export function createEventFormSchema(timeZone: string) {
  return eventFieldsSchema
    .refine((fields) => fields.end_at > fields.start_at, { path: ['end_at'], params: { code: 'end_not_after_start' } })
    .refine((fields) => hasOccurrence(fields, timeZone), {
      path: ['repeat_until'],
      params: { code: 'repeat_ends_too_soon' },
    });
}

function buildUpdate(id: string, changes: object): OpDraft {
  return { table: 'events', op: 'update', payload: { ...changes, id } };
}

function buildDelete({ id }: CalendarEvent): OpDraft {
  return { table: 'events', op: 'delete', payload: { id } };
}

/** Ends a series before `date`, or deletes it if nothing would be left. */
function buildSeriesEnd(series: CalendarEvent, date: string, timeZone: string): OpDraft {
  const changes = { repeat_until: addDaysToDate(date, -1) };
  return hasOccurrence({ ...series, ...changes }, timeZone) ? buildUpdate(series.id, changes) : buildDelete(series);
}

function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

function getWeekday(date: string): Weekday {
  return WEEKDAYS[(new Date(date).getUTCDay() + 6) % WEEKDAYS.length] as Weekday;
}

/**
 * How a series follows one occurrence to another day. A series on chosen weekdays trades that occurrence's weekday
 * for the new one and leaves its other weekdays alone. A monthly or yearly one takes the new day of the month.
 */
function planSeriesMove(occurrence: Occurrence, fields: EventFields, timeZone: string) {
  const [oldDate, newDate] = [getStartDate(occurrence, timeZone), getStartDate(fields, timeZone)];
  if (oldDate === newDate) return { fields, moveDate: (date: string) => date };
  const shiftDate = (date: string) => addDaysToDate(date, countDaysBetween(oldDate, newDate));
  const rule = parseRecurrenceRule(fields.recurrence_rule ?? '');
  if (rule?.frequency === 'MONTHLY' || rule?.frequency === 'YEARLY') {
    const countMonths = (date: string) => differenceInCalendarMonths(new UTCDate(date), new UTCDate(oldDate));
    return {
      fields,
      moveDate: (date: string) => getUtcDate(addMonths(new UTCDate(newDate), countMonths(date)).toISOString()),
    };
  }
  if (!rule?.weekdays.length || fields.recurrence_rule !== occurrence.event.recurrence_rule) {
    return { fields, moveDate: shiftDate };
  }
  const weekdays = [...without(rule.weekdays, getWeekday(oldDate)), getWeekday(newDate)];
  return {
    fields: { ...fields, recurrence_rule: formatRecurrenceRule({ ...rule, weekdays }) },
    moveDate: (date: string) => (getWeekday(date) === getWeekday(oldDate) ? shiftDate(date) : date),
  };
}

/** The time of day and length of `times`, on `date`. */
function moveToDate(times: EventTimes, date: string, timeZone: string): EventTimes {
  const dayOffset = countDaysBetween(getStartDate(times, timeZone), date);
  // Converting through the wall clock would move a time in the repeated hour of a clock change.
  if (dayOffset === 0) return pick(times, TIME_FIELDS);
  const zone = times.all_day ? 'UTC' : timeZone;
  return moveTimes(times, fromWallClock(addDays(toWallClock(times.start_at, zone), dayOffset), zone));
}

export function buildEditDrafts(
  occurrence: Occurrence,
  editedFields: EventFields,
  scope: SeriesScope,
  { timeZone, createId }: EditEnvironment,
): OpDraft[] {
  const { event, key } = occurrence;
  const date = getStartDate(occurrence, timeZone);
  const { fields, moveDate } = planSeriesMove(occurrence, editedFields, timeZone);
  const buildInsert = (overrides: Partial<CalendarEvent>): OpDraft => ({
    table: 'events',
    op: 'insert',
    payload: { ...fields, ...overrides, id: createId() },
  });

  if (scope === 'one') {
    const insert = buildInsert({ recurrence_rule: null, repeat_until: null, replaced_occurrence: key });
    return [insert, buildUpdate(event.id, { skip_date: date })];
  }
  if (scope === 'following') {
    const skippedDates = event.skipped_dates.filter((skippedDate) => skippedDate > date).map(moveDate);
    return [buildInsert({ skipped_dates: skippedDates }), buildSeriesEnd(event, date, timeZone)];
  }

  const changes = pickChangedFields(getOccurrenceFields(occurrence), fields);
  // A series that stops repeating becomes the occurrence that was opened.
  if (changes.recurrence_rule === null) return [buildUpdate(event.id, { ...changes, ...pick(fields, TIME_FIELDS) })];
  if (!TIME_FIELDS.some((field) => field in changes)) return [buildUpdate(event.id, changes)];
  const skippedDates = event.skipped_dates.map(moveDate);
  return [
    buildUpdate(event.id, { ...changes, ...moveToDate(fields, moveDate(getStartDate(event, timeZone)), timeZone) }),
    ...difference(event.skipped_dates, skippedDates).map((oldDate) => buildUpdate(event.id, { restore_date: oldDate })),
    ...difference(skippedDates, event.skipped_dates).map((newDate) => buildUpdate(event.id, { skip_date: newDate })),
  ];
}

/** Deleting more than one occurrence also deletes those among them that were edited alone. */
export function buildDeleteDrafts(
  occurrence: Occurrence,
  scope: SeriesScope,
  { events, timeZone }: EditEnvironment,
): OpDraft[] {
  const { event, key } = occurrence;
  const date = getStartDate(occurrence, timeZone);
  if (scope === 'one') return [buildUpdate(event.id, { skip_date: date })];

  const detachedEvents = events.filter(
    ({ replaced_occurrence: replacedKey }) =>
      replacedKey?.startsWith(event.id) && (scope === 'all' || replacedKey > key),
  );
  const seriesDraft = scope === 'all' ? buildDelete(event) : buildSeriesEnd(event, date, timeZone);
  return [seriesDraft, ...detachedEvents.filter(isLive).map(buildDelete)];
}
