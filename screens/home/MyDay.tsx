import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { layout } from '../../constants/layout';
import { listDayTasks } from '../../domain/tasks/memberDay';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useTasks } from '../../hooks/useTasks';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { TaskCard } from '../tasks/TaskCard';
import { buildDateSections } from '../tasks/taskSections';

const MAX_SHOWN_TASK_COUNT = 3;

/** The signed-in member's tasks for today. */
export function MyDay() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { id: memberId } = useCurrentMember();
  const tasks = useTasks();
  const now = useNow();
  const sections = useMemo(
    () => buildDateSections(listDayTasks(tasks, memberId, now, getDeviceTimeZone()), now, t),
    [tasks, memberId, now, t],
  );
  const openTasks = () => navigation.navigate('Tabs', { screen: 'Tasks' });

  if (sections.length === 0) {
    return (
      <ListGroup>
        <ListRow emoji="🌿" title={t('home.nothingToday')} subtitle={t('home.seeAllTasks')} onPress={openTasks} />
      </ListGroup>
    );
  }
  return sections.map(({ key, tasks: sectionTasks, title }) => (
    <View key={key} style={layout.column}>
      <SectionHeading title={title} />
      {sectionTasks.slice(0, MAX_SHOWN_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} now={now} isCompact />
      ))}
      {sectionTasks.length > MAX_SHOWN_TASK_COUNT && (
        <Button
          variant="link"
          label={t('home.moreTasks', { count: sectionTasks.length - MAX_SHOWN_TASK_COUNT })}
          onPress={openTasks}
        />
      )}
    </View>
  ));
}
