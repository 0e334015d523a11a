import { z } from 'zod';

import { colorSchema, createLineSchema, timeZoneSchema } from '../input/schemas';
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

export const createInviteSchema = z.object({ role: z.enum(['adult', 'child']) });

export const acceptInviteSchema = z.object({ code: inviteCodeSchema, display_name: displayNameSchema });

export const householdChangesSchema = z.object({ name: householdNameSchema, time_zone: timeZoneSchema }).partial();

export const memberChangesSchema = z
  .object({
    display_name: displayNameSchema,
    color: colorSchema,
    push_enabled: z.boolean(),
    reminder_fallback: z.boolean(),
  })
  .partial();
