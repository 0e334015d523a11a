import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Member } from '../../domain/households/types';
import { useMembers } from '../../hooks/useHousehold';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useLiveTask } from '../../hooks/useTasks';

export default function HandOverScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { handOverTask } = useTaskActions();
  const members = useMembers();
  // As it was opened, so that the rows do not change while the sheet closes.
  const [task] = useState(useLiveTask(route.params.taskId));

  function handOverTo(member: Member) {
    if (!task) return;
    navigation.goBack();
    void handOverTask(task, member);
  }

  return (
    <Sheet title={t('tasks.handOver')} onClose={navigation.goBack}>
      <AppText color="secondaryText">{task?.title ?? t('tasks.editor.missing')}</AppText>
      {task && (
        <ListGroup>
          {members
            .filter((member) => member.id !== task.assignee_id)
            .map((member) => (
              <ListRow
                key={member.id}
                leading={<Avatar member={member} />}
                title={member.display_name}
                onPress={() => handOverTo(member)}
              />
            ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
