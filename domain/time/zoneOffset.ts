import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

// tzOffset formats a date through Intl, which on a phone is an interpreted polyfill.
// Reminder planning asks about the same instants after every sync.
const MAX_CACHE_SIZE = 10_000;
const offsetCache = new Map<string, number>();

/** How far the clocks of `timeZone` are ahead of UTC at `instantMs`. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const key = `${instantMs} ${timeZone}`;
  const cachedOffsetMs = offsetCache.get(key);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = Math.round(tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute);
  if (Number.isNaN(offsetMs)) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  if (offsetCache.size >= MAX_CACHE_SIZE) offsetCache.clear();
  offsetCache.set(key, offsetMs);
  return offsetMs;
}
