import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../constants/layout';
import { canChangeStatus } from '../../domain/tasks/permissions';
import type { Task } from '../../domain/tasks/types';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useCurrentMember } from '../../hooks/useHousehold';

/** Done and History at the top of an opened task. Both leave the sheet, so unsaved edits disable them. */
export function TaskShortcuts({ task, isDisabled }: { task: Task; isDisabled?: boolean }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { anchorRef, isCompleting, completeWithFeedback } = useCompleteTask(task);
  const canComplete = canChangeStatus(useCurrentMember(), task) && task.status !== 'done';

  async function completeAndClose() {
    if (await completeWithFeedback()) navigation.goBack();
  }

  return (
    <View ref={anchorRef} collapsable={false} style={layout.wrappingRow}>
      {canComplete && (
        <Button
          variant="tinted"
          icon="checkmark"
          label={t('maintenance.history.markDone')}
          isDisabled={isDisabled || isCompleting}
          onPress={() => void completeAndClose()}
          style={layout.grow}
        />
      )}
      <Button
        variant="tinted"
        icon="time-outline"
        label={t('maintenance.history.title')}
        isDisabled={isDisabled}
        onPress={() => navigation.dispatch(StackActions.popTo('TaskHistory', { taskId: task.id }))}
        style={layout.grow}
      />
    </View>
  );
}
