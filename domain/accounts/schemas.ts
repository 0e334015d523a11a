import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

import { parseInput } from '../errors';
import { createLineSchema } from '../input/schemas';
import { normalizeIdentifier } from '../input/text';
import { createPhoneSchema, formatPhoneNumber } from './phoneNumber';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = createLineSchema(254)
  .overwrite(normalizeIdentifier)
  .toLowerCase()
  // A quoted local part may hold commas and angle brackets, which mail headers read as more addresses.
  .refine((address) => isEmail(address, { blacklisted_chars: '"' }), {
    message: 'must be an email address',
    params: { code: 'email_invalid' },
  });

export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalizeIdentifier(code).normalize('NFKC').replace(/[\s-]/g, ''))
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), {
    message: `must be ${SIGN_IN_CODE_LENGTH} digits`,
    params: { code: 'code_malformed' },
  });

export const signInAddressSchema = z
  .object({ email: emailSchema.nullish(), phone: createPhoneSchema().nullish() })
  .refine(({ email, phone }) => Boolean(email) !== Boolean(phone), 'exactly one of email and phone is required');

/** Holds exactly one of `email` and `phone`. */
export type SignInAddress = z.infer<typeof signInAddressSchema>;

/** For text that may be either an email address or a phone number. */
export function parseSignInAddress(text: string): SignInAddress {
  return parseInput(signInAddressSchema, { [text.includes('@') ? 'email' : 'phone']: text });
}

export function formatSignInAddress({ email, phone }: SignInAddress): string {
  return email ?? formatPhoneNumber(phone ?? '');
}

export const codeEntrySchema = z.object({ code: signInCodeSchema });

export const googleSignInSchema = z.object({ id_token: z.string().min(1), code: signInCodeSchema.optional() });

/** The signed-in user, as `GET /me` returns it and the phone stores it. */
export const accountSchema = z.object({
  user_id: z.string(),
  email: z.string().nullish(),
  phone: z.string().nullish(),
  membership: z.object({ household_id: z.string(), member_id: z.string() }).nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export interface SignInResponse {
  token: string;
  account: Account;
}
