import { z } from 'zod';

import { idSchema } from '../input/schemas';
import { normalizeLine } from '../input/text';
import { webLinkSchema } from '../recipes/links';
import { MAX_SOURCE_NAME_LENGTH, sourceChangesSchema } from './schemas';

export const feedFieldsSchema = sourceChangesSchema.omit({ write_target: true }).extend({
  url: z
    .string()
    .overwrite((text) => text.replace(/webcals?:\/\//gi, 'https://'))
    .pipe(webLinkSchema),
  /** Blank takes the name that the feed gives. */
  name: z.string().overwrite(normalizeLine).max(MAX_SOURCE_NAME_LENGTH).optional(),
});

export type FeedFields = z.output<typeof feedFieldsSchema>;

/** The body of `POST /calendar-feeds`. A retry with the same `id` adds nothing. */
export const newFeedSchema = feedFieldsSchema.extend({ id: idSchema.optional() });

export interface AddedFeed {
  id: string;
  name: string;
  /** Events that were left out because they could not be read. */
  skipped_count: number;
}
