import { sum } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import type { Member } from '../../domain/households/types';
import { countWeeklyCompletions } from '../../domain/tasks/activity';
import { useRows } from '../../hooks/useRows';
import { formatWithPattern } from '../../lib/format/dates';

interface ActivityChartProps {
  title: string;
  members: Member[];
  weekStarts: string[];
}

const MAX_BAR_HEIGHT = 44;

/** Each member's completions by week, on one scale for the group, in the order given and never by total. */
export function ActivityChart({ title, members, weekStarts }: ActivityChartProps) {
  const { t } = useTranslation();
  const completions = useRows('task_completions');
  const series = members.map((member) => ({
    member,
    counts: countWeeklyCompletions(completions, member.id, weekStarts),
  }));
  const maxCount = Math.max(1, ...series.flatMap(({ counts }) => counts));
  const weekLabels = weekStarts.map((weekStart) => formatWithPattern(weekStart, t('common.formats.shortDay')));

  if (members.length === 0) return null;
  return (
    <ListGroup title={title}>
      {series.map(({ member, counts }) => (
        <View key={member.id} role="group" aria-label={member.display_name} style={styles.member}>
          <View style={layout.row}>
            <Avatar member={member} size={28} />
            <AppText variant="rowTitle" style={layout.fill}>
              {member.display_name}
            </AppText>
            <AppText variant="label" color="secondaryText">
              {t('tasks.activity.total', { count: sum(counts) })}
            </AppText>
          </View>
          <View style={styles.weeks}>
            {counts.map((count, index) => (
              <View
                key={index}
                accessible
                role="img"
                aria-label={t('tasks.activity.week', { count, day: weekLabels[index] })}
                style={styles.week}
              >
                <AppText variant="tag" align="center">
                  {count}
                </AppText>
                <View
                  style={[styles.bar, { height: (MAX_BAR_HEIGHT * count) / maxCount, backgroundColor: member.color }]}
                />
                <AppText variant="tag" color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
                  {weekLabels[index]}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  member: { ...layout.column, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  week: { flex: 1, gap: 2 },
  bar: { minHeight: 2, borderTopLeftRadius: radii.tag, borderTopRightRadius: radii.tag },
});
