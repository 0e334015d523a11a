import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { CalendarSource } from '../domain/calendars/types';
import { foldText } from '../domain/input/text';
import { findDisplayEntry, type CalendarRows, type DisplayEntry } from '../lib/calendars/displayEntries';
import { useHousehold, useMembers } from './useHousehold';
import { useRows } from './useRows';

/** The member's own sources and those that others share, by name. */
export function useCalendarSources(): CalendarSource[] {
  const sources = useRows('calendar_sources');
  return useMemo(() => sortBy(sources, [(source) => foldText(source.name), 'id']), [sources]);
}

export function useCalendarRows(): CalendarRows {
  const events = useRows('events');
  const sources = useCalendarSources();
  const members = useMembers();
  const { time_zone: timeZone } = useHousehold();
  return useMemo(() => ({ events, sources, members, timeZone }), [events, sources, members, timeZone]);
}

export function useDisplayEntry(entryKey: string | undefined): DisplayEntry | undefined {
  const rows = useCalendarRows();
  return useMemo(() => (entryKey === undefined ? undefined : findDisplayEntry(rows, entryKey)), [rows, entryKey]);
}
