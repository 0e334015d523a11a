import { useWindowDimensions } from 'react-native';

import type { DisplayEntry } from '../../lib/calendars/displayEntries';

/** Text in a grid cannot grow as far as other text. Day lists and event details scale fully. */
export const MAX_GRID_FONT_SCALE = 1.3;

export function useGridFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
}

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
