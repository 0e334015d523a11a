import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

import { createLineSchema } from '../input/schemas';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = createLineSchema(254)
  .toLowerCase()
  // A quoted local part may hold commas and angle brackets, which mail headers read as more addresses.
  .refine((address) => isEmail(address, { blacklisted_chars: '"' }), {
    message: 'must be an email address',
    params: { code: 'email_invalid' },
  });

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), {
    message: `must be ${SIGN_IN_CODE_LENGTH} digits`,
    params: { code: 'code_malformed' },
  });

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** The signed-in user, as `GET /me` returns it and the phone stores it. */
export const accountSchema = z.object({
  user_id: z.string(),
  email: z.string().nullable(),
  membership: z.object({ household_id: z.string(), member_id: z.string() }).nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export interface SignInResponse {
  token: string;
  account: Account;
}
