import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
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
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useTaskActions } from '../../hooks/useTaskActions';
import { AssigneeAvatar } from './AssigneeAvatar';
import { DeliveryMark } from './DeliveryMark';
import { TaskTags } from './TaskTags';

interface TaskCardProps {
  task: Task;
  now: string;
  /** Leaves out the assignee, for a summary of the viewer's own tasks. */
  isCompact?: boolean;
}

export const TaskCard = memo(function TaskCard({ task, now, isCompact }: TaskCardProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { reopenTask } = useTaskActions();
  const { anchorRef, isCompleting, completeWithFeedback } = useCompleteTask(task);
  const viewer = useCurrentMember();
  const assignee = useMemberProfile(task.assignee_id);
  const canChange = canChangeStatus(viewer, task);
  const isSwiping = useRef(false);
  const isDone = task.status === 'done';
  const isChecked = isDone || isCompleting;
  const { id: taskId, title } = task;

  function openEditor() {
    if (!isSwiping.current) navigation.navigate('TaskEditor', { taskId });
  }

  function openSnooze() {
    navigation.navigate('Snooze', { taskId });
  }

  function toggleCompletion() {
    if (isDone) void reopenTask(task);
    else void completeWithFeedback();
  }

  const card = (
    <Card isFlush style={[styles.card, isChecked && styles.doneCard]}>
      <View ref={anchorRef} collapsable={false} style={[styles.strip, { backgroundColor: assignee.color }]} />
      {canChange && (
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          disabled={isCompleting}
          aria-label={t('tasks.completeNamed', { title })}
          onPress={toggleCompletion}
          style={styles.checkbox}
        >
          <CheckCircle isChecked={isChecked} />
        </Touchable>
      )}
      <Touchable
        onPress={openEditor}
        style={[styles.body, isCompact && styles.compactBody, !canChange && styles.bodyWithoutCheckbox]}
      >
        <AppText
          variant="rowTitle"
          color={isChecked ? 'secondaryText' : 'text'}
          numberOfLines={3}
          style={isChecked && styles.doneTitle}
        >
          {title}
        </AppText>
        <TaskTags task={task} now={now} />
        {!isCompact && (
          <View style={styles.assignee}>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={layout.shrink}>
              {assignee.display_name}
            </AppText>
            <DeliveryMark task={task} />
          </View>
        )}
      </Touchable>
      <View>
        {!isCompact && <AssigneeAvatar task={task} />}
        {canChange && !isDone && (
          <IconButton
            icon="alarm-outline"
            color="secondaryText"
            label={t('tasks.snoozeNamed', { title })}
            onPress={openSnooze}
          />
        )}
      </View>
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
    compactBody: { gap: spacing.xs, paddingVertical: 10 },
    bodyWithoutCheckbox: { paddingHorizontal: spacing.md },
    doneTitle: { textDecorationLine: 'line-through' },
    assignee: { ...layout.wrappingRow, rowGap: 0 },
  });
}
