import { StackActions, type NavigationAction } from '@react-navigation/native';

import { useNotificationResponses } from '../hooks/useNotificationResponses';
import { useReminderLifecycle } from '../hooks/useReminderLifecycle';

/** Schedules reminders and answers taps on them. Mount it once the navigator is ready to take `dispatch`. */
export function ReminderEffects({ dispatch }: { dispatch(action: NavigationAction): void }) {
  useReminderLifecycle();
  // A push, so that an editor that is already open keeps its typed text.
  useNotificationResponses(({ occurrence }) =>
    dispatch(occurrence ? StackActions.push('TaskEditor', { taskId: occurrence.taskId }) : StackActions.push('Inbox')),
  );
  return null;
}
