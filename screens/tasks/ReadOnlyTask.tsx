import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { Task } from '../../domain/tasks/types';
import { useMemberProfile } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { TaskShortcuts } from './TaskShortcuts';
import { TaskTags } from './TaskTags';

/** The task editor as a child sees it. */
export function ReadOnlyTask({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const assignee = useMemberProfile(task.assignee_id);
  const now = useNow();
  return (
    <Sheet title={t('tasks.editor.viewTitle')} onClose={navigation.goBack}>
      <TaskShortcuts task={task} />
      <TextField readOnly multiline label={t('tasks.editor.title')} value={task.title} />
      <TextField readOnly label={t('tasks.editor.assignee')} value={assignee.display_name} />
      <TaskTags task={task} now={now} />
      {task.notes !== '' && (
        <Field label={t('tasks.editor.notes')}>
          <AppText selectable>{task.notes}</AppText>
        </Field>
      )}
      <Notice message={t('tasks.editor.readOnly')} />
    </Sheet>
  );
}
