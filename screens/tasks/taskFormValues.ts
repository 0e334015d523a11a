import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { timestampSchema } from '../../domain/input/schemas';
import { getDefaultDueAt } from '../../domain/tasks/defaultDueAt';
import { findNextDueAt } from '../../domain/tasks/schedule';
import { taskFieldsSchema } from '../../domain/tasks/schemas';
import { getTemplateFields, type TemplateId } from '../../domain/tasks/templates';
import { toWallClock } from '../../domain/time/wallClock';
import { getDeviceTimeZone } from '../../lib/device/locale';

export const pastTimestampSchema = timestampSchema.refine((timestamp) => Date.parse(timestamp) <= Date.now(), {
  params: { code: 'date_in_future' },
});

export const taskFormSchema = taskFieldsSchema
  .extend({ last_done_at: pastTimestampSchema.nullable() })
  .refine((values) => values.recurrence_rule === null || values.rotation_member_ids.length !== 1, {
    path: ['rotation_member_ids'],
    params: { code: 'rotation_too_small' },
  });

export type TaskFormValues = z.output<typeof taskFormSchema>;
export type TaskFormControl = Control<TaskFormValues>;

/** What the screen that opens the editor already knows about a new task. */
export type NewTaskPreset = { isMaintenance?: boolean; assigneeId?: string; templateId?: TemplateId };

export function getDueAtInDays(dayOffset: number): string {
  const now = new Date().toISOString();
  const timeZone = getDeviceTimeZone();
  return getDefaultDueAt(addDays(toWallClock(now, timeZone), dayOffset), now, timeZone);
}

/** One interval of `rule` after `doneAt`. Null without a rule. */
export function getDueAtAfter(doneAt: string, rule: string | null, timeZone: string): string | null {
  return findNextDueAt({ due_at: doneAt, recurrence_rule: rule, recurrence_anchor_at: null }, doneAt, timeZone);
}

export function buildNewTaskValues(
  { isMaintenance = false, assigneeId, templateId }: NewTaskPreset,
  memberId: string,
  t: TFunction,
): TaskFormValues {
  const values = {
    title: '',
    notes: '',
    assignee_id: assigneeId ?? memberId,
    rotation_member_ids: [],
    due_at: null,
    remind_offset_min: null,
    recurrence_rule: null,
    is_maintenance: isMaintenance,
    category: null,
    last_done_at: null,
  };
  if (!templateId) return values;
  return {
    ...values,
    ...getTemplateFields(templateId),
    title: t(`maintenance.templates.${templateId}`),
    is_maintenance: true,
    due_at: getDueAtInDays(daysInWeek),
    remind_offset_min: 0,
  };
}
