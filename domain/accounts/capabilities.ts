import { z } from 'zod';

const flagSchema = z.boolean().default(false);

/** The optional services that a server has, as `GET /capabilities` returns them. */
export const capabilitiesSchema = z.object({
  phone_sign_in: flagSchema,
  google_sign_in: flagSchema,
  google_calendar: flagSchema,
  purchases: flagSchema,
});

export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const NO_CAPABILITIES: Capabilities = capabilitiesSchema.parse({});
