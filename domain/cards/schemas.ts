import { z } from 'zod';

import { PALETTE } from '../colors';
import { colorSchema, createLineSchema } from '../input/schemas';
import {
  findNumberError,
  normalizeCardNumber,
  normalizeTypedNumber,
  NUMBER_ERROR_MESSAGES,
  suggestFormat,
} from './cardNumber';
import { CARD_FORMATS, type CardCode, type CardFormat } from './types';

/** At three UTF-8 bytes each, this many characters still fit the largest QR code. */
export const MAX_NUMBER_LENGTH = 750;

const storeNameSchema = createLineSchema(80);
const formatSchema = z.enum(CARD_FORMATS);
// Refused rather than cleaned, because a changed character is a different barcode.
const numberSchema = z
  .string()
  .max(MAX_NUMBER_LENGTH, `must be at most ${MAX_NUMBER_LENGTH} characters`)
  .refine((number) => number.trim() !== '', { message: 'must not be blank', params: { code: 'required' } })
  .refine((number) => !/[\0\ud800-\udfff]/u.test(number), {
    message: 'must not contain NUL or an unpaired surrogate',
    params: { code: 'card_not_text' },
  });

/** Adds the rule that `number` matches `format`. */
function requireMatchingFormat<Fields extends CardCode>(schema: z.ZodType<Fields>) {
  return schema
    .overwrite((fields) => ({ ...fields, number: normalizeCardNumber(fields) }))
    .superRefine((fields, context) => {
      const code = findNumberError(fields);
      if (code === null) return;
      context.addIssue({ code: 'custom', path: ['number'], message: NUMBER_ERROR_MESSAGES[code], params: { code } });
    });
}

export const cardCodeSchema = requireMatchingFormat(z.object({ number: numberSchema, format: formatSchema }));

export const cardFieldsSchema = requireMatchingFormat(
  z.object({
    store_name: storeNameSchema,
    number: numberSchema,
    format: formatSchema.default('other'),
    color: colorSchema.default(PALETTE[0].color),
  }),
);

export type CardFields = z.output<typeof cardFieldsSchema>;

export const cardChangesSchema = z
  .object({
    store_name: storeNameSchema,
    number: numberSchema,
    format: formatSchema,
    color: colorSchema,
    deleted_at: z.null(),
  })
  .partial();

/** The state of the card editor. */
export interface CardDraft extends Omit<CardFields, 'format'> {
  /** Null until a scan or the user sets it. Until then it follows the number. */
  format: CardFormat | null;
  /** The scanned or stored number. While `number` equals it, it is not treated as typed text. */
  exactNumber: string | null;
}

export function resolveDraftCode({ number, format, exactNumber }: Omit<CardDraft, 'store_name' | 'color'>): CardCode {
  return {
    number: number === exactNumber ? number : normalizeTypedNumber(number),
    format: format ?? suggestFormat(number),
  };
}

export const cardDraftSchema = z.preprocess(
  (draft: CardDraft) => ({ ...draft, ...resolveDraftCode(draft) }),
  cardFieldsSchema,
);
