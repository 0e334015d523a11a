import { createHash } from 'node:crypto';

/** Providers' event ids run to hundreds of characters, and every phone stores one for each event. */
export function shortenExternalId(externalId: string): string {
  return createHash('sha256').update(externalId).digest('base64url').slice(0, 16);
}
