import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAdult } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useLiveTask } from '../../hooks/useTasks';
import { NoticeSheet } from '../frame/NoticeSheet';
import { MissingTaskSheet } from './MissingTaskSheet';
import { ReadOnlyTask } from './ReadOnlyTask';
import { TaskForm } from './TaskForm';
import type { NewTaskPreset } from './taskFormValues';

export default function TaskEditorScreen({ route }: StaticScreenProps<{ taskId?: string } & NewTaskPreset>) {
  const { taskId, ...preset } = route.params;
  const { t } = useTranslation();
  const member = useCurrentMember();
  const task = useLiveTask(taskId);
  // The form keeps the task as it was opened, so that a change on another phone never replaces typed text.
  const [openedTask] = useState(task);

  if (isAdult(member) && (openedTask || taskId === undefined)) return <TaskForm task={openedTask} preset={preset} />;
  if (taskId === undefined)
    return <NoticeSheet title={t('tasks.editor.newTitle')} message={t('tasks.editor.readOnly')} />;
  return task ? <ReadOnlyTask task={task} /> : <MissingTaskSheet />;
}
