import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { buildMemberChoices } from '../../components/memberChoices';
import { useConfirm } from '../../contexts/DialogContext';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { taskFieldsSchema, type TaskFields } from '../../domain/tasks/schemas';
import type { Task } from '../../domain/tasks/types';
import { useCurrentMember, useMembers } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTaskActions } from '../../hooks/useTaskActions';
import { FormSheet } from '../frame/FormSheet';
import { MaintenanceFields } from './MaintenanceFields';
import { ScheduleFields } from './ScheduleFields';

interface TaskFormProps {
  /** Undefined for a new task. */
  task: Task | undefined;
  isMaintenance: boolean;
}

const BLANK_FIELDS = {
  title: '',
  notes: '',
  due_at: null,
  remind_offset_min: null,
  recurrence_rule: null,
  category: null,
  rotation_member_ids: [],
};

export function TaskForm({ task, isMaintenance }: TaskFormProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const members = useMembers();
  const { createTask, editTask, deleteTask } = useTaskActions();
  const [initialFields] = useState<TaskFields>(() =>
    task ? taskFieldsSchema.parse(task) : { ...BLANK_FIELDS, assignee_id: member.id, is_maintenance: isMaintenance },
  );
  const { control, formState, submitForm } = useSchemaForm(taskFieldsSchema, initialFields);

  function saveTask(fields: TaskFields) {
    return task ? editTask(task, pickChangedFields(initialFields, fields)) : createTask(fields);
  }

  async function confirmAndDelete(existingTask: Task) {
    const isConfirmed = await confirm({
      title: t('tasks.editor.deleteTitle'),
      message: t('tasks.editor.deleteMessage', { title: existingTask.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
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
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.editor.title')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        autoFocus={!task}
      />
      <Controller
        control={control}
        name="assignee_id"
        render={({ field }) => (
          <ChoiceField
            label={t('tasks.editor.assignee')}
            choices={buildMemberChoices(members)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ScheduleFields control={control} />
      <MaintenanceFields control={control} />
      <FormTextField control={control} name="notes" label={t('tasks.editor.notes')} multiline />
    </FormSheet>
  );
}
