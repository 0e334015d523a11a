import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/DateTimeField';
import { SwitchRow } from '../../components/SwitchRow';
import { toUtcMidnight } from '../../domain/calendars/dates';
import { moveTimes } from '../../domain/calendars/occurrences';
import type { EventTimes } from '../../domain/calendars/types';
import { useHousehold } from '../../hooks/useHousehold';
import { describeHomeTime } from '../../lib/calendars/formatEvents';
import {
  createAllDayTimes,
  createHourTimes,
  DEFAULT_EVENT_HOUR,
  getDateSpan,
  getLocalDate,
} from '../../lib/calendars/localDates';

interface EventTimeFieldsProps {
  value: EventTimes;
  onChange(times: EventTimes): void;
  endError: string | undefined;
}

/** The times of day of `timed`, on the days of `allDay`. */
function restoreTimesOfDay(timed: EventTimes, allDay: EventTimes): EventTimes {
  const [oldSpan, newSpan] = [getDateSpan(timed), getDateSpan(allDay)];
  const moveEdge = (instant: string, edge: 'firstDate' | 'lastDate') =>
    addDays(instant, differenceInCalendarDays(parseISO(newSpan[edge]), parseISO(oldSpan[edge]))).toISOString();
  return {
    start_at: moveEdge(timed.start_at, 'firstDate'),
    end_at: moveEdge(timed.end_at, 'lastDate'),
    all_day: false,
  };
}

/** Moving the start keeps the length. An all-day event shows its last day, not its exclusive end. */
export function EventTimeFields({ value, onChange, endError }: EventTimeFieldsProps) {
  const { t } = useTranslation();
  const { time_zone: homeTimeZone } = useHousehold();
  const isAllDay = value.all_day;
  const span = getDateSpan(value);
  const [lastTimedValue, setLastTimedValue] = useState(() => createHourTimes(span.firstDate, DEFAULT_EVENT_HOUR));

  function toggleAllDay() {
    if (!isAllDay) setLastTimedValue(value);
    onChange(isAllDay ? restoreTimesOfDay(lastTimedValue, value) : createAllDayTimes(span));
  }

  function changeStart(start: Date) {
    onChange(moveTimes(value, isAllDay ? toUtcMidnight(getLocalDate(start)) : start.toISOString()));
  }

  function changeEnd(end: Date) {
    if (isAllDay) onChange(createAllDayTimes({ ...span, lastDate: getLocalDate(end) }));
    else onChange({ start_at: value.start_at, end_at: end.toISOString(), all_day: false });
  }

  return (
    <>
      <SwitchRow label={t('calendar.allDay')} value={isAllDay} onChange={toggleAllDay} />
      <DateTimeField
        label={t('calendar.editor.starts')}
        hint={describeHomeTime(value, homeTimeZone)}
        isDateOnly={isAllDay}
        value={parseISO(isAllDay ? span.firstDate : value.start_at)}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('calendar.editor.ends')}
        error={endError}
        isDateOnly={isAllDay}
        value={parseISO(isAllDay ? span.lastDate : value.end_at)}
        onChange={changeEnd}
      />
    </>
  );
}
