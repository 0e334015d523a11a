import { createHmac } from 'node:crypto';

import type { ServerContext } from '../context';

/** Keyed, because a plain hash of six digits or of an address can be reversed by enumeration. */
export function hashWithSecret({ settings }: ServerContext, value: string): string {
  return createHmac('sha256', settings.SECRET_KEY).update(value).digest('base64url');
}
