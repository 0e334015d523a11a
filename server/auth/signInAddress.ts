import type { TFunction } from 'i18next';

import type { Language } from '../../domain/languages';
import type { ServerContext } from '../context';
import { getTranslator } from '../i18n';

/** Builds a message in its reader's language. An SMS carries `smsText`, or else `text`. */
export type MessageComposer = (t: TFunction) => { subject: string; text: string; smsText?: string };

interface Recipient {
  email?: string | null;
  phone?: string | null;
  language: Language;
}

/** Sends by mail or SMS. Resolves false when this server has no way to reach `recipient`. */
export async function sendToAddress(
  { mailer, smsSender }: ServerContext,
  { email, phone, language }: Recipient,
  composeMessage: MessageComposer,
): Promise<boolean> {
  const { subject, text, smsText = text } = composeMessage(getTranslator(language));
  if (email) await mailer.send({ to: email, subject, text });
  else if (phone && smsSender) await smsSender.send({ to: phone, text: smsText });
  else return false;
  return true;
}

/**
 * Sends a message to the email address or phone number that `userId` signs in with, in their language.
 * Resolves false when the user is deleted or unreachable, and rejects when delivery fails.
 */
export async function sendToSignInAddress(
  context: ServerContext,
  userId: string,
  composeMessage: MessageComposer,
): Promise<boolean> {
  const { rows } = await context.pool.query<Recipient>('select email, phone, language from users where id = $1', [
    userId,
  ]);
  const [recipient] = rows;
  return recipient !== undefined && sendToAddress(context, recipient, composeMessage);
}
