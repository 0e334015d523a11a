import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

import { memoizeBounded } from '../memoizeBounded';

/** Returns the minutes that `timeZone` is ahead of UTC at `date`, or NaN for an unknown zone. */
type OffsetSource = (timeZone: string, date: Date) => number;

let offsetSource: OffsetSource = tzOffset;

/** Replaces the runtime's own zone rules. Call it before any date arithmetic. */
export function setOffsetSource(source: OffsetSource): void {
  offsetSource = source;
}

/**
 * How far the clocks of `timeZone` are ahead of UTC at `instantMs`. Memoized, because tzOffset goes through Intl, which
 * on a phone is an interpreted polyfill, and reminder planning asks about the same instants after every sync.
 */
export const getOffsetMs = memoizeBounded((instantMs: number, timeZone: string): number => {
  const offsetMs = Math.round(offsetSource(timeZone, new Date(instantMs)) * millisecondsInMinute);
  if (Number.isNaN(offsetMs)) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  return offsetMs;
});
