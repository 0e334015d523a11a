import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { fromWallClock, toWallClock, type WallClock } from '../../time/wallClock';
import { DEFAULT_DUE_HOUR, getDefaultDueAt } from '../defaultDueAt';
import type { DatePhrase } from './datePhrase';
import type { RepeatPhrase } from './repeatPhrase';
import type { Vocabulary } from './vocabulary';

export interface SchedulePhrase {
  date?: DatePhrase;
  repeat?: RepeatPhrase;
}

const PART_OF_DAY_HOURS = { morning: DEFAULT_DUE_HOUR, afternoon: 15, evening: 19 };
const LAST_ASSUMED_AFTERNOON_HOUR = 6;

function resolveTimeOfDay({ date, repeat }: SchedulePhrase, vocabulary: Vocabulary) {
  const partOfDay = date?.partOfDay ?? repeat?.partOfDay;
  if (!date?.time) return partOfDay && { hours: PART_OF_DAY_HOURS[partOfDay] };

  const hours = date.time.get('hour') ?? 0;
  const minutes = date.time.get('minute') ?? 0;
  // "Tonight at 12" is the midnight that ends the day.
  if (partOfDay === 'evening' && hours % 12 === 0) return { hours: 24, minutes };

  const isAmbiguous = !date.time.isCertain('meridiem') && hours >= 1 && hours < 12;
  const isAfternoon = partOfDay
    ? partOfDay !== 'morning'
    : vocabulary.has12HourClock && !date.hasZeroPaddedHour && hours <= LAST_ASSUMED_AFTERNOON_HOUR;
  return { hours: isAmbiguous && isAfternoon ? hours + 12 : hours, minutes };
}

/** The due time that `phrase` means. Undefined if it names none, or a day that is over. */
export function resolveDueAt(
  phrase: SchedulePhrase,
  vocabulary: Vocabulary,
  now: string,
  timeZone: string,
): string | undefined {
  const today = startOfDay(toWallClock(now, timeZone));
  const timeOfDay = resolveTimeOfDay(phrase, vocabulary);
  const getInstant = (day: WallClock) => fromWallClock(set(day, timeOfDay ?? { hours: DEFAULT_DUE_HOUR }), timeZone);

  const named = phrase.date?.day;
  if (named) {
    const day = new UTCDate(named.get('year') ?? 0, (named.get('month') ?? 1) - 1, named.get('day') ?? 1);
    if (!isValid(day) || day < today) return undefined;
    return timeOfDay ? getInstant(day) : getDefaultDueAt(day, now, timeZone);
  }
  if (!timeOfDay && !phrase.repeat) return undefined;

  const dayOfMonth = phrase.repeat?.dayOfMonth;
  let day = today;
  while ((dayOfMonth && day.getDate() !== dayOfMonth) || getInstant(day) <= now) day = addDays(day, 1);
  return getInstant(day);
}
