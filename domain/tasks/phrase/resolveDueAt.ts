import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { fromWallClock, toWallClock, type WallClock } from '../../time/wallClock';
import { DEFAULT_DUE_HOUR, EVENING_DUE_HOUR, getDefaultDueAt } from '../defaultDueAt';
import { WEEKDAYS, type RecurrenceRule } from '../recurrenceRule';
import type { DatePhrase } from './datePhrase';
import type { RepeatPhrase } from './repeatPhrase';
import type { Vocabulary } from './vocabulary';

export interface SchedulePhrase {
  date?: DatePhrase;
  repeat?: RepeatPhrase;
}

const PART_OF_DAY_HOURS = { morning: DEFAULT_DUE_HOUR, noon: 12, afternoon: 15, evening: EVENING_DUE_HOUR };
const LAST_NIGHT_HOUR = 3;

function resolveTimeOfDay({ date, repeat }: SchedulePhrase, vocabulary: Vocabulary) {
  const partOfDay = date?.partOfDay ?? repeat?.partOfDay;
  if (!date?.time) return partOfDay && { hours: PART_OF_DAY_HOURS[partOfDay] };

  const hours = date.time.get('hour') ?? 0;
  const minutes = date.time.get('minute') ?? 0;
  // "Tonight at 12" and "tonight at 2" fall on the next calendar day.
  if (partOfDay === 'evening' && hours % 12 <= LAST_NIGHT_HOUR) return { hours: 24 + (hours % 12), minutes };

  const isAmbiguous = !date.time.isCertain('meridiem') && hours >= 1 && hours < 12;
  const isAfternoon = partOfDay ? partOfDay !== 'morning' : !date.is24HourTime && hours <= vocabulary.lastAfternoonHour;
  return { hours: isAmbiguous && isAfternoon ? hours + 12 : hours, minutes };
}

/** The rule that `phrase` means. "Every friday night at 12" repeats on Saturdays. */
export function resolveRule(phrase: SchedulePhrase, vocabulary: Vocabulary): RecurrenceRule | undefined {
  const rule = phrase.repeat?.rule;
  if (!rule || (resolveTimeOfDay(phrase, vocabulary)?.hours ?? 0) < 24) return rule;
  const weekdays = rule.weekdays.flatMap((day) => WEEKDAYS[(WEEKDAYS.indexOf(day) + 1) % WEEKDAYS.length] ?? []);
  return { ...rule, weekdays };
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
