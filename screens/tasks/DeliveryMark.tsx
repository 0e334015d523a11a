import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import type { Task } from '../../domain/tasks/types';
import { useDeliveryStatus } from '../../hooks/useTasks';

const MARKS = {
  reached: { icon: 'checkmark-done', color: 'successText' },
  waiting: { icon: 'hourglass-outline', color: 'secondaryText' },
  muted: { icon: 'notifications-off-outline', color: 'warningText' },
} as const;

/** Tells the assigner whether the task has reached the assignee's phone. */
export function DeliveryMark({ task }: { task: Task }) {
  const { t } = useTranslation();
  const status = useDeliveryStatus(task);
  if (status === null) return null;
  const mark = status === 'waitingWithFallback' ? 'waiting' : status;
  const { icon, color } = MARKS[mark];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={layout.shrink}>
        {t(`reminders.delivery.${mark}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { ...layout.row, gap: spacing.xs, maxWidth: '100%' } });
