import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { useRow } from '../../hooks/useRows';
import { useLiveTask } from '../../hooks/useTasks';
import { MissingTaskSheet } from '../tasks/MissingTaskSheet';
import { HistoryNoteForm } from './HistoryNoteForm';
import { PastCompletionForm } from './PastCompletionForm';

/** Edits the note of `completionId`, or without one records an earlier completion. */
export default function HistoryEntryScreen({ route }: StaticScreenProps<{ taskId: string; completionId?: string }>) {
  // Both stay as they were opened, so that a change on another phone never replaces typed text.
  const [task] = useState(useLiveTask(route.params.taskId));
  const [completion] = useState(useRow('task_completions', route.params.completionId));

  if (completion) return <HistoryNoteForm completion={completion} />;
  return task ? <PastCompletionForm task={task} /> : <MissingTaskSheet />;
}
