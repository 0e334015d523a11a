import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { useTasks } from '../../hooks/useTasks';
import { Screen } from '../frame/Screen';
import { MaintenanceSummary } from './MaintenanceSummary';

export default function MaintenanceScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canAdd = isAdult(useCurrentMember());
  const tasks = useTasks();
  const completions = useRows('task_completions');
  const now = useNow();

  const jobs = useMemo(() => {
    const latestByTask = new Map(completions.filter((row) => row.is_latest).map((row) => [row.task_id, row]));
    return tasks.filter((task) => task.is_maintenance).map((task) => ({ task, latest: latestByTask.get(task.id) }));
  }, [tasks, completions]);

  const openNewJob = () => navigation.navigate('TaskEditor', { isMaintenance: true });
  const ideasLink = (
    <ListGroup>
      <ListRow
        emoji="💡"
        title={t('maintenance.ideas.title')}
        subtitle={t('maintenance.ideas.hint')}
        onPress={() => navigation.navigate('MaintenanceIdeas')}
      />
    </ListGroup>
  );

  return (
    <Screen
      emoji="🔧"
      title={t('maintenance.title')}
      action={canAdd && <IconButton isFilled isCompact icon="add" label={t('maintenance.new')} onPress={openNewJob} />}
    >
      <FlashList
        data={jobs}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item }) => (
          <Touchable onPress={() => navigation.navigate('TaskHistory', { taskId: item.task.id })} style={styles.job}>
            <MaintenanceSummary
              task={item.task}
              lastDoneAt={item.latest?.completed_at}
              lastNote={item.latest?.note}
              now={now}
            />
          </Touchable>
        )}
        ListHeaderComponent={canAdd ? ideasLink : null}
        ListHeaderComponentStyle={styles.job}
        ListEmptyComponent={
          <EmptyState
            emoji="🏡"
            title={t('maintenance.empty.title')}
            message={t('maintenance.empty.message')}
            action={canAdd ? { label: t('maintenance.empty.action'), onPress: openNewJob } : undefined}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layout.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ job: { marginTop: spacing.sm } });
