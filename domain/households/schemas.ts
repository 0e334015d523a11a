import { z } from 'zod';

import { colorSchema, createLineSchema, idSchema, timeZoneSchema } from '../input/schemas';
import { foldText, normalizeIdentifier } from '../input/text';
import { findInviteCodeInLink } from './invites';

const householdNameSchema = createLineSchema(80);
const displayNameSchema = createLineSchema(60);

/** Also takes a pasted link, even one that a line break split, or the whole message that held it. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => {
    const compactText = normalizeIdentifier(findInviteCodeInLink(text) ?? text)
      .normalize('NFKC')
      .replace(/[\s-]/g, '');
    return findInviteCodeInLink(compactText) ?? compactText.toUpperCase();
  })
  .pipe(createLineSchema(64));

export const createHouseholdSchema = z.object({
  name: householdNameSchema,
  display_name: displayNameSchema,
  time_zone: timeZoneSchema,
});

const assignableRoleSchema = z.enum(['adult', 'child']);

export const createInviteSchema = z
  .object({ role: assignableRoleSchema, member_id: idSchema.nullable().default(null) })
  .refine(({ role, member_id }) => member_id === null || role === 'child', {
    path: ['role'],
    message: 'must be child when member_id is given',
  });

export const idParamsSchema = z.object({ id: idSchema });

export const setRoleSchema = z.object({ role: assignableRoleSchema });

export const transferOwnershipSchema = z.object({ member_id: idSchema });

/** Deleting a household takes its name, typed in any case and with any punctuation. */
export function createDeletionSchema(householdName: string) {
  const foldName = (name: string) => foldText(name).replace(/[^\p{L}\p{N}]/gu, '') || name;
  return z.object({
    name: householdNameSchema.refine((name) => foldName(name) === foldName(householdName), {
      message: "must be the household's name",
      params: { code: 'household_name_mismatch' },
    }),
  });
}

export const acceptInviteSchema = z.object({ code: inviteCodeSchema, display_name: displayNameSchema });

export const householdSettingsSchema = z.object({ name: householdNameSchema, time_zone: timeZoneSchema });

export const householdChangesSchema = householdSettingsSchema.partial();

export const memberProfileSchema = z.object({ display_name: displayNameSchema, color: colorSchema });

export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const newChildSchema = memberProfileSchema.partial({ color: true });

export const memberChangesSchema = memberProfileSchema
  .extend({ push_enabled: z.boolean(), reminder_fallback: z.boolean() })
  .partial();
