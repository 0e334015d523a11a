import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import type { Member } from '../../domain/households/types';
import type { Task } from '../../domain/tasks/types';
import { useMembers } from '../../hooks/useHousehold';
import { useDayItems, useTasks } from '../../hooks/useTasks';

const MEMBER_WIDTH = 64;

/** A member and their open task count. It opens their day. */
function MemberDay({ member, tasks }: { member: Member; tasks: Task[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const items = useDayItems(tasks, member.id);
  const count = items.filter(({ completion }) => !completion).length;
  const isAllDone = count === 0 && items.length > 0;
  const summary = count > 0 ? t('home.day.toDo', { count }) : t(isAllDone ? 'home.day.allDone' : 'home.day.noTasks');

  return (
    <Touchable
      aria-label={t('home.day.label', { name: member.display_name, summary })}
      onPress={() => navigation.navigate('MemberDay', { memberId: member.id })}
      style={[styles.member, { width: MEMBER_WIDTH * fontScale }]}
    >
      <Avatar member={member} size={44} />
      <AppText variant="label" numberOfLines={1}>
        {member.display_name}
      </AppText>
      <AppText variant="tag" color={isAllDone ? 'successText' : 'secondaryText'} align="center">
        {summary}
      </AppText>
    </Touchable>
  );
}

export function MemberDays() {
  const { t } = useTranslation();
  const members = useMembers();
  const tasks = useTasks();

  if (members.length === 1) return null;
  return (
    <ListGroup title={t('home.day.title')}>
      <View style={styles.members}>
        {members.map((member) => (
          <MemberDay key={member.id} member={member} tasks={tasks} />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  members: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  member: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
});
