import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isOverdue } from '../../domain/tasks/grouping';
import type { Task } from '../../domain/tasks/types';
import { useMemberProfile } from '../../hooks/useHousehold';
import { formatDay } from '../../lib/format/dates';
import { describeRecurrence } from '../../lib/format/recurrence';
import { describeCategory } from './categories';
import { DueProgress } from './DueProgress';

interface MaintenanceSummaryProps {
  task: Task;
  lastDoneAt: string | undefined;
  lastNote?: string;
  now: string;
}

export function MaintenanceSummary({ task, lastDoneAt, lastNote, now }: MaintenanceSummaryProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const assignee = useMemberProfile(task.assignee_id);
  const category = task.is_maintenance ? describeCategory(task.category, t) : undefined;
  const nextDueAt = task.status === 'done' ? null : task.due_at;
  const isLate = isOverdue(task, now);

  return (
    <Card>
      <View style={styles.heading}>
        <Emoji symbol={category?.emoji ?? '✅'} size={26} />
        <View style={layout.fill}>
          <AppText variant="rowTitle">{task.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {[category?.label, describeRecurrence(task.recurrence_rule), assignee.display_name]
              .filter(Boolean)
              .join('\u00a0· ')}
          </AppText>
        </View>
        <Avatar member={assignee} />
      </View>
      <View style={styles.dates}>
        <View style={styles.date}>
          <AppText variant="tag" color="secondaryText">
            {t('maintenance.lastDone')}
          </AppText>
          <AppText variant="label">{lastDoneAt ? formatDay(lastDoneAt, now) : t('maintenance.neverDone')}</AppText>
        </View>
        <View style={[styles.date, isLate && styles.lateDate]}>
          <AppText variant="tag" color={isLate ? 'warningText' : 'secondaryText'}>
            {t(isLate ? 'tasks.groups.overdue' : 'maintenance.nextDue')}
          </AppText>
          <AppText variant="label">{nextDueAt ? formatDay(nextDueAt, now) : t('maintenance.notScheduled')}</AppText>
        </View>
      </View>
      {nextDueAt && <DueProgress startAt={lastDoneAt ?? task.created_at} dueAt={nextDueAt} now={now} />}
      {lastNote ? (
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {t('maintenance.lastNote', { note: lastNote })}
        </AppText>
      ) : null}
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    heading: { ...layout.row, gap: spacing.md },
    dates: { flexDirection: 'row', gap: spacing.sm },
    date: {
      flex: 1,
      gap: 2,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.field,
      backgroundColor: colors.panelFill,
    },
    lateDate: { backgroundColor: colors.warningFill },
  });
}
