import { useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useConfirm } from '../contexts/DialogContext';
import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useTickEffects } from '../contexts/TickEffectsContext';
import { isDoneForToday } from '../domain/tasks/memberDay';
import type { CompletionDetails } from '../domain/tasks/schemas';
import type { Task } from '../domain/tasks/types';
import { playSuccessHaptic } from '../lib/device/haptics';
import { getDeviceTimeZone } from '../lib/device/locale';
import { formatDayAndTimeInSentence } from '../lib/format/dates';
import { useMemberProfile } from './useHousehold';
import { useTaskActions } from './useTaskActions';

/** Completes `task` with feedback above `anchorRef`. Calls during the feedback are ignored, so a double tap counts once. */
export function useCompleteTask(task: Task) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { rows } = useHouseholdSession().client.replica;
  const { completeTask } = useTaskActions();
  const { heldTasks, holdTask, showPill } = useTickEffects();
  const { color } = useMemberProfile(task.assignee_id);
  const anchorRef = useRef<View>(null);
  const isCompleting = useSyncExternalStore(heldTasks.subscribe, () =>
    heldTasks.getValue().some(({ id }) => id === task.id),
  );

  function confirmEarlyCompletion(now: string): Promise<boolean> {
    return confirm({
      title: t('tasks.doneToday.title'),
      message: t('tasks.doneToday.message', { when: formatDayAndTimeInSentence(task.due_at ?? now, now) }),
      confirmLabel: t('tasks.doneToday.confirm'),
    });
  }

  /** Resolves false if the call was ignored or the user cancelled it. */
  async function completeWithFeedback(details?: CompletionDetails): Promise<boolean> {
    if (isCompleting) return false;
    const now = new Date().toISOString();
    const isEarly = isDoneForToday(rows.getValue(), task, now, getDeviceTimeZone());
    if (isEarly && !(await confirmEarlyCompletion(now))) return false;

    holdTask(task);
    playSuccessHaptic();
    anchorRef.current?.measureInWindow((_left, top) =>
      showPill({ taskId: task.id, label: t('tasks.complete'), color, top }),
    );
    void completeTask(task, details);
    return true;
  }

  return { anchorRef, isCompleting, completeWithFeedback };
}
