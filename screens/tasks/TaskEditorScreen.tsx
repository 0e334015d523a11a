import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { isAdult } from '../../domain/households/roles';
import { isLive } from '../../domain/sync/row';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useRow } from '../../hooks/useRows';
import { ReadOnlyTask } from './ReadOnlyTask';
import { TaskForm } from './TaskForm';

type TaskEditorScreenProps = StaticScreenProps<{ taskId?: string; isMaintenance?: boolean }>;

export default function TaskEditorScreen({ route }: TaskEditorScreenProps) {
  const { taskId, isMaintenance = false } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();
  const task = useRow('tasks', taskId);
  // The form keeps the task as it was opened, so that a change on another phone never replaces typed text.
  const [openedTask] = useState(task && isLive(task) ? task : undefined);

  if (isAdult(member) && (openedTask || taskId === undefined))
    return <TaskForm task={openedTask} isMaintenance={isMaintenance} />;
  if (task && isLive(task)) return <ReadOnlyTask task={task} />;
  return (
    <Sheet title={t('tasks.editor.viewTitle')} onClose={navigation.goBack}>
      <Notice message={t('tasks.editor.missing')} />
    </Sheet>
  );
}
