import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import ICAL from 'ical.js';

import type { IcsProperty } from './document';
import { findOffsetZone, UTC_ZONE, type Zone } from './timeZones';

/** A DATE or DATE-TIME value. */
export interface IcsTime {
  /** The wall-clock reading, in milliseconds as if it were UTC. */
  wallMs: number;
  isDate: boolean;
  /** Undefined for a date or a floating time. */
  zone?: Zone;
}

/** `wallMs` is added on the wall clock, so it ignores DST changes. `exactMs` is elapsed time. */
export interface IcsLength {
  wallMs: number;
  exactMs: number;
}

export type ZoneResolver = (tzid: string) => Zone | undefined;

const TIME_PATTERN = /^(\d{4}-?\d{2}-?\d{2})(?:T(\d{2}:?\d{2}(?::?\d{2})?)(?:\.\d+)?)?(Z|[+-]\d{2}:?\d{2})?$/;

/** Returns undefined for a malformed value or an impossible date. */
export function parseTime(text: string): IcsTime | undefined {
  const [, date, time, offset = ''] = TIME_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const wallMs = parseISO(`${date}T${time ?? '0000'}Z`).getTime();
  if (Number.isNaN(wallMs)) return undefined;
  if (time === undefined) return { wallMs, isDate: true };
  return { wallMs, isDate: false, zone: offset === 'Z' ? UTC_ZONE : findOffsetZone(offset) };
}

/** Parses a property's value under its TZID and VALUE parameters. */
export function parsePropertyTime(property: IcsProperty, resolveZone: ZoneResolver): IcsTime | undefined {
  const time = parseTime(property.value);
  if (!time || time.isDate) return time;
  if (property.type === 'date' && time.wallMs % millisecondsInDay === 0) return { wallMs: time.wallMs, isDate: true };
  const { tzid } = property.parameters;
  return { ...time, zone: time.zone ?? (tzid ? resolveZone(tzid) : undefined) };
}

export function parseDuration(text: string): IcsLength | undefined {
  try {
    const duration = ICAL.Duration.fromString(text.toUpperCase());
    const wallMs = (duration.weeks * 7 + duration.days) * millisecondsInDay;
    return { wallMs, exactMs: duration.toSeconds() * millisecondsInSecond - wallMs };
  } catch {
    return undefined;
  }
}

/** A floating end is in the start's zone. */
export function measureLength(start: Required<IcsTime>, end: IcsTime): IcsLength {
  if (start.isDate || !end.zone || end.zone === start.zone) return { wallMs: end.wallMs - start.wallMs, exactMs: 0 };
  return { wallMs: 0, exactMs: end.zone(end.wallMs) - start.zone(start.wallMs) };
}
