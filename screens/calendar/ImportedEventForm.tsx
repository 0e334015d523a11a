import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { pickChangedFields } from '../../domain/sync/changedFields';
import type { OpDraft } from '../../domain/sync/protocol';
import { useCommit } from '../../hooks/useCommit';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { FormSheet } from '../frame/FormSheet';
import { PeopleAndColorFields } from './PeopleAndColorFields';

/** The people and color of an event from a connected calendar, which are all that can be changed here. */
export function ImportedEventForm({ entry }: { entry: DisplayEntry }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const initialFields = { member_ids: entry.memberIds, color: entry.events.find(({ color }) => color)?.color ?? null };
  const [fields, setFields] = useState(initialFields);
  const changes = pickChangedFields(initialFields, fields);
  const isDirty = Object.keys(changes).length > 0;

  async function saveChanges() {
    const drafts = entry.events.map(({ id }): OpDraft => ({
      table: 'events',
      op: 'update',
      payload: { ...changes, id },
    }));
    return !isDirty || commit(drafts, t('calendar.toasts.saved'));
  }

  return (
    <FormSheet title={t('calendar.editor.editTitle')} isDirty={isDirty} onSave={saveChanges}>
      <Notice message={t('calendar.editor.importedNotice')} />
      <PeopleAndColorFields subject="event" value={fields} onChange={(change) => setFields({ ...fields, ...change })} />
    </FormSheet>
  );
}
