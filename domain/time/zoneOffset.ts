import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

/** Returns the minutes that `timeZone` is ahead of UTC at `date`, or NaN for an unknown zone. */
type OffsetSource = (timeZone: string, date: Date) => number;

// tzOffset formats a date through Intl, which on a phone is an interpreted polyfill.
// Reminder planning asks about the same instants after every sync.
const MAX_CACHE_SIZE = 10_000;
const offsetCache = new Map<string, number>();
let offsetSource: OffsetSource = tzOffset;

/** Replaces the runtime's own zone rules. Call it before any date arithmetic. */
export function setOffsetSource(source: OffsetSource): void {
  offsetSource = source;
}

/** How far the clocks of `timeZone` are ahead of UTC at `instantMs`. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const key = `${instantMs} ${timeZone}`;
  const cachedOffsetMs = offsetCache.get(key);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = Math.round(offsetSource(timeZone, new Date(instantMs)) * millisecondsInMinute);
  if (Number.isNaN(offsetMs)) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  if (offsetCache.size >= MAX_CACHE_SIZE) offsetCache.clear();
  offsetCache.set(key, offsetMs);
  return offsetMs;
}
