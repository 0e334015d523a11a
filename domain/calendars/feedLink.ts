import isURL from 'validator/lib/isURL';
import { z } from 'zod';

import { idSchema } from '../input/schemas';
import { normalizeLine } from '../input/text';
import { MAX_SOURCE_NAME_LENGTH, sourceChangesSchema } from './schemas';

const MAX_URL_LENGTH = 2048;

/** Takes the link out of pasted text, reads webcal as https, and supplies a missing scheme. */
function normalizeFeedUrl(text: string): string {
  const line = normalizeLine(text);
  const url = /(?:https?|webcals?):\/\/[^\s<>"]+/i.exec(line)?.[0] ?? (line.includes('://') ? line : `https://${line}`);
  return url.replace(/^webcals?:/i, 'https:');
}

export const feedFieldsSchema = sourceChangesSchema.omit({ write_target: true }).extend({
  url: z
    .string()
    .trim()
    .min(1, { error: 'must not be blank', abort: true })
    .max(MAX_URL_LENGTH, { abort: true })
    .overwrite(normalizeFeedUrl)
    .refine((url) => isURL(url, { protocols: ['http', 'https'], allow_underscores: true }), {
      error: 'must be an https, http or webcal link',
      params: { code: 'invalid_feed_link' },
    }),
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
