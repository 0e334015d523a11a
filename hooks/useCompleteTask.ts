import { useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useTickEffects } from '../contexts/TickEffectsContext';
import type { CompletionDetails } from '../domain/tasks/schemas';
import type { Task } from '../domain/tasks/types';
import { playSuccessHaptic } from '../lib/device/haptics';
import { useMemberProfile } from './useHousehold';
import { useTaskActions } from './useTaskActions';

/** Completes `task` with feedback above `anchorRef`. Calls during the feedback are ignored, so a double tap counts once. */
export function useCompleteTask(task: Task) {
  const { t } = useTranslation();
  const { completeTask } = useTaskActions();
  const { heldTasks, holdTask, showPill } = useTickEffects();
  const { color } = useMemberProfile(task.assignee_id);
  const anchorRef = useRef<View>(null);
  const isCompleting = useSyncExternalStore(heldTasks.subscribe, () =>
    heldTasks.getValue().some(({ id }) => id === task.id),
  );

  function completeWithFeedback(details?: CompletionDetails): void {
    if (isCompleting) return;
    holdTask(task);
    playSuccessHaptic();
    anchorRef.current?.measureInWindow((_left, top) =>
      showPill({ taskId: task.id, label: t('tasks.complete'), color, top }),
    );
    void completeTask(task, details);
  }

  return { anchorRef, isCompleting, completeWithFeedback };
}
