import { createTransport } from 'nodemailer';

import { isLoopbackUrl, type Settings } from '../settings';
import type { Mailer } from './mailer';

// Short enough that a dead mail server is reported before the app's own 15 s timeout.
const SMTP_TIMEOUT_MS = 6000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // nodemailer reads transport options from the URL's query, and ignores those passed beside a URL.
  const url = new URL(SMTP_URL);
  for (const option of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  url.searchParams.set(isLoopbackUrl(SMTP_URL) ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = createTransport(url.href);

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
