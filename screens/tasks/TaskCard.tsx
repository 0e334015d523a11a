import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { IconButton } from '../../components/IconButton';
import { SwipeRow } from '../../components/SwipeRow';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { canChangeStatus } from '../../domain/tasks/permissions';
import type { Task } from '../../domain/tasks/types';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useTaskActions } from '../../hooks/useTaskActions';
import { TaskTags } from './TaskTags';

export const TaskCard = memo(function TaskCard({ task, now }: { task: Task; now: string }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { completeTask, reopenTask } = useTaskActions();
  const assignee = useMemberProfile(task.assignee_id);
  const canChange = canChangeStatus(useCurrentMember(), task);
  const isSwiping = useRef(false);
  const isDone = task.status === 'done';
  const { id: taskId, title } = task;

  function openEditor() {
    if (!isSwiping.current) navigation.navigate('TaskEditor', { taskId });
  }

  function openSnooze() {
    navigation.navigate('Snooze', { taskId });
  }

  function toggleCompletion() {
    void (isDone ? reopenTask(task) : completeTask(task));
  }

  const card = (
    <Card isFlush style={[styles.card, isDone && styles.doneCard]}>
      <View style={[styles.strip, { backgroundColor: assignee.color }]} />
      {canChange && (
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('tasks.completeNamed', { title })}
          onPress={toggleCompletion}
          style={styles.checkbox}
        >
          <CheckCircle isChecked={isDone} />
        </Touchable>
      )}
      <Touchable onPress={openEditor} style={[styles.body, !canChange && styles.bodyWithoutCheckbox]}>
        <AppText
          variant="rowTitle"
          color={isDone ? 'secondaryText' : 'text'}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {title}
        </AppText>
        <TaskTags task={task} now={now} />
        <View style={styles.assignee}>
          <Avatar member={assignee} size={22} />
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={layout.shrink}>
            {assignee.display_name}
          </AppText>
        </View>
      </Touchable>
      {canChange && !isDone && (
        <IconButton
          icon="alarm-outline"
          color="secondaryText"
          label={t('tasks.snoozeNamed', { title })}
          onPress={openSnooze}
        />
      )}
    </Card>
  );

  if (!canChange || isDone) return card;
  return (
    <SwipeRow
      leadingAction={{ label: t('tasks.complete'), icon: 'checkmark', color: 'success', onTrigger: toggleCompletion }}
      trailingAction={{ label: t('tasks.snooze.title'), icon: 'alarm-outline', color: 'brand', onTrigger: openSnooze }}
      onSwipingChange={(value) => {
        isSwiping.current = value;
      }}
    >
      {card}
    </SwipeRow>
  );
});

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    doneCard: { backgroundColor: colors.successFill },
    strip: { width: 4, alignSelf: 'stretch' },
    checkbox: { width: 50, alignItems: 'center', alignSelf: 'stretch' },
    body: { flex: 1, gap: 6, paddingVertical: spacing.md },
    bodyWithoutCheckbox: { paddingHorizontal: spacing.md },
    doneTitle: { textDecorationLine: 'line-through' },
    assignee: { ...layout.row, gap: 6 },
  });
}
