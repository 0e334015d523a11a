import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CheckCircle } from '../../components/CheckCircle';
import { Emoji } from '../../components/Emoji';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isAdult } from '../../domain/households/roles';
import type { Member } from '../../domain/households/types';
import type { DayItem } from '../../domain/tasks/memberDay';
import { canChangeCompletion, canChangeStatus } from '../../domain/tasks/permissions';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useTaskActions } from '../../hooks/useTaskActions';
import { formatDayAndTime } from '../../lib/format/dates';
import { pickChoreEmoji } from './choreEmoji';

interface DayTileProps {
  item: DayItem;
  /** Whose day it is. A tick on a child's tile counts for that child. */
  member: Member;
  now: string;
}

export function DayTile({ item: { task, dueAt, completion }, member, now }: DayTileProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const viewer = useCurrentMember();
  const { reopenTask } = useTaskActions();
  const { anchorRef, isCompleting, completeWithFeedback } = useCompleteTask(task);
  const canChange = completion ? canChangeCompletion(viewer, completion, task) : canChangeStatus(viewer, task);
  const isDone = completion !== undefined;

  function toggleCompletion() {
    if (isDone) void reopenTask(task, dueAt);
    else void completeWithFeedback(isAdult(member) ? {} : { completed_by: member.id });
  }

  return (
    <View ref={anchorRef} collapsable={false} style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        disabled={!canChange || isCompleting}
        onPress={toggleCompletion}
        style={[styles.tile, isDone ? styles.doneTile : { borderColor: member.color }]}
      >
        <View style={styles.pictureRow}>
          <Emoji symbol={pickChoreEmoji(task.title, t)} size={44} />
          {(canChange || isDone) && <CheckCircle isChecked={isDone} size={36} />}
        </View>
        <AppText variant="title" color={isDone ? 'secondaryText' : 'text'} numberOfLines={4}>
          {task.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {dueAt === null ? t('tasks.groups.undated') : formatDayAndTime(dueAt, now)}
        </AppText>
      </Touchable>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    cell: { flexGrow: 1, padding: spacing.xs },
    tile: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      gap: spacing.xs,
      minHeight: 150,
      padding: spacing.md,
      borderWidth: 2,
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    doneTile: { borderColor: colors.border, backgroundColor: colors.successFill },
    pictureRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  });
}
