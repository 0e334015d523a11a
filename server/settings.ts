import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}

/** An https URL, or http on loopback. */
const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine((url) => /^https:/i.test(url) || isLoopbackUrl(url), 'must use https:// unless the host is loopback');

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** Express's `trust proxy`: a hop count, or the proxies' addresses. `true` would let any client choose its address. */
const trustProxySchema = z.union(
  [z.string().regex(/^\d+$/).transform(Number), listSchema.pipe(z.array(proxyAddressSchema))],
  'must be the number of proxies, or a list of their addresses or subnets',
);

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string()
    .refine((from) => isEmail(from, { allow_display_name: true, require_tld: false }), 'must be an email address'),
  PUBLIC_URL: secureUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string().min(32, 'must be at least 32 characters'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SYNC_BURST_LIMIT: z.coerce.number('must be a number').int().min(1).default(2000),
  TRUST_PROXY: trustProxySchema.default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
  SMS_URL: secureUrlSchema.optional(),
  SMS_TOKEN: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_SIGN_IN_CLIENT_IDS: listSchema.default([]),
});

export type Settings = z.output<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Parses environment variables, treating blank ones as unset. The error names each bad one. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${values[name] === undefined ? 'is required' : message}`;
  });
  throw new Error(['Invalid settings:', ...problems].join('\n'));
}

export function loadSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
