import { signInAddressSchema } from '../../domain/accounts/schemas';
import type { MailMessage } from '../../server/mail/mailer';
import { hideSystemBanner, showSystemBanner } from './systemBanner';

async function showLatestMail(origin: string, address: string): Promise<void> {
  const response = await fetch(`${origin}/dev/mailbox?${new URLSearchParams({ to: address })}`);
  const message = ((await response.json()) as MailMessage[]).at(-1);
  if (message) showSystemBanner('Dev mailbox', `Message to ${message.to}`, message.text.split('\n')[0] ?? '');
}

/** `fetch`, which also shows the dev mailbox's message once a sign-in code has been sent. */
export async function fetchAndShowSignInCode(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  const { origin, pathname } = new URL(url);
  if (response.ok && pathname === '/auth/code') {
    const { email, phone } = signInAddressSchema.parse(JSON.parse(String(init.body)));
    await showLatestMail(origin, email ?? phone ?? '').catch(console.warn);
  }
  if (response.ok && pathname === '/auth/verify') hideSystemBanner();
  return response;
}
