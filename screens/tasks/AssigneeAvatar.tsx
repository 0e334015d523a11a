import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isAdult } from '../../domain/households/roles';
import type { Task } from '../../domain/tasks/types';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useRowSelector } from '../../hooks/useRows';

/** For an adult, it is also the button that hands an open task to someone else. */
export function AssigneeAvatar({ task }: { task: Task }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const assignee = useMemberProfile(task.assignee_id);
  const hasOtherMembers = useRowSelector((rows) => rows.getTable('members').size > 1);
  const canHandOver = isAdult(useCurrentMember()) && hasOtherMembers && task.status !== 'done';
  const avatar = <Avatar member={assignee} size={32} />;

  if (!canHandOver) return <View style={styles.avatar}>{avatar}</View>;
  return (
    <Touchable
      aria-label={t('tasks.handOverNamed', { title: task.title })}
      onPress={() => navigation.navigate('HandOver', { taskId: task.id })}
      style={styles.avatar}
    >
      {avatar}
      <View style={styles.badge}>
        <Icon name="swap-horizontal" size={12} color="accent" />
      </View>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    badge: {
      position: 'absolute',
      right: 1,
      bottom: 1,
      padding: 2,
      borderRadius: radii.round,
      backgroundColor: colors.accentFill,
    },
  });
}
