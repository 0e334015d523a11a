import { z } from 'zod';

import { MAX_MEMBER_COUNT } from '../households/members';
import {
  createLineSchema,
  createListSchema,
  createParagraphsSchema,
  idSchema,
  timestampSchema,
} from '../input/schemas';
import { recurrenceRuleSchema } from './recurrenceRule';

const MAX_REMIND_OFFSET_MIN = 366 * 24 * 60;

/** The fields of the task editor. */
export const taskFieldsSchema = z.object({
  title: createLineSchema(120),
  notes: createParagraphsSchema(10_000)
    .nullable()
    .transform((notes) => notes ?? ''),
  assignee_id: idSchema,
  rotation_member_ids: createListSchema(idSchema, MAX_MEMBER_COUNT),
  due_at: timestampSchema.nullable(),
  remind_offset_min: z.int().min(0).max(MAX_REMIND_OFFSET_MIN).nullable(),
  recurrence_rule: recurrenceRuleSchema.nullable(),
  is_maintenance: z.boolean(),
  category: createLineSchema(60).nullable(),
});

export type TaskFields = z.output<typeof taskFieldsSchema>;

export const newTaskSchema = taskFieldsSchema.partial().extend({
  title: taskFieldsSchema.shape.title,
  assignee_id: taskFieldsSchema.shape.assignee_id,
});

export const taskChangesSchema = taskFieldsSchema
  .extend({ recurrence_anchor_at: timestampSchema.nullable(), deleted_at: z.null() })
  .partial();

export const snoozeChangesSchema = z
  .object({
    status: z.enum(['open', 'snoozed'], 'must be open or snoozed; insert into task_completions to complete a task'),
    snoozed_until: timestampSchema.nullable(),
    /** The occurrence that the user saw. The change is ignored if the task has moved on. */
    occurrence_due_at: timestampSchema.nullable(),
  })
  .partial()
  .refine((changes) => changes.status !== 'snoozed' || Boolean(changes.snoozed_until), {
    path: ['snoozed_until'],
    message: 'is required when status is snoozed',
  });

/** `skipped_due_at` is the occurrence that the user saw. The skip is ignored if the task has moved on. */
export const skipSchema = z.object({ skipped_due_at: timestampSchema.optional() });

export const occurrenceSchema = z.object({
  task_id: idSchema,
  occurrence_due_at: timestampSchema.nullable().default(null),
});

export const completionNoteSchema = createParagraphsSchema(500);

const completionDetailsSchema = z.object({
  completed_by: idSchema.optional(),
  completed_at: timestampSchema.optional(),
  /** The occurrence whose reminder the user answered, which is later than the current one if that was missed. */
  reminded_due_at: timestampSchema.optional(),
  note: completionNoteSchema.optional(),
});

export type CompletionDetails = z.output<typeof completionDetailsSchema>;

export const newCompletionSchema = occurrenceSchema.extend(completionDetailsSchema.shape);

export const completionChangesSchema = occurrenceSchema.extend({ note: completionNoteSchema }).partial();
