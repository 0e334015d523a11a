import { z } from 'zod';

import { colorSchema, createLineSchema, idSchema, timeZoneSchema } from '../input/schemas';
import { findInviteCodeInLink } from './invites';

export const householdNameSchema = createLineSchema(80);
export const displayNameSchema = createLineSchema(60);

/** Also takes a pasted link, or the whole message that held it. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => (findInviteCodeInLink(text) ?? text).normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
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

export const acceptInviteSchema = z.object({ code: inviteCodeSchema, display_name: displayNameSchema });

export const householdChangesSchema = z.object({ name: householdNameSchema, time_zone: timeZoneSchema }).partial();

export const memberProfileSchema = z.object({ display_name: displayNameSchema, color: colorSchema });

export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const newChildSchema = memberProfileSchema.partial({ color: true });

export const memberChangesSchema = memberProfileSchema
  .extend({ push_enabled: z.boolean(), reminder_fallback: z.boolean() })
  .partial();
