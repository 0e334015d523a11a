import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';

import { MAX_TIMESTAMP } from '../time/timestamps';
import { fromWallClock, toWallClock, type WallClock } from '../time/wallClock';
import { WEEKDAYS, type RecurrenceRule } from './recurrenceRule';

export interface Recurrence {
  rule: RecurrenceRule;
  /** The instant that the series starts at. Its wall-clock time in `timeZone` is kept. */
  anchorAt: string;
  timeZone: string;
}

const PERIODS = {
  DAILY: { add: addDays, maxDayCount: 1 },
  WEEKLY: { add: addWeeks, maxDayCount: 7 },
  MONTHLY: { add: addMonths, maxDayCount: 31 },
  YEARLY: { add: addYears, maxDayCount: 366 },
};

/** Always adds to the anchor, never to the previous occurrence, so that short months cause no drift. */
function listPeriodOccurrences(rule: RecurrenceRule, anchor: WallClock, periodIndex: number): WallClock[] {
  const date = PERIODS[rule.frequency].add(anchor, periodIndex * rule.interval);
  if (rule.weekdays.length === 0) return [date];
  return rule.weekdays
    .map((weekday) => addDays(date, WEEKDAYS.indexOf(weekday) + 1 - getISODay(date)))
    .filter((occurrence) => occurrence >= anchor);
}

/** Yields the occurrences strictly after `after`, in order, until MAX_TIMESTAMP. */
export function* iterateOccurrences({ rule, anchorAt, timeZone }: Recurrence, after: string): Generator<string, null> {
  const anchor = toWallClock(anchorAt, timeZone);
  const afterMs = Date.parse(after);
  const maxPeriodMs = PERIODS[rule.frequency].maxDayCount * rule.interval * millisecondsInDay;
  const elapsedPeriodCount = Math.floor((afterMs - Date.parse(anchorAt)) / maxPeriodMs);

  // Starts one period early, because a DST change can shorten the elapsed time.
  for (let periodIndex = Math.max(0, elapsedPeriodCount - 1); ; periodIndex += 1) {
    for (const wallClock of listPeriodOccurrences(rule, anchor, periodIndex)) {
      const isAnchor = wallClock.getTime() === anchor.getTime();
      const occurrence = isAnchor ? anchorAt : fromWallClock(wallClock, timeZone);
      if (occurrence >= MAX_TIMESTAMP) return null;
      if (Date.parse(occurrence) > afterMs) yield occurrence;
    }
  }
}

export function findNextOccurrence(recurrence: Recurrence, after: string): string | null {
  return iterateOccurrences(recurrence, after).next().value;
}
