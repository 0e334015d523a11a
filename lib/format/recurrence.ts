import { setISODay } from 'date-fns/setISODay';
import { t } from 'i18next';

import { parseRecurrenceRule, WEEKDAYS, type Weekday } from '../../domain/tasks/recurrenceRule';
import { formatWithPattern, getDatePreferences } from './dates';
import { formatList } from './lists';

/** The weekdays, starting with the phone's first day of the week. */
export function listLocalWeekdays(): Weekday[] {
  // `weekStartsOn` counts from Sunday, and WEEKDAYS from Monday.
  const firstIndex = (getDatePreferences().weekStartsOn + 6) % 7;
  return [...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)];
}

export function formatWeekday(weekday: Weekday, length: 'short' | 'long' = 'short'): string {
  const pattern = t(length === 'short' ? 'common.formats.weekday' : 'common.formats.longWeekday');
  return formatWithPattern(setISODay(new Date(), WEEKDAYS.indexOf(weekday) + 1), pattern);
}

/** "Every 2 weeks on Mon, Thu". Null when there is no rule. */
export function describeRecurrence(ruleText: string | null): string | null {
  const rule = ruleText === null ? null : parseRecurrenceRule(ruleText);
  if (!rule) return null;
  const period = t(`common.repeat.every.${rule.frequency}`, { count: rule.interval });
  if (rule.weekdays.length === 0) return period;
  return t('common.repeat.onDays', {
    period,
    days: formatList(rule.weekdays.map((weekday) => formatWeekday(weekday))),
  });
}
