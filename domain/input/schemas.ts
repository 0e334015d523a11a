import { z } from 'zod';

import { MAX_TIMESTAMP, MIN_TIMESTAMP } from '../time/timestamps';
import { isValidTimeZone } from '../time/wallClock';
import { normalizeLine, normalizeParagraphs } from './text';

export const idSchema = z.guid().toLowerCase();

/** Normalizes to `toISOString` form, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => (/\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString()))
  .refine((value) => value >= MIN_TIMESTAMP && value < MAX_TIMESTAMP, 'year must be from 1900 to 2999');

export const colorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#[0-9a-f]{6}$/, 'must be a hex color such as #7c3aed');

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(isValidTimeZone, 'must be an IANA time zone such as Europe/Paris');

/** Required single-line text of at most `maxLength` characters. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeLine)
    .min(1, 'must not be blank')
    .max(maxLength, `must be at most ${maxLength} characters`);
}

/** Multi-line text, possibly empty, of at most `maxLength` characters. */
export function createParagraphsSchema(maxLength: number) {
  return z.string().overwrite(normalizeParagraphs).max(maxLength, `must be at most ${maxLength} characters`);
}

/** Checks the length first, because zod would report each bad entry of a list of any length. `code` names the error. */
export function createListSchema<Item extends z.ZodType>(itemSchema: Item, maxLength: number, code?: string) {
  return z
    .custom<z.input<Item>[]>((value) => !Array.isArray(value) || value.length <= maxLength, {
      message: `must hold at most ${maxLength} entries`,
      params: { code },
    })
    .pipe(z.array(itemSchema));
}
