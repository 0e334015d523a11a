import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/FormTextField';
import { completionNoteSchema } from '../../domain/tasks/schemas';
import type { TaskCompletion } from '../../domain/tasks/types';
import { useMemberProfile } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTaskActions } from '../../hooks/useTaskActions';
import { formatDayAndTime } from '../../lib/format/dates';
import { FormSheet } from '../frame/FormSheet';

const noteFormSchema = z.object({ note: completionNoteSchema });

export function HistoryNoteForm({ completion }: { completion: TaskCompletion }) {
  const { t } = useTranslation();
  const { editHistoryNote, deleteHistoryEntry } = useTaskActions();
  const { display_name: name } = useMemberProfile(completion.completed_by);
  const when = formatDayAndTime(completion.completed_at, useNow());
  const { control, formState, submitForm } = useSchemaForm(noteFormSchema, { note: completion.note });
  return (
    <FormSheet
      title={t('maintenance.entry.editTitle')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(async ({ note }) => note === completion.note || editHistoryNote(completion, note))}
      onDelete={() => deleteHistoryEntry(completion)}
    >
      <AppText color="secondaryText">{`${name} · ${when}`}</AppText>
      <FormTextField
        control={control}
        name="note"
        label={t('maintenance.entry.note')}
        placeholder={t('maintenance.entry.notePlaceholder')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
