import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionBand } from '../../components/SectionBand';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import type { Task } from '../../domain/tasks/types';
import { TaskCard } from './TaskCard';
import type { TaskSection } from './taskSections';

interface TaskListProps {
  sections: TaskSection[];
  now: string;
  header: ReactElement | null;
  emptyState: ReactElement;
}

function isSection(item: TaskSection | Task): item is TaskSection {
  return 'tasks' in item;
}

export function TaskList({ sections, now, header, emptyState }: TaskListProps) {
  const items = useMemo(() => sections.flatMap((section) => [section, ...section.tasks]), [sections]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (isSection(item) ? item.key : item.id)}
      getItemType={(item) => (isSection(item) ? 'section' : 'task')}
      renderItem={({ item }) =>
        isSection(item) ? (
          <View style={styles.section}>
            <SectionBand title={item.title} count={item.tasks.length} leading={item.leading} tone={item.tone} />
          </View>
        ) : (
          <View style={styles.task}>
            <TaskCard task={item} now={now} />
          </View>
        )
      }
      // The default would scroll the list to follow a completed task to its new section.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.section}
      ListEmptyComponent={emptyState}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  task: { paddingBottom: spacing.sm },
});
