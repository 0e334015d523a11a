import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { canChangeStatus } from '../../domain/tasks/permissions';
import type { Task } from '../../domain/tasks/types';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useTaskHistory } from '../../hooks/useTaskHistory';
import { useLiveTask } from '../../hooks/useTasks';
import { Screen } from '../frame/Screen';
import { CompletionRow } from './CompletionRow';
import { MaintenanceSummary } from './MaintenanceSummary';

function HistoryActions({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { anchorRef, isCompleting, completeWithFeedback } = useCompleteTask(task);
  return (
    <View ref={anchorRef} collapsable={false} style={layout.column}>
      {canChangeStatus(member, task) && task.status !== 'done' && (
        <Button
          icon="checkmark"
          label={t('maintenance.history.markDone')}
          isDisabled={isCompleting}
          onPress={() => void completeWithFeedback()}
        />
      )}
      {isAdult(member) && (
        <Button
          variant="tinted"
          icon="calendar-outline"
          label={t('maintenance.entry.add')}
          onPress={() => navigation.navigate('HistoryEntry', { taskId: task.id })}
        />
      )}
    </View>
  );
}

function TaskHistory({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { completions, olderHistory } = useTaskHistory(task.id);
  const now = useNow();
  const count = completions.length;

  const header = (
    <View style={styles.section}>
      <MaintenanceSummary task={task} lastDoneAt={completions[0]?.completed_at} now={now} />
      <HistoryActions task={task} />
      {count > 0 && (
        <SectionHeading
          title={t(olderHistory.hasNextPage ? 'maintenance.history.latest' : 'maintenance.history.count', { count })}
        />
      )}
    </View>
  );
  const footer = (
    <View style={styles.section}>
      {olderHistory.isLoading && <LoadingRows rowCount={1} />}
      {olderHistory.isError && (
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
    </View>
  );

  return (
    <FlashList
      data={completions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CompletionRow completion={item} now={now} />}
      ListHeaderComponent={header}
      ListFooterComponent={count > 0 ? footer : null}
      ListEmptyComponent={
        <EmptyState
          emoji="📒"
          title={t('maintenance.history.emptyTitle')}
          message={t('maintenance.history.emptyMessage')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layout.listContent}
    />
  );
}

export default function TaskHistoryScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const { taskId } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const task = useLiveTask(taskId);
  const canEdit = isAdult(useCurrentMember()) && task !== undefined;

  return (
    <Screen
      emoji="📒"
      title={t('maintenance.history.title')}
      action={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t('tasks.editor.editTitle')}
            onPress={() => navigation.navigate('TaskEditor', { taskId })}
          />
        )
      }
    >
      {task ? (
        <TaskHistory task={task} />
      ) : (
        <ScrollBody>
          <Notice message={t('tasks.editor.missing')} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.lg, paddingTop: spacing.sm } });
