import type { Settings } from '../settings';
import type { SmsSender } from './smsSender';

// Short enough that a dead gateway is reported before the app's own 15 s timeout.
const SMS_TIMEOUT_MS = 10_000;

/** Posts each message as JSON to `SMS_URL`. Returns undefined when that setting is absent. */
export function createHttpSmsSender({
  SMS_URL,
  SMS_TOKEN,
}: Pick<Settings, 'SMS_URL' | 'SMS_TOKEN'>): SmsSender | undefined {
  if (!SMS_URL) return undefined;
  const headers: Record<string, string> = { 'Content-Type': 'application/json' };
  if (SMS_TOKEN) headers.Authorization = `Bearer ${SMS_TOKEN}`;

  return {
    async send({ to, text }) {
      const response = await fetch(SMS_URL, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        // A followed 302 becomes a GET without the message, whose 200 would look like success.
        redirect: 'error',
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const error = new Error(`The SMS gateway answered with status ${response.status}`);
        throw Object.assign(error, { code: `HTTP_${response.status}` });
      }
    },
  };
}
