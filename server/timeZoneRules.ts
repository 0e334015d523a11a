import moment from 'moment-timezone';

import { setOffsetSource } from '../domain/time/zoneOffset';

/** Node's zone rules are as old as its release, so repeats would be an hour off where a law has changed since. */
export function installTimeZoneRules(): void {
  // moment-timezone counts minutes behind UTC.
  setOffsetSource((timeZone, date) => -(moment.tz.zone(timeZone)?.utcOffset(date.getTime()) ?? NaN));
}
