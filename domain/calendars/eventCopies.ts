// Outbound sync keeps no state. Each run compares the copies that a calendar holds with those that it should.
import { millisecondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { TIME_FIELDS } from './eventOps';
import { normalizeTimes } from './importedEvents';
import { listOccurrences } from './occurrences';
import { overlapsWindow } from './timeWindow';
import type { CalendarEvent, EventTimes, TimeWindow } from './types';

const COPIED_FIELDS = ['title', ...TIME_FIELDS] as const;
const MARKER_PATTERN = /\[mudroom ([0-9a-f-]{36}) ([0-9a-f/-]{36,47})\]/;

/** One occurrence of a household event, as it is written to a connected calendar. */
export interface EventCopy extends EventTimes {
  /** The occurrence's key. */
  key: string;
  title: string;
}

export type CopyChange<Existing> =
  | { type: 'create'; copy: EventCopy }
  | { type: 'update'; copy: EventCopy; existing: Existing }
  | { type: 'delete'; existing: Existing };

/** The marker is in the notes, so it is still there when a copy comes back through another provider. */
export function buildCopyNotes(explanation: string, householdId: string, key: string): string {
  return `${explanation}\n[mudroom ${householdId} ${key}]`;
}

/** Returns undefined unless `notes` mark a copy that this household wrote. */
export function parseCopyKey(notes: string | null | undefined, householdId: string): string | undefined {
  const [, markedHouseholdId, key] = MARKER_PATTERN.exec(notes ?? '') ?? [];
  return markedHouseholdId === householdId ? key : undefined;
}

/** Providers drop fractions of a minute, which would make a copy differ on every run. */
function floorToMinute(timestamp: string): string {
  return new Date(Math.floor(Date.parse(timestamp) / millisecondsInMinute) * millisecondsInMinute).toISOString();
}

/** The copies that a write target should hold, earliest first. */
export function listEventCopies(events: CalendarEvent[], window: TimeWindow, timeZone: string): EventCopy[] {
  const householdEvents = events.filter((event) => event.source_id === null);
  return sortBy(listOccurrences(householdEvents, window, timeZone), ['start_at', 'key']).map(
    ({ key, event, ...times }) => ({
      key,
      title: event.title,
      ...normalizeTimes({ ...times, start_at: floorToMinute(times.start_at), end_at: floorToMinute(times.end_at) }),
    }),
  );
}

/** Copies outside `window` are left alone. A second copy of one occurrence is deleted. */
export function planCopyChanges<Existing extends EventCopy>(
  copies: EventCopy[],
  existingCopies: Existing[],
  window: TimeWindow,
): CopyChange<Existing>[] {
  const missingCopies = new Map(copies.map((copy) => [copy.key, copy]));
  const changes: CopyChange<Existing>[] = [];
  for (const existing of existingCopies) {
    const copy = missingCopies.get(existing.key);
    missingCopies.delete(existing.key);
    if (!copy) {
      if (overlapsWindow(existing, window)) changes.push({ type: 'delete', existing });
    } else if (COPIED_FIELDS.some((field) => copy[field] !== existing[field])) {
      changes.push({ type: 'update', copy, existing });
    }
  }
  for (const copy of missingCopies.values()) changes.push({ type: 'create', copy });
  return changes;
}
