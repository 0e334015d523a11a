import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { pick } from 'es-toolkit';

import { pickChangedFields } from '../sync/changedFields';
import type { OpDraft } from '../sync/protocol';
import { isLive } from '../sync/row';
import { formatRecurrenceRule, parseRecurrenceRule, WEEKDAYS } from '../tasks/recurrenceRule';
import { addMs } from '../time/timestamps';
import { fromWallClock, toWallClock } from '../time/wallClock';
import { addDaysToDate } from './dates';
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

function countDaysBetween(from: EventTimes, to: EventTimes, timeZone: string): number {
  return (Date.parse(getStartDate(to, timeZone)) - Date.parse(getStartDate(from, timeZone))) / millisecondsInDay;
}

function getWeekday(times: EventTimes, timeZone: string) {
  return WEEKDAYS[(new Date(getStartDate(times, timeZone)).getUTCDay() + 6) % WEEKDAYS.length] ?? 'MO';
}

/** A series on chosen weekdays, moved to another weekday, trades the old weekday for the new one. */
function followWeekdayMove(occurrence: Occurrence, fields: EventFields, timeZone: string): EventFields {
  const rule = parseRecurrenceRule(fields.recurrence_rule ?? '');
  const [oldWeekday, newWeekday] = [getWeekday(occurrence, timeZone), getWeekday(fields, timeZone)];
  const isRuleUnchanged = fields.recurrence_rule === occurrence.event.recurrence_rule;
  if (!isRuleUnchanged || !rule?.weekdays.includes(oldWeekday) || rule.weekdays.includes(newWeekday)) return fields;
  const weekdays = rule.weekdays.map((weekday) => (weekday === oldWeekday ? newWeekday : weekday));
  return { ...fields, recurrence_rule: formatRecurrenceRule({ ...rule, weekdays }) };
}

/** Moves the start of the series by as many days as the edited occurrence moved, to its new time of day. */
function buildSeriesChanges(occurrence: Occurrence, fields: EventFields, timeZone: string): Partial<EventFields> {
  const changes = pickChangedFields(getOccurrenceFields(occurrence), fields);
  const stopsRepeating = changes.recurrence_rule === null;
  if (!stopsRepeating && !TIME_FIELDS.some((field) => field in changes)) return changes;

  const dayOffset = stopsRepeating ? 0 : countDaysBetween(occurrence, occurrence.event, timeZone);
  if (dayOffset === 0) return { ...changes, ...pick(fields, TIME_FIELDS) };
  const zone = fields.all_day ? 'UTC' : timeZone;
  const startAt = fromWallClock(addDays(toWallClock(fields.start_at, zone), dayOffset), zone);
  return { ...changes, ...moveTimes(fields, startAt) };
}

export function buildEditDrafts(
  occurrence: Occurrence,
  editedFields: EventFields,
  scope: SeriesScope,
  { timeZone, createId }: EditEnvironment,
): OpDraft[] {
  const { event, key } = occurrence;
  const date = getStartDate(occurrence, timeZone);
  const fields = followWeekdayMove(occurrence, editedFields, timeZone);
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
    const insert = buildInsert({ skipped_dates: event.skipped_dates.filter((skippedDate) => skippedDate > date) });
    return [insert, buildSeriesEnd(event, date, timeZone)];
  }
  return [buildUpdate(event.id, buildSeriesChanges(occurrence, fields, timeZone))];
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
