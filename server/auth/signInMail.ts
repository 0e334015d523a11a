import { DomainError } from '../../domain/errors';
import type { ServerContext } from '../context';
import { CODE_LIFETIME_MINUTES } from './signInCodes';

export async function sendSignInMail({ mailer, logger }: ServerContext, email: string, code: string): Promise<void> {
  try {
    await mailer.send({
      to: email,
      subject: 'Your Mudroom sign-in code',
      text: `Your Mudroom sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (error) {
    logger.error({ err: error }, 'Sign-in mail was not accepted');
    throw new DomainError(503, 'mail_unavailable', 'The mail server did not accept the sign-in code; retry later');
  }
}
