import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '../../components/DateTimeField';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/SwitchRow';
import { completionNoteSchema } from '../../domain/tasks/schemas';
import type { Task } from '../../domain/tasks/types';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTaskActions } from '../../hooks/useTaskActions';
import { FormSheet } from '../frame/FormSheet';
import { getDueAtInDays, pastTimestampSchema } from '../tasks/taskFormValues';

const pastCompletionSchema = z.object({
  completedAt: pastTimestampSchema,
  note: completionNoteSchema,
  completesTask: z.boolean(),
});

/** Records a time when the job was done without being ticked. */
export function PastCompletionForm({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { completeTask, addHistoryEntry } = useTaskActions();
  const now = useNow();
  const isOpen = task.status !== 'done';
  const [initialValues] = useState(() => ({
    completedAt: getDueAtInDays(-1),
    note: '',
    completesTask: isOpen && (task.due_at ?? now) <= now,
  }));
  const { control, formState, submitForm } = useSchemaForm(pastCompletionSchema, initialValues);
  const { value: completedAt, onChange: setCompletedAt } = useController({ control, name: 'completedAt' }).field;
  const { value: completesTask, onChange: setCompletesTask } = useController({ control, name: 'completesTask' }).field;

  function saveCompletion({ note }: { note: string }) {
    return completesTask
      ? completeTask(task, { completed_at: completedAt, note })
      : addHistoryEntry(task, completedAt, note);
  }

  return (
    <FormSheet title={t('maintenance.entry.add')} isDirty={formState.isDirty} onSave={() => submitForm(saveCompletion)}>
      <DateTimeField
        label={t('maintenance.entry.doneOn')}
        error={formState.errors.completedAt?.message}
        value={new Date(completedAt)}
        onChange={(date) => setCompletedAt(date.toISOString())}
      />
      {isOpen && (
        <SwitchRow
          label={t('maintenance.entry.completesTask')}
          hint={t(completesTask ? 'maintenance.entry.completesTaskOn' : 'maintenance.entry.completesTaskOff')}
          value={completesTask}
          onChange={setCompletesTask}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('maintenance.entry.note')}
        placeholder={t('maintenance.entry.notePlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
