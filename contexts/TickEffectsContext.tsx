import { useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { COMPLETION_FEEDBACK_MS, CompletionPill, type CompletionPillProps } from '../components/CompletionPill';
import type { Task } from '../domain/tasks/types';
import { Observable } from '../lib/observable';
import { createRequiredContext } from './createRequiredContext';

type Pill = CompletionPillProps & { taskId: string };

/** Adds `item` until the feedback ends. */
function addExpiringItem<Item>(items: Observable<Item[]>, item: Item): void {
  items.setValue([...items.getValue(), item]);
  setTimeout(() => items.setValue(items.getValue().filter((other) => other !== item)), COMPLETION_FEEDBACK_MS);
}

/** The context's value never changes, so that completing one task does not render every card. */
function createTickEffects() {
  const heldTasks = new Observable<Task[]>([]);
  const pills = new Observable<Pill[]>([]);
  return {
    /** Tasks that were just ticked, as they were before. Lists show these, so no row moves under a second tap. */
    heldTasks,
    pills,
    holdTask: (task: Task) => addExpiringItem(heldTasks, task),
    showPill: (pill: Pill) => addExpiringItem(pills, pill),
  };
}

const [TickEffectsContext, useTickEffects] =
  createRequiredContext<ReturnType<typeof createTickEffects>>('TickEffectsContext');
export { useTickEffects };

/** Draws the pill above every screen, because a card would clip it. */
export function TickEffectsProvider({ children }: PropsWithChildren) {
  const [tickEffects] = useState(createTickEffects);
  const pills = useSyncExternalStore(tickEffects.pills.subscribe, tickEffects.pills.getValue);
  return (
    <TickEffectsContext value={tickEffects}>
      {children}
      {pills.map(({ taskId, ...pill }) => (
        <CompletionPill key={taskId} {...pill} />
      ))}
    </TickEffectsContext>
  );
}
