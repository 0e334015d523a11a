import { toWallClock } from '../../../domain/time/wallClock';
import { findProperty, findValue, type IcsProperty } from './document';
import {
  measureLength,
  parseDuration,
  parsePropertyTime,
  type IcsLength,
  type IcsTime,
  type ZoneResolver,
} from './times';
import { UTC_ZONE, type Zone } from './timeZones';

export interface IcsSpan {
  /** A date's zone is UTC. */
  start: Required<IcsTime>;
  length: IcsLength;
}

/** One VEVENT: a single event, the master of a series, or an override of one of its occurrences. */
export interface IcsEvent extends IcsSpan {
  uid: string | undefined;
  sequence: number;
  title: string;
  description: string;
  isCancelled: boolean;
  isPrivate: boolean;
  isBusy: boolean;
  rules: string[];
  addedSpans: IcsSpan[];
  excludedTimes: IcsTime[];
  recurrenceId: IcsTime | undefined;
  /** RANGE=THISANDFUTURE: the override also applies to every later occurrence. */
  coversFuture: boolean;
}

export interface CalendarZones {
  resolveZone: ZoneResolver;
  /** For floating times, and for a TZID that cannot be resolved. */
  defaultZone: Zone;
  /** The IANA name of X-WR-TIMEZONE, which is then also `defaultZone`. */
  calendarTimeZone: string | undefined;
}

const NO_LENGTH = { wallMs: 0, exactMs: 0 };

/** Under X-WR-TIMEZONE, a series that is written in UTC keeps its wall-clock time in the calendar's zone. */
function resolveStart(time: IcsTime, isSeries: boolean, zones: CalendarZones): Required<IcsTime> {
  if (time.isDate) return { ...time, zone: UTC_ZONE };
  if (isSeries && time.zone === UTC_ZONE && zones.calendarTimeZone) {
    const wallMs = toWallClock(new Date(time.wallMs), zones.calendarTimeZone).getTime();
    return { ...time, wallMs, zone: zones.defaultZone };
  }
  return { ...time, zone: time.zone ?? zones.defaultZone };
}

/** One property for each of the comma-separated values of the properties called `name`. */
function splitValues(properties: IcsProperty[], name: string): IcsProperty[] {
  return properties
    .filter((property) => property.name === name)
    .flatMap((property) => property.value.split(',').map((value) => ({ ...property, value })));
}

/** An RDATE is a time, a period, or a date, which takes the event's time of day. */
function parseAddedSpan(property: IcsProperty, { start, length }: IcsSpan, resolveZone: ZoneResolver): IcsSpan[] {
  const [startText = '', endText = ''] = property.value.split('/');
  const time = parsePropertyTime({ ...property, value: startText }, resolveZone);
  if (!time) return [];
  if (time.isDate || start.isDate) {
    const day = new Date(time.wallMs);
    const wallMs = new Date(start.wallMs).setUTCFullYear(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate());
    return [{ start: { ...start, wallMs }, length }];
  }
  const addedStart = { ...time, zone: time.zone ?? start.zone };
  const end = parsePropertyTime({ ...property, value: endText }, resolveZone);
  return [{ start: addedStart, length: end ? measureLength(addedStart, end) : (parseDuration(endText) ?? length) }];
}

/** Returns undefined for an event without a readable start. Any other malformed property is ignored. */
export function parseEvent(properties: IcsProperty[], zones: CalendarZones): IcsEvent | undefined {
  const findKeyword = (name: string) => findValue(properties, name)?.toUpperCase() ?? '';
  function findTime(name: string) {
    const property = findProperty(properties, name);
    return property && parsePropertyTime(property, zones.resolveZone);
  }

  const recurrenceId = findTime('recurrence-id');
  const startTime = findTime('dtstart') ?? recurrenceId;
  if (!startTime) return undefined;
  const rules = properties.filter(({ name, value }) => name === 'rrule' && value !== '').map(({ value }) => value);
  const start = resolveStart(startTime, rules.length > 0, zones);
  const end = findTime('dtend');
  const length = end ? measureLength(start, end) : (parseDuration(findKeyword('duration')) ?? NO_LENGTH);

  return {
    uid: findValue(properties, 'uid'),
    sequence: Number(findValue(properties, 'sequence')) || 0,
    title: findValue(properties, 'summary') ?? '',
    description: findValue(properties, 'description') ?? '',
    isCancelled: findKeyword('status').startsWith('CANCEL'),
    isPrivate: ['PRIVATE', 'CONFIDENTIAL'].includes(findKeyword('class')),
    isBusy: findKeyword('transp') !== 'TRANSPARENT' && findKeyword('x-microsoft-cdo-busystatus') !== 'FREE',
    start,
    length,
    rules,
    addedSpans: splitValues(properties, 'rdate').flatMap((rdate) =>
      parseAddedSpan(rdate, { start, length }, zones.resolveZone),
    ),
    excludedTimes: splitValues(properties, 'exdate').flatMap(
      (exdate) => parsePropertyTime(exdate, zones.resolveZone) ?? [],
    ),
    recurrenceId,
    coversFuture: findProperty(properties, 'recurrence-id')?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
  };
}
