import { z } from 'zod';

import { colorSchema, createLineSchema, createListSchema, idSchema, timestampSchema } from '../input/schemas';
import { recurrenceRuleSchema } from '../tasks/recurrenceRule';

const MAX_TITLE_LENGTH = 120;
export const MAX_SOURCE_NAME_LENGTH = 120;
export const MAX_SKIPPED_DATE_COUNT = 5000;

const dateSchema = z.iso.date().refine((date) => date >= '1900' && date < '3000', 'year must be from 1900 to 2999');
const memberIdsSchema = createListSchema(idSchema, 100);
const externalIdSchema = createLineSchema(1024);

/** The fields of the event editor. */
export const eventFieldsSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH),
  start_at: timestampSchema,
  end_at: timestampSchema,
  all_day: z.boolean(),
  color: colorSchema.nullable(),
  member_ids: memberIdsSchema,
  recurrence_rule: recurrenceRuleSchema.nullable(),
  repeat_until: dateSchema.nullable(),
});

export type EventFields = z.output<typeof eventFieldsSchema>;

export const newEventSchema = eventFieldsSchema
  .extend({
    external_id: externalIdSchema.nullable(),
    skipped_dates: createListSchema(dateSchema, MAX_SKIPPED_DATE_COUNT),
    replaced_occurrence: createLineSchema(60).nullable(),
  })
  .partial()
  .required({ title: true, start_at: true, end_at: true });

export const eventChangesSchema = eventFieldsSchema
  .extend({ skip_date: dateSchema, restore_date: dateSchema, deleted_at: z.null() })
  .partial();

export const sourceChangesSchema = z
  .object({
    name: createLineSchema(MAX_SOURCE_NAME_LENGTH),
    shared: z.boolean(),
    write_target: z.boolean(),
    busy_only: z.boolean(),
    color: colorSchema.nullable(),
    member_ids: memberIdsSchema,
  })
  .partial();

export type SourceChanges = z.output<typeof sourceChangesSchema>;

export const newSourceSchema = sourceChangesSchema.required({ name: true }).extend({
  provider: z.literal('device', 'must be device; Google calendars and links have routes of their own'),
  external_id: externalIdSchema,
  installation_id: createLineSchema(64).nullish(),
});

/** The body of `PUT /calendar-sources/:id/events`. */
export const eventUploadSchema = z
  .object({
    from: timestampSchema,
    to: timestampSchema,
    installation_id: newSourceSchema.shape.installation_id,
    events: z.array(
      z.object({
        external_id: externalIdSchema,
        title: z.string().nullish(),
        start_at: timestampSchema,
        end_at: timestampSchema,
        all_day: z.boolean().default(false),
        is_busy: z.boolean().default(true),
        is_private: z.boolean().default(false),
      }),
    ),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'must be after from' });
