import { createHmac, hkdfSync } from 'node:crypto';

import { CompactEncrypt, compactDecrypt } from 'jose';

import type { Settings } from '../settings';

/** Each purpose has its own key, so a value encrypted for one is useless for another. */
type Purpose = 'feed-url' | 'feed-digest' | 'google-token' | 'google-consent';

function deriveKey(settings: Settings, purpose: Purpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', settings.SECRET_KEY, '', purpose, 32));
}

export function encryptSecret(settings: Settings, purpose: Purpose, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings, purpose));
}

/** Returns undefined for a value that was altered, or encrypted under another SECRET_KEY. */
export async function decryptSecret(
  settings: Settings,
  purpose: Purpose,
  encrypted: string,
): Promise<string | undefined> {
  try {
    const { plaintext } = await compactDecrypt(encrypted, deriveKey(settings, purpose), {
      keyManagementAlgorithms: ['dir'],
    });
    return Buffer.from(plaintext).toString();
  } catch {
    return undefined;
  }
}

/** Identifies a link without revealing it, even to someone who can guess it. */
export function digestFeedUrl(settings: Settings, url: string): string {
  return createHmac('sha256', deriveKey(settings, 'feed-digest')).update(url).digest('base64url');
}
