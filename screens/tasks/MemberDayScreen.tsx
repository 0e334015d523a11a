import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import type { Member } from '../../domain/households/types';
import type { DayItem } from '../../domain/tasks/memberDay';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { useDayItems, useTasks } from '../../hooks/useTasks';
import { Screen } from '../frame/Screen';
import { DayTile } from './DayTile';

function DayProgress({ member, items }: { member: Member; items: DayItem[] }) {
  const { t } = useTranslation();
  const isTickingForChild = isAdult(useCurrentMember()) && !isAdult(member);
  const doneCount = items.filter(({ completion }) => completion).length;
  const progress = t('tasks.progress', { done: doneCount, total: items.length });
  return (
    <Card style={styles.progress}>
      <Avatar member={member} size={56} />
      <View style={[layout.fill, layout.column]}>
        <AppText variant="title">{doneCount === items.length ? t('tasks.day.allDone') : progress}</AppText>
        <ProgressBar label={progress} value={doneCount} total={items.length} />
        {isTickingForChild && (
          <AppText variant="caption" color="secondaryText">
            {t('tasks.day.credit', { name: member.display_name })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** One member's day as large tiles, which a young child can tick on a parent's phone. */
export default function MemberDayScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const member = useRow('members', memberId);
  const canAdd = isAdult(useCurrentMember());
  const items = useDayItems(useTasks(), memberId);
  const now = useNow();

  if (!member) {
    return (
      <Screen emoji="☀️" title={t('common.formerMember')}>
        <EmptyState emoji="👋" title={t('tasks.day.emptyTitle')} message={t('errors.unknown_member')} />
      </Screen>
    );
  }
  const addAction = {
    label: t('tasks.empty.action'),
    onPress: () => navigation.navigate('TaskEditor', { assigneeId: memberId }),
  };
  return (
    <Screen
      emoji="☀️"
      title={t('tasks.day.title', { name: member.display_name })}
      action={
        canAdd && (
          <IconButton isFilled isCompact icon="add" label={t('tasks.editor.newTitle')} onPress={addAction.onPress} />
        )
      }
    >
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <DayTile item={item} member={member} now={now} />}
        ListHeaderComponent={items.length > 0 ? <DayProgress member={member} items={items} /> : null}
        ListEmptyComponent={
          <EmptyState
            emoji="🌿"
            title={t('tasks.day.emptyTitle')}
            message={t('tasks.day.emptyMessage')}
            action={canAdd ? addAction : undefined}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { ...layout.listContent, paddingHorizontal: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', marginHorizontal: spacing.xs, marginVertical: spacing.sm },
});
