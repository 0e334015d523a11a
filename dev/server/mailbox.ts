import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../../server/mail/mailer';

export interface Mailbox {
  smtpUrl: string;
  addMessage(message: MailMessage): void;
  listMessages(address: string): MailMessage[];
  getSignInCode(address: string): string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps its mail in memory. */
export async function startMailbox(onMessage?: (message: MailMessage) => void): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  function addMessage(message: MailMessage): void {
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) addMessage({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const listMessages = (address: string) => messages.filter((message) => message.to === address);
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    addMessage,
    listMessages,
    getSignInCode(address) {
      const code = listMessages(address)
        .at(-1)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`The latest message to ${address} holds no sign-in code`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
