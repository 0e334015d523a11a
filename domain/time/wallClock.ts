import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { getOffsetMs } from './zoneOffset';

/** A reading of a zone's clocks, held in a UTCDate so that date-fns arithmetic never meets DST. */
export type WallClock = UTCDate;

// Only one side's Intl accepts these: the phone's takes offsets, and Node's takes ICU's own names, such as PST and IST.
const NON_IANA_ZONE_PATTERNS = [
  /^[+-]/,
  /^(?!CET|EET|EST|GMT|HST|MET|MST|PRC|ROC|ROK|UCT|UTC|WET)[a-z]{3}$/i,
  /^(SystemV\/|US\/Pacific-New|Canada\/East-Saskatchewan)/i,
];

/** Whether `timeZone` is an IANA name, which both the server and the phones can use. */
export function isValidTimeZone(timeZone: string): boolean {
  if (NON_IANA_ZONE_PATTERNS.some((pattern) => pattern.test(timeZone))) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    // The server's zone rules are not Intl's, and may lack a new zone.
    getOffsetMs(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toWallClock(instant: string | Date, timeZone: string): WallClock {
  const instantMs = new Date(instant).getTime();
  return new UTCDate(instantMs + getOffsetMs(instantMs, timeZone));
}

/**
 * Returns the ISO instant at which clocks in `timeZone` show `wallClock`. As in RFC 5545, a time
 * that DST skips moves forward by the gap, and a time that it repeats means the first of the two.
 */
export function fromWallClock(wallClock: WallClock, timeZone: string): string {
  const wallMs = wallClock.getTime();
  const offsetBefore = getOffsetMs(wallMs - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMs(wallMs + millisecondsInDay, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    (offset) => offsetBefore === offsetAfter || getOffsetMs(wallMs - offset, timeZone) === offset,
  );
  return new Date(wallMs - (matchingOffset ?? offsetBefore)).toISOString();
}

/** The first instant in `timeZone` of the day that is `dayOffset` days after `now`. */
export function getDayStart(now: string, timeZone: string, dayOffset = 0): string {
  return fromWallClock(addDays(startOfDay(toWallClock(now, timeZone)), dayOffset), timeZone);
}
