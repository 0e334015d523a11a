export interface SmsMessage {
  /** In E.164 form, such as +12015550123. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted the message. */
  send(message: SmsMessage): Promise<void>;
}
