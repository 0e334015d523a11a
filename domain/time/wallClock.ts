import { tzOffset } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A reading of a zone's clocks, held in a UTCDate so that date-fns arithmetic never meets DST. */
export type WallClock = UTCDate;

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instantMs));
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  return offsetMinutes * millisecondsInMinute;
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
