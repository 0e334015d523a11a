import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { isAdult } from '../../domain/households/roles';
import { isLive } from '../../domain/sync/row';
import { canChangeStatus } from '../../domain/tasks/permissions';
import type { Task, TaskCompletion } from '../../domain/tasks/types';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTaskHistory } from '../../hooks/useTaskHistory';
import { formatDayAndTime } from '../../lib/format/dates';
import { Screen } from '../frame/Screen';
import { MaintenanceSummary } from './MaintenanceSummary';

function CompletionRow({ completion, now }: { completion: TaskCompletion; now: string }) {
  const member = useMemberProfile(completion.completed_by);
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.display_name}
      subtitle={formatDayAndTime(completion.completed_at, now)}
    />
  );
}

function TaskHistory({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { completeTask } = useTaskActions();
  const { completions, olderHistory } = useTaskHistory(task.id);
  const canComplete = canChangeStatus(useCurrentMember(), task) && task.status !== 'done';
  const now = useNow();

  return (
    <>
      <MaintenanceSummary task={task} lastDoneAt={completions[0]?.completed_at} now={now} />
      {canComplete && (
        <Button icon="checkmark" label={t('maintenance.history.markDone')} onPress={() => void completeTask(task)} />
      )}
      {completions.length === 0 ? (
        <EmptyState
          emoji="📒"
          title={t('maintenance.history.emptyTitle')}
          message={t('maintenance.history.emptyMessage')}
        />
      ) : (
        <ListGroup title={t('maintenance.history.count', { count: completions.length })}>
          {completions.map((completion) => (
            <CompletionRow key={completion.id} completion={completion} now={now} />
          ))}
        </ListGroup>
      )}
      {completions.length > 0 && olderHistory.isLoading && <LoadingRows rowCount={1} />}
      {completions.length > 0 && olderHistory.isError && (
        <Notice
          message={t('maintenance.history.olderUnavailable')}
          action={{ label: t('common.retry'), onPress: olderHistory.refetch }}
        />
      )}
      {olderHistory.hasNextPage && (
        <Button
          variant="outlined"
          label={t('maintenance.history.showOlder')}
          isBusy={olderHistory.isFetchingNextPage}
          onPress={olderHistory.fetchNextPage}
        />
      )}
    </>
  );
}

export default function TaskHistoryScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const { taskId } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const row = useRow('tasks', taskId);
  const task = row && isLive(row) ? row : undefined;
  const canEdit = isAdult(useCurrentMember()) && task !== undefined;

  return (
    <Screen
      emoji="📒"
      title={t('maintenance.history.title')}
      action={
        canEdit && (
          <IconButton
            icon="pencil"
            label={t('tasks.editor.editTitle')}
            onPress={() => navigation.navigate('TaskEditor', { taskId })}
          />
        )
      }
    >
      <ScrollBody>{task ? <TaskHistory task={task} /> : <Notice message={t('tasks.editor.missing')} />}</ScrollBody>
    </Screen>
  );
}
