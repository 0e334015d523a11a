import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';

import { COMPLETION_FEEDBACK_MS, CompletionPill, type CompletionPillProps } from '../components/CompletionPill';
import type { Task } from '../domain/tasks/types';
import { createRequiredContext } from './createRequiredContext';

type Pill = CompletionPillProps & { taskId: string };

interface CompletionFeedback {
  /** Tasks that were just ticked, as they were before. Lists show these, so no row moves under a second tap. */
  heldTasks: Task[];
  holdTask(task: Task): void;
  showPill(pill: Pill): void;
}

const [CompletionFeedbackContext, useCompletionFeedback] =
  createRequiredContext<CompletionFeedback>('CompletionFeedbackContext');
export { useCompletionFeedback };

/** A list whose items each leave when the feedback ends. */
function useExpiringItems<Item>() {
  const [items, setItems] = useState<Item[]>([]);
  const addItem = useCallback((item: Item) => {
    setItems((current) => [...current, item]);
    setTimeout(() => setItems((current) => current.filter((other) => other !== item)), COMPLETION_FEEDBACK_MS);
  }, []);
  return [items, addItem] as const;
}

/** Draws the pill above every screen, because a card would clip it. */
export function CompletionFeedbackProvider({ children }: PropsWithChildren) {
  const [heldTasks, holdTask] = useExpiringItems<Task>();
  const [pills, showPill] = useExpiringItems<Pill>();
  const feedback = useMemo(() => ({ heldTasks, holdTask, showPill }), [heldTasks, holdTask, showPill]);
  return (
    <CompletionFeedbackContext value={feedback}>
      {children}
      {pills.map(({ taskId, ...pill }) => (
        <CompletionPill key={taskId} {...pill} />
      ))}
    </CompletionFeedbackContext>
  );
}
