import { json, Router } from 'express';

import type { SmsMessage } from '../../server/sms/smsSender';
import type { Mailbox } from './mailbox';

export const DEV_SMS_PATH = '/dev/sms';

/** An SMS gateway that files each message in `mailbox`, under its phone number. */
export function createSmsGatewayRouter(mailbox: Mailbox): Router {
  return Router().post(DEV_SMS_PATH, json(), (request, response) => {
    mailbox.addMessage({ ...(request.body as SmsMessage), subject: '' });
    response.sendStatus(202);
  });
}
