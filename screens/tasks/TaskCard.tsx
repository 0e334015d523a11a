import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SwipeRow } from '../../components/SwipeRow';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { MIN_TOUCH_SIZE, radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isAdult } from '../../domain/households/roles';
import { canChangeStatus } from '../../domain/tasks/permissions';
import type { Task } from '../../domain/tasks/types';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useRowSelector } from '../../hooks/useRows';
import { useTaskActions } from '../../hooks/useTaskActions';
import { DeliveryMark } from './DeliveryMark';
import { TaskTags } from './TaskTags';

export const TaskCard = memo(function TaskCard({ task, now }: { task: Task; now: string }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { reopenTask } = useTaskActions();
  const { anchorRef, isCompleting, completeWithFeedback } = useCompleteTask(task);
  const viewer = useCurrentMember();
  const hasOtherMembers = useRowSelector((rows) => rows.getTable('members').size > 1);
  const assignee = useMemberProfile(task.assignee_id);
  const canChange = canChangeStatus(viewer, task);
  const isSwiping = useRef(false);
  const isDone = task.status === 'done';
  const isChecked = isDone || isCompleting;
  const canHandOver = isAdult(viewer) && hasOtherMembers && !isDone;
  const { id: taskId, title } = task;

  function openEditor() {
    if (!isSwiping.current) navigation.navigate('TaskEditor', { taskId });
  }

  function openSnooze() {
    navigation.navigate('Snooze', { taskId });
  }

  function toggleCompletion() {
    if (isDone) void reopenTask(task);
    else completeWithFeedback();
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
      <Touchable onPress={openEditor} style={[styles.body, !canChange && styles.bodyWithoutCheckbox]}>
        <AppText
          variant="rowTitle"
          color={isChecked ? 'secondaryText' : 'text'}
          numberOfLines={3}
          style={isChecked && styles.doneTitle}
        >
          {title}
        </AppText>
        <TaskTags task={task} now={now} />
        <View style={styles.assignee}>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={layout.shrink}>
            {assignee.display_name}
          </AppText>
          <DeliveryMark task={task} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        {canHandOver ? (
          <Touchable
            aria-label={t('tasks.handOverNamed', { title })}
            onPress={() => navigation.navigate('HandOver', { taskId })}
            style={styles.avatar}
          >
            <Avatar member={assignee} size={32} />
            <View style={styles.handOverBadge}>
              <Icon name="swap-horizontal" size={12} color="accent" />
            </View>
          </Touchable>
        ) : (
          <View style={styles.avatar}>
            <Avatar member={assignee} size={32} />
          </View>
        )}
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
    bodyWithoutCheckbox: { paddingHorizontal: spacing.md },
    doneTitle: { textDecorationLine: 'line-through' },
    assignee: { ...layout.wrappingRow, rowGap: 0 },
    actions: { paddingTop: spacing.xs },
    avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    handOverBadge: {
      position: 'absolute',
      right: 1,
      bottom: 1,
      padding: 2,
      borderRadius: radii.round,
      backgroundColor: colors.accentFill,
    },
  });
}
