import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import type { Member } from '../../domain/households/types';
import type { Task } from '../../domain/tasks/types';
import { useDayItems } from '../../hooks/useTasks';

const WIDTH = 58;

/** A member and how their day stands. It opens that day. */
export function HeroMember({ member, tasks }: { member: Member; tasks: Task[] }) {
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
      style={[styles.member, { width: WIDTH * fontScale }]}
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

const styles = StyleSheet.create({ member: { alignItems: 'center', justifyContent: 'flex-start', gap: 2 } });
