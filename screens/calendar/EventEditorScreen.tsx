import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { getOccurrenceFields } from '../../domain/calendars/seriesEdits';
import type { EventTimes } from '../../domain/calendars/types';
import { useDisplayEntry } from '../../hooks/useCalendarRows';
import { EventForm } from './EventForm';
import { ImportedEventForm } from './ImportedEventForm';
import { MissingEvent } from './MissingEvent';

const BLANK_FIELDS = { title: '', color: null, recurrence_rule: null, repeat_until: null };

/** `entryKey` edits an event, and `draft` starts a new one. */
type EventEditorScreenProps = StaticScreenProps<{ entryKey?: string; draft?: EventTimes & { member_ids: string[] } }>;

export default function EventEditorScreen({ route }: EventEditorScreenProps) {
  const { entryKey, draft } = route.params;
  // The form keeps the event as it was opened, so that a change on another phone never replaces typed text.
  const [entry] = useState(useDisplayEntry(entryKey));

  if (draft) return <EventForm initialFields={{ ...BLANK_FIELDS, ...draft }} />;
  if (!entry) return <MissingEvent />;
  if (entry.event.source_id !== null) return <ImportedEventForm entry={entry} />;
  return <EventForm initialFields={getOccurrenceFields(entry)} occurrence={entry} />;
}
