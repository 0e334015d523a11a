import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { canEditNote } from '../../domain/tasks/permissions';
import type { TaskCompletion } from '../../domain/tasks/types';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useRow } from '../../hooks/useRows';
import { formatDayAndTime } from '../../lib/format/dates';

export function CompletionRow({ completion, now }: { completion: TaskCompletion; now: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const member = useMemberProfile(completion.completed_by);
  // Ops apply to the phone's rows, so history that was only fetched is read-only.
  const isInReplica = useRow('task_completions', completion.id) !== undefined;
  const canEdit = canEditNote(useCurrentMember(), completion) && isInReplica;
  const when = formatDayAndTime(completion.completed_at, now);
  return (
    <Card isFlush style={styles.card}>
      <Avatar member={member} />
      <View style={layout.fill}>
        <AppText variant="rowTitle">{member.display_name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {when}
        </AppText>
        {completion.note !== '' && <AppText selectable>{completion.note}</AppText>}
      </View>
      {canEdit && (
        <IconButton
          icon="create-outline"
          label={t(completion.note ? 'maintenance.entry.editNote' : 'maintenance.entry.addNote', { when })}
          onPress={() =>
            navigation.navigate('HistoryEntry', { taskId: completion.task_id, completionId: completion.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.row,
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    minHeight: 62,
  },
});
