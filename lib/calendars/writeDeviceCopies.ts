import { t } from 'i18next';

import { buildCopyNotes, listEventCopies, parseCopyKey, planCopyChanges } from '../../domain/calendars/eventCopies';
import { getSyncWindow, padWindow } from '../../domain/calendars/timeWindow';
import type { CalendarEvent } from '../../domain/calendars/types';
import type { Household } from '../../domain/households/types';
import type { DeviceCalendar } from './deviceCalendars';

/** Brings the household's copies in `calendar` in line with `events`. */
export async function writeDeviceCopies(
  calendar: DeviceCalendar,
  household: Household,
  events: CalendarEvent[],
  now: string,
): Promise<void> {
  const window = getSyncWindow(now);
  const existingCopies = (await calendar.listEvents(padWindow(window))).flatMap((event) => {
    const key = parseCopyKey(event.notes, household.id);
    return key ? { ...event, key } : [];
  });

  for (const change of planCopyChanges(listEventCopies(events, window, household.time_zone), existingCopies, window)) {
    if (change.type === 'delete') {
      await change.existing.remove();
      continue;
    }
    const { key, ...fields } = change.copy;
    const details = { ...fields, notes: buildCopyNotes(t('calendar.copyNote'), household.id, key) };
    await (change.type === 'create' ? calendar.createEvent(details) : change.existing.update(details));
  }
}
