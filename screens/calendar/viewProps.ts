import type { DisplayEntry } from '../../lib/calendars/displayEntries';

export interface CalendarViewProps {
  /** Whole weeks. */
  dates: string[];
  selectedDate: string;
  entries: DisplayEntry[];
  now: string;
  onSelectDate(date: string): void;
  /** Absent for a member who may not add events. */
  onCreate?(date: string, hour?: number): void;
}
