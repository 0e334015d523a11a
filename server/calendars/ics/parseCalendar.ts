import { groupBy, uniqBy } from 'es-toolkit';

import { parseCopyKey } from '../../../domain/calendars/eventCopies';
import { assertEventCount, normalizeTimes, type ImportedEvent } from '../../../domain/calendars/importedEvents';
import { overlapsWindow, padWindow } from '../../../domain/calendars/timeWindow';
import type { EventTimes, TimeWindow } from '../../../domain/calendars/types';
import { shortenExternalId } from '../externalId';
import { findValue, parseDocument } from './document';
import { parseEvent, type IcsEvent, type IcsSpan } from './events';
import { expandSeries } from './series';
import { createIanaZone, createZoneResolver, findIanaName } from './timeZones';

interface CalendarFile {
  bytes: Uint8Array;
  window: TimeWindow;
  /** The zone of floating times, unless the file names one. */
  timeZone: string;
  /** The copies that this household wrote are left out. */
  householdId: string;
}

export interface ParsedCalendar {
  name: string;
  events: ImportedEvent[];
  /** VEVENTs without a readable start, and series whose rule was refused. */
  skippedCount: number;
}

function toEventTimes({ start, length }: IcsSpan): EventTimes {
  return normalizeTimes({
    start_at: new Date(start.zone(start.wallMs)).toISOString(),
    end_at: new Date(start.zone(start.wallMs + length.wallMs) + length.exactMs).toISOString(),
    all_day: start.isDate,
  });
}

/** Returns undefined if the series cannot be expanded. */
function listSeriesEvents(seriesKey: string, series: IcsEvent[], window: TimeWindow): ImportedEvent[] | undefined {
  const { from, to } = padWindow(window);
  const maxLengthMs = series.reduce((maxMs, { length }) => Math.max(maxMs, length.wallMs + length.exactMs), 0);
  try {
    const events = expandSeries(series, { fromMs: Date.parse(from) - maxLengthMs, toMs: Date.parse(to) })
      .map(({ event, slotKey, ...span }) => ({ event, slotKey, times: toEventTimes(span) }))
      .filter(({ times }) => overlapsWindow(times, window));
    const hasSeveralMasters = series.filter((event) => !event.recurrenceId).length > 1;
    // An override often leaves out the CLASS of its master.
    const isPrivate = series.some((event) => event.isPrivate);
    return uniqBy(events, ({ event, slotKey, times }) => slotKey + times.start_at + event.title).map(
      ({ event, slotKey, times }) => ({
        external_id: shortenExternalId([seriesKey, slotKey, hasSeveralMasters ? event.title : ''].join()),
        title: event.title,
        ...times,
        is_busy: event.isBusy,
        is_private: isPrivate,
      }),
    );
  } catch {
    return undefined;
  }
}

/** Lists the occurrences of an iCalendar file that overlap `window`. It runs in a worker thread. */
export function parseCalendar({ bytes, window, timeZone, householdId }: CalendarFile): ParsedCalendar {
  const document = parseDocument(bytes);
  const calendarTimeZone = findIanaName(findValue(document.properties, 'x-wr-timezone') ?? '');
  const zones = {
    resolveZone: createZoneResolver(document.timeZones),
    defaultZone: createIanaZone(calendarTimeZone ?? timeZone),
    calendarTimeZone,
  };
  const icsEvents = document.events.flatMap((properties) => parseEvent(properties, zones) ?? []);
  const calendar: ParsedCalendar = {
    name: findValue(document.properties, 'x-wr-calname') ?? findValue(document.properties, 'name') ?? '',
    events: [],
    skippedCount: document.events.length - icsEvents.length,
  };

  const seriesByKey = groupBy(
    icsEvents.filter((event) => !parseCopyKey(event.description, householdId)),
    (event): string => (event.uid ? `uid ${event.uid}` : `start ${event.start.wallMs} ${event.title}`),
  );
  for (const [seriesKey, series] of Object.entries(seriesByKey)) {
    const events = listSeriesEvents(seriesKey, series, window);
    assertEventCount(calendar.events.length + (events?.length ?? 0));
    if (events) calendar.events.push(...events);
    else calendar.skippedCount += 1;
  }
  return calendar;
}
