import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { buildMemberChoices } from '../../components/memberChoices';
import { useMembers } from '../../hooks/useHousehold';
import { useDeliveryStatus, useLiveTask } from '../../hooks/useTasks';
import type { TaskFormControl } from './taskFormValues';

/** Picks the assignee, and says whether a reminder can reach them. */
export function AssigneeField({ control, taskId }: { control: TaskFormControl; taskId: string | undefined }) {
  const { t } = useTranslation();
  const members = useMembers();
  const task = useLiveTask(taskId);
  const deliveryStatus = useDeliveryStatus(task);
  const { value: assigneeId, onChange } = useController({ control, name: 'assignee_id' }).field;
  const assignee = members.find(({ id }) => id === assigneeId);

  function getHint(): string | undefined {
    const name = assignee?.display_name;
    if (assignee?.user_id === null) return t('reminders.deliveryDetail.noPhone', { name });
    if (deliveryStatus && assigneeId === task?.assignee_id)
      return t(`reminders.deliveryDetail.${deliveryStatus}`, { name });
    return undefined;
  }

  return (
    <ChoiceField
      label={t('tasks.editor.assignee')}
      hint={getHint()}
      choices={buildMemberChoices(members)}
      value={assigneeId}
      onChange={onChange}
    />
  );
}
