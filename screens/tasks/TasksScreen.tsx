import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Segments } from '../../components/Segments';
import { Toolbar } from '../../components/Toolbar';
import { layout } from '../../constants/layout';
import { isAdult } from '../../domain/households/roles';
import { useCurrentMember, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useTasks } from '../../hooks/useTasks';
import { Screen } from '../frame/Screen';
import { TaskList } from './TaskList';
import { buildDateSections, buildPersonSections } from './taskSections';

const VIEWS = ['mine', 'byPerson', 'byDate'] as const;

export default function TasksScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();
  const members = useMembers();
  const tasks = useTasks();
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mine');

  const sections = useMemo(() => {
    if (view === 'byPerson') return buildPersonSections(tasks, members);
    return buildDateSections(view === 'mine' ? tasks.filter((task) => task.assignee_id === member.id) : tasks, now, t);
  }, [view, tasks, members, member.id, now, t]);

  const openNewTask = () => navigation.navigate('TaskEditor', {});
  const hasOpenTasks = tasks.some((task) => task.status !== 'done');
  const emptyState = hasOpenTasks ? (
    <EmptyState
      emoji="🌿"
      title={t('tasks.noneMine.title')}
      message={t('tasks.noneMine.message')}
      action={{ label: t('tasks.noneMine.action'), onPress: () => setView('byPerson') }}
    />
  ) : (
    <EmptyState
      emoji="🧺"
      title={t(tasks.length === 0 ? 'tasks.empty.title' : 'tasks.empty.allDone')}
      message={t(isAdult(member) ? 'tasks.empty.adultMessage' : 'tasks.empty.childMessage')}
      action={isAdult(member) ? { label: t('tasks.empty.action'), onPress: openNewTask } : undefined}
    />
  );
  const activityLink = (
    <ListGroup>
      <ListRow emoji="📊" title={t('tasks.activity.title')} onPress={() => navigation.navigate('Activity')} />
    </ListGroup>
  );

  return (
    <Screen
      emoji="✅"
      title={t('tasks.title')}
      action={
        <IconButton
          icon="construct-outline"
          label={t('maintenance.title')}
          onPress={() => navigation.navigate('Maintenance')}
        />
      }
    >
      <Toolbar>
        <Segments
          label={t('tasks.views.label')}
          segments={VIEWS.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
          value={view}
          onChange={setView}
          style={layout.fill}
        />
        {isAdult(member) && <IconButton isFilled icon="add" label={t('tasks.editor.newTitle')} onPress={openNewTask} />}
      </Toolbar>
      <TaskList
        key={view}
        sections={sections}
        now={now}
        header={view === 'byPerson' ? activityLink : null}
        emptyState={emptyState}
      />
    </Screen>
  );
}
