import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/Tag';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isOverdue } from '../../domain/tasks/grouping';
import { isRotating, listComingTurns } from '../../domain/tasks/rotation';
import { isSnoozed } from '../../domain/tasks/snooze';
import type { Task } from '../../domain/tasks/types';
import { useHousehold } from '../../hooks/useHousehold';
import { useRow } from '../../hooks/useRows';
import { formatDayAndTime, formatDayAndTimeInSentence, formatHomeTime } from '../../lib/format/dates';
import { describeRecurrence } from '../../lib/format/recurrence';

/** When a task is due, at home too if the phone is elsewhere, how it repeats, who is next, and its snooze. */
export function TaskTags({ task, now }: { task: Task; now: string }) {
  const { t } = useTranslation();
  const { time_zone: homeTimeZone } = useHousehold();
  const homeTime = task.due_at === null ? null : formatHomeTime(task.due_at, homeTimeZone);
  const recurrence = describeRecurrence(task.recurrence_rule);
  const snoozedUntil = isSnoozed(task, now) ? task.snoozed_until : null;
  const nextMember = useRow('members', isRotating(task) ? listComingTurns(task)[0] : undefined);
  const isLate = isOverdue(task, now);

  if (task.due_at === null && snoozedUntil === null) return null;
  return (
    <View style={styles.tags}>
      {task.due_at !== null && (
        <Tag
          icon={isLate ? 'alert-circle' : 'time-outline'}
          tone={isLate ? 'warning' : 'neutral'}
          label={formatDayAndTime(task.due_at, now)}
        />
      )}
      {homeTime !== null && <Tag icon="home-outline" label={t('tasks.homeTime', { time: homeTime })} />}
      {recurrence !== null && <Tag icon="repeat" tone="accent" label={recurrence} />}
      {nextMember && (
        <Tag icon="people" tone="accent" label={t('tasks.turns.next', { name: nextMember.display_name })} />
      )}
      {snoozedUntil !== null && (
        <Tag
          icon="alarm-outline"
          label={t('tasks.snoozedUntil', { when: formatDayAndTimeInSentence(snoozedUntil, now) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { ...layout.wrappingRow, gap: spacing.xs } });
