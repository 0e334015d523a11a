import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { fromWallClock, toWallClock } from '../../domain/time/wallClock';
import type { ApiUser } from '../server/apiUser';

export interface DemoFamily {
  owner: ApiUser;
  adult: ApiUser;
  child: ApiUser;
  timeZone: string;
}

/** The instant at a time of day, `dayOffset` days from today in the household's zone. */
export function getDemoTime({ timeZone }: DemoFamily, dayOffset: number, hours: number, minutes = 0): string {
  const day = addDays(toWallClock(new Date(), timeZone), dayOffset);
  return fromWallClock(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }), timeZone);
}
