import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { useConfirmDelete } from '../../contexts/DialogContext';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { taskFieldsSchema } from '../../domain/tasks/schemas';
import type { Task } from '../../domain/tasks/types';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTaskActions } from '../../hooks/useTaskActions';
import { FormSheet } from '../frame/FormSheet';
import { AssigneeField } from './AssigneeField';
import { FastEntryField } from './FastEntryField';
import { MaintenanceFields } from './MaintenanceFields';
import { ScheduleFields } from './ScheduleFields';
import { buildNewTaskValues, taskFormSchema, type NewTaskPreset, type TaskFormValues } from './taskFormValues';
import { TaskShortcuts } from './TaskShortcuts';
import { TurnFields } from './TurnFields';

interface TaskFormProps {
  /** Undefined for a new task. */
  task: Task | undefined;
  preset: NewTaskPreset;
}

export function TaskForm({ task, preset }: TaskFormProps) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const member = useCurrentMember();
  const { createTask, editTask, deleteTask } = useTaskActions();
  const [initialValues] = useState<TaskFormValues>(() =>
    task ? { ...taskFieldsSchema.parse(task), last_done_at: null } : buildNewTaskValues(preset, member.id, t),
  );
  const { control, formState, getValues, setValue, submitForm } = useSchemaForm(taskFormSchema, initialValues);

  function saveTask({ last_done_at: lastDoneAt, ...fields }: TaskFormValues) {
    return task ? editTask(task, pickChangedFields(initialValues, fields)) : createTask(fields, lastDoneAt);
  }

  async function confirmAndDelete(existingTask: Task) {
    const isConfirmed = await confirmDelete({
      title: t('tasks.editor.deleteTitle'),
      message: t('tasks.editor.deleteMessage', { title: existingTask.title }),
    });
    return isConfirmed && deleteTask(existingTask);
  }

  return (
    <FormSheet
      title={t(task ? 'tasks.editor.editTitle' : 'tasks.editor.newTitle')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(saveTask)}
      onDelete={task && (() => confirmAndDelete(task))}
    >
      {task && <TaskShortcuts task={task} isDisabled={formState.isDirty} />}
      {initialValues.title === '' ? (
        <FastEntryField control={control} getValues={getValues} setValue={setValue} />
      ) : (
        <FormTextField control={control} name="title" label={t('tasks.editor.title')} />
      )}
      <AssigneeField control={control} taskId={task?.id} />
      <ScheduleFields control={control} />
      <TurnFields control={control} />
      <MaintenanceFields control={control} isNew={!task} />
      <FormTextField control={control} name="notes" label={t('tasks.editor.notes')} multiline />
    </FormSheet>
  );
}
