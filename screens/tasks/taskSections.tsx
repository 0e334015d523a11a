import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Emoji } from '../../components/Emoji';
import type { Tone } from '../../components/Tag';
import type { Member } from '../../domain/households/types';
import { DATE_GROUPS, groupTasksByDate, type DateGroup } from '../../domain/tasks/grouping';
import type { Task } from '../../domain/tasks/types';
import { getDeviceTimeZone } from '../../lib/device/locale';

export interface TaskSection {
  key: string;
  title: string;
  leading: ReactNode;
  tone: Tone;
  tasks: Task[];
}

const DATE_GROUP_STYLES: Record<DateGroup, { emoji: string; tone: Tone }> = {
  overdue: { emoji: '⚠️', tone: 'warning' },
  today: { emoji: '☀️', tone: 'accent' },
  week: { emoji: '🗓️', tone: 'neutral' },
  upcoming: { emoji: '🕐', tone: 'neutral' },
  undated: { emoji: '📌', tone: 'neutral' },
  snoozed: { emoji: '💤', tone: 'neutral' },
  done: { emoji: '🎉', tone: 'neutral' },
};

export function buildDateSections(tasks: Task[], now: string, t: TFunction): TaskSection[] {
  const groups = groupTasksByDate(tasks, now, getDeviceTimeZone());
  return DATE_GROUPS.filter((group) => groups[group].length > 0).map((group) => ({
    key: group,
    title: t(`tasks.groups.${group}`),
    leading: <Emoji symbol={DATE_GROUP_STYLES[group].emoji} size={16} />,
    tone: DATE_GROUP_STYLES[group].tone,
    tasks: groups[group],
  }));
}

export function buildPersonSections(tasks: Task[], members: Member[]): TaskSection[] {
  return members
    .map((member): TaskSection => ({
      key: member.id,
      title: member.display_name,
      leading: <Avatar member={member} size={26} />,
      tone: 'accent',
      tasks: tasks.filter((task) => task.assignee_id === member.id && task.status !== 'done'),
    }))
    .filter((section) => section.tasks.length > 0);
}
