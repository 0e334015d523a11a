import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { createLineSchema, createListSchema, idSchema, timestampSchema } from '../input/schemas';
import { foldText, normalizeLine } from '../input/text';
import { LANGUAGES } from '../languages';

export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_QUANTITY_LENGTH = 500;
export const MAX_AISLE_COUNT = 40;
const MAX_ADD_ID_COUNT = 500;

export const aisleNameSchema = createLineSchema(40);

/** The fields of the item editor. */
export const itemFieldsSchema = z.object({
  name: createLineSchema(MAX_ITEM_NAME_LENGTH),
  quantity: z
    .string()
    .overwrite(normalizeLine)
    .max(MAX_QUANTITY_LENGTH, `must be at most ${MAX_QUANTITY_LENGTH} characters`)
    .nullable()
    .transform((quantity) => quantity || null),
  aisle: aisleNameSchema,
});

export type ItemFields = z.output<typeof itemFieldsSchema>;

export const newItemSchema = z.object({
  name: itemFieldsSchema.shape.name,
  quantity: itemFieldsSchema.shape.quantity.default(null),
  /** With `recipe_id`, the recipe's mapping. Without, the household's own choice. */
  aisle: aisleNameSchema.nullish(),
  done: z.boolean().default(false),
  recipe_id: idSchema.nullable().default(null),
  /** The keyword table to try first. It travels with the op, so that phone and server guess the same aisle. */
  language: z.enum(LANGUAGES).default('en'),
});

export const itemDeletionSchema = z.object({
  /** The adds that the user saw. When given, exactly these are taken back, or restored. */
  add_ids: createListSchema(idSchema, MAX_ADD_ID_COUNT).optional(),
  /** For Undo: takes back the add `id` alone, even if it was the item's first, and uncounts it. */
  reverts_add: z.boolean().default(false),
});

export const itemChangesSchema = itemFieldsSchema
  .extend({
    add_ids: itemDeletionSchema.shape.add_ids,
    done: z.boolean(),
    deleted_at: z.null(),
    /** For Undo: the stamp of the reverted op. It reverts that op's merge too, and spares the adds made since. */
    reverts_at: timestampSchema,
  })
  .partial();

export type ItemChanges = z.output<typeof itemChangesSchema>;

export const aisleOrderChangesSchema = z.object({
  aisles: z
    .array(aisleNameSchema)
    .min(1, 'must not be empty')
    .max(MAX_AISLE_COUNT, `must hold at most ${MAX_AISLE_COUNT} aisles`)
    .refine((aisles) => uniqBy(aisles, foldText).length === aisles.length, 'must not repeat an aisle'),
  /** Moves the items and remembered choices of one aisle to its new name. */
  renamed: z.object({ from: aisleNameSchema, to: aisleNameSchema }).optional(),
});

export function createAisleFormSchema(takenNames: string[]) {
  const isUnused = (name: string) => !takenNames.map(foldText).includes(foldText(name));
  return z.object({ name: aisleNameSchema.refine(isUnused, { params: { code: 'aisle_exists' } }) });
}
